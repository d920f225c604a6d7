import type { Unsubscribe } from '../../src/services/Unsubscribe';

export function createEmitter<Event, Result = void>() {
  const listeners = new Set<(event: Event) => Result>();
  return {
    subscribe(listener: (event: Event) => Result): Unsubscribe {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    /** Returns the result of each listener. */
    emitEvent: (event: Event) =>
      [...listeners].map(listener => listener(event)),
  };
}
