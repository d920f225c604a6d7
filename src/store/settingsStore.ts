import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  DEFAULT_LEAD_MINUTES,
  DIST_UNITS,
  MAX_LEAD_MINUTES,
  MIN_LEAD_MINUTES,
  type Settings,
  TEMP_UNITS,
  VEHICLE_TYPES,
} from '../domain/settings/types';
import { reportFailedWrite, type StoreContext } from './StoreContext';

const SETTINGS_KEY = 'settings';

const settingsSchema: z.ZodType<Settings> = z.object({
  vehicleType: z.enum(VEHICLE_TYPES),
  tempUnit: z.enum(TEMP_UNITS),
  distUnit: z.enum(DIST_UNITS),
  leadMinutes: z.number().min(MIN_LEAD_MINUTES).max(MAX_LEAD_MINUTES),
  haptics: z.boolean(),
  isPro: z.boolean(),
  onboarded: z.boolean(),
});

export interface SettingsState extends Settings {
  /** Rejects when the record cannot be read. The defaults then apply, and onboarding runs. */
  loadSettings(): Promise<void>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
  /** Keeps `isPro`, which belongs to the store account. */
  resetSettings(): void;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(context: StoreContext): SettingsStore {
  const { records, services } = context;
  let isLoaded = false;

  function getDefaults(): Omit<Settings, 'isPro'> {
    const { tempUnit, distUnit } = services.locale.getPreferences();
    return {
      vehicleType: 'sedan',
      tempUnit,
      distUnit,
      leadMinutes: DEFAULT_LEAD_MINUTES,
      haptics: true,
      onboarded: false,
    };
  }

  return createStore<SettingsState>((set, get) => ({
    ...getDefaults(),
    isPro: false,

    async loadSettings() {
      set({ ...(await records.readRecord(SETTINGS_KEY, settingsSchema)) });
      isLoaded = true;
    },

    async updateSettings(changes) {
      set(changes);
      // Only a new onboarding may replace a record that failed to load.
      if (!isLoaded && !get().onboarded) {
        return;
      }
      const settings = settingsSchema.parse(get());
      await reportFailedWrite(
        context,
        records.writeRecord(SETTINGS_KEY, settings),
      );
    },

    resetSettings: () => set(getDefaults()),
  }));
}
