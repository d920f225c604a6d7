import { createHttpClient } from '../../src/services/http/adapters/httpClient';
import { setUpLoopbackServer } from '../http/loopbackServer';
import { setUpProviderServer } from './providerServer';

const server = setUpProviderServer();
const otherServer = setUpLoopbackServer();

test('a request to another server is blocked and recorded', async () => {
  await expect(
    createHttpClient().getText({ url: otherServer.url }),
  ).rejects.toMatchObject({ kind: 'network' });

  expect(server.blockedHosts).toEqual(['127.0.0.1']);
  expect(otherServer.requests).toEqual([]);
});
