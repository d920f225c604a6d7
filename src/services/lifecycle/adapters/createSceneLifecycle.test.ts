import { HybridAutoPlay } from '@iternio/react-native-auto-play';
import { createSceneLifecycle } from './createSceneLifecycle';

jest.mock('@iternio/react-native-auto-play', () => ({
  AutoPlayModules: { App: 'main' },
  HybridAutoPlay: { addListenerRenderState: jest.fn() },
}));

function recordStates(sceneStates) {
  const states = [];
  createSceneLifecycle().subscribe(isForeground => states.push(isForeground));
  const [, emitState] = HybridAutoPlay.addListenerRenderState.mock.lastCall;
  sceneStates.forEach(state => emitState(state));
  return states;
}

test('a headless start is in the background', () => {
  expect(recordStates([])).toEqual([false]);
});

test('follows the phone scene to the foreground and back', () => {
  expect(
    recordStates(['willAppear', 'didAppear', 'willDisappear', 'didDisappear']),
  ).toEqual([false, true, false]);
});

test('stays in the foreground under a system dialog', () => {
  expect(recordStates(['didAppear', 'willDisappear', 'didAppear'])).toEqual([
    false,
    true,
  ]);
});
