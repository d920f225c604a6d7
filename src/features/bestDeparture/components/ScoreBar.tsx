import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DepartureCandidate } from '../../../domain/departure/rankDepartures';
import { colors, levelColors, radii, spacing } from '../../../shared/theme';

const MAX_BAR_HEIGHT = 88;
const MIN_BAR_HEIGHT = 6;
const BAR_RADIUS = 4;
const MARKER_SIZE = 10;
const NEEDLE_WIDTH = 2;

interface ScoreBarProps {
  candidate: DepartureCandidate;
  maxScore: number;
  isSelected: boolean;
}

/** A departure with missing data is grey to the top: its true score can be any higher. */
export const ScoreBar = memo(function ScoreBarView({
  candidate: { score, displayLevel, incompleteBubbleCount },
  maxScore,
  isSelected,
}: ScoreBarProps) {
  const height =
    MIN_BAR_HEIGHT + (score / maxScore) * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT);
  const backgroundColor = levelColors[displayLevel].solid;
  return (
    <View style={[styles.column, incompleteBubbleCount > 0 && styles.unknown]}>
      {isSelected && (
        <>
          <View style={styles.marker} />
          <View style={styles.needle} />
        </>
      )}
      <View style={[styles.bar, { height, backgroundColor }]} />
    </View>
  );
});

const styles = StyleSheet.create({
  column: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    height: MAX_BAR_HEIGHT + MARKER_SIZE + spacing.xxs,
    borderRadius: BAR_RADIUS,
  },
  unknown: { backgroundColor: levelColors.unknown.tint },
  bar: { alignSelf: 'stretch', borderRadius: BAR_RADIUS },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  needle: { flex: 1, width: NEEDLE_WIDTH, backgroundColor: colors.text },
});
