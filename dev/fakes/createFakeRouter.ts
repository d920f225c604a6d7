import { getDistanceM, interpolatePoint } from '../../src/domain/geo/measure';
import type { LatLng } from '../../src/domain/geo/types';
import type { RoutePath } from '../../src/domain/route/types';
import type { RouteRequest } from '../../src/services/router/Router';
import { buildStraightPath } from './buildStraightPath';
import { createFakeEndpoint } from './createFakeEndpoint';
import type { FakeNetwork } from './createFakeNetwork';

export interface RoadNetwork {
  findPath(waypoints: LatLng[]): RoutePath;
  findAlternativePaths(waypoints: LatLng[]): RoutePath[];
  getDistanceM(from: LatLng, to: LatLng): number | null;
}

/** Offsets the midpoint of the first leg to the right by `offsetRatio` × its length. */
function buildDetour(
  [origin, ...laterWaypoints]: LatLng[],
  offsetRatio: number,
  roadName: string,
): RoutePath {
  const [legEnd] = laterWaypoints;
  const midpoint = interpolatePoint(origin, legEnd, 0.5);
  const viaPoint = {
    lat: midpoint.lat - (legEnd.lon - origin.lon) * offsetRatio,
    lon: midpoint.lon + (legEnd.lat - origin.lat) * offsetRatio,
  };
  const path = buildStraightPath([origin, viaPoint, ...laterWaypoints]);
  return {
    ...path,
    legEndIndexes: path.legEndIndexes.slice(1),
    roads: [{ startIndex: 0, name: roadName }],
  };
}

const STRAIGHT_ROADS: RoadNetwork = {
  findPath: buildStraightPath,
  findAlternativePaths: waypoints => [
    buildStraightPath(waypoints),
    buildDetour(waypoints, 0.2, 'US-85'),
    buildDetour(waypoints, -0.3, 'US-287'),
  ],
  getDistanceM,
};

interface RouterCall extends RouteRequest {
  method: 'findPath' | 'findAlternativePaths' | 'fetchDistanceMatrix';
}

export function createFakeRouter(network: FakeNetwork) {
  const endpoint = createFakeEndpoint<RouterCall>(network);
  let roads = STRAIGHT_ROADS;

  function createMethod<Response>(
    method: RouterCall['method'],
    buildResponse: (waypoints: LatLng[]) => Response,
  ) {
    return (request: RouteRequest) =>
      endpoint.handleRequest(
        { ...request, method },
        () => buildResponse(request.waypoints),
        request.signal,
      );
  }

  return {
    ...endpoint.controls,
    findPath: createMethod('findPath', waypoints => roads.findPath(waypoints)),
    findAlternativePaths: createMethod('findAlternativePaths', waypoints =>
      roads.findAlternativePaths(waypoints),
    ),
    fetchDistanceMatrix: createMethod('fetchDistanceMatrix', waypoints =>
      waypoints.map(from => waypoints.map(to => roads.getDistanceM(from, to))),
    ),
    /** Replaces the given functions and keeps the others. */
    setRoadNetwork(changes: Partial<RoadNetwork>) {
      roads = { ...roads, ...changes };
    },
    /** Returns `paths` for any waypoints; `findPath` returns the first. */
    setPaths(paths: RoutePath[]) {
      roads = {
        ...roads,
        findPath: () => paths[0],
        findAlternativePaths: () => paths,
      };
    },
  };
}
