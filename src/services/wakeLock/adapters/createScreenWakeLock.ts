import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { once } from 'es-toolkit';
import type { WakeLock } from '../WakeLock';

/** The library has a single flag, so the locks are counted here. */
export function createScreenWakeLock(): WakeLock {
  let lockCount = 0;

  function releaseLock() {
    lockCount -= 1;
    if (lockCount === 0) {
      deactivateKeepAwake();
    }
  }

  return {
    acquireLock() {
      lockCount += 1;
      activateKeepAwake();
      return once(releaseLock);
    },
  };
}
