import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { HOUR_MS } from '../../src/domain/time/units';
import { NOW } from '../builders';
import { listTimelineRows, planRoute, savePlan } from '../planRoute';
import { pressControl, renderApp } from '../renderApp';

/** Saves a route at 08:00, then relaunches at 11:00 without a network and opens it. */
async function openSavedRouteOffline() {
  const { services } = await renderApp();
  await planRoute();
  await savePlan('Work run');
  const lastRows = listTimelineRows();
  screen.unmount();

  const offlineServices = createFakeServices({
    storage: services.storage,
    startTime: NOW + 3 * HOUR_MS,
  });
  offlineServices.network.setOnline(false);
  await renderApp({ services: offlineServices });
  await pressControl(/^Work run/);
  return lastRows;
}

test('Offline: a saved route shows its last bubbles with the "Offline" label', async () => {
  const lastRows = await openSavedRouteOffline();

  expect(screen.getByText('Offline – forecast from 08:00')).toBeOnTheScreen();
  expect(listTimelineRows()).toEqual(lastRows);
});

test('Offline: a departure beyond the saved forecast shows no values', async () => {
  await openSavedRouteOffline();

  await pressControl('One day later');

  expect(listTimelineRows()[0]).toBe(
    '08:00 · Denver · Live weather is briefly unavailable',
  );
  expect(screen.queryByText(/°/)).not.toBeOnTheScreen();
});
