import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { durationsMs } from '../../../shared/theme';

interface HideableLayerProps {
  isHidden: boolean;
  children: ReactNode;
}

/** Fills its parent, and slides below the screen to hide. Its children stay mounted, so a list keeps its scroll offset. */
export function HideableLayer({ isHidden, children }: HideableLayerProps) {
  const { height } = useWindowDimensions();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateY: withTiming(isHidden ? height : 0, {
          duration: durationsMs.normal,
        }),
      },
    ],
  }));
  return (
    <Animated.View
      aria-hidden={isHidden}
      pointerEvents="box-none"
      style={[StyleSheet.absoluteFill, slideStyle]}
    >
      {children}
    </Animated.View>
  );
}
