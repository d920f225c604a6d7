import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { pressControl, renderApp } from '../../../../test/renderApp';

const renderOnboarding = (services = createFakeServices()) =>
  renderApp({ services, settings: { onboarded: false } });

async function goToLocationStep() {
  await pressControl('Truck', 'radio');
  await pressControl('Continue');
  await pressControl('Continue');
}

test('Continue is disabled until a vehicle is chosen', async () => {
  await renderOnboarding();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('the units are preset from the locale', async () => {
  const services = createFakeServices();
  services.locale.setPreferences({ tempUnit: 'F', distUnit: 'mi' });
  await renderOnboarding(services);
  await pressControl('Sedan', 'radio');
  await pressControl('Continue');
  expect(screen.getByRole('radio', { name: '°F' })).toBeChecked();
});

test('the chosen vehicle is kept', async () => {
  const { stores } = await renderOnboarding();
  await goToLocationStep();
  await pressControl('Continue');
  expect(stores.settings.getState()).toMatchObject({
    vehicleType: 'truck',
    onboarded: true,
  });
});

test('"Not now" does not ask for location', async () => {
  const { services } = await renderOnboarding();
  await goToLocationStep();
  await pressControl('Not now');
  expect(await services.location.getPermission()).toBe('undetermined');
});

test('denied location explains that the start point is typed', async () => {
  const { services } = await renderOnboarding();
  services.location.setRequestResult('denied');
  await goToLocationStep();
  await pressControl('Continue');
  expect(screen.getByText('Type your start point')).toBeOnTheScreen();
});
