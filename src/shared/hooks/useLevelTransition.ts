import {
  type CSSTransitionProperties,
  useReducedMotion,
} from 'react-native-reanimated';
import { durationsMs } from '../theme';

const LEVEL_TRANSITION: CSSTransitionProperties = {
  transitionProperty: 'backgroundColor',
  transitionDuration: durationsMs.fast,
};

/** A style for an `Animated.View` that fades between level colours. Null with Reduce Motion. */
export function useLevelTransition(): CSSTransitionProperties | null {
  return useReducedMotion() ? null : LEVEL_TRANSITION;
}
