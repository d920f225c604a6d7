import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  MAX_DRIVING_HOURS,
  MIN_DRIVING_HOURS,
} from '../../../domain/tripDays/splitRoute';
import { AppText } from '../../../shared/components/AppText';
import { Stepper } from '../../../shared/components/Stepper';
import { colors, spacing, surfaces } from '../../../shared/theme';

const DRIVING_HOURS = range(MIN_DRIVING_HOURS, MAX_DRIVING_HOURS + 1);

interface HoursCardProps {
  hours: number;
  dayCount: number;
  onChange(hours: number): void;
}

export function HoursCard({ hours, dayCount, onChange }: HoursCardProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{t('tripDays.drivingPerDay')}</AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {t('tripDays.dayCount', { count: dayCount })}
        </AppText>
      </View>
      <Stepper
        name={t('tripDays.stepperName')}
        values={DRIVING_HOURS}
        value={hours}
        valueText={t('format.hours', { hours })}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...surfaces.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
