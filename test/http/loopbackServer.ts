import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface RecordedRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  headers: Record<string, string | string[] | undefined>;
  body: string;
}

/** Writes the response to one request. */
export type Responder = (
  response: ServerResponse,
  request: RecordedRequest,
) => void;

export function respondWithText(
  body: string | Buffer,
  status = 200,
  headers: Record<string, string> = {},
): Responder {
  return response => response.writeHead(status, headers).end(body);
}

export function respondWithJson(value: unknown, status = 200): Responder {
  return respondWithText(JSON.stringify(value), status, {
    'Content-Type': 'application/json',
  });
}

/**
 * Registers Jest hooks that run an HTTP server on 127.0.0.1 for the tests of
 * one file, on real timers. `url` is set once they start. Before each test,
 * `requests` is emptied and the responder is reset to HTTP 404.
 */
export function setUpLoopbackServer() {
  jest.useRealTimers();
  let responder: Responder;
  const loopbackServer = {
    url: '',
    requests: [] as RecordedRequest[],
    setResponder(nextResponder: Responder) {
      responder = nextResponder;
    },
  };

  const server = createServer(async (incoming, response) => {
    const url = new URL(incoming.url!, loopbackServer.url);
    const request = {
      method: incoming.method!,
      path: url.pathname,
      query: Object.fromEntries(url.searchParams),
      headers: incoming.headers,
      body: await text(incoming),
    };
    loopbackServer.requests.push(request);
    responder(response, request);
  });

  beforeAll(async () => {
    await new Promise<void>(resolve => server.listen(0, '127.0.0.1', resolve));
    const { port } = server.address() as AddressInfo;
    loopbackServer.url = `http://127.0.0.1:${port}`;
  });

  beforeEach(() => {
    loopbackServer.requests.length = 0;
    responder = respondWithText('Not Found', 404);
  });

  afterAll(() => {
    server.close();
    server.closeAllConnections();
  });

  return loopbackServer;
}
