import { createStore } from 'zustand/vanilla';

/** A boolean whose listeners receive the current value, then each change. */
export function createFlag(initialValue: boolean) {
  const store = createStore(() => initialValue);
  return {
    store,
    subscribe(listener: (value: boolean) => void) {
      listener(store.getState());
      return store.subscribe(value => listener(value));
    },
  };
}
