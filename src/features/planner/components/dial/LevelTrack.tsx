import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { type EpochMs, HOUR_MS } from '../../../../domain/time/units';
import type { DepartureLevel } from '../../../../shared/hooks/useDepartureLevels';
import { levelColors, opacities, radii } from '../../../../shared/theme';
import { POINTS_PER_MS, TICK_AREA_HEIGHT } from './dialScale';

const TRACK_HEIGHT = 4;

interface LevelTrackProps {
  levels: DepartureLevel[];
  /** The time at the ruler's x = 0. */
  baseTime: EpochMs;
}

/** Colours the ruler by each departure's worst level, with one view per run of equal levels. */
export const LevelTrack = memo(({ levels, baseTime }: LevelTrackProps) => {
  const runStarts = levels.filter(
    ({ level }, index) => level !== levels[index - 1]?.level,
  );
  const trackEnd = levels[levels.length - 1].departure + HOUR_MS;
  return runStarts.map(({ departure, level }, index) => {
    const runEnd = runStarts[index + 1]?.departure ?? trackEnd;
    return (
      <View
        key={departure}
        style={[
          styles.run,
          level === 'unknown' && styles.unknown,
          {
            left: (departure - baseTime) * POINTS_PER_MS,
            width: (runEnd - departure) * POINTS_PER_MS,
            backgroundColor: levelColors[level].strip,
          },
        ]}
      />
    );
  });
});

const styles = StyleSheet.create({
  run: {
    position: 'absolute',
    top: TICK_AREA_HEIGHT - TRACK_HEIGHT,
    height: TRACK_HEIGHT,
    borderRadius: radii.pill,
  },
  unknown: { opacity: opacities.disabled },
});
