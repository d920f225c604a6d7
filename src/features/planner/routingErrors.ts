import type { ServiceErrorKind } from '../../services/ServiceError';

/** The key under `planner.routingError` that explains each failure. */
export const ROUTING_ERROR_KEYS = {
  network: 'connection',
  timeout: 'connection',
  cancelled: 'connection',
  rateLimited: 'service',
  server: 'service',
  invalidResponse: 'service',
  responseTooLarge: 'service',
  noRoute: 'noRoute',
  noRoad: 'noRoad',
  distanceExceeded: 'distanceExceeded',
} as const satisfies Record<ServiceErrorKind, string>;
