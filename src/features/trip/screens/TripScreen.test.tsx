import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildAlert, buildRoute } from '../../../../test/builders';
import { pressControl, renderApp } from '../../../../test/renderApp';
import { renderTrip } from '../../../../test/trip/renderTrip';
import {
  createRelaunchServices,
  createTripServices,
  launchTrip,
} from '../../../../test/trip/tripHarness';

const getMap = () => screen.getByTestId('map');
const getScreenName = ({ navigation }) => navigation.getCurrentRoute().name;

/** Presses the last button of that name: the one in the open dialog. */
async function confirmDialog(name) {
  await act(async () =>
    fireEvent.press(screen.getAllByRole('button', { name }).at(-1)),
  );
}

describe('Trip', () => {
  it('shows the arrival, the time left and the distance to go', async () => {
    await renderTrip();

    for (const text of ['09:00', '1 h', '100 km']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it.each([
    [4, 'position-dot'],
    [5, 'position-arrow'],
  ])('at %i km/h shows the %s', async (speedKmh, testId) => {
    const app = await renderTrip();

    await act(() => app.reportPosition(0.1, { speedKmh }));

    expect(screen.getByTestId(testId)).toBeOnTheScreen();
  });

  it('shows a banner for an official alert ahead', async () => {
    const services = createTripServices();
    services.alertFeed.setAlerts([buildAlert()]);

    await renderTrip({ services });

    expect(
      screen.getByRole('button', { name: /High Wind Warning/ }),
    ).toBeOnTheScreen();
  });

  it('does not rebuild the map layers for a position', async () => {
    const app = await renderTrip();
    const { scene } = getMap().props;

    await act(() => app.reportPosition(0.4));

    expect(getMap().props.scene).toBe(scene);
  });

  it('stops following after a gesture', async () => {
    const app = await renderTrip();
    fireEvent(getMap(), 'userMove');
    const { camera } = getMap().props;

    await app.driveMinutes(3);

    expect(getMap().props.camera).toBe(camera);
  });

  it('follows again after "Follow my position"', async () => {
    const app = await renderTrip();
    fireEvent(getMap(), 'userMove');
    await app.driveMinutes(6);

    await pressControl('Follow my position');

    expect(getMap().props.camera.center.lat).toBeCloseTo(35.09, 2);
  });

  it('zooms in on a 12 km commute', async () => {
    await renderTrip({ route: buildRoute([0, 12]) });

    expect(getMap().props.camera.zoom).toBe(10.2);
  });

  it('does not move the camera while the phone is locked', async () => {
    const app = await renderTrip();
    act(() => app.services.lifecycle.setForeground(false));
    const { camera } = getMap().props;

    await app.driveMinutes(3);

    expect(getMap().props.camera).toBe(camera);
  });

  it('shows the current distance on return from the background', async () => {
    const app = await renderTrip();
    act(() => app.services.lifecycle.setForeground(false));
    await app.driveMinutes(3);

    await act(async () => app.services.lifecycle.setForeground(true));

    expect(screen.getByText('95 km')).toBeOnTheScreen();
  });

  it('removes the radar layer when the radar is switched off', async () => {
    await renderTrip();
    const hasRadar = () =>
      getMap().props.scene.layers.some(({ type }) => type === 'raster');
    expect(hasRadar()).toBe(true);

    await pressControl('Radar', 'switch');

    expect(hasRadar()).toBe(false);
  });

  it('keeps the display on', async () => {
    const { services } = await renderTrip();

    expect(services.wakeLock.isHeld).toBe(true);
  });

  it('keeps the trip when the driver goes back to Routes', async () => {
    const app = await renderTrip();

    await pressControl('Back to Routes');

    expect(getScreenName(app)).toBe('Routes');
    expect(app.services.location.mode).toBe('trip');
  });

  it('keeps the trip when End trip is not confirmed', async () => {
    const app = await renderTrip();

    await pressControl('End trip');
    await pressControl('Keep driving');

    expect(app.getTrip().trip.state).toBe('active');
  });

  it('ends the trip and returns to Routes after the confirmation', async () => {
    const app = await renderTrip();

    await pressControl('End trip');
    await confirmDialog('End trip');

    expect(app.getTrip()).toBeNull();
    expect(getScreenName(app)).toBe('Routes');
  });

  it('skips the next stop after the confirmation', async () => {
    const app = await renderTrip({ route: buildRoute([0, 22, 100]) });

    await pressControl('Skip stop');
    await confirmDialog('Skip stop');

    expect(app.getTrip().route.itinerary.stops).toEqual([]);
  });

  it.each([
    ['Keep current trip', '100 km'],
    ['Start new trip', '200 km'],
  ])('answers a second start with "%s"', async (buttonName, distanceText) => {
    const app = await renderTrip();
    await act(() => app.startTrip(buildRoute([0, 200])));

    await pressControl(buttonName);

    expect(screen.getByText(distanceText)).toBeOnTheScreen();
  });

  it('links to the system settings when location is denied', async () => {
    const services = createTripServices();
    services.location.setRequestResult('denied');
    await renderTrip({ services });

    await pressControl('Allow location in Settings');

    expect(services.externalApps.systemSettingsOpenCount).toBe(1);
  });

  it('links to the system settings when notifications are denied', async () => {
    const services = createTripServices();
    services.pushChannel.setPermission(false);
    await renderTrip({ services });

    await pressControl(/^Notifications are off/);

    expect(services.externalApps.systemSettingsOpenCount).toBe(1);
  });

  it('gives the time of the forecast while offline', async () => {
    const { services } = await renderTrip();

    act(() => services.network.setOnline(false));

    expect(screen.getByText('Offline – forecast from 08:00')).toBeOnTheScreen();
  });

  it('says that a failed re-route is being retried', async () => {
    const app = await renderTrip();
    app.services.router.setFailure('server');
    app.simulator.store.setState({ isOffRoute: true });

    await app.driveMinutes(1);

    expect(
      screen.getByText('No new route yet. Still trying'),
    ).toBeOnTheScreen();
  });

  it('says that the driver has arrived', async () => {
    const app = await renderTrip({ route: buildRoute([0, 5]) });

    await app.driveMinutes(4);

    expect(screen.getByText('You’ve arrived')).toBeOnTheScreen();
  });

  it('says so when no trip is in progress', async () => {
    const { navigation } = await renderApp();

    await act(async () => navigation.navigate('Trip'));

    expect(screen.getByText('No trip in progress')).toBeOnTheScreen();
  });

  it('opens after a tap on a notification', async () => {
    const earlier = await launchTrip();
    const services = createRelaunchServices(earlier.services);
    const app = await renderApp({ services });
    const tripId = earlier.getTrip().trip.id;

    await act(() =>
      services.pushChannel.pressAction({ type: 'openTrip', tripId }),
    );

    expect(getScreenName(app)).toBe('Trip');
  });
});
