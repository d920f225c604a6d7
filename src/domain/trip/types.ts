import type { Alert, DistanceRange } from '../alert/types';
import type { Bubble } from '../forecast/bubbles';
import type { RouteForecast } from '../forecast/routeForecast';
import type { DataState } from '../forecast/types';
import type { Position } from '../geo/types';
import type { HazardKind, Level } from '../hazard/types';
import type { SampledRoute, Stop } from '../route/types';
import type { EpochMs } from '../time/units';

export interface Trip {
  id: string;
  /** Null for a route that is not saved. */
  routeId: string | null;
  startedAt: EpochMs;
  endedAt: EpochMs | null;
  state: 'active' | 'ended';
  departure: EpochMs;
}

/** The part of a hazard that is at `level` or worse. */
export interface HazardSection extends DistanceRange {
  kind: HazardKind;
  level: Level;
  alert: Alert | null;
  /** The bubble at or before `startM`. */
  bubble: Bubble;
  /** The route's offset at `startM`, as in `BubblePoint.offsetS`. */
  startOffsetS: number;
  /** The range of the whole hazard, which identifies it across refreshes. */
  hazardRange: DistanceRange;
  /** The fetch time of the forecast behind the section, if it has expired. */
  expiredForecastAt: EpochMs | null;
}

/** A section measured from the driver. */
export interface HazardAhead {
  section: HazardSection;
  isInside: boolean;
  /** To the section's start, or to its end when `isInside`. */
  distanceM: number;
  /** To the section's start. Zero when `isInside`. */
  durationS: number;
}

/** `searching` lasts until the first position after a start or a relaunch. */
export type GpsState = 'ok' | 'searching' | 'lost' | 'denied';

/** Everything that a screen or a surface shows about the trip in progress. */
export interface ActiveTrip {
  trip: Trip;
  /** A re-route replaces it with a route that starts at the driver's position. */
  route: SampledRoute;
  /**
   * With live ETAs and without expired values. A new object about once a
   * minute. Its `summary` describes only the remaining road.
   */
  forecast: RouteForecast;
  /** The first state other than `ok` on the next 30 minutes of road, else `ok`. */
  dataStateAhead: DataState;
  /** The time of the position or clock tick that produced this value. */
  updatedAt: EpochMs;
  /** The last usable position. */
  position: Position | null;
  gpsState: GpsState;
  isOffRoute: boolean;
  /** From the origin of `route`. */
  progressM: number;
  remainingM: number;
  /** Includes the remaining dwell. */
  remainingS: number;
  arrival: EpochMs;
  nextHazard: HazardAhead | null;
  nextStop: Stop | null;
  /** Set while the driver is at a stop whose dwell has not run out. */
  dwell: { stop: Stop; remainingS: number } | null;
}
