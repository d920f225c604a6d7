import { useNavigation } from '@react-navigation/native';
import { useCallback, useDeferredValue, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { DepartureCandidate } from '../../../domain/departure/rankDepartures';
import type { RouteForecast } from '../../../domain/forecast/routeForecast';
import type { RouteWeather } from '../../../domain/forecast/routeWeather';
import type { Itinerary } from '../../../domain/route/types';
import type { EpochMs } from '../../../domain/time/units';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Screen, screenStyles } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { WeatherFailureRow } from '../../../shared/components/WeatherFailureRow';
import { formatEndpoints } from '../../../shared/format/createFormatter';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useNow } from '../../../shared/hooks/useNow';
import { usePlannedForecast } from '../../../shared/hooks/usePlannedForecast';
import { colors, spacing } from '../../../shared/theme';
import { useStores } from '../../../store/StoresProvider';
import { CandidateCard } from '../components/CandidateCard';
import { NoRankingMessage } from '../components/NoRankingMessage';
import { RankingSkeleton } from '../components/RankingSkeleton';
import { ScoreChart } from '../components/ScoreChart';
import { useDepartureRanking } from '../hooks/useDepartureRanking';

const WINDOW_HOURS = [6, 12, 24, 48];
const DEFAULT_WINDOW_HOURS = 24;
/** Each card computes a route forecast, so few render at a time. */
const CARD_BATCH_SIZE = 4;

export function BestDepartureScreen() {
  const { route, weather, forecast } = usePlannedForecast();
  return (
    route &&
    weather &&
    forecast && (
      <Ranking
        itinerary={route.itinerary}
        weather={weather}
        plannedForecast={forecast}
      />
    )
  );
}

interface RankingProps {
  itinerary: Itinerary;
  weather: RouteWeather;
  plannedForecast: RouteForecast;
}

function Ranking({ itinerary, weather, plannedForecast }: RankingProps) {
  const format = useFormatter();
  const { t } = format;
  const navigation = useNavigation();
  const { planner } = useStores();
  const now = useNow();
  // Read once: confirming sets the dial while this screen is still visible.
  const [windowStart] = useState(plannedForecast.departure);
  const [windowHours, setWindowHours] = useState(DEFAULT_WINDOW_HOURS);
  const [selectedTime, setSelectedTime] = useState<EpochMs | null>(null);
  const selectCandidate = useCallback(
    ({ departure }: DepartureCandidate) => setSelectedTime(departure),
    [],
  );

  const { status, candidates } = useDepartureRanking(
    weather,
    windowStart,
    useDeferredValue(windowHours),
  );
  const isReady = status === 'ready';
  const selected =
    candidates.find(({ departure }) => departure === selectedTime) ??
    candidates[0];

  function confirmSelection() {
    planner.getState().setDeparture(selected.departure);
    navigation.goBack();
  }

  const listHeader = (
    <View style={styles.listHeader}>
      <SegmentedControl
        label={t('bestDeparture.window')}
        options={WINDOW_HOURS.map(hours => ({
          value: hours,
          text: t('format.hours', { hours }),
        }))}
        value={windowHours}
        onChange={setWindowHours}
      />
      {isReady && (
        <>
          <WeatherFailureRow summaries={[plannedForecast.summary]} />
          <ScoreChart
            candidates={candidates}
            selected={selected}
            origin={itinerary.origin}
            alertCheckState={plannedForecast.summary.alertCheckState}
            onSelect={selectCandidate}
          />
        </>
      )}
    </View>
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('bestDeparture.title')}
          subtitle={formatEndpoints(itinerary)}
        />
      }
      footer={
        isReady && (
          <Button
            label={t('bestDeparture.leave', {
              time: format.formatDayAndTime(
                selected.departure,
                itinerary.origin,
                now,
              ),
            })}
            onPress={confirmSelection}
          />
        )
      }
    >
      <FlatList
        data={isReady ? candidates : []}
        keyExtractor={({ departure }) => String(departure)}
        initialNumToRender={CARD_BATCH_SIZE}
        maxToRenderPerBatch={CARD_BATCH_SIZE}
        windowSize={5}
        contentContainerStyle={screenStyles.content}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          status === 'loading' ? (
            <RankingSkeleton />
          ) : (
            <NoRankingMessage summary={plannedForecast.summary} />
          )
        }
        ListFooterComponent={
          isReady ? (
            <AppText variant="caption" color={colors.textSecondary}>
              {t('bestDeparture.scoreHelp')}
            </AppText>
          ) : null
        }
        renderItem={({ item, index }) => (
          <CandidateCard
            candidate={item}
            weather={weather}
            isFirst={index === 0}
            isSelected={item === selected}
            onSelect={selectCandidate}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ listHeader: { gap: spacing.md } });
