import { createFlag } from './createFlag';

export function createFakeLifecycle() {
  const { store, subscribe } = createFlag(true);
  return {
    subscribe,
    setForeground: (isForeground: boolean) => store.setState(isForeground),
  };
}
