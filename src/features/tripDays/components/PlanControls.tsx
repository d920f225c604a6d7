import { range } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { DIAL_RANGE_MS } from '../../../domain/departure/dial';
import { getTimeZone } from '../../../domain/time/timeZone';
import { ceilTime, HOUR_MS } from '../../../domain/time/units';
import {
  MAX_DRIVING_HOURS,
  MIN_DRIVING_HOURS,
} from '../../../domain/tripDays/splitRoute';
import { StepperRow } from '../../../shared/components/StepperRow';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useNow } from '../../../shared/hooks/useNow';
import { spacing, surfaces } from '../../../shared/theme';
import type { TripDayPlan } from '../hooks/useTripDayPlan';

/** Fits "10:45 PM". */
const VALUE_WIDTH = 80;
const DRIVING_HOURS = range(MIN_DRIVING_HOURS, MAX_DRIVING_HOURS + 1);

interface PlanControlsProps {
  dayPlan: TripDayPlan;
}

/** Sets the daily driving limit and the first departure, whose clock time every day repeats. */
export function PlanControls({
  dayPlan: { days, maxHours, setMaxHours, setFirstDeparture },
}: PlanControlsProps) {
  const { t, formatClockTime, formatWeekday } = useFormatter();
  const now = useNow();
  const [{ departure, route }] = days;
  const timeZone = getTimeZone(route.itinerary.origin);
  const wholeHours = range(
    ceilTime(now, HOUR_MS),
    now + DIAL_RANGE_MS,
    HOUR_MS,
  );
  return (
    <View style={surfaces.card}>
      <StepperRow
        title={t('tripDays.drivingPerDay')}
        detail={t('tripDays.dayCount', { count: days.length })}
        name={t('tripDays.drivingPerDayName')}
        values={DRIVING_HOURS}
        value={maxHours}
        valueText={t('format.hours', { hours: maxHours })}
        minValueWidth={VALUE_WIDTH}
        onChange={setMaxHours}
      />
      <View style={styles.secondRow}>
        <StepperRow
          title={t('tripDays.startTime')}
          detail={t('tripDays.startDay', {
            weekday: formatWeekday(departure, timeZone),
          })}
          name={t('tripDays.startTimeName')}
          values={[now, ...wholeHours]}
          value={departure}
          valueText={formatClockTime(departure, timeZone)}
          minValueWidth={VALUE_WIDTH}
          onChange={setFirstDeparture}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ secondRow: { marginTop: -spacing.md } });
