import { createFlag } from './createFlag';

export type FakeNetwork = ReturnType<typeof createFakeNetwork>;

export function createFakeNetwork() {
  const { store, subscribe } = createFlag(true);
  return {
    store,
    subscribe,
    get isOnline() {
      return store.getState();
    },
    setOnline: (isOnline: boolean) => store.setState(isOnline),
  };
}
