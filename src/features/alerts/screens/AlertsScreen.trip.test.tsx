import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { buildAlert, buildPlace, buildRoute } from '../../../../test/builders';
import {
  flushPromises,
  pressControl,
  renderApp,
} from '../../../../test/renderApp';
import { SECOND_MS } from '../../../domain/time/units';

/** At 100 km/h. */
const TIME_PER_KM_MS = 36 * SECOND_MS;

/** Drives north to `endKm`, past a wind warning at km 5–10 and towards a flood warning at km 20–40. */
async function driveTo(endKm) {
  const services = createFakeServices();
  services.alertFeed.setAlerts([
    buildAlert({ startKm: 5, endKm: 10 }),
    buildAlert({ id: 'flood', event: 'Flood Warning', startKm: 20, endKm: 40 }),
  ]);
  const app = await renderApp({ services });
  const request = { route: buildRoute([0, 100]), routeId: null, weather: null };
  await act(() => app.stores.trip.getState().startTrip(request));
  act(() => app.navigation.navigate('Trip'));
  for (let km = 1; km <= endKm; km++) {
    const { lat, lon } = buildPlace(km);
    act(() => {
      services.clock.advanceTime(TIME_PER_KM_MS, TIME_PER_KM_MS);
      services.location.emitPosition({
        lat,
        lon,
        speedKmh: 100,
        headingDeg: 0,
      });
    });
    await flushPromises();
  }
  return app;
}

describe('alerts on a trip', () => {
  it('announce the first alert ahead', async () => {
    await driveTo(1);

    expect(
      screen.getByText('High Wind Warning ahead · 1 more'),
    ).toBeOnTheScreen();
  });

  it('say when the driver is inside one', async () => {
    await driveTo(24);

    expect(screen.getByText('Flood Warning here')).toBeOnTheScreen();
  });

  it('list only those that are not behind the driver', async () => {
    await driveTo(14);

    await pressControl('Flood Warning ahead');

    expect(screen.getByText(/^1 on the road ahead/)).toBeOnTheScreen();
    expect(screen.queryByText('High Wind Warning')).not.toBeOnTheScreen();
  });
});
