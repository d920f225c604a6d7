import { deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { createScreenWakeLock } from './createScreenWakeLock';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

function acquireTwoLocks() {
  const wakeLock = createScreenWakeLock();
  return [wakeLock.acquireLock(), wakeLock.acquireLock()];
}

beforeEach(() => jest.clearAllMocks());

test('lets the screen sleep after the last lock is released', () => {
  acquireTwoLocks().forEach(releaseLock => releaseLock());

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('releasing one lock twice does not release another', () => {
  const [releaseFirstLock] = acquireTwoLocks();

  releaseFirstLock();
  releaseFirstLock();

  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});
