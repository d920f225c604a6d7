import { range } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { DIAL_STEP_MS } from '../../../../domain/departure/dial';
import { getLocalTime } from '../../../../domain/time/timeZone';
import { type EpochMs, HOUR_MS } from '../../../../domain/time/units';
import { AppText } from '../../../../shared/components/AppText';
import { useFormatter } from '../../../../shared/hooks/useFormatter';
import { colors } from '../../../../shared/theme';
import { HOUR_WIDTH, POINTS_PER_MS, TICK_AREA_HEIGHT } from './dialScale';

const HOURS_PER_LABEL = 2;
const LABEL_WIDTH = HOURS_PER_LABEL * HOUR_WIDTH;
const TICK_WIDTH = 1.5;
const HOUR_TICK_HEIGHT = 20;
const STEP_TICK_HEIGHT = 9;

interface RulerDayProps {
  /** Midnight in `timeZone`. */
  dayStart: EpochMs;
  /** The times of the day's first and last tick. */
  firstTime: EpochMs;
  lastTime: EpochMs;
  /** The time at the ruler's x = 0. */
  baseTime: EpochMs;
  timeZone: string;
}

/** One day of the ruler. Its ticks are two paths, not a view each. */
export const RulerDay = memo(
  ({ dayStart, firstTime, lastTime, baseTime, timeZone }: RulerDayProps) => {
    const format = useFormatter();
    const getX = (time: EpochMs) =>
      (time - firstTime) * POINTS_PER_MS + TICK_WIDTH;
    const steps = range(firstTime, lastTime + 1, DIAL_STEP_MS);
    const hours = steps.filter(time => (time - dayStart) % HOUR_MS === 0);

    function renderTicks(times: EpochMs[], height: number, color: string) {
      const top = (TICK_AREA_HEIGHT - height) / 2;
      return (
        <Path
          d={times.map(time => `M${getX(time)} ${top}v${height}`).join('')}
          stroke={color}
          strokeWidth={TICK_WIDTH}
          strokeLinecap="round"
        />
      );
    }

    function renderLabel(time: EpochMs) {
      if (getLocalTime(time, timeZone).hour() % HOURS_PER_LABEL !== 0) {
        return null;
      }
      const isMidnight = time === dayStart;
      return (
        <AppText
          key={time}
          variant={isMidnight ? 'label' : 'footnote'}
          color={isMidnight ? colors.text : colors.textSecondary}
          selectable={false}
          style={[styles.label, { left: getX(time) - LABEL_WIDTH / 2 }]}
        >
          {isMidnight
            ? format.formatWeekday(time, timeZone)
            : format.formatHour(time, timeZone)}
        </AppText>
      );
    }

    const left = (firstTime - baseTime) * POINTS_PER_MS - TICK_WIDTH;
    return (
      <View style={[styles.day, { left }]}>
        <Svg width={getX(lastTime) + TICK_WIDTH} height={TICK_AREA_HEIGHT}>
          {renderTicks(steps, STEP_TICK_HEIGHT, colors.tick)}
          {renderTicks(hours, HOUR_TICK_HEIGHT, colors.textSecondary)}
        </Svg>
        {hours.map(renderLabel)}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  day: { position: 'absolute', top: 0, bottom: 0 },
  label: {
    position: 'absolute',
    top: TICK_AREA_HEIGHT,
    width: LABEL_WIDTH,
    textAlign: 'center',
  },
});
