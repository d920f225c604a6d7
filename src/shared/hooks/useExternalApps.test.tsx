import { act, screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../../test/renderApp';

const FORECAST_CREDIT = /^Weather data by Open-Meteo/;

async function openCredits() {
  const { navigation, services } = await renderApp();
  act(() => navigation.navigate('Credits'));
  return services.externalApps;
}

test('a link opens its URL in another app', async () => {
  const externalApps = await openCredits();

  await pressControl(FORECAST_CREDIT, 'link');

  expect(externalApps.openedUrls).toEqual(['https://open-meteo.com/']);
});

test('a link that no app can open shows an error', async () => {
  const externalApps = await openCredits();
  externalApps.setAvailable(false);

  await pressControl(FORECAST_CREDIT, 'link');

  expect(
    screen.getByText('No app on this phone can open that.'),
  ).toBeOnTheScreen();
});
