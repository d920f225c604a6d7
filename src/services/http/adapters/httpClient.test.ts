import { z } from 'zod';
import { FAULTS } from '../../../../test/http/faults';
import {
  respondWithJson,
  respondWithText,
  setUpLoopbackServer,
} from '../../../../test/http/loopbackServer';
import { createHttpClient } from './httpClient';
import { parseErrorBody } from './parseJson';

const server = setUpLoopbackServer();
const client = createHttpClient();
const countSchema = z.object({ count: z.number() });

afterEach(() => jest.restoreAllMocks());

test('getJson resolves with the validated body', async () => {
  server.setResponder(respondWithJson({ count: 3, unknownField: true }));

  const body = await client.getJson({ url: server.url }, countSchema);

  expect(body).toEqual({ count: 3 });
});

test('getJson names the field that violates the schema', async () => {
  server.setResponder(respondWithJson({ count: 'three' }));

  await expect(
    client.getJson({ url: server.url }, countSchema),
  ).rejects.toMatchObject({
    kind: 'invalidResponse',
    message: expect.stringContaining('"count"'),
  });
});

test('postJson sends its body as JSON', async () => {
  server.setResponder(respondWithJson({ count: 1 }));

  await client.postJson({ url: server.url, body: { id: 7 } }, countSchema);

  expect(server.requests).toMatchObject([
    {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: '{"id":7}',
    },
  ]);
});

test('getText resolves with the unparsed body', async () => {
  server.setResponder(respondWithText('{"count": 3}'));

  expect(await client.getText({ url: server.url })).toBe('{"count": 3}');
});

test('getHeaders resolves with lower-case header names', async () => {
  const headers = { 'Content-Type': 'image/png' };
  server.setResponder(respondWithText(Buffer.from([137, 80]), 200, headers));

  expect(await client.getHeaders({ url: server.url })).toMatchObject({
    'content-type': 'image/png',
  });
});

test('sends the userAgent option as the User-Agent header', async () => {
  server.setResponder(respondWithText(''));

  await createHttpClient({ userAgent: 'Milecast/1.0' }).getText({
    url: server.url,
  });

  expect(server.requests[0].headers['user-agent']).toBe('Milecast/1.0');
});

test.each(FAULTS)('rejects on $name', async fault => {
  server.setResponder(fault.responder);

  await expect(
    createHttpClient(fault.clientOptions).getJson(
      { url: server.url },
      countSchema,
    ),
  ).rejects.toMatchObject(fault.expectedError);
});

test('times out while a body is still arriving', async () => {
  server.setResponder(response => {
    const interval = setInterval(() => response.write(' '), 20);
    response.on('close', () => clearInterval(interval));
  });

  await expect(
    createHttpClient({ timeoutMs: 200 }).getText({ url: server.url }),
  ).rejects.toMatchObject({ kind: 'timeout' });
});

test('aborts an unfinished body that exceeds maxResponseBytes', async () => {
  server.setResponder(response => response.write(' '.repeat(101)));

  await expect(
    createHttpClient({ maxResponseBytes: 100 }).getText({ url: server.url }),
  ).rejects.toMatchObject({ kind: 'responseTooLarge' });
});

test('cancels a pending request when its signal aborts', async () => {
  const controller = new AbortController();
  server.setResponder(() => controller.abort());

  await expect(
    client.getText({ url: server.url, signal: controller.signal }),
  ).rejects.toMatchObject({ kind: 'cancelled' });
});

test('sends no request when the signal is already aborted', async () => {
  await expect(
    client.getText({ url: server.url, signal: AbortSignal.abort() }),
  ).rejects.toMatchObject({ kind: 'cancelled' });
  expect(server.requests).toEqual([]);
});

test.each([
  ['120', 120_000],
  ['Mon, 11 Jan 2027 12:00:45 GMT', 45_000],
  ['Mon, 11 Jan 2027 11:00:00 GMT', 0],
  ['soon', null],
])('parses Retry-After "%s" as %s ms', async (header, retryAfterMs) => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-11T12:00Z'));
  server.setResponder(respondWithText('', 503, { 'Retry-After': header }));

  await expect(client.getText({ url: server.url })).rejects.toMatchObject({
    retryAfterMs,
  });
});

test('omits the query and the response body from an error message', async () => {
  server.setResponder(respondWithText('Invalid key secret-key', 400));

  await expect(
    client.getText({ url: `${server.url}/v1?apikey=secret-key` }),
  ).rejects.toMatchObject({
    message: `${server.url}/v1 responded with HTTP 400`,
  });
});

test.each([
  ['{"count":2}', { count: 2 }],
  ['<html></html>', null],
])('parseErrorBody parses the error body %s as %j', async (body, expected) => {
  server.setResponder(respondWithText(body, 400));

  const error = await client.getText({ url: server.url }).catch(e => e);

  expect(parseErrorBody(error, countSchema)).toEqual(expected);
});
