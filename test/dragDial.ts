import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/src/jestUtils';
import { HOUR_WIDTH } from '../src/features/planner/components/dial/dialScale';

/** Drags the ruler by `hourCount`, later when positive, and releases it. */
export function dragDial(hourCount, { velocityX = 0 } = {}) {
  const moves = [0, 0.5, 1].map(fraction => ({
    state: State.ACTIVE,
    translationX: -hourCount * HOUR_WIDTH * fraction,
  }));
  return act(async () =>
    fireGestureHandler(getByGestureTestId('dial'), [
      { state: State.BEGAN, translationX: 0 },
      ...moves,
      { state: State.END, velocityX },
    ]),
  );
}
