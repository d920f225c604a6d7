import { screen } from '@testing-library/react-native';
import { renderTrip } from '../trip/renderTrip';
import { createTripServices, HEAVY_RAIN } from '../trip/tripHarness';

test('a hazard that comes within 15 minutes gives one notification and one watch haptic', async () => {
  const services = createTripServices([50, 50, HEAVY_RAIN]);
  services.surfacePublisher.setWatchActive(true);
  const app = await renderTrip({ services });
  await app.driveMinutes(14);
  expect(app.listTitles()).toEqual([]);

  await app.driveMinutes(10);

  expect(screen.getByText('Heavy rain in 10 km')).toBeOnTheScreen();
  expect(app.listTitles()).toEqual(['Heavy rain in 25 km']);
  expect(services.surfacePublisher.watchHaptics).toMatchObject([
    { level: 'caution' },
  ]);
});
