import { createFakeEndpoint } from './createFakeEndpoint';
import { createFakeNetwork } from './createFakeNetwork';

test('a request fails with "network" while the network is offline', async () => {
  const network = createFakeNetwork();
  network.setOnline(false);

  const response = createFakeEndpoint(network).handleRequest(
    'request',
    () => 1,
  );

  await expect(response).rejects.toMatchObject({ kind: 'network' });
});

test('aborting the signal rejects a pending request with "cancelled"', async () => {
  const endpoint = createFakeEndpoint(createFakeNetwork());
  const controller = new AbortController();
  endpoint.controls.setDelay(Infinity);

  const response = endpoint.handleRequest(
    'request',
    () => 1,
    controller.signal,
  );
  controller.abort();

  await expect(response).rejects.toMatchObject({ kind: 'cancelled' });
});
