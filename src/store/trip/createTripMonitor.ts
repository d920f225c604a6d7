import { isEqual } from 'es-toolkit';
import type { Position } from '../../domain/geo/types';
import type { SampledRoute } from '../../domain/route/types';
import { type EpochMs, MINUTE_MS, SECOND_MS } from '../../domain/time/units';
import {
  advanceTrip,
  type TripEngineState,
  type TripStep,
} from '../../domain/trip/advanceTrip';
import { getProgressOffsetS } from '../../domain/trip/progress';
import { replaceRoute, transferAlerts } from '../../domain/trip/replaceRoute';
import type { LocationAccess } from '../../domain/trip/tracking';
import {
  listTripNeeds,
  TRIP_REFRESH_INTERVAL_MS,
} from '../../domain/trip/tripForecast';
import type { ActiveTrip } from '../../domain/trip/types';
import type { Unsubscribe } from '../../services/Unsubscribe';
import type { CoreStores } from '../createCoreStores';
import { subscribeToWeather } from '../routeWeather';
import { createRerouter } from './createRerouter';
import { createTripNotifier } from './createTripNotifier';
import type { ResumableTrip, TripRecords } from './tripRecords';
import { readTripWeather } from './tripWeather';
import type { TripState } from './types';

const SAVE_INTERVAL_MS = MINUTE_MS;
/** Weather is the largest record. While it loads, every save includes it. */
const WEATHER_SAVE_INTERVAL_MS = 5 * MINUTE_MS;

interface TripMonitorOptions extends ResumableTrip {
  tripRecords: TripRecords;
  onChange(changes: Partial<TripState>): void;
  onArrival(activeTrip: ActiveTrip): void;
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
  { tripRecords, onChange, onArrival, ...initial }: TripMonitorOptions,
) {
  const { location, settings, forecasts, alerts } = stores;
  const { clock } = stores.services;
  let { state } = initial;
  let weather = readWeather(initial.weather);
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

  function getDeparture(now: EpochMs): EpochMs {
    const { route, tracking } = state;
    return now - getProgressOffsetS(route, tracking.progress, now) * SECOND_MS;
  }

  function readWeather(retained: ResumableTrip['weather']) {
    const departure = getDeparture(clock.getTime());
    return readTripWeather(stores, state.route, departure, retained);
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
    return tripRecords.saveTrip(state, weather.retained);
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
      weather: weather.current,
      vehicleType,
      leadMinutes,
    });
    const { activeTrip } = step;
    state = step.state;
    if (step.hasArrived) {
      onArrival(activeTrip);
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
    state = replaceRoute(state, route);
    weather = readWeather(transferAlerts(weather.retained, route));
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
          listNeeds: now =>
            listTripNeeds(
              state.route,
              state.tracking.progress.distanceM,
              getDeparture(now),
              now,
            ),
        }),
        subscribeToWeather(stores, () => {
          weather = readWeather(weather.retained);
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
