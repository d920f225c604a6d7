import type { StoreApi } from 'zustand/vanilla';
import type { RouteWeather } from '../../domain/forecast/routeWeather';
import type { SampledRoute } from '../../domain/route/types';
import type { ActiveTrip } from '../../domain/trip/types';

export interface TripRequest {
  route: SampledRoute;
  /** Null for a route that is not saved. */
  routeId: string | null;
  /** What is already known about `route`, such as its saved forecast. */
  weather: RouteWeather | null;
}

export interface TripState {
  /** A new object on each position and clock tick: select the fields that you need. */
  activeTrip: ActiveTrip | null;
  /** The last value of a trip that ended by arrival, until it is dismissed. */
  arrivedTrip: ActiveTrip | null;
  /** A trip that waits for the driver's consent to replace `activeTrip`. */
  pendingRequest: TripRequest | null;
  rerouteState: 'idle' | 'routing' | 'failed';
  hasNotificationPermission: boolean;
  /** True from a tap on a notification until the Trip screen opens. */
  isOpenRequested: boolean;

  /**
   * Departs now. It sets `activeTrip` synchronously, then asks for the location
   * and notification permissions. While a trip on another route is active, it
   * sets only `pendingRequest`.
   */
  startTrip(request: TripRequest): Promise<void>;
  /** Ends the active trip and starts `pendingRequest`. */
  confirmPendingRequest(): Promise<void>;
  cancelPendingRequest(): void;
  /** Idempotent. It may be called before `loadTrip` has finished. */
  endTrip(tripId: string): Promise<void>;
  endActiveTrip(): Promise<void>;
  /** Resumes the stored trip, if one is active. */
  loadTrip(): Promise<void>;
  /** Re-routes through the stops after `activeTrip.nextStop`. */
  skipNextStop(): Promise<void>;
  dismissArrival(): void;
  clearOpenRequest(): void;
}

export type TripStore = StoreApi<TripState>;
