import {
  AutoPlayModules,
  HybridAutoPlay,
} from '@iternio/react-native-auto-play';
import { createStore } from 'zustand/vanilla';
import type { AppLifecycle } from '../AppLifecycle';

/**
 * Follows the phone's own scene or activity. `AppState` also reports "active"
 * when only a CarPlay scene is visible.
 */
export function createSceneLifecycle(): AppLifecycle {
  // A headless start on iOS has no phone scene and reports no state.
  const isForeground = createStore(() => false);

  // iOS reports `willDisappear` alone for a system dialog, which is ignored.
  HybridAutoPlay.addListenerRenderState(AutoPlayModules.App, state => {
    if (state === 'didAppear' || state === 'didDisappear') {
      isForeground.setState(state === 'didAppear');
    }
  });

  return {
    subscribe(listener) {
      listener(isForeground.getState());
      return isForeground.subscribe(value => listener(value));
    },
  };
}
