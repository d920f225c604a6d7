import { isEqual } from 'es-toolkit';
import {
  mergeRouteWeather,
  type RouteWeather,
} from '../../domain/forecast/routeWeather';
import type { Position } from '../../domain/geo/types';
import type { SampledRoute } from '../../domain/route/types';
import { type EpochMs, MINUTE_MS } from '../../domain/time/units';
import {
  advanceTrip,
  type TripEngineState,
  type TripStep,
} from '../../domain/trip/advanceTrip';
import {
  listTripNeeds,
  trimTripWeather,
  TRIP_REFRESH_INTERVAL_MS,
} from '../../domain/trip/refresh';
import { replaceRoute } from '../../domain/trip/replaceRoute';
import { transferWeather } from '../../domain/trip/sharedRoad';
import type { LocationAccess } from '../../domain/trip/tracking';
import type { ActiveTrip } from '../../domain/trip/types';
import type { Unsubscribe } from '../../services/Unsubscribe';
import type { CoreStores } from '../createCoreStores';
import {
  readWeatherSources,
  selectRouteWeather,
  subscribeToWeather,
} from '../routeWeather';
import { createRerouter } from './createRerouter';
import { createTripNotifier } from './createTripNotifier';
import type { ResumableTrip, TripRecords } from './tripRecords';
import type { TripState } from './types';

const SAVE_INTERVAL_MS = MINUTE_MS;
/** Weather is the largest record. While it loads, every save includes it. */
const WEATHER_SAVE_INTERVAL_MS = 5 * MINUTE_MS;

interface TripMonitorOptions extends ResumableTrip {
  tripRecords: TripRecords;
  onChange(changes: Partial<TripState>): void;
  onArrival(activeTrip: ActiveTrip): void;
  /** Resolves when the trip has ended. */
  onAbandon(): Promise<void>;
}

function isLoading({ forecast }: TripEngineState): boolean {
  const summary = forecast?.live.summary;
  return (
    !summary ||
    summary.dataStates.includes('loading') ||
    summary.alertCheckState === 'checking'
  );
}

export type TripMonitor = ReturnType<typeof createTripMonitor>;

