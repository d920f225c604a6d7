export function createFakeWakeLock() {
  const locks = new Set<symbol>();
  return {
    get isHeld() {
      return locks.size > 0;
    },
    acquireLock() {
      const lock = Symbol('wake lock');
      locks.add(lock);
      return () => {
        locks.delete(lock);
      };
    },
  };
}
