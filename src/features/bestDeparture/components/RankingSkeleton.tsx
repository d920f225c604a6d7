import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardSkeleton } from '../../../shared/components/CardSkeleton';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { Skeleton } from '../../../shared/components/Skeleton';
import { spacing, surfaces, typography } from '../../../shared/theme';

const BARS_HEIGHT = 118;
const CARD_HEIGHT = 114;

export function RankingSkeleton() {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('bestDeparture.ranking')}
      style={styles.skeleton}
    >
      <View style={styles.chart}>
        <SectionLabel text={t('bestDeparture.chartTitle')} />
        <Skeleton height={BARS_HEIGHT} />
        <Skeleton height={typography.caption.lineHeight} width="60%" />
      </View>
      <CardSkeleton height={CARD_HEIGHT} />
      <CardSkeleton height={CARD_HEIGHT} />
      <CardSkeleton height={CARD_HEIGHT} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  chart: { ...surfaces.card, gap: spacing.sm, padding: spacing.lg },
});
