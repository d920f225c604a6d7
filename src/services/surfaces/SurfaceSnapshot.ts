import type { DisplayLevel, HazardKind } from '../../domain/hazard/types';
import type { EpochMs } from '../../domain/time/units';

export const SURFACE_SNAPSHOT_VERSION = 1;

export type SurfaceIcon = HazardKind | 'clear' | 'unknown';

/** One part of the hazard strip. The fractions of a strip sum to 1. */
export interface SurfaceStripSegment {
  level: DisplayLevel;
  fraction: number;
}

/** What a widget shows from `startsAt` until the next entry starts. */
export interface WidgetEntry {
  startsAt: EpochMs;
  level: DisplayLevel;
  /** "Danger" */
  levelText: string;
  icon: SurfaceIcon;
  /** "Crosswind 41 mph at 10:45 AM" */
  headline: string;
  /** "Crosswind" */
  shortHeadline: string;
  /** "Today 8:00 AM" */
  departureText: string;
  /** "31–46°F" */
  temperatureText: string | null;
  /** "Incomplete forecast · Alerts not checked". Every widget size shows it. */
  noticeText: string | null;
  /** "Updated Mon 7:41 AM". Every widget size shows it. */
  updatedText: string;
  strip: SurfaceStripSegment[];
}

export interface WidgetRoute {
  id: string;
  name: string;
  /** The `milecast://` link that opens the route in Planner. */
  url: string;
  /** In ascending order of `startsAt`. Empty when the route has no forecast. */
  entries: WidgetEntry[];
  /** From this time the widget shows `texts.expired` instead of an entry. */
  expiresAt: EpochMs;
}

/** The active trip, for the live activity and the watch. Under 3 KB as JSON. */
export interface TripSurface {
  tripId: string;
  /** The `milecast://` link that opens Trip. */
  url: string;
  level: DisplayLevel;
  icon: SurfaceIcon;
  /** "Crosswind", "No hazards ahead" or "Weather unavailable" */
  title: string;
  /** "Crosswind in 12 mi" */
  headline: string;
  /** "Caution · about 11 min" */
  detailText: string;
  /** "Alerts not checked" */
  noticeText: string | null;
  /** When the driver reaches the hazard. Null inside it and without one. */
  hazardAt: EpochMs | null;
  /** "12 mi" */
  distanceText: string | null;
  /** "39°F" */
  temperatureText: string | null;
  /** "3:56 PM" */
  arrivalText: string;
  /** The remaining route, in at most 24 segments. */
  strip: SurfaceStripSegment[];
  /** From this time a surface shows `texts.stale` instead of the values above. */
  staleAt: EpochMs;
}

export interface SurfaceTexts {
  noRoutes: string;
  routeDeleted: string;
  expired: string;
  noTrip: string;
  noTripHint: string;
  stale: string;
  disconnected: string;
  renewActivity: string;
  endTrip: string;
  endingTrip: string;
  arrive: string;
}

/** Everything that the widgets, the live activity and the watch draw. */
export interface SurfaceSnapshot {
  version: typeof SURFACE_SNAPSHOT_VERSION;
  /** Increases with each publication, also across launches. */
  revision: number;
  haptics: boolean;
  texts: SurfaceTexts;
  /** The first is the default for a widget without a chosen route. */
  routes: WidgetRoute[];
  trip: TripSurface | null;
}
