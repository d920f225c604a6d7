import { createContext, useContext } from 'react';
import { type ExtractState, type StoreApi, useStore } from 'zustand';
import type { Services } from '../services/Services';
import type { Stores } from './createStores';

type StoreName = {
  [Name in keyof Stores]: Stores[Name] extends { getState(): unknown }
    ? Name
    : never;
}[keyof Stores];

type State<Name extends StoreName> = ExtractState<Stores[Name]>;

export const StoresProvider = createContext<Stores | null>(null);

/** For actions: `useStores().planner.getState().addStop(place)`. It does not subscribe. */
export function useStores(): Stores {
  const stores = useContext(StoresProvider);
  if (!stores) {
    throw new Error('useStores must be called inside <StoresProvider>');
  }
  return stores;
}

export function useServices(): Services {
  return useStores().services;
}

/** Re-renders when the value that `selectValue` returns changes identity. */
export function useAppStore<Name extends StoreName, Value>(
  name: Name,
  selectValue: (state: State<Name>) => Value,
): Value {
  const store = useStores()[name] as unknown as StoreApi<State<Name>>;
  return useStore<StoreApi<State<Name>>, Value>(store, selectValue);
}
