import type { StoreApi } from 'zustand/vanilla';
import type {
  Place,
  Route,
  SampledRoute,
  Stop,
  TripDay,
} from '../../domain/route/types';
import type { EpochMs } from '../../domain/time/units';
import type { ServiceErrorKind } from '../../services/ServiceError';

export type Routing =
  | { status: 'missingEndpoint' | 'identicalEndpoints' | 'routing' }
  | { status: 'failed'; errorKind: ServiceErrorKind }
  | { status: 'ready'; route: SampledRoute };

export interface Plan {
  /** The saved route that the plan was opened from or saved as. */
  routeId: string | null;
  origin: Place | null;
  destination: Place | null;
  stops: Stop[];
  stopOrderManual: boolean;
  routing: Routing;
  /** The `routing.route` that storage holds under `routeId`. */
  savedRoute: SampledRoute | null;
  /** Null means now. It decides which forecast hours are loaded. */
  departure: EpochMs | null;
  /** The dial's value until it is committed to `departure`. */
  dialDeparture: EpochMs | null;
  /** True from `moveDial` until the dial is released. */
  isDialMoving: boolean;
  /** A multi-day plan for `routing.route`. A new route clears it. */
  tripDays: TripDay[];
}

export interface ItineraryActions {
  setOrigin(place: Place): void;
  setDestination(place: Place): void;
  /** Also reverses the stops. */
  swapEndpoints(): void;
  /** Does nothing at `MAX_STOP_COUNT`. */
  addStop(place: Place): void;
  removeStop(index: number): void;
  moveStop(fromIndex: number, toIndex: number): void;
  orderStopsAutomatically(): void;
  setStopDwell(index: number, dwellS: number): void;
  retryRouting(): void;
}

export interface DepartureActions {
  /** While the dial moves: recomputes from loaded series, and loads nothing. */
  moveDial(time: EpochMs): void;
  /** Shows the nearest dial value, and commits it 300 ms later. */
  releaseDial(time: EpochMs): void;
  /** Commits at once. Null means now. */
  setDeparture(time: EpochMs | null): void;
}

export interface PlanActions {
  startNewPlan(): void;
  openSavedRoute(route: Route): Promise<void>;
  /** Replaces the path of the plan with an alternative for the same itinerary. */
  selectRoute(route: SampledRoute): void;
  /** Starts a new, unsaved plan from a route that needs no routing. */
  openUnsavedRoute(route: SampledRoute, departure: EpochMs | null): void;
  /** Puts back a plan that was read earlier. */
  restorePlan(plan: Plan): void;
  setTripDays(tripDays: TripDay[]): void;
  /** Creates or updates the saved route. Resolves with false after a failed write. */
  savePlan(name: string): Promise<boolean>;
}

export type PlannerState = Plan &
  ItineraryActions &
  DepartureActions &
  PlanActions;

export type PlannerStore = StoreApi<PlannerState>;
