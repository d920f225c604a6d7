import { StyleSheet } from 'react-native';
import type { ScheduledDay } from '../../../domain/tripDays/scheduleDays';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import {
  formatEndpoints,
  joinDetails,
} from '../../../shared/format/createFormatter';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import {
  colors,
  iconSizes,
  radii,
  sizes,
  spacing,
  surfaces,
} from '../../../shared/theme';

interface PastDayRowProps {
  day: ScheduledDay;
  onPress(): void;
}

/** It shows no weather, and still opens for a driver who is behind the schedule. */
export function PastDayRow({ day, onPress }: PastDayRowProps) {
  const { t } = useFormatter();
  const text = joinDetails(
    t('tripDays.day', { number: day.dayIndex + 1 }),
    formatEndpoints(day.route.itinerary),
  );
  return (
    <Touchable
      label={t('tripDays.pastDay', { day: text })}
      accessibilityHint={t('tripDays.openHint')}
      onPress={onPress}
      style={styles.row}
    >
      <Icon name="history" size={iconSizes.md} color={colors.textSecondary} />
      <AppText
        variant="caption"
        color={colors.textSecondary}
        style={styles.text}
      >
        {text}
      </AppText>
      <Icon
        name="chevron-right"
        size={iconSizes.md}
        color={colors.textSecondary}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    ...surfaces.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
  },
  text: { flex: 1 },
});
