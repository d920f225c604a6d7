import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { isMoving } from '../../../domain/geo/position';
import type { Position } from '../../../domain/geo/types';
import { colors, durationsMs, radii } from '../../theme';

const HALO_SIZE = 56;
const DOT_SIZE = 20;
const ARROW_SIZE = 36;
const STROKE_WIDTH = 3;
const ARROW_PATH = 'M18 3 L31 32 L18 25 L5 32 Z';

interface PositionMarkerProps {
  position: Position;
  mapBearingDeg: number;
}

function PulsingDot() {
  const scale = useSharedValue(0.55);
  useEffect(() => {
    scale.set(
      withRepeat(withTiming(1, { duration: durationsMs.pulse }), -1, true),
    );
  }, [scale]);
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  return (
    <View testID="position-dot" style={styles.container}>
      <Animated.View style={[styles.halo, pulseStyle]} />
      <View style={styles.dot} />
    </View>
  );
}

/** A heading arrow while moving, and a pulsing dot when parked. */
export function PositionMarker({
  position,
  mapBearingDeg,
}: PositionMarkerProps) {
  if (!isMoving(position)) {
    return <PulsingDot />;
  }
  const rotate = `${(position.headingDeg ?? mapBearingDeg) - mapBearingDeg}deg`;
  return (
    <View testID="position-arrow" style={styles.container}>
      <View style={styles.halo} />
      <View style={{ transform: [{ rotate }] }}>
        <Svg width={ARROW_SIZE} height={ARROW_SIZE}>
          <Path
            d={ARROW_PATH}
            fill={colors.accent}
            stroke={colors.text}
            strokeWidth={STROKE_WIDTH}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    width: HALO_SIZE,
    height: HALO_SIZE,
  },
  halo: {
    position: 'absolute',
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.halo,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    borderWidth: STROKE_WIDTH,
    borderColor: colors.text,
    backgroundColor: colors.accent,
  },
});
