import type { Polygon } from '../geo/types';
import type { EpochMs } from '../time/units';

export const SEVERITIES = [
  'Extreme',
  'Severe',
  'Moderate',
  'Minor',
  'Unknown',
] as const;

export type Severity = (typeof SEVERITIES)[number];

/** An official watch, warning or advisory. The issuer's texts are unaltered. */
export interface Alert {
  id: string;
  event: string;
  severity: Severity;
  headline: string;
  /** The issuer's description, followed by its instruction. */
  text: string;
  /** The attribution that the issuer requires. */
  credit: string;
  onset: EpochMs;
  ends: EpochMs | null;
  polygons: Polygon[];
}

/** How much of a route lies in the area of an alert feed. */
export type AlertCoverage = 'full' | 'partial' | 'none';

/** A range of a route, as distances from its origin. */
export interface DistanceRange {
  startM: number;
  endM: number;
}

/** An alert and the ranges of one route that lie inside its polygons. */
export interface AlertCrossing {
  alert: Alert;
  ranges: DistanceRange[];
}

/** The official alerts of one route. A failed check keeps the earlier crossings. */
export interface RouteAlerts {
  status: 'loading' | 'checked' | 'incomplete' | 'failed';
  coverage: AlertCoverage;
  /** The time of the last response, or null before the first. */
  checkedAt: EpochMs | null;
  crossings: AlertCrossing[];
}
