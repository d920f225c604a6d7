import { act, screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../../../test/renderApp';
import { saveRoute } from '../../../../test/saveRoute';

async function renderSettings(settings = {}) {
  const app = await renderApp({ settings });
  await pressControl('Settings');
  return app;
}

test('the limits follow the chosen vehicle', async () => {
  await renderSettings();
  await pressControl('Motorcycle', 'radio');
  expect(screen.getByText('Danger 45 km/h')).toBeOnTheScreen();
});

test('heavy rain is danger from twice its caution rate', async () => {
  await renderSettings({ vehicleType: 'rv' });
  expect(screen.getByText('Danger 12 mm/h')).toBeOnTheScreen();
});

test('the lead time rises in steps of 5 minutes', async () => {
  const { stores } = await renderSettings();
  await pressControl('Increase lead time');
  expect(stores.settings.getState().leadMinutes).toBe(20);
});

test('the lead time stops at 30 minutes', async () => {
  await renderSettings({ leadMinutes: 30 });
  expect(
    screen.getByRole('button', { name: 'Increase lead time' }),
  ).toBeDisabled();
});

test('haptics can be turned off', async () => {
  const { stores } = await renderSettings();
  await pressControl('Haptics', 'switch');
  expect(stores.settings.getState().haptics).toBe(false);
});

test('a failed write is shown', async () => {
  const { services } = await renderSettings();
  services.storage.failWrites();
  await pressControl('°F', 'radio');
  expect(screen.getByText(/^Couldn’t save to this phone/)).toBeOnTheScreen();
});

test('restoring a purchase activates Pro', async () => {
  const { services } = await renderSettings();
  services.billing.setEntitlement(true);
  await pressControl('Restore purchase');
  expect(screen.getByText('Milecast Pro is active')).toBeOnTheScreen();
});

test('a pending purchase is shown after its sheet is closed', async () => {
  const { services } = await renderSettings();
  services.billing.setPurchaseResult('pending');
  await pressControl(/^Get Milecast Pro/);
  await pressControl(/^Get Pro/);
  await pressControl('Not now');
  expect(screen.getByText(/^Your purchase is waiting/)).toBeOnTheScreen();
});

describe('deleting all data', () => {
  async function deleteAllData() {
    const app = await renderSettings();
    await act(() => saveRoute(app.stores));
    await pressControl('Delete all data');
    await pressControl('Delete everything');
    return app;
  }

  test('empties the storage', async () => {
    const { services } = await deleteAllData();
    expect([...services.storage.items.keys()]).toEqual([]);
  });

  test('returns to onboarding', async () => {
    await deleteAllData();
    expect(screen.getByText('What do you drive?')).toBeOnTheScreen();
  });
});
