import { MINUTE_MS } from '../../src/domain/time/units';
import { buildAlert, buildRoute, NOW } from '../builders';
import {
  buildWeatherModel,
  createTripServices,
  EXTREME_RAIN,
  HEAVY_RAIN,
  ICE,
  launchTrip,
} from './tripHarness';

const RAIN_AT_50 = [[50, 50, HEAVY_RAIN]];
const LIGHT_RAIN = { precipMmH: 2, weatherCode: 61 };

describe('hazard notifications', () => {
  it('sends none before the lead time', async () => {
    const app = await launchTrip({ areas: RAIN_AT_50 });

    await app.driveMinutes(14.5);

    expect(app.listTitles()).toEqual([]);
  });

  it('sends one for a hazard that is driven through', async () => {
    const app = await launchTrip({ areas: RAIN_AT_50 });

    await app.driveMinutes(55);

    expect(app.services.pushChannel.shownNotifications).toMatchObject([
      {
        title: 'Heavy rain in 25 km',
        body: 'Caution · 15 min',
        delivery: 'vibrating',
      },
    ]);
  });

  it('uses the lead time and the units of the settings', async () => {
    const settings = { leadMinutes: 6, distUnit: 'mi' };
    const app = await launchTrip({ areas: RAIN_AT_50, settings });

    await app.driveMinutes(30);

    expect(app.listTitles()).toEqual(['Heavy rain in 6.2 mi']);
  });

  it('sends none for an advisory', async () => {
    const app = await launchTrip({ areas: [[25, 50, LIGHT_RAIN]] });

    await app.driveMinutes(40);

    expect(app.listTitles()).toEqual([]);
  });

  it('sends one more where the hazard rises to danger', async () => {
    const app = await launchTrip({
      route: buildRoute([0, 200]),
      areas: [
        [100, 100, EXTREME_RAIN],
        [50, 150, HEAVY_RAIN],
      ],
    });

    await app.driveMinutes(110);

    expect(
      app.services.pushChannel.shownNotifications.map(({ body }) => body),
    ).toEqual(['Caution · 15 min', 'Danger · 15 min']);
  });

  it('sends one more when a refresh raises the hazard to danger', async () => {
    const app = await launchTrip({ areas: [[25, 25, HEAVY_RAIN]] });

    app.services.forecastSource.setWeather(
      buildWeatherModel([25, 25, EXTREME_RAIN]),
    );
    await app.advanceMinutes(30);

    expect(app.services.haptics.playedPatterns).toEqual(['caution', 'danger']);
  });

  it('sends none when a refresh moves the hazard along the route', async () => {
    const app = await launchTrip({ areas: [[25, 25, HEAVY_RAIN]] });

    app.services.forecastSource.setWeather(
      buildWeatherModel([50, 75, HEAVY_RAIN]),
    );
    await app.driveMinutes(50);

    expect(app.listTitles()).toEqual(['Heavy rain in 25 km']);
  });

  it('sends one for each of two separate hazards of one kind', async () => {
    const app = await launchTrip({
      route: buildRoute([0, 150]),
      areas: [...RAIN_AT_50, [100, 100, HEAVY_RAIN]],
    });

    await app.driveMinutes(80);

    expect(app.listTitles()).toHaveLength(2);
  });

  it('puts hazards that come due together in one notification, the worst first', async () => {
    const app = await launchTrip({
      areas: [[25, 25, { ...EXTREME_RAIN, visibilityM: 200 }]],
    });

    expect(app.services.pushChannel.shownNotifications).toMatchObject([
      {
        title: 'Heavy rain in 25 km',
        body: 'Danger · 15 min\nAlso: Low visibility in 25 km · Caution · 15 min',
      },
    ]);
  });

  it('warns of a hazard that a vehicle change creates', async () => {
    const app = await launchTrip({ areas: [[25, 25, { gustKmh: 35 }]] });

    await app.stores.settings
      .getState()
      .updateSettings({ vehicleType: 'motorcycle' });
    await app.advanceMinutes(0.2);

    expect(app.listTitles()).toEqual(['Crosswind in 25 km']);
  });

  it('warns on a clock tick as the dwell of a stop runs out', async () => {
    const route = buildRoute([0, 0.4, 100], { dwellS: 1800 });
    const app = await launchTrip({ route, areas: [[25, 26, ICE]] });
    await app.reportPosition(0.4, { speedKmh: 0 });

    await app.advanceMinutes(29);
    const earlierTitles = app.listTitles();
    await app.advanceMinutes(1);

    expect(earlierTitles).toEqual([]);
    expect(app.listTitles()).toEqual(['Ice risk in 25 km']);
  });

  it('warns of a hazard in the hour into which a traffic jam moves the ETA', async () => {
    const services = createTripServices();
    const getIce = buildWeatherModel([50, 50, ICE]);
    services.forecastSource.setWeather((point, time) =>
      time > NOW ? getIce(point) : {},
    );
    const app = await launchTrip({ services });
    await app.driveMinutes(18);
    await app.parkVehicle();

    await app.advanceMinutes(26, MINUTE_MS);
    const earlierTitles = app.listTitles();
    await app.advanceMinutes(2, MINUTE_MS);

    expect(earlierTitles).toEqual([]);
    expect(app.listTitles()).toEqual(['Ice risk in 20 km']);
  });

  it('warns once of a hazard at the destination of a 12 km commute', async () => {
    const app = await launchTrip({
      route: buildRoute([0, 12], { speedKmh: 60 }),
      areas: [[12, 12, ICE]],
      settings: { leadMinutes: 5 },
    });

    await app.driveMinutes(13);

    expect(app.listTitles()).toEqual(['Ice risk in 5 km']);
  });

  it('sends one more when a vehicle change raises the hazard to danger, and none when it is undone', async () => {
    const app = await launchTrip({ areas: [[25, 25, ICE]] });

    for (const vehicleType of ['motorcycle', 'sedan', 'motorcycle']) {
      await app.stores.settings.getState().updateSettings({ vehicleType });
      await app.advanceMinutes(0.2);
    }

    expect(app.services.haptics.playedPatterns).toEqual(['caution', 'danger']);
  });

  it('announces an updated alert once and drops it when it leaves the feed', async () => {
    const services = createTripServices();
    const area = { startKm: 20, endKm: 120 };
    services.alertFeed.setAlerts([buildAlert({ ...area, id: 'A' })]);
    const app = await launchTrip({ services, route: buildRoute([0, 150]) });

    services.alertFeed.setAlerts([buildAlert({ ...area, id: 'B' })]);
    await app.driveMinutes(11);
    const alertIds = app.getTrip().forecast.alertPasses.map(p => p.alert.id);
    services.alertFeed.setAlerts([]);
    await app.driveMinutes(11);

    expect(alertIds).toEqual(['B']);
    expect(app.listTitles()).toEqual(['High Wind Warning in 20 km']);
    expect(app.getTrip().forecast.alertPasses).toEqual([]);
  });
});

