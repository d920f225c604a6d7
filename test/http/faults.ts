import type { HttpClientOptions } from '../../src/services/http/adapters/httpClient';
import type { ServiceError } from '../../src/services/ServiceError';
import { respondWithText, type Responder } from './loopbackServer';

const MAX_RESPONSE_BYTES = 100_000;

interface Fault {
  name: string;
  responder: Responder;
  /** Client options that make the fault occur quickly. */
  clientOptions?: HttpClientOptions;
  expectedError: Partial<Pick<ServiceError, 'kind' | 'retryAfterMs'>>;
}

/** The transport and server faults that every HTTP adapter is tested against. */
export const FAULTS: Fault[] = [
  {
    name: 'a slow response',
    responder: () => {},
    clientOptions: { timeoutMs: 1000 },
    expectedError: { kind: 'timeout' },
  },
  {
    name: 'a dropped connection',
    responder: response => response.destroy(),
    expectedError: { kind: 'network' },
  },
  {
    name: 'a body shorter than its Content-Length',
    responder: response =>
      response
        .writeHead(200, { 'Content-Length': 1000 })
        .write('{"features":[', () => response.destroy()),
    expectedError: { kind: 'network' },
  },
  {
    name: 'truncated JSON',
    responder: respondWithText('{"features":[{"type":"Fea'),
    expectedError: { kind: 'invalidResponse' },
  },
  {
    name: 'an oversized body',
    responder: respondWithText(' '.repeat(MAX_RESPONSE_BYTES + 1)),
    clientOptions: { maxResponseBytes: MAX_RESPONSE_BYTES },
    expectedError: { kind: 'responseTooLarge' },
  },
  {
    name: 'HTML with status 200',
    responder: respondWithText('<html><body>Wi-Fi login</body></html>', 200, {
      'Content-Type': 'text/html',
    }),
    expectedError: { kind: 'invalidResponse' },
  },
  {
    name: 'status 429 with Retry-After',
    responder: respondWithText('', 429, { 'Retry-After': '30' }),
    expectedError: { kind: 'rateLimited', retryAfterMs: 30_000 },
  },
  {
    name: 'status 503',
    responder: respondWithText('Service Unavailable', 503),
    expectedError: { kind: 'server' },
  },
];