/** Feeds positions, clock ticks and weather to `advanceTrip`, and acts on each step. */
export function createTripMonitor(
  stores: CoreStores,
  {
    tripRecords,
    onChange,
    onArrival,
    onAbandon,
    ...initial
  }: TripMonitorOptions,
) {
  const { location, settings, forecasts, alerts } = stores;
  const { clock } = stores.services;
  let { state } = initial;
  let weather = readWeather(initial.weather);
  /** The base of the next merge. Each save trims it, so it does not grow with time. */
  let lastKnownWeather = weather;
  let isTracking = false;
  let isStopped = false;
  let savedAt = -Infinity;
  let weatherSavedAt = -Infinity;
  let unwatchAlerts: Unsubscribe | undefined;
  const subscriptions: Unsubscribe[] = [];

  const notifier = createTripNotifier(stores, state.trip.id);
  const rerouter = createRerouter(stores, {
    getState: () => state,
    onRoute: switchRoute,
    onStateChange: rerouteState => onChange({ rerouteState }),
  });

  /** The live values, plus those of `lastKnown` at any age. */
  function readWeather(lastKnown: RouteWeather | null): RouteWeather {
    const live = selectRouteWeather(readWeatherSources(stores), state.route);
    return lastKnown ? mergeRouteWeather(live, lastKnown) : live;
  }

  function updateWeather(lastKnown: RouteWeather): void {
    weather = readWeather(lastKnown);
    lastKnownWeather = weather;
  }

  function getLocationAccess(): LocationAccess {
    if (!isTracking) {
      return 'pending';
    }
    return location.getState().permission === 'granted' ? 'granted' : 'denied';
  }

  function saveTrip(now: EpochMs): Promise<void> {
    savedAt = now;
    if (Math.abs(now - weatherSavedAt) < WEATHER_SAVE_INTERVAL_MS) {
      return tripRecords.saveTrip(state);
    }
    weatherSavedAt = isLoading(state) ? -Infinity : now;
    lastKnownWeather = trimTripWeather(weather, state, now);
    return tripRecords.saveTrip(state, lastKnownWeather);
  }

  /** A warning is stored before it is announced, so that a relaunch cannot repeat it. */
  async function announceStep(
    { newHazards, newFaults }: TripStep,
    now: EpochMs,
  ) {
    await saveTrip(now);
    await notifier.announceHazards(newHazards, now);
    await Promise.all(newFaults.map(notifier.announceFault));
  }

  function runStep(position: Position | null = null): void {
    if (isStopped) {
      return;
    }
    const now = clock.getTime();
    const previous = state;
    const { vehicleType, leadMinutes } = settings.getState();
    const locationAccess = getLocationAccess();
    const step = advanceTrip(previous, {
      now,
      position,
      locationAccess,
      weather,
      vehicleType,
      leadMinutes,
    });
    const { activeTrip } = step;
    state = step.state;
    if (step.hasArrived) {
      onArrival(activeTrip);
      return;
    }
    if (step.isAbandoned) {
      onAbandon().then(notifier.announceAbandonment);
      return;
    }
    if (
      state.notifiedHazards !== previous.notifiedHazards ||
      !isEqual(state.notifiedFaults, previous.notifiedFaults) ||
      (isLoading(previous) && !isLoading(state)) ||
      Math.abs(now - savedAt) >= SAVE_INTERVAL_MS
    ) {
      announceStep(step, now);
    }
    if (locationAccess === 'granted') {
      notifier.reportActivity(activeTrip);
    }
    onChange({ activeTrip });
    if (activeTrip.isOffRoute && activeTrip.gpsState === 'ok' && !isStopped) {
      rerouter.rerouteIfDue(now);
    }
  }

  function watchAlerts(): void {
    unwatchAlerts?.();
    unwatchAlerts = alerts
      .getState()
      .watchAlerts(state.route, TRIP_REFRESH_INTERVAL_MS);
  }

  function switchRoute(route: SampledRoute): void {
    const oldRoute = state.route;
    state = replaceRoute(state, route);
    updateWeather(transferWeather(weather, oldRoute, state.route));
    savedAt = -Infinity;
    weatherSavedAt = -Infinity;
    watchAlerts();
    forecasts.getState().retryForecasts();
    runStep();
  }

  return {
    trip: state.trip,
    skipNextStop: rerouter.skipNextStop,

    /** Publishes the first `activeTrip` and keeps the weather current. */
    startMonitoring(): void {
      subscriptions.push(
        forecasts.getState().addDemand({
          priority: 'trip',
          listNeeds: now => listTripNeeds(state, now),
        }),
        subscribeToWeather(stores, () => {
          updateWeather(lastKnownWeather);
          runStep();
        }),
        settings.subscribe(() => runStep()),
        clock.subscribeToTicks(() => runStep()),
      );
      watchAlerts();
      runStep();
    },

    /** Starts location and warnings. Call it after the permission prompts have closed. */
    startTracking(): void {
      if (isStopped) {
        return;
      }
      isTracking = true;
      subscriptions.push(
        location.getState().trackPosition('trip'),
        location.subscribe(({ position }, previous) =>
          runStep(position === previous.position ? null : position),
        ),
      );
      runStep(location.getState().position);
      if (getLocationAccess() === 'granted' && !state.tracking.position) {
        location.getState().findPosition();
      }
    },

    /** Stops location, refresh and notifications, and stores the ended trip. */
    async stopMonitoring(): Promise<void> {
      isStopped = true;
      subscriptions.forEach(unsubscribe => unsubscribe());
      unwatchAlerts?.();
      rerouter.cancelRequest();
      await Promise.all([
        tripRecords.saveEndedTrip(state.trip, clock.getTime()),
        notifier.stopNotifying(),
      ]);
    },
  };
}
