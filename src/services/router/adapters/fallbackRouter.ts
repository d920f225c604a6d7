import { windowed } from 'es-toolkit';
import { getDistanceM } from '../../../domain/geo/measure';
import type { LatLng } from '../../../domain/geo/types';
import { joinPaths } from '../../../domain/route/joinPaths';
import type { RoutePath } from '../../../domain/route/types';
import { getErrorKind, type ServiceErrorKind } from '../../ServiceError';
import type { Router, RouteRequest } from '../Router';
import type { RoutingEngine } from './RoutingEngine';

const ALTERNATIVE_COUNT = 2;

/**
 * These errors do not fall back. An engine that ignores vehicle limits could
 * otherwise send a truck on the road that the first engine ruled out.
 */
const FINAL_ERROR_KINDS: ServiceErrorKind[] = [
  'cancelled',
  'noRoute',
  'noRoad',
];

async function callWithFallback<T>(
  [engine, ...fallbackEngines]: RoutingEngine[],
  callEngine: (engine: RoutingEngine) => Promise<T>,
): Promise<T> {
  try {
    return await callEngine(engine);
  } catch (error) {
    if (
      fallbackEngines.length === 0 ||
      FINAL_ERROR_KINDS.includes(getErrorKind(error))
    ) {
      throw error;
    }
    return callWithFallback(fallbackEngines, callEngine);
  }
}

function findLongestLegIndex(waypoints: LatLng[]): number {
  const distancesM = windowed(waypoints, 2).map(([from, to]) =>
    getDistanceM(from, to),
  );
  return distancesM.indexOf(Math.max(...distancesM));
}

/**
 * `engines` holds at least one engine, in order of preference. Requests are
 * serial, because public servers limit concurrent connections.
 */
export function createFallbackRouter(engines: RoutingEngine[]): Router {
  function findPath(request: RouteRequest): Promise<RoutePath> {
    return callWithFallback(engines, async engine => {
      try {
        const [path] = await engine.fetchPaths(request, 0);
        return path;
      } catch (error) {
        const hasStops = request.waypoints.length > 2;
        if (hasStops && getErrorKind(error) === 'distanceExceeded') {
          return findPathByLeg(request);
        }
        throw error;
      }
    });
  }

  /** Only a leg that exceeds the limit by itself falls back to the next engine. */
  async function findPathByLeg(request: RouteRequest): Promise<RoutePath> {
    const legPaths: RoutePath[] = [];
    for (const waypoints of windowed(request.waypoints, 2)) {
      legPaths.push(await findPath({ ...request, waypoints }));
    }
    return joinPaths(legPaths);
  }

  /** Varies the longest leg alone: no engine finds alternatives with stops. */
  async function findAlternativePaths(
    request: RouteRequest,
  ): Promise<RoutePath[]> {
    const findSectionPaths = async (waypoints: LatLng[]) =>
      waypoints.length > 1 ? [await findPath({ ...request, waypoints })] : [];

    const { waypoints } = request;
    const legIndex = findLongestLegIndex(waypoints);
    const legRequest = {
      ...request,
      waypoints: waypoints.slice(legIndex, legIndex + 2),
    };
    const before = await findSectionPaths(waypoints.slice(0, legIndex + 1));
    const legPaths = await callWithFallback(engines, engine =>
      engine.fetchPaths(legRequest, ALTERNATIVE_COUNT),
    );
    const after = await findSectionPaths(waypoints.slice(legIndex + 1));
    return legPaths
      .slice(0, 1 + ALTERNATIVE_COUNT)
      .map(legPath => joinPaths([...before, legPath, ...after]));
  }

  return {
    findPath,
    findAlternativePaths,
    fetchDistanceMatrix: request =>
      callWithFallback(engines, engine => engine.fetchMatrix(request)),
  };
}
