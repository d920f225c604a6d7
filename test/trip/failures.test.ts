import { buildAlert, buildRoute } from '../builders';
import {
  createRelaunchServices,
  createTripServices,
  HEAVY_RAIN,
  launchStores,
  launchTrip,
} from './tripHarness';

const LONG_ROUTE = buildRoute([0, 300]);
const GPS_TITLE = 'Hazard alerts are paused';
const WEATHER_TITLE = 'Live weather is unavailable';

describe('GPS', () => {
  async function loseGps(areas = []) {
    const app = await launchTrip({ areas });
    await app.driveMinutes(3);
    app.simulator.setDriveState({ hasGps: false });
    return app;
  }

  it('says once that alerts are paused after two minutes without a position', async () => {
    const app = await loseGps();

    await app.advanceMinutes(10);

    expect(app.listTitles()).toEqual([GPS_TITLE]);
    expect(app.getTexts().headline).toBe('No GPS signal');
  });

  it('stays quiet through a short tunnel', async () => {
    const app = await loseGps();

    await app.advanceMinutes(1.5);

    expect(app.listTitles()).toEqual([]);
  });

  it('warns of a hazard that came due as soon as the signal returns', async () => {
    const app = await loseGps([[50, 50, HEAVY_RAIN]]);
    await app.advanceMinutes(15);

    app.simulator.setDriveState({ hasGps: true });
    await app.advanceMinutes(0.2);

    expect(app.listTitles()).toEqual([GPS_TITLE, 'Heavy rain in 20 km']);
  });

  it('does not repeat the notification after a relaunch', async () => {
    const app = await loseGps();
    await app.advanceMinutes(3);

    const relaunched = await launchStores(createRelaunchServices(app.services));
    await relaunched.advanceMinutes(5);

    expect(relaunched.listTitles()).toEqual([]);
  });

  it('does not treat a parked phone without positions as lost', async () => {
    const app = await launchTrip();

    await app.advanceMinutes(10);

    expect(app.getTrip().gpsState).toBe('ok');
  });

  it('says that alerts are paused when the signal ends at a red light', async () => {
    const app = await loseGps();
    await app.reportPosition(5, { speedKmh: 0 });

    await app.advanceMinutes(2);

    expect(app.listTitles()).toEqual([GPS_TITLE]);
  });

  it('says that alerts are paused when a parked phone drives off with only inaccurate positions', async () => {
    const app = await launchTrip();
    await app.advanceMinutes(5);

    await app.reportPosition(5, { accuracyM: 1500, speedKmh: null });

    expect(app.listTitles()).toEqual([GPS_TITLE]);
  });

  it('says that alerts are paused when the first position never arrives', async () => {
    const services = createTripServices();
    services.location.clearPosition();
    const app = await launchTrip({ services });

    await app.advanceMinutes(2);

    expect(app.listTitles()).toEqual([GPS_TITLE]);
  });
});

describe('permissions', () => {
  async function denyLocation() {
    const services = createTripServices([25, 25, HEAVY_RAIN]);
    services.location.setRequestResult('denied');
    return launchTrip({ services });
  }

  it('turns alerts and the background status off when location is denied', async () => {
    const app = await denyLocation();

    await app.advanceMinutes(5);

    expect(app.getTexts().headline).toBe('Location is off');
    expect(app.services.pushChannel.store.getState()).toEqual({
      shownNotifications: [],
      scheduledNotifications: [],
      tripStatus: null,
    });
  });

  it('turns alerts on when location is granted in the system settings', async () => {
    const app = await denyLocation();
    await app.advanceMinutes(5);

    app.services.lifecycle.setForeground(false);
    app.services.location.setPermission('granted');
    app.services.lifecycle.setForeground(true);
    await app.advanceMinutes(0.2);
    await app.reportPosition(0);

    expect(app.services.location.mode).toBe('trip');
    expect(app.listTitles()).toEqual(['Heavy rain in 25 km']);
  });

  it('holds a warning until the notification prompt has closed', async () => {
    const services = createTripServices([25, 25, HEAVY_RAIN]);
    let answerPrompt;
    services.pushChannel.requestPermission = () =>
      new Promise(resolve => (answerPrompt = resolve));
    const app = await launchStores(services);
    const start = app.startTrip();
    await app.advanceMinutes(0.5);
    const earlierTitles = app.listTitles();

    answerPrompt(true);
    await start;

    expect(earlierTitles).toEqual([]);
    expect(app.listTitles()).toEqual(['Heavy rain in 25 km']);
  });

  it('reports a notification that the system refuses', async () => {
    const services = createTripServices([25, 25, HEAVY_RAIN]);
    services.pushChannel.showNotification = () => Promise.reject(new Error());

    const app = await launchTrip({ services });

    expect(app.stores.notices.getState().notice.text).toMatch(
      /^Couldn’t show a notification/,
    );
  });
});

describe('without a network', () => {
  async function goOffline(services = createTripServices()) {
    const app = await launchTrip({ services, route: LONG_ROUTE });
    services.network.setOnline(false);
    return app;
  }

  it('adds "Alerts not checked" after 30 minutes and drops the all-clear', async () => {
    const app = await goOffline();

    await app.driveMinutes(32);

    expect(app.getTexts()).toMatchObject({
      level: 'unknown',
      headline: 'Forecast looks clear',
      notices: ['Alerts not checked'],
    });
  });

  it('shows bubbles as unavailable after 60 minutes and says so once', async () => {
    const app = await goOffline();

    await app.driveMinutes(100);

    expect(app.getTrip().forecast.summary.dataStates).toEqual(['unavailable']);
    expect(app.getTexts().headline).toBe('Weather unavailable');
    expect(app.listTitles()).toEqual([WEATHER_TITLE]);
  });

  it('warns of a known hazard with the time of its forecast', async () => {
    const app = await goOffline(createTripServices([200, 200, HEAVY_RAIN]));

    await app.driveMinutes(106);

    expect(app.services.pushChannel.shownNotifications[1]).toMatchObject({
      title: 'Heavy rain in 25 km',
      body: 'Caution · 15 min · Forecast from 08:00',
    });
  });

  it('warns of a known hazard on the first pass of a road that is driven twice', async () => {
    const app = await launchTrip({
      route: buildRoute([0, 300, 0]),
      areas: [[150, 150, HEAVY_RAIN]],
    });
    app.services.network.setOnline(false);

    await app.driveMinutes(76, 60_000);

    expect(app.listTitles()).toEqual([WEATHER_TITLE, 'Heavy rain in 25 km']);
  });

  it('keeps applying a loaded alert', async () => {
    const services = createTripServices();
    services.alertFeed.setAlerts([buildAlert({ startKm: 200, endKm: 220 })]);
    const app = await goOffline(services);

    await app.driveMinutes(106);

    expect(app.listTitles()).toEqual([
      WEATHER_TITLE,
      'High Wind Warning in 25 km',
    ]);
  });

  it('warns of a known hazard after an offline relaunch', async () => {
    const app = await goOffline(createTripServices([200, 200, HEAVY_RAIN]));
    await app.driveMinutes(90);
    const services = createRelaunchServices(app.services);
    services.network.setOnline(false);

    const relaunched = await launchStores(services);
    await relaunched.driveMinutes(20);

    expect(relaunched.listTitles()).toEqual(['Heavy rain in 25 km']);
  });

  it('recovers when the network returns', async () => {
    const app = await goOffline();
    await app.driveMinutes(70);

    app.services.network.setOnline(true);
    await app.driveMinutes(0.2);

    expect(app.getTexts().headline).toBe('No hazards ahead');
  });
});
