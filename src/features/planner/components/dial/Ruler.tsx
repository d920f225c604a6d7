import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { DIAL_STEP_MS } from '../../../../domain/departure/dial';
import { getLocalTime } from '../../../../domain/time/timeZone';
import type { EpochMs, TimeRange } from '../../../../domain/time/units';
import type { DepartureLevel } from '../../../../shared/hooks/useDepartureLevels';
import { colors, radii, surfaces } from '../../../../shared/theme';
import { POINTS_PER_MS, TICK_AREA_HEIGHT } from './dialScale';
import { LevelTrack } from './LevelTrack';
import { RulerDay } from './RulerDay';

const NEEDLE_WIDTH = 4;
/** Only the needle's day and its neighbours are mounted. */
const MOUNTED_DAY_OFFSETS = [-1, 0, 1];

interface RulerProps {
  needleTime: SharedValue<EpochMs>;
  /** The step nearest to `needleTime`. */
  shownTime: EpochMs;
  /** The first and last dial value. */
  limits: TimeRange;
  timeZone: string;
  /** Null draws no coloured track. */
  levels: DepartureLevel[] | null;
}

const EdgeFade = memo(() => (
  <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
    <Defs>
      <LinearGradient id="rulerFade">
        <Stop offset={0} stopColor={colors.panel} />
        <Stop offset={0.16} stopColor={colors.panel} stopOpacity={0} />
        <Stop offset={0.84} stopColor={colors.panel} stopOpacity={0} />
        <Stop offset={1} stopColor={colors.panel} />
      </LinearGradient>
    </Defs>
    <Rect width="100%" height="100%" fill="url(#rulerFade)" />
  </Svg>
));

/** The time scale that slides under the fixed needle. It fills its parent. */
export function Ruler({
  needleTime,
  shownTime,
  limits,
  timeZone,
  levels,
}: RulerProps) {
  // Offsets from a recent time stay exact in the 32-bit floats of native layout.
  const [baseTime] = useState(limits.start);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (baseTime - needleTime.get()) * POINTS_PER_MS }],
  }));

  const shownDay = getLocalTime(shownTime, timeZone).startOf('day').valueOf();
  const days = useMemo(() => {
    const getDayStart = (offset: number) =>
      getLocalTime(shownDay, timeZone).add(offset, 'days').valueOf();
    return MOUNTED_DAY_OFFSETS.map(offset => ({
      dayStart: getDayStart(offset),
      firstTime: Math.max(getDayStart(offset), limits.start),
      lastTime: Math.min(getDayStart(offset + 1) - DIAL_STEP_MS, limits.end),
    })).filter(day => day.firstTime <= day.lastTime);
  }, [shownDay, timeZone, limits.start, limits.end]);

  return (
    <View aria-hidden style={styles.ruler}>
      <Animated.View style={[styles.scale, slideStyle]}>
        {levels && <LevelTrack levels={levels} baseTime={baseTime} />}
        {days.map(day => (
          <RulerDay
            key={day.dayStart}
            baseTime={baseTime}
            timeZone={timeZone}
            {...day}
          />
        ))}
      </Animated.View>
      <EdgeFade />
      <View style={styles.needle} />
    </View>
  );
}

const styles = StyleSheet.create({
  ruler: {
    flex: 1,
    alignItems: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  scale: { ...StyleSheet.absoluteFill, left: '50%' },
  needle: {
    ...surfaces.glow,
    width: NEEDLE_WIDTH,
    height: TICK_AREA_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
