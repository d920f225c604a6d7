import { SECOND_MS } from '../../../domain/time/units';
import { ServiceError } from '../../ServiceError';

const TOO_MANY_REQUESTS = 429;

interface ErrorResponse {
  status: number;
  body: string;
  /** The `Retry-After` header: a number of seconds or an HTTP date. */
  retryAfter: string | undefined;
}

function parseRetryAfterMs(header = ''): number | null {
  const delayMs = /^\d+$/.test(header)
    ? Number(header) * SECOND_MS
    : Date.parse(header) - Date.now();
  return Number.isFinite(delayMs) ? Math.max(delayMs, 0) : null;
}

/** A response whose status is not 2xx. */
export class HttpStatusError extends ServiceError {
  readonly status: number;
  /** Never part of `message`, because a server can echo the API key in it. */
  readonly body: string;

  constructor(endpoint: string, { status, body, retryAfter }: ErrorResponse) {
    super(
      status === TOO_MANY_REQUESTS ? 'rateLimited' : 'server',
      `${endpoint} responded with HTTP ${status}`,
      parseRetryAfterMs(retryAfter),
    );
    this.status = status;
    this.body = body;
  }
}
