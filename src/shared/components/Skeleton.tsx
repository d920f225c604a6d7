import { useEffect } from 'react';
import { type DimensionValue, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors, durationsMs, radii } from '../theme';

const MIN_OPACITY = 0.45;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
}

/** Stands in for content that is loading. */
export function Skeleton({ height, width = '100%' }: SkeletonProps) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(
      withRepeat(
        withTiming(MIN_OPACITY, { duration: durationsMs.pulse }),
        -1,
        true,
      ),
    );
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={[styles.skeleton, { height, width }, pulseStyle]} />
  );
}

const styles = StyleSheet.create({
  skeleton: { backgroundColor: colors.fill, borderRadius: radii.sm },
});
