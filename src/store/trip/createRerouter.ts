import { getDistanceM } from '../../domain/geo/measure';
import type { LatLng } from '../../domain/geo/types';
import { getPlaceName, listWaypoints } from '../../domain/route/itinerary';
import { getPointAtDistance } from '../../domain/route/measurePath';
import { sampleRoute } from '../../domain/route/sampleRoute';
import type { SampledRoute, Stop } from '../../domain/route/types';
import { type EpochMs, MINUTE_MS, SECOND_MS } from '../../domain/time/units';
import type { TripEngineState } from '../../domain/trip/advanceTrip';
import { MATCH_RADIUS_M } from '../../domain/trip/matchPosition';
import { listRemainingStops } from '../../domain/trip/progress';
import { isOffRoute } from '../../domain/trip/tracking';
import type { CoreStores } from '../createCoreStores';
import type { TripState } from './types';

const FIRST_DELAY_MS = 30 * SECOND_MS;
/** The delay doubles with each request of a series, up to this. */
const MAX_DELAY_MS = 4 * MINUTE_MS;
const SERIES_TIMEOUT_MS = 15 * MINUTE_MS;

interface RerouterOptions {
  getState(): TripEngineState;
  onRoute(route: SampledRoute): void;
  onStateChange(rerouteState: TripState['rerouteState']): void;
}

export function createRerouter(
  { services: { router, clock }, settings, device, notices, t }: CoreStores,
  { getState, onRoute, onStateChange }: RerouterOptions,
) {
  let pendingRequest: AbortController | null = null;
  let attemptedAt: EpochMs = 0;
  let delayMs = 0;
  let lastOrigin: LatLng | null = null;

  function getOrigin(): LatLng {
    const { route, tracking } = getState();
    const { lat, lon } =
      tracking.position ??
      getPointAtDistance(route, tracking.progress.distanceM);
    return { lat, lon };
  }

  function cancelRequest(): void {
    pendingRequest?.abort();
    pendingRequest = null;
  }

  /** A later request cancels this one. */
  async function requestRoute(
    stops: Stop[],
  ): Promise<SampledRoute | 'failed' | 'cancelled'> {
    cancelRequest();
    const request = new AbortController();
    pendingRequest = request;
    onStateChange('routing');
    const itinerary = {
      ...getState().route.itinerary,
      origin: { ...getOrigin(), label: t('trip.reroute.origin') },
      stops,
    };
    const result = await router
      .findPath({
        waypoints: listWaypoints(itinerary),
        vehicleType: settings.getState().vehicleType,
        signal: request.signal,
      })
      .then(path => sampleRoute(itinerary, path))
      .catch(() => 'failed' as const);
    if (request.signal.aborted) {
      return 'cancelled';
    }
    pendingRequest = null;
    onStateChange(result === 'failed' ? 'failed' : 'idle');
    return result;
  }

  function listStops(): Stop[] {
    const { route, tracking } = getState();
    return listRemainingStops(route, tracking.progress);
  }

  async function rerouteTrip(): Promise<void> {
    const result = await requestRoute(listStops());
    const now = clock.getTime();
    // An attempt while offline reaches no server, so it needs no backoff.
    const isSeries =
      Math.abs(now - attemptedAt) <= SERIES_TIMEOUT_MS &&
      device.getState().isOnline;
    delayMs = isSeries ? Math.min(2 * delayMs, MAX_DELAY_MS) : FIRST_DELAY_MS;
    attemptedAt = now;
    // The driver can have rejoined the route during the request.
    if (typeof result === 'string' || !isOffRoute(getState().tracking, now)) {
      return;
    }
    lastOrigin = result.itinerary.origin;
    onRoute(result);
    notices.getState().showNotice(t('trip.reroute.done'));
  }

  return {
    cancelRequest,

    /** Call while the driver is off route. */
    rerouteIfDue(now: EpochMs): void {
      // Far from any road, another request would return the same route.
      const hasMoved =
        !lastOrigin || getDistanceM(lastOrigin, getOrigin()) > MATCH_RADIUS_M;
      const isDue = Math.abs(now - attemptedAt) >= delayMs;
      if (!pendingRequest && isDue && hasMoved) {
        rerouteTrip();
      }
    },

    async skipNextStop(): Promise<void> {
      const [stop, ...laterStops] = listStops();
      if (!stop) {
        return;
      }
      const result = await requestRoute(laterStops);
      if (result === 'failed') {
        notices.getState().showError(t('trip.reroute.skipFailed'));
      } else if (result !== 'cancelled') {
        onRoute(result);
        const name = getPlaceName(stop.label);
        notices.getState().showNotice(t('trip.reroute.skipped', { name }));
      }
    },
  };
}
