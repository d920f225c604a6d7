import type { ZodType } from 'zod';
import type { VehicleType } from '../../../domain/settings/types';
import type { HttpClient, HttpRequest } from '../../http/adapters/httpClient';
import type { RouteRequest } from '../Router';
import { createMatrixSchema, createPathsSchema } from './osrmResponse';
import type { RoutingEngine } from './RoutingEngine';
import { throwRoutingError } from './routingError';

/** Valhalla's default. Without a radius, OSRM snaps to a road at any distance. */
const SNAP_RADIUS_M = 35_000;

/** OSRM routes every vehicle as a car. */
const SIZE_LIMITED_VEHICLES: VehicleType[] = ['rv', 'truck'];

export function createOsrmEngine(
  httpClient: HttpClient,
  baseUrl: string,
): RoutingEngine {
  function callService<T>(
    service: 'route' | 'table',
    { waypoints, signal }: RouteRequest,
    params: HttpRequest['params'],
    schema: ZodType<T>,
  ): Promise<T> {
    const coordinates = waypoints
      .map(({ lat, lon }) => `${lon.toFixed(6)},${lat.toFixed(6)}`)
      .join(';');
    const request = {
      url: `${baseUrl}/${service}/v1/driving/${coordinates}`,
      params: {
        ...params,
        radiuses: waypoints.map(() => SNAP_RADIUS_M).join(';'),
        generate_hints: false,
      },
      signal,
    };
    return httpClient.getJson(request, schema).catch(throwRoutingError);
  }

  return {
    async fetchPaths(request, alternativeCount) {
      const params = {
        // The steps hold the whole geometry.
        overview: false,
        steps: true,
        geometries: 'polyline6',
        annotations: 'duration',
        alternatives: alternativeCount > 0 ? alternativeCount : false,
        // Lets the driver leave a stop in either direction.
        continue_straight: false,
      };
      const schema = createPathsSchema(request.waypoints.length);
      const paths = await callService('route', request, params, schema);
      const ignoresVehicleLimits = SIZE_LIMITED_VEHICLES.includes(
        request.vehicleType,
      );
      return paths.map(path => ({ ...path, ignoresVehicleLimits }));
    },

    fetchMatrix(request) {
      const schema = createMatrixSchema(request.waypoints.length);
      return callService('table', request, { annotations: 'distance' }, schema);
    },
  };
}
