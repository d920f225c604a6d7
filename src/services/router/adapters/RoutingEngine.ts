import type { RoutePath } from '../../../domain/route/types';
import type { DistanceMatrix, RouteRequest } from '../Router';

/** One routing server. `createFallbackRouter` combines engines into a `Router`. */
export interface RoutingEngine {
  /**
   * Resolves with the best path, then at most `alternativeCount` others.
   * No engine finds alternatives for more than two waypoints.
   */
  fetchPaths(
    request: RouteRequest,
    alternativeCount: number,
  ): Promise<RoutePath[]>;
  fetchMatrix(request: RouteRequest): Promise<DistanceMatrix>;
}
