import { compact } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import type { RouteForecast } from '../../../domain/forecast/routeForecast';
import { getPlaceName } from '../../../domain/route/itinerary';
import type { Stop } from '../../../domain/route/types';
import type { ScheduledDay } from '../../../domain/tripDays/scheduleDays';
import { AppText } from '../../../shared/components/AppText';
import { HazardStrip } from '../../../shared/components/HazardStrip';
import { Icon } from '../../../shared/components/Icon';
import { Skeleton } from '../../../shared/components/Skeleton';
import { SummaryBadge } from '../../../shared/components/SummaryBadge';
import { SummaryNotices } from '../../../shared/components/SummaryNotices';
import { Touchable } from '../../../shared/components/Touchable';
import {
  formatEndpoints,
  type Formatter,
  joinDetails,
} from '../../../shared/format/createFormatter';
import {
  describeSummary,
  getSummaryLevelText,
  listSummaryNotices,
} from '../../../shared/format/summaryTexts';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useNow } from '../../../shared/hooks/useNow';
import {
  colors,
  iconSizes,
  sizes,
  spacing,
  surfaces,
} from '../../../shared/theme';

const SUMMARY_HEIGHT = 27;

interface DayCardProps {
  day: ScheduledDay;
  forecast: RouteForecast;
  /** The next day to drive of a plan that is under way. */
  isCurrent: boolean;
  onPress(): void;
}

/** "Stops: Fargo (10 min), Billings (1 h)", or null without stops. */
function describeStops(format: Formatter, stops: Stop[]): string | null {
  const stopTexts = stops.map(({ label, dwellS }) =>
    format.t('tripDays.stop', {
      name: getPlaceName(label),
      dwell: format.formatDuration(dwellS),
    }),
  );
  return stops.length > 0
    ? format.t('tripDays.stops', { stops: stopTexts.join(', ') })
    : null;
}

export function DayCard({ day, forecast, isCurrent, onPress }: DayCardProps) {
  const format = useFormatter();
  const { t } = format;
  const now = useNow();
  const { itinerary, path } = day.route;
  const { bubbles, summary } = forecast;

  const dayText = joinDetails(
    t('tripDays.day', { number: day.dayIndex + 1 }),
    day.departure <= now
      ? t('routes.leavingNow')
      : format.formatDayAndTime(day.departure, itinerary.origin, now),
  );
  const driveText = joinDetails(
    format.formatDuration(path.durationS),
    format.formatDistance(path.distanceM),
    t('tripDays.arrive', {
      time: format.formatEta(bubbles[bubbles.length - 1], bubbles[0]),
    }),
  );
  const stopsText = describeStops(format, itinerary.stops);
  const weatherText = describeSummary(format, summary);
  return (
    <Touchable
      label={compact([
        dayText,
        formatEndpoints(itinerary),
        driveText,
        stopsText,
        getSummaryLevelText(format, summary),
        weatherText,
        ...listSummaryNotices(format, summary),
      ]).join(', ')}
      accessibilityHint={t('tripDays.openHint')}
      onPress={onPress}
      style={[styles.card, isCurrent && surfaces.selectedCard]}
    >
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText
            variant="label"
            color={colors.textSecondary}
            style={styles.day}
          >
            {dayText}
          </AppText>
          <AppText variant="heading">{formatEndpoints(itinerary)}</AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {compact([driveText, stopsText]).join('\n')}
          </AppText>
        </View>
        <Icon
          name="chevron-right"
          size={iconSizes.md}
          color={colors.textSecondary}
        />
      </View>
      {summary.dataStates.includes('loading') ? (
        <>
          <Skeleton height={sizes.strip} />
          <Skeleton height={SUMMARY_HEIGHT} width="60%" />
        </>
      ) : (
        <>
          <HazardStrip strip={forecast.strip} />
          <View style={styles.row}>
            <AppText variant="caption" style={styles.texts}>
              {weatherText}
            </AppText>
            <SummaryBadge summary={summary} />
          </View>
          <SummaryNotices summary={summary} />
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    ...surfaces.card,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, gap: spacing.xxs },
  day: { textTransform: 'uppercase' },
});
