import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet, View } from 'react-native';
import type { SampledRoute } from '../../../domain/route/types';
import { HOUR_MS } from '../../../domain/time/units';
import type { ScheduledDay } from '../../../domain/tripDays/scheduleDays';
import { Button } from '../../../shared/components/Button';
import { NoticeLine } from '../../../shared/components/NoticeLine';
import { Screen, screenStyles } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { StatusMessage } from '../../../shared/components/StatusMessage';
import { WeatherFailureRow } from '../../../shared/components/WeatherFailureRow';
import {
  formatEndpoints,
  joinDetails,
} from '../../../shared/format/createFormatter';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useNow } from '../../../shared/hooks/useNow';
import { colors, spacing } from '../../../shared/theme';
import { selectPlannedRoute } from '../../../store/planner/selectors';
import type { Plan } from '../../../store/planner/types';
import { DayCard } from '../components/DayCard';
import { HoursCard } from '../components/HoursCard';
import { NightLine } from '../components/NightLine';
import { useDayForecasts } from '../hooks/useDayForecasts';
import { useTripDayPlan } from '../hooks/useTripDayPlan';
import { useWholeRoutePlan } from '../hooks/useWholeRoutePlan';

/** A first departure this far in the past gets a button that moves it to now. */
const MIN_RESTART_AGE_MS = HOUR_MS / 4;

export function TripDaysScreen() {
  const { plan, openDay } = useWholeRoutePlan();
  const route = selectPlannedRoute(plan);
  return route && <DayList plan={plan} route={route} onOpenDay={openDay} />;
}

interface DayListProps {
  plan: Plan;
  route: SampledRoute;
  onOpenDay(day: ScheduledDay): void;
}

function DayList({ plan, route, onOpenDay }: DayListProps) {
  const format = useFormatter();
  const { t } = format;
  const navigation = useNavigation();
  const now = useNow();
  const dayPlan = useTripDayPlan(plan, route);
  const { days, savedRouteName } = dayPlan;
  const dayForecasts = useDayForecasts(plan, route, days);

  const listHeader = (
    <View style={styles.listHeader}>
      <HoursCard
        hours={dayPlan.maxHours}
        dayCount={days.length}
        onChange={dayPlan.setMaxHours}
      />
      {now - days[0].departure >= MIN_RESTART_AGE_MS && (
        <Button
          variant="link"
          icon="restart"
          label={t('tripDays.replanFromNow')}
          onPress={() => dayPlan.setFirstDeparture(now)}
        />
      )}
      <WeatherFailureRow
        summaries={dayForecasts.map(({ forecast }) => forecast.summary)}
      />
    </View>
  );

  const footer =
    savedRouteName === null ? (
      <Button
        label={t('tripDays.use')}
        isBusy={dayPlan.isSaving}
        onPress={dayPlan.saveDays}
      />
    ) : (
      <>
        <View role="status" aria-live="polite" style={styles.savedNotice}>
          <NoticeLine
            icon="check-circle"
            color={colors.accent}
            text={t('tripDays.saved', { name: savedRouteName })}
          />
        </View>
        <Button
          variant="outlined"
          label={t('tripDays.done')}
          onPress={() => navigation.goBack()}
        />
      </>
    );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('tripDays.title')}
          subtitle={joinDetails(
            formatEndpoints(route.itinerary),
            format.formatDistance(route.path.distanceM),
          )}
        />
      }
      footer={footer}
    >
      <FlatList
        data={dayForecasts}
        keyExtractor={({ day }) => String(day.dayIndex)}
        contentContainerStyle={screenStyles.content}
        ListHeaderComponent={listHeader}
        ListFooterComponent={
          days.length === 1 ? (
            <StatusMessage
              tone="none"
              icon="weather-sunset"
              title={t('tripDays.fitsInOneDay.title')}
              message={t('tripDays.fitsInOneDay.message')}
            />
          ) : null
        }
        renderItem={({ item: { day, forecast, nightWeather } }) => (
          <>
            <DayCard
              day={day}
              forecast={forecast}
              onPress={() => onOpenDay(day)}
            />
            {nightWeather && <NightLine weather={nightWeather} />}
          </>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.sm },
  savedNotice: { alignItems: 'center' },
});
