import { memo, useCallback, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import {
  DIAL_RANGE_MS,
  DIAL_STEP_MS,
  snapDeparture,
} from '../../../../domain/departure/dial';
import type { RouteWeather } from '../../../../domain/forecast/routeWeather';
import type { LatLng } from '../../../../domain/geo/types';
import { getLocalTime, getTimeZone } from '../../../../domain/time/timeZone';
import type { EpochMs } from '../../../../domain/time/units';
import { Chip } from '../../../../shared/components/Chip';
import { useDepartureLevels } from '../../../../shared/hooks/useDepartureLevels';
import { useFormatter } from '../../../../shared/hooks/useFormatter';
import { useNow } from '../../../../shared/hooks/useNow';
import { sizes, spacing } from '../../../../shared/theme';
import { selectShownDeparture } from '../../../../store/planner/selectors';
import { useAppStore, useStores } from '../../../../store/StoresProvider';
import { DayJumpButton } from './DayJumpButton';
import { DepartureText } from './DepartureText';
import { Ruler } from './Ruler';
import { useDialGesture } from './useDialGesture';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface DepartureDialProps {
  /** Times are shown in its zone. */
  origin: LatLng;
  weather: RouteWeather;
}

export const DepartureDial = memo(({ origin, weather }: DepartureDialProps) => {
  const format = useFormatter();
  const { t } = format;
  const { planner, settings, services } = useStores();
  const { moveDial, releaseDial, setDeparture } = planner.getState();
  const now = useNow();
  const departure = useAppStore('planner', plan =>
    selectShownDeparture(plan, now),
  );
  const levels = useDepartureLevels(weather);
  const timeZone = getTimeZone(origin);
  const limits = {
    start: snapDeparture(now - DIAL_RANGE_MS, now),
    end: snapDeparture(now + DIAL_RANGE_MS, now),
  };

  const handleStep = useCallback(
    (time: EpochMs, previousTime: EpochMs) => {
      if (getLocalTime(time, timeZone).isSame(previousTime, 'hour')) {
        return;
      }
      moveDial(time);
      if (settings.getState().haptics) {
        services.haptics.playHaptic('tick');
      }
    },
    [timeZone, moveDial, settings, services],
  );

  const { gesture, needleTime, movingTime, stopMovement } = useDialGesture({
    departure,
    limits,
    onStep: handleStep,
    onSettle: releaseDial,
  });

  // A dial that unmounts during a fling never settles.
  useEffect(
    () => () => {
      const { dialDeparture } = planner.getState();
      if (dialDeparture !== null) {
        setDeparture(dialDeparture);
      }
    },
    [planner, setDeparture],
  );

  const shownTime = movingTime ?? departure;
  const timeText = format.formatDayAndTime(shownTime, origin, now);
  const countSteps = (time: EpochMs) =>
    Math.round((snapDeparture(time, now) - limits.start) / DIAL_STEP_MS);

  function shiftDeparture(amount: number, unit: 'days' | 'ms') {
    stopMovement();
    releaseDial(getLocalTime(shownTime, timeZone).add(amount, unit).valueOf());
  }

  return (
    <View>
      <View style={styles.row}>
        <DepartureText timeText={timeText} />
        <Chip
          text={t('planner.dial.now')}
          onPress={() => {
            stopMovement();
            setDeparture(null);
          }}
        />
      </View>
      <View style={styles.row}>
        <DayJumpButton
          direction="previous"
          disabled={shownTime <= limits.start}
          onPress={() => shiftDeparture(-1, 'days')}
        />
        <GestureDetector gesture={gesture}>
          <View
            accessible
            accessibilityRole="adjustable"
            aria-label={t('planner.dial.label')}
            aria-valuemin={0}
            aria-valuemax={countSteps(limits.end)}
            aria-valuenow={countSteps(shownTime)}
            aria-valuetext={timeText}
            accessibilityActions={ADJUST_ACTIONS}
            onAccessibilityAction={({ nativeEvent: { actionName } }) =>
              shiftDeparture(
                actionName === 'increment' ? DIAL_STEP_MS : -DIAL_STEP_MS,
                'ms',
              )
            }
            style={styles.dial}
          >
            <Ruler
              needleTime={needleTime}
              shownTime={shownTime}
              limits={limits}
              timeZone={timeZone}
              levels={levels}
            />
          </View>
        </GestureDetector>
        <DayJumpButton
          direction="next"
          disabled={shownTime >= limits.end}
          onPress={() => shiftDeparture(1, 'days')}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dial: { flex: 1, alignSelf: 'stretch', minHeight: sizes.touchTarget },
});
