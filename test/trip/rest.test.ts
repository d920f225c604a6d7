import { offsetPoint } from '../../dev/simulation/createDriveSimulator';
import { HOUR_MS, HOUR_S, MINUTE_MS } from '../../src/domain/time/units';
import { buildPlace, buildRoute, NOW } from '../builders';
import {
  buildWeatherModel,
  createRelaunchServices,
  createTripServices,
  HEAVY_RAIN,
  ICE,
  launchStores,
  launchTrip,
} from './tripHarness';

const REST_TICK_MS = 10 * MINUTE_MS;
const AT_REST = { speedKmh: 0, headingDeg: null };
const WEATHER_TITLE = 'Live weather is unavailable';

describe('a 10-hour rest at km 50', () => {
  const route = buildRoute([0, 50, 200], { dwellS: 10 * HOUR_S });

  async function driveToRest(options = {}) {
    const app = await launchTrip({ route, ...options });
    await app.driveMinutes(30, 30_000);
    await app.parkVehicle();
    return app;
  }

  it('holds the warning of a hazard 25 km further until the rest ends', async () => {
    const app = await driveToRest({ areas: [[75, 75, ICE]] });

    await app.advanceMinutes(587, REST_TICK_MS);
    const nightTitles = app.listTitles();
    await app.advanceMinutes(10, MINUTE_MS);

    expect(nightTitles).toEqual([]);
    expect(app.listTitles()).toEqual(['Ice risk in 25 km']);
  });

  it('warns in the morning of a hazard that was also announced in the evening', async () => {
    const app = await driveToRest({ areas: [[50, 50, HEAVY_RAIN]] });

    await app.advanceMinutes(587, REST_TICK_MS);

    expect(app.listTitles()).toEqual([
      'Heavy rain in 25 km',
      'Heavy rain expected here',
    ]);
  });

  it('warns of a known hazard when the driver leaves early without a network', async () => {
    const app = await driveToRest({ areas: [[100, 100, ICE]] });
    await app.advanceMinutes(120, REST_TICK_MS);
    app.services.network.setOnline(false);

    await app.driveMinutes(16, 30_000);

    expect(app.listTitles()).toEqual(['Ice risk in 25 km']);
  });

  it('counts the rest of a driver who parks 400 m beside the stop', async () => {
    const app = await launchTrip({ route });
    await app.driveMinutes(29.8);
    await app.parkVehicle(offsetPoint(buildPlace(49.8), 90, 400));

    await app.advanceMinutes(57, REST_TICK_MS);

    expect(app.getTrip().dwell.remainingS).toBe(9 * HOUR_S);
    expect(app.services.router.requests).toEqual([]);
  });

  it('counts the rest of a driver who parks 400 m before the stop', async () => {
    const app = await launchTrip({ route });
    await app.driveMinutes(29.7);

    await app.parkVehicle(buildPlace(49.6));

    expect(app.getTrip().dwell.stop.label).toBe('Km 50');
  });

  it('warns of a known hazard at the stop after two hours without a network', async () => {
    const app = await launchTrip({
      route: buildRoute([0, 250, 300], { dwellS: 10 * HOUR_S }),
      areas: [[250, 250, ICE]],
    });
    app.services.network.setOnline(false);

    await app.driveMinutes(136, MINUTE_MS);

    expect(app.listTitles()).toEqual([WEATHER_TITLE, 'Ice risk in 25 km']);
  });
});

describe('a rest where no stop was planned', () => {
  it('sends no notification to a phone that reports no position for 10 hours', async () => {
    const app = await launchTrip();
    await app.driveMinutes(6);
    await app.parkVehicle();

    await app.advanceMinutes(600, REST_TICK_MS);

    expect(app.listTitles()).toEqual([]);
  });

  it('sends one notification to a phone that reports a position without speed every 5 minutes', async () => {
    const app = await launchTrip();
    await app.driveMinutes(6);
    app.simulator.store.setState({ isDriving: false });

    for (let count = 0; count < 12; count++) {
      await app.reportPosition(10, { speedKmh: null, headingDeg: null });
      await app.advanceMinutes(5, MINUTE_MS);
    }

    expect(app.listTitles()).toEqual(['Hazard alerts are paused']);
  });

  it('announces a hazard that lasts through the rest once', async () => {
    const app = await launchTrip({ areas: [[25, 25, HEAVY_RAIN]] });

    await app.advanceMinutes(600, REST_TICK_MS);

    expect(app.listTitles()).toEqual(['Heavy rain in 25 km']);
  });

  it('announces a second storm at the same location eight hours after the first', async () => {
    const services = createTripServices();
    const getRain = buildWeatherModel([25, 25, HEAVY_RAIN]);
    services.forecastSource.setWeather((point, time) =>
      time === NOW || time === NOW + 9 * HOUR_MS ? getRain(point) : {},
    );
    const app = await launchTrip({ services });

    await app.advanceMinutes(600, REST_TICK_MS);

    expect(app.listTitles()).toEqual([
      'Heavy rain in 25 km',
      'Heavy rain in 25 km',
    ]);
  });
});

describe('a forgotten trip', () => {
  it('stays active through a 34-hour rest', async () => {
    const app = await launchTrip();

    await app.advanceMinutes(34 * 60, HOUR_MS);

    expect(app.getTrip().trip.state).toBe('active');
  });

  it('ends after two days without progress and says so', async () => {
    const app = await launchTrip();

    await app.advanceMinutes(72 * 60, HOUR_MS);

    expect(app.getTrip()).toBeNull();
    expect(app.services.location.mode).toBe('off');
    expect(app.listTitles()).toEqual(['Trip ended']);
  });

  it('counts the two days from the last progress', async () => {
    const app = await launchTrip();
    await app.advanceMinutes(40 * 60, HOUR_MS);
    await app.reportPosition(0, AT_REST);
    await app.driveMinutes(6);
    await app.parkVehicle();

    await app.advanceMinutes(40 * 60, HOUR_MS);

    expect(app.getTrip().trip.state).toBe('active');
  });

  it('does not resume after three days', async () => {
    const app = await launchTrip();
    const services = createRelaunchServices(app.services);
    services.clock.advanceTime(72 * HOUR_MS, HOUR_MS);

    const relaunched = await launchStores(services);

    expect(relaunched.getTrip()).toBeNull();
    expect(services.location.mode).toBe('off');
  });
});
