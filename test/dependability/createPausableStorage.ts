import { createFakeStorage } from '../../dev/fakes/createFakeStorage';

/** A fake storage in which one call can be kept in flight. */
export function createPausableStorage() {
  const storage = createFakeStorage();
  return Object.assign(storage, {
    /** The next call of `methodName` completes only after the returned function is called. */
    pauseNextCall(methodName: 'readItem' | 'writeItem' | 'removeItem') {
      const method = storage[methodName];
      let resumeCall;
      const whenResumed = new Promise(resolve => (resumeCall = resolve));
      storage[methodName] = async (...parameters) => {
        storage[methodName] = method;
        // A read sees the state at its start, and a change applies at its end.
        const readResult = methodName === 'readItem' && method(...parameters);
        await whenResumed;
        return readResult || method(...parameters);
      };
      return resumeCall;
    },
  });
}
