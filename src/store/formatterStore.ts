import { isEqual } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  createFormatter,
  type Formatter,
} from '../shared/format/createFormatter';
import type { SettingsStore } from './settingsStore';
import type { StoreContext } from './StoreContext';

export interface FormatterState {
  /** A new object whenever the units, the clock format or the device's zone change. */
  format: Formatter;
}

export type FormatterStore = StoreApi<FormatterState>;

export function createFormatterStore(
  { services, device, t }: StoreContext,
  settings: SettingsStore,
): FormatterStore {
  function readPreferences() {
    const { tempUnit, distUnit } = settings.getState();
    return { ...services.locale.getPreferences(), tempUnit, distUnit };
  }

  let preferences = readPreferences();
  const buildState = () => ({
    format: createFormatter(preferences, preferences, t),
  });
  const store = createStore<FormatterState>(buildState);

  function updateFormatter(): void {
    const latestPreferences = readPreferences();
    if (!isEqual(latestPreferences, preferences)) {
      preferences = latestPreferences;
      store.setState(buildState());
    }
  }

  settings.subscribe(updateFormatter);
  device.subscribe(updateFormatter);
  return store;
}
