import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { FeatureRow } from '../../../shared/components/FeatureRow';
import { Icon } from '../../../shared/components/Icon';
import { useIsWindowTall } from '../../../shared/hooks/useIsWindowTall';
import { colors, iconSizes, radii, spacing } from '../../../shared/theme';

const BENEFITS = [
  { key: 'compare', icon: 'source-branch' },
  { key: 'bestDeparture', icon: 'clock-star-four-points-outline' },
  { key: 'tripDays', icon: 'bed' },
  { key: 'radar', icon: 'radar' },
] as const;

export function ProBenefits() {
  const { t } = useTranslation();
  const isTall = useIsWindowTall();
  return (
    <View style={styles.benefits}>
      <View style={styles.header}>
        <View style={isTall ? styles.titleColumn : styles.titleRow}>
          <View style={isTall && styles.crown}>
            <Icon
              name="crown"
              size={isTall ? iconSizes.xxl : iconSizes.xl}
              color={colors.pro}
            />
          </View>
          <AppText role="heading" variant="title">
            {t('billing.title')}
          </AppText>
        </View>
        <AppText
          variant="caption"
          color={colors.textSecondary}
          style={styles.subtitle}
        >
          {t('billing.subtitle')}
        </AppText>
      </View>
      {BENEFITS.map(({ key, icon }) => (
        <FeatureRow
          key={key}
          icon={icon}
          title={t(`billing.benefits.${key}.title`)}
          detail={t(`billing.benefits.${key}.description`)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: spacing.md, paddingVertical: spacing.xs },
  header: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.xs },
  titleColumn: { alignItems: 'center', gap: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  crown: {
    padding: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.proTint,
  },
  subtitle: { textAlign: 'center' },
});
