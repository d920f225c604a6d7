import { createStore } from 'zustand/vanilla';
import {
  getBearingDeg,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '../../src/domain/geo/measure';
import type { LatLng } from '../../src/domain/geo/types';
import {
  findFractionalIndex,
  getPointAtDistance,
  interpolateTotal,
} from '../../src/domain/route/measurePath';
import type { SampledRoute } from '../../src/domain/route/types';
import { HOUR_S, SECOND_MS } from '../../src/domain/time/units';
import type { TripStore } from '../../src/store/trip/types';
import type { FakeServices } from '../fakes/createFakeServices';

const OFF_ROUTE_OFFSET_M = 3000;
const HEADING_CHORD_M = 20;
const SPEED_WINDOW_S = 1;

interface DriveState {
  /** While true, each clock tick moves the vehicle at the routed speed. */
  isDriving: boolean;
  /** Shifts the vehicle beside the route, until the app finds a new one. */
  isOffRoute: boolean;
  hasGps: boolean;
}

export type DriveSimulator = ReturnType<typeof createDriveSimulator>;

export function offsetPoint(
  { lat, lon }: LatLng,
  bearingDeg: number,
  distanceM: number,
): LatLng {
  const distanceDeg = distanceM / METERS_PER_DEGREE;
  const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
  return {
    lat: lat + distanceDeg * Math.cos(bearingRad),
    lon:
      lon +
      (distanceDeg * Math.sin(bearingRad)) / Math.cos(lat * RADIANS_PER_DEGREE),
  };
}

function getDistanceAfter(
  { cumulativeDistancesM, cumulativeDurationsS }: SampledRoute,
  distanceM: number,
  durationS: number,
): number {
  const start = findFractionalIndex(cumulativeDistancesM, distanceM);
  const endS = interpolateTotal(cumulativeDurationsS, start) + durationS;
  const end = findFractionalIndex(cumulativeDurationsS, endS);
  return interpolateTotal(cumulativeDistancesM, end);
}

/** The reading of a vehicle that moves along `route` at `distanceM`. */
export function getRoutePosition(route: SampledRoute, distanceM: number) {
  const windowM =
    getDistanceAfter(route, distanceM, SPEED_WINDOW_S) -
    getDistanceAfter(route, distanceM, -SPEED_WINDOW_S);
  return {
    ...getPointAtDistance(route, distanceM),
    accuracyM: 5,
    speedKmh: (windowM / 1000 / (2 * SPEED_WINDOW_S)) * HOUR_S,
    headingDeg: getBearingDeg(
      getPointAtDistance(route, distanceM - HEADING_CHORD_M),
      getPointAtDistance(route, distanceM + HEADING_CHORD_M),
    ),
  };
}

/** A vehicle on the active trip's route. It reports through the fake location source. */
export function createDriveSimulator(
  { clock, location }: Pick<FakeServices, 'clock' | 'location'>,
  trip: TripStore,
) {
  const store = createStore<DriveState>(() => ({
    isDriving: false,
    isOffRoute: false,
    hasGps: true,
  }));
  /** Null until the vehicle is first placed on the current route. */
  let distanceM: number | null = null;
  let movedAt = clock.getTime();
  /** Set by Park. A real receiver keeps reporting at a standstill. */
  let isHalted = false;

  function moveTo(newDistanceM: number): void {
    const { isDriving, isOffRoute, hasGps } = store.getState();
    const route = trip.getState().activeTrip?.route;
    distanceM = newDistanceM;
    if (!route || !hasGps) {
      return;
    }
    const position = getRoutePosition(route, distanceM);
    location.emitPosition({
      ...position,
      ...(isOffRoute &&
        offsetPoint(position, position.headingDeg + 90, OFF_ROUTE_OFFSET_M)),
      ...(!isDriving && { speedKmh: 0, headingDeg: null }),
    });
  }

  function driveFor(durationS: number): void {
    const { activeTrip } = trip.getState();
    if (activeTrip) {
      const startM = distanceM ?? activeTrip.progressM;
      moveTo(getDistanceAfter(activeTrip.route, startM, durationS));
    }
  }

  clock.subscribeToTicks(now => {
    const elapsedS = (now - movedAt) / SECOND_MS;
    movedAt = now;
    if (store.getState().isDriving) {
      driveFor(elapsedS);
    } else if (isHalted) {
      driveFor(0);
    }
  });

  trip.subscribe(({ activeTrip }, previous) => {
    if (activeTrip?.route !== previous.activeTrip?.route) {
      distanceM = null;
      store.setState(state => ({
        isOffRoute: false,
        isDriving: state.isDriving && activeTrip !== null,
      }));
    }
  });

  return {
    store,
    /** Places the vehicle on the route at once, and reports it. */
    moveTo,

    setDriveState(changes: Partial<DriveState>): void {
      store.setState(changes);
      isHalted =
        changes.isDriving === undefined ? isHalted : !changes.isDriving;
      driveFor(0);
    },

    /** From now on, a trip that starts or resumes finds the vehicle on its route. */
    followTripStarts(): void {
      trip.subscribe(({ activeTrip }, previous) => {
        if (activeTrip && activeTrip.trip !== previous.activeTrip?.trip) {
          driveFor(0);
        }
      });
    },
  };
}
