import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet, View } from 'react-native';
import type { SampledRoute } from '../../../domain/route/types';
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
import { NightLine } from '../components/NightLine';
import { PastDayRow } from '../components/PastDayRow';
import { PlanControls } from '../components/PlanControls';
import { isDayPast } from '../dayProgress';
import { useDayForecasts } from '../hooks/useDayForecasts';
import { useTripDayPlan } from '../hooks/useTripDayPlan';
import { useWholeRoutePlan } from '../hooks/useWholeRoutePlan';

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

  const isUnderWay = isDayPast(days[0], now);
  const currentDay = isUnderWay && days.find(day => !isDayPast(day, now));

  const listHeader = (
    <View style={styles.listHeader}>
      {!isUnderWay && <PlanControls dayPlan={dayPlan} />}
      <WeatherFailureRow
        summaries={dayForecasts.flatMap(
          ({ forecast }) => forecast?.summary ?? [],
        )}
      />
    </View>
  );

  const listFooter = (
    <>
      {isUnderWay && (
        <Button
          variant="link"
          icon="restart"
          label={t('tripDays.restart')}
          onPress={() => dayPlan.setFirstDeparture(now)}
        />
      )}
      {days.length === 1 && (
        <StatusMessage
          tone="none"
          icon="weather-sunset"
          title={t('tripDays.fitsInOneDay.title')}
          message={t('tripDays.fitsInOneDay.message')}
        />
      )}
    </>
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
        ListFooterComponent={listFooter}
        renderItem={({
          item: { day, forecast, nightWeather, nightHazard },
        }) => (
          <>
            {forecast ? (
              <DayCard
                day={day}
                forecast={forecast}
                isCurrent={day === currentDay}
                onPress={() => onOpenDay(day)}
              />
            ) : (
              <PastDayRow day={day} onPress={() => onOpenDay(day)} />
            )}
            {nightWeather && (
              <NightLine weather={nightWeather} hazard={nightHazard} />
            )}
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
