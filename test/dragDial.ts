import { act } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/src/jestUtils';
import { HOUR_WIDTH } from '../src/features/planner/components/dial/dialScale';

/** Drags the ruler by `hourCount`, later when positive, and releases it. */
export function dragDial(hourCount, { velocityX = 0 } = {}) {
  const moves = range(0, 3).map(half => ({
    state: State.ACTIVE,
    translationX: (-hourCount * HOUR_WIDTH * half) / 2,
  }));
  return act(async () =>
    fireGestureHandler(getByGestureTestId('dial'), [
      { state: State.BEGAN, translationX: 0 },
      ...moves,
      { state: State.END, velocityX },
    ]),
  );
}
