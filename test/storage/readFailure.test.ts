import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createApp } from '../../src/app/createApp';
import { flushPromises, startApp } from '../renderApp';

/** Relaunches the app of a Pro driver while the storage rejects every read. */
async function relaunchWithFailingReads() {
  const earlierApp = await startApp({ settings: { vehicleType: 'truck' } });
  const { storage } = earlierApp.services;
  const readItem = () => Promise.reject(new Error('The database is locked.'));
  const services = createFakeServices({ storage: { ...storage, readItem } });
  services.billing.setEntitlement(true);
  const { stores } = createApp(services);
  await flushPromises();
  return {
    stores,
    readSettings: () => JSON.parse(storage.items.get('settings')).data,
  };
}

test('a failed read is reported', async () => {
  const { stores } = await relaunchWithFailingReads();
  expect(stores.notices.getState().notice.text).toMatch(/^Some saved data/);
});

test('the defaults do not replace settings that failed to read', async () => {
  const { readSettings } = await relaunchWithFailingReads();
  expect(readSettings().vehicleType).toBe('truck');
});

test('a repeated onboarding replaces settings that failed to read', async () => {
  const { stores, readSettings } = await relaunchWithFailingReads();
  await stores.settings
    .getState()
    .updateSettings({ vehicleType: 'rv', onboarded: true });
  expect(readSettings().vehicleType).toBe('rv');
});
