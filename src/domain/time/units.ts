/** Milliseconds since 1970-01-01T00:00Z. Every stored time has this type. */
export type EpochMs = number;

/** The half-open interval [start, end). */
export interface TimeRange {
  start: EpochMs;
  end: EpochMs;
}

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const MINUTE_S = 60;
export const HOUR_S = 60 * MINUTE_S;

export function floorTime(time: EpochMs, stepMs: number): EpochMs {
  return Math.floor(time / stepMs) * stepMs;
}

export function ceilTime(time: EpochMs, stepMs: number): EpochMs {
  return Math.ceil(time / stepMs) * stepMs;
}
