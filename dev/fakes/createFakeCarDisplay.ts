import { createStore } from 'zustand/vanilla';
import type {
  CarContent,
  CarHandlers,
} from '../../src/services/car/CarDisplay';

interface CarState {
  content: CarContent | null;
  handlers: CarHandlers | null;
  isConnected: boolean;
}

export function createFakeCarDisplay() {
  const store = createStore<CarState>(() => ({
    content: null,
    handlers: null,
    isConnected: false,
  }));

  function getHandlers(): CarHandlers {
    const { handlers } = store.getState();
    if (!handlers) {
      throw new Error('registerHandlers has not been called.');
    }
    return handlers;
  }

  return {
    store,
    get content() {
      return store.getState().content;
    },
    get handlers() {
      return store.getState().handlers;
    },
    registerHandlers: (handlers: CarHandlers) => store.setState({ handlers }),
    showContent: (content: CarContent) => store.setState({ content }),

    setConnected(isConnected: boolean) {
      store.setState({ isConnected });
      getHandlers().onConnectionChange(isConnected);
    },
    pressRadar: () => getHandlers().onToggleRadar(),
    /** `tripId` defaults to the trip of the last content. */
    pressEndTrip(tripId = store.getState().content?.trip?.tripId) {
      if (!tripId) {
        throw new Error('pressEndTrip: the last content has no trip.');
      }
      getHandlers().onEndTrip(tripId);
    },
  };
}
