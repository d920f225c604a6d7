import {
  ServiceError,
  type ServiceErrorKind,
} from '../../src/services/ServiceError';
import type { FakeNetwork } from './createFakeNetwork';

export interface EndpointControls<Request> {
  /** Every request, oldest first, including those that failed. */
  requests: Request[];
  getFailure(): ServiceErrorKind | null;
  /** Later requests fail with `kind`. Null restores success. */
  setFailure(kind: ServiceErrorKind | null, retryAfterMs?: number): void;
  /** Later requests settle after a `setTimeout` of `delayMs`; never for `Infinity`. */
  setDelay(delayMs: number): void;
}

function waitForDelay(delayMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const rejectAsCancelled = () =>
      reject(new ServiceError('cancelled', 'The request signal was aborted.'));
    if (signal?.aborted) {
      rejectAsCancelled();
      return;
    }
    signal?.addEventListener('abort', rejectAsCancelled);
    if (delayMs === 0) {
      resolve();
    } else if (delayMs !== Infinity) {
      setTimeout(resolve, delayMs);
    }
  });
}

/** The request log, failure and delay that all remote fakes share. */
export function createFakeEndpoint<Request>(network: FakeNetwork) {
  let failure: ServiceError | null = null;
  let responseDelayMs = 0;

  const controls: EndpointControls<Request> = {
    requests: [],
    getFailure: () => failure?.kind ?? null,
    setFailure(kind, retryAfterMs) {
      failure =
        kind &&
        new ServiceError(
          kind,
          `setFailure('${kind}') is active.`,
          retryAfterMs,
        );
    },
    setDelay(delayMs) {
      responseDelayMs = delayMs;
    },
  };

  /** The outcome is fixed when the request is sent, and delivered after the delay. */
  async function handleRequest<Response>(
    request: Request,
    buildResponse: () => Response,
    signal?: AbortSignal,
  ): Promise<Response> {
    controls.requests.push(request);
    if (!network.isOnline) {
      throw new ServiceError('network', 'The fake network is offline.');
    }
    const error = failure;
    if (error) {
      await waitForDelay(responseDelayMs, signal);
      throw error;
    }
    const response = buildResponse();
    await waitForDelay(responseDelayMs, signal);
    return response;
  }

  return { controls, handleRequest };
}
