import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { startApp } from '../../test/renderApp';

async function startWithStoredSettings(text) {
  const services = createFakeServices();
  services.storage.items.set('settings', text);
  await startApp({ services });
  return services.storage.items;
}

test('settings survive a relaunch', async () => {
  const { services } = await startApp({
    settings: { vehicleType: 'rv', leadMinutes: 25 },
  });
  const { stores } = await startApp({
    services: createFakeServices({ storage: services.storage }),
  });
  expect(stores.settings.getState()).toMatchObject({
    vehicleType: 'rv',
    leadMinutes: 25,
  });
});

test('a corrupt record is copied before it is replaced', async () => {
  const items = await startWithStoredSettings('{"vers');
  expect(items.get('settings/backup')).toBe('{"vers');
});

test('a record of a newer format is never replaced', async () => {
  const items = await startWithStoredSettings('{"version":2,"data":{}}');
  expect(items.get('settings')).toBe('{"version":2,"data":{}}');
});
