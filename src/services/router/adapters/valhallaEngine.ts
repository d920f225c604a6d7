import type { ZodType } from 'zod';
import type { VehicleType } from '../../../domain/settings/types';
import type { HttpClient } from '../../http/adapters/httpClient';
import { getErrorKind } from '../../ServiceError';
import type { RouteRequest } from '../Router';
import { createMatrixSchema, createPathsSchema } from './osrmResponse';
import type { RoutingEngine } from './RoutingEngine';
import { throwRoutingError } from './routingError';

/** A tall motorhome. The app does not ask for a vehicle's dimensions. */
const RV_HEIGHT_M = 4;

const COSTINGS: Record<VehicleType, object> = {
  sedan: { costing: 'auto' },
  suv: { costing: 'auto' },
  motorcycle: { costing: 'motorcycle' },
  rv: { costing: 'auto', costing_options: { auto: { height: RV_HEIGHT_M } } },
  truck: { costing: 'truck' },
};

export function createValhallaEngine(
  httpClient: HttpClient,
  baseUrl: string,
): RoutingEngine {
  async function callService<T>(
    service: 'route' | 'sources_to_targets',
    { vehicleType, signal }: RouteRequest,
    body: object,
    schema: ZodType<T>,
  ): Promise<T> {
    const postRequest = (costing: object) =>
      httpClient
        .postJson(
          {
            url: `${baseUrl}/${service}`,
            body: { ...body, ...costing, format: 'osrm' },
            signal,
          },
          schema,
        )
        .catch(throwRoutingError);

    try {
      return await postRequest(COSTINGS[vehicleType]);
    } catch (error) {
      // By default a server limits a motorcycle to 500 km and a car to 5,000 km.
      if (
        vehicleType === 'motorcycle' &&
        getErrorKind(error) === 'distanceExceeded'
      ) {
        return postRequest(COSTINGS.sedan);
      }
      throw error;
    }
  }

  return {
    fetchPaths(request, alternativeCount) {
      const { waypoints } = request;
      const body = {
        locations: waypoints.map(({ lat, lon }) => ({
          lat,
          lon,
          type: 'break',
        })),
        alternates: alternativeCount,
        shape_format: 'polyline6',
        filters: { action: 'include', attributes: ['shape_attributes.time'] },
      };
      const schema = createPathsSchema(waypoints.length);
      return callService('route', request, body, schema);
    },

    fetchMatrix(request) {
      // A waypoint can be a `Place`, whose label must not leave the device.
      const locations = request.waypoints.map(({ lat, lon }) => ({ lat, lon }));
      const body = { sources: locations, targets: locations };
      const schema = createMatrixSchema(locations.length);
      return callService('sources_to_targets', request, body, schema);
    },
  };
}
