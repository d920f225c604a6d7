import axios, { AxiosError, type AxiosRequestConfig } from 'axios';
import type { ZodType } from 'zod';
import { SECOND_MS } from '../../../domain/time/units';
import { ServiceError } from '../../ServiceError';
import { HttpStatusError } from './HttpStatusError';
import { parseJson } from './parseJson';

const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;
const DEFAULT_MAX_RESPONSE_BYTES = 25 * 1024 * 1024;

export interface HttpClientOptions {
  /** Omit it in a browser, which refuses to set this header. */
  userAgent?: string;
  /** The limit for a whole request, including the response body. */
  timeoutMs?: number;
  maxResponseBytes?: number;
}

export interface HttpRequest {
  url: string;
  /** Percent-encoded and appended to `url`. An undefined value is omitted. */
  params?: Record<string, string | number | boolean | undefined>;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

/** Header names are in lower case. */
type ResponseHeaders = Record<string, string | undefined>;

/**
 * Every method rejects only with a `ServiceError`, which is an
 * `HttpStatusError` when the status is not 2xx.
 */
export interface HttpClient {
  getJson<T>(request: HttpRequest, schema: ZodType<T>): Promise<T>;
  postJson<T>(
    request: HttpRequest & { body: object },
    schema: ZodType<T>,
  ): Promise<T>;
  getText(request: HttpRequest): Promise<string>;
  /** Sends GET and discards the body, which can be binary. */
  getHeaders(request: HttpRequest): Promise<ResponseHeaders>;
}

/** The URL for error messages. The query is removed because it holds the API key. */
function getEndpoint(url: string): string {
  return url.split('?')[0];
}

export function createHttpClient({
  userAgent,
  timeoutMs = DEFAULT_TIMEOUT_MS,
  maxResponseBytes = DEFAULT_MAX_RESPONSE_BYTES,
}: HttpClientOptions = {}): HttpClient {
  const client = axios.create({
    // The native timeout also fires while JavaScript timers are suspended.
    timeout: timeoutMs,
    transitional: { clarifyTimeoutError: true },
    headers: userAgent === undefined ? {} : { 'User-Agent': userAgent },
    responseType: 'text',
    validateStatus: null,
    // React Native stores and sends cookies by default.
    withCredentials: false,
  });

  async function sendRequest(
    { url, params, headers, signal }: HttpRequest,
    config: AxiosRequestConfig = {},
  ) {
    const endpoint = getEndpoint(url);
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    let isTimedOut = false;
    let isTooLarge = false;

    function toServiceError(error: AxiosError): ServiceError {
      if (signal?.aborted) {
        return new ServiceError('cancelled', `${endpoint} request cancelled`);
      }
      if (isTooLarge) {
        return new ServiceError(
          'responseTooLarge',
          `${endpoint} response exceeds ${maxResponseBytes} bytes`,
        );
      }
      if (isTimedOut || error.code === AxiosError.ETIMEDOUT) {
        return new ServiceError(
          'timeout',
          `${endpoint} timed out after ${timeoutMs} ms`,
        );
      }
      return new ServiceError('network', `${endpoint} connection failed`);
    }

    // On iOS the native timeout restarts whenever data arrives.
    const timer = setTimeout(() => {
      isTimedOut = true;
      abortRequest();
    }, timeoutMs);
    signal?.addEventListener('abort', abortRequest);
    if (signal?.aborted) {
      abortRequest();
    }

    const response = await client
      .request<unknown>({
        ...config,
        url,
        params,
        headers,
        signal: controller.signal,
        // The XMLHttpRequest adapter of axios ignores `maxContentLength`.
        onDownloadProgress: ({ loaded, total = 0 }) => {
          if (Math.max(loaded, total) > maxResponseBytes) {
            isTooLarge = true;
            abortRequest();
          }
        },
      })
      .catch(error => {
        throw toServiceError(error);
      })
      .finally(() => {
        clearTimeout(timer);
        signal?.removeEventListener('abort', abortRequest);
      });

    const { status, data } = response;
    const body = typeof data === 'string' ? data : '';
    const responseHeaders: ResponseHeaders = Object.fromEntries(
      Object.entries(response.headers).map(([name, value]) => [
        name.toLowerCase(),
        String(value),
      ]),
    );
    if (status < 200 || status >= 300) {
      const retryAfter = responseHeaders['retry-after'];
      throw new HttpStatusError(endpoint, { status, body, retryAfter });
    }
    return { body, headers: responseHeaders };
  }

  return {
    async getJson(request, schema) {
      const { body } = await sendRequest(request);
      return parseJson(body, schema, getEndpoint(request.url));
    },

    async postJson(request, schema) {
      const config = { method: 'POST', data: request.body };
      const { body } = await sendRequest(request, config);
      return parseJson(body, schema, getEndpoint(request.url));
    },

    async getText(request) {
      return (await sendRequest(request)).body;
    },

    async getHeaders(request) {
      const config = { responseType: 'arraybuffer' } as const;
      return (await sendRequest(request, config)).headers;
    },
  };
}
