import type { LatLng } from '../../domain/geo/types';
import type { RoutePath } from '../../domain/route/types';
import type { VehicleType } from '../../domain/settings/types';

export interface RouteRequest {
  /** The origin, each stop and the destination, in driving order. */
  waypoints: LatLng[];
  vehicleType: VehicleType;
  signal?: AbortSignal;
}

/** `matrix[i][j]` is the road distance in metres from i to j, or null without a road. */
export type DistanceMatrix = (number | null)[][];

export interface Router {
  findPath(request: RouteRequest): Promise<RoutePath>;
  /** Resolves with one to three paths, the router's best first. */
  findAlternativePaths(request: RouteRequest): Promise<RoutePath[]>;
  fetchDistanceMatrix(request: RouteRequest): Promise<DistanceMatrix>;
}
