import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { getEta } from '../../../../domain/forecast/routeWeather';
import { getDistanceM } from '../../../../domain/geo/measure';
import type { BubblePoint, Stop } from '../../../../domain/route/types';
import { type EpochMs, HOUR_S, SECOND_MS } from '../../../../domain/time/units';
import { AppText } from '../../../../shared/components/AppText';
import { Button } from '../../../../shared/components/Button';
import { NoticeLine } from '../../../../shared/components/NoticeLine';
import { screenStyles } from '../../../../shared/components/Screen';
import { useFormatter } from '../../../../shared/hooks/useFormatter';
import { useNow } from '../../../../shared/hooks/useNow';
import { colors, radii, sizes, spacing } from '../../../../shared/theme';
import {
  selectPlannedRoute,
  selectShownDeparture,
} from '../../../../store/planner/selectors';
import { useAppStore } from '../../../../store/StoresProvider';
import { EndpointRow } from './EndpointRow';
import { StopCard } from './StopCard';

const DRAGGED_CARD_SCALE = 1.03;
/** From this dwell on, a stop also shows its departure time. */
const LONG_DWELL_S = HOUR_S;
/** The great-circle distance from which a route can need an overnight rest. */
const LONG_ROUTE_M = 700_000;

/** A key follows its stop through a reorder. A place can be a stop more than once. */
function listKeyedStops(stops: Stop[]): { key: string; stop: Stop }[] {
  const coordinates = stops.map(({ lat, lon }) => `${lat},${lon}`);
  return stops.map((stop, index) => {
    const earlierVisits = coordinates
      .slice(0, index)
      .filter(coordinate => coordinate === coordinates[index]);
    return { key: `${coordinates[index]}#${earlierVisits.length}`, stop };
  });
}

/** The origin, the stops in their driving order and the destination. */
export function StopList() {
  const format = useFormatter();
  const { t } = format;
  const now = useNow();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const plan = useAppStore('planner', state => state);
  const { origin, destination, stops, stopOrderManual } = plan;
  if (!origin || !destination) {
    return null;
  }
  const departure = selectShownDeparture(plan, now);
  const points = selectPlannedRoute(plan)?.points ?? [];
  const stopPoints = points.filter(point => point.dwellS > 0);

  const describeArrival = (point: BubblePoint | undefined): string => {
    if (!point) {
      return t('stops.unknownArrival');
    }
    const formatTime = (eta: EpochMs) =>
      format.formatEta({ ...point, eta }, { ...origin, eta: departure });
    const arrival = getEta(point, departure);
    return point.dwellS < LONG_DWELL_S
      ? t('stops.arrive', { time: formatTime(arrival) })
      : t('stops.arriveAndLeave', {
          arrival: formatTime(arrival),
          departure: formatTime(arrival + point.dwellS * SECOND_MS),
        });
  };

  return (
    <Animated.ScrollView
      ref={scrollRef}
      contentContainerStyle={screenStyles.content}
    >
      <EndpointRow
        place={origin}
        icon="circle-double"
        detail={format.formatDayAndTime(departure, origin, now)}
      />
      {stops.length === 0 ? (
        <View style={styles.empty}>
          <AppText color={colors.textSecondary}>{t('stops.empty')}</AppText>
        </View>
      ) : (
        <Sortable.Grid
          customHandle
          data={listKeyedStops(stops)}
          rowGap={spacing.sm}
          overDrag="vertical"
          // A handle cannot start a scroll, so even a quick drag on it reorders.
          dragActivationDelay={0}
          dragActivationFailOffset={Infinity}
          activeItemScale={DRAGGED_CARD_SCALE}
          scrollableRef={scrollRef}
          renderItem={({ item: { stop }, index }) => (
            <StopCard
              stop={stop}
              index={index}
              detail={describeArrival(stopPoints[index])}
              offersRest={getDistanceM(origin, destination) >= LONG_ROUTE_M}
            />
          )}
          onDragEnd={({ fromIndex, toIndex }) => {
            if (fromIndex !== toIndex) {
              plan.moveStop(fromIndex, toIndex);
            }
          }}
        />
      )}
      <EndpointRow
        place={destination}
        icon="map-marker"
        detail={describeArrival(points.at(-1))}
      />
      {stops.length > 0 && (
        <View style={styles.order}>
          <NoticeLine
            icon="information-outline"
            color={colors.textSecondary}
            text={t(
              stopOrderManual ? 'stops.manualOrder' : 'stops.automaticOrder',
            )}
          />
          {stopOrderManual && (
            <Button
              variant="outlined"
              icon="auto-fix"
              label={t('stops.orderAutomatically')}
              onPress={plan.orderStopsAutomatically}
            />
          )}
        </View>
      )}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  empty: {
    padding: spacing.lg,
    borderColor: colors.tick,
    borderRadius: radii.md,
    borderStyle: 'dashed',
    borderWidth: sizes.hairline,
  },
  order: { gap: spacing.md, marginTop: spacing.sm },
});
