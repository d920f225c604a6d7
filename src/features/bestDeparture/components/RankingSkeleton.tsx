import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../../shared/components/Skeleton';
import { spacing } from '../../../shared/theme';

const CHART_HEIGHT = 208;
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
      <Skeleton height={CHART_HEIGHT} />
      <Skeleton height={CARD_HEIGHT} />
      <Skeleton height={CARD_HEIGHT} />
      <Skeleton height={CARD_HEIGHT} />
    </View>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.md } });
