export const VEHICLE_TYPES = [
  'sedan',
  'suv',
  'motorcycle',
  'rv',
  'truck',
] as const;
export const TEMP_UNITS = ['C', 'F'] as const;
export const DIST_UNITS = ['km', 'mi'] as const;

export const MIN_LEAD_MINUTES = 5;
export const MAX_LEAD_MINUTES = 30;
export const DEFAULT_LEAD_MINUTES = 15;

export type VehicleType = (typeof VEHICLE_TYPES)[number];
export type TempUnit = (typeof TEMP_UNITS)[number];
export type DistUnit = (typeof DIST_UNITS)[number];

export interface Settings {
  vehicleType: VehicleType;
  tempUnit: TempUnit;
  distUnit: DistUnit;
  leadMinutes: number;
  haptics: boolean;
  /** The last entitlement that the app store reported. */
  isPro: boolean;
  onboarded: boolean;
}
