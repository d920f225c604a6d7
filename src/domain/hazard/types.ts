/** In ascending order of severity. */
export const LEVELS = ['none', 'advisory', 'caution', 'danger'] as const;

export type Level = (typeof LEVELS)[number];

/** A level for display. `unknown` replaces `none` wherever data is missing. */
export type DisplayLevel = Level | 'unknown';

export type WeatherHazardKind =
  | 'freezingRain'
  | 'ice'
  | 'snow'
  | 'thunderstorm'
  | 'crosswind'
  | 'highWind'
  | 'rain'
  | 'fog';

export type HazardKind = WeatherHazardKind | 'alert';

/** One rule that one hour of weather meets. */
export interface Risk {
  kind: WeatherHazardKind;
  level: Level;
  /** In the unit of the kind: km/h, mm/h, °C or m. Null where it has none. */
  value: number | null;
}
