export type ServiceErrorKind =
  /** No connection, or the connection was dropped. */
  | 'network'
  | 'timeout'
  | 'cancelled'
  | 'rateLimited'
  /** Any other HTTP error status. */
  | 'server'
  | 'invalidResponse'
  | 'responseTooLarge'
  /** Router: no road connects the waypoints. */
  | 'noRoute'
  /** Router: a waypoint is too far from a road. */
  | 'noRoad'
  /** Router: the request exceeds the distance limit of every configured server. */
  | 'distanceExceeded';

/** The only error that a service adapter throws. */
export class ServiceError extends Error {
  readonly kind: ServiceErrorKind;
  /** The delay that the response's `Retry-After` header asks for. */
  readonly retryAfterMs: number | null;

  constructor(
    kind: ServiceErrorKind,
    message: string,
    retryAfterMs: number | null = null,
  ) {
    super(message);
    this.name = 'ServiceError';
    this.kind = kind;
    this.retryAfterMs = retryAfterMs;
  }
}

export function getErrorKind(error: unknown): ServiceErrorKind {
  return error instanceof ServiceError ? error.kind : 'invalidResponse';
}