describe('haptics', () => {
  async function receiveWarning(setUpServices, settings = {}) {
    const services = createTripServices([25, 25, HEAVY_RAIN]);
    setUpServices(services);
    await launchTrip({ services, settings });
    return {
      delivery: services.pushChannel.shownNotifications[0].delivery,
      phoneCount: services.haptics.playedPatterns.length,
      watchCount: services.surfacePublisher.watchHaptics.length,
    };
  }
  const activateWatch = services =>
    services.surfacePublisher.setWatchActive(true);

  it('silences the notification when the watch played the haptic', async () => {
    expect(await receiveWarning(activateWatch)).toMatchObject({
      delivery: 'silent',
      watchCount: 1,
    });
  });

  it('plays one danger haptic on the watch of a rider five minutes before ice', async () => {
    const services = createTripServices([50, 50, ICE]);
    activateWatch(services);
    const settings = { vehicleType: 'motorcycle', leadMinutes: 5 };
    const app = await launchTrip({ services, settings });

    await app.driveMinutes(40);

    expect(app.listTitles()).toEqual(['Ice risk in 8.3 km']);
    expect(services.surfacePublisher.watchHaptics).toMatchObject([
      { level: 'danger' },
    ]);
  });

  it('leaves the haptic to the notification in the background', async () => {
    expect(
      await receiveWarning(({ lifecycle }) => lifecycle.setForeground(false)),
    ).toEqual({ delivery: 'vibrating', phoneCount: 0, watchCount: 0 });
  });

  it('plays none when haptics are off', async () => {
    expect(await receiveWarning(activateWatch, { haptics: false })).toEqual({
      delivery: 'audible',
      phoneCount: 0,
      watchCount: 0,
    });
  });

  it('still notifies when the watch request fails', async () => {
    const result = await receiveWarning(({ surfacePublisher }) => {
      surfacePublisher.playWatchHaptic = () => Promise.reject(new Error());
    });

    expect(result.delivery).toBe('vibrating');
  });
});

describe('background status', () => {
  it('keeps "Hazard alerts stopped" scheduled five minutes ahead', async () => {
    const app = await launchTrip();

    await app.driveMinutes(20);

    expect(app.services.pushChannel.scheduledNotifications).toMatchObject([
      { title: 'Hazard alerts stopped', time: NOW + 25 * MINUTE_MS },
    ]);
  });

  it('shows the next hazard and the arrival in the ongoing status', async () => {
    const app = await launchTrip({ areas: RAIN_AT_50 });

    expect(app.services.pushChannel.tripStatus).toMatchObject({
      title: 'Heavy rain in 50 km',
      body: 'Caution · 30 min · Arrive 09:00',
    });
  });
});
