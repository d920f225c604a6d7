import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { NOW } from '../../test/builders';
import { startApp } from '../../test/renderApp';
import { HOUR_MS } from '../domain/time/units';

test('the later of two overlapping position requests is kept', async () => {
  const services = createFakeServices();
  services.location.setPermission('granted');
  const { stores } = await startApp({ services });
  const { findPosition } = stores.location.getState();

  const firstRequest = findPosition();
  services.clock.advanceTime(HOUR_MS, HOUR_MS);
  await Promise.all([firstRequest, findPosition()]);

  expect(stores.location.getState().position.time).toBe(NOW + HOUR_MS);
});
