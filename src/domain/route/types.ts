import type { LatLng } from '../geo/types';
import type { Level } from '../hazard/types';
import type { EpochMs } from '../time/units';

export interface Place extends LatLng {
  /** Comma-separated, most specific part first: "Denver, Colorado, United States". */
  label: string;
}

export interface Stop extends Place {
  dwellS: number;
}

export interface Itinerary {
  origin: Place;
  destination: Place;
  stops: Stop[];
  stopOrderManual: boolean;
}

/** A road that runs from `startIndex` in the geometry to the next road's start. */
export interface Road {
  startIndex: number;
  /** The road number ("I-80"), else the street name, else empty. */
  name: string;
}

/** The router's answer for an itinerary. */
export interface RoutePath {
  /** At least two vertices. Consecutive legs share their boundary vertex. */
  geometry: LatLng[];
  /** Driving time from vertex i to vertex i + 1. */
  segmentDurationsS: number[];
  /** The last vertex of each leg: one per stop, then the destination. */
  legEndIndexes: number[];
  roads: Road[];
  distanceM: number;
  /** Driving time without dwell. */
  durationS: number;
  /** True when a truck or RV was routed without its size and weight limits. */
  ignoresVehicleLimits: boolean;
}

/** A location on the route at which the forecast is read. */
export interface BubblePoint extends LatLng {
  index: number;
  distanceFromStartM: number;
  /** Time from departure to arrival here, including the dwell of earlier stops. */
  offsetS: number;
  /** Zero unless the point is a stop. */
  dwellS: number;
  /** Direction of travel, clockwise from north. */
  bearingDeg: number;
  roadName: string;
  /** The label of the origin, stop or destination that the point is, else null. */
  placeLabel: string | null;
}

/** Running totals at each vertex of a path's geometry. Both start at 0. */
export interface PathMeasures {
  cumulativeDistancesM: Float64Array;
  /** Driving time without dwell. */
  cumulativeDurationsS: Float64Array;
}

/** An itinerary with its path and everything derived from the two. */
export interface SampledRoute extends PathMeasures {
  /** Equal for two routes with the same geometry. */
  pathKey: string;
  itinerary: Itinerary;
  path: RoutePath;
  points: BubblePoint[];
}

export interface TripDay {
  dayIndex: number;
  start: Place;
  end: Place;
  departure: EpochMs;
  maxHours: number;
  /** The day's range of the route, as distances from the origin. */
  startM: number;
  endM: number;
}

/** A saved route. Its `RoutePath` is large, and is stored and loaded separately. */
export interface Route extends Itinerary {
  id: string;
  name: string;
  createdAt: EpochMs;
  updatedAt: EpochMs;
  /** Changes with each save, and names the stored path and forecast. */
  revisionId: string;
  distanceM: number;
  durationS: number;
  lastDeparture: EpochMs;
  lastWorstLevel: Level;
  /** Empty unless the user saved a multi-day plan. */
  tripDays: TripDay[];
}
