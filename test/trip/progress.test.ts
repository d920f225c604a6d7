import { buildStraightPath } from '../../dev/fakes/buildStraightPath';
import { offsetPoint } from '../../dev/simulation/createDriveSimulator';
import { sampleRoute } from '../../src/domain/route/sampleRoute';
import { MINUTE_MS } from '../../src/domain/time/units';
import { buildPlace, buildRoute, NOW } from '../builders';
import {
  createRelaunchServices,
  createTripServices,
  HEAVY_RAIN,
  ICE,
  launchStores,
  launchTrip,
} from './tripHarness';

const getProgressKm = app => Math.round(app.getTrip().progressM / 1000);

async function launchAt(km, changes, route = buildRoute([0, 100])) {
  const services = createTripServices();
  services.location.emitPosition({ ...buildPlace(km), ...changes });
  return launchTrip({ services, route });
}

describe('progress', () => {
  it('gives the remaining distance, time and arrival from the position', async () => {
    const app = await launchTrip();

    await app.driveMinutes(15);

    expect(app.getTexts()).toMatchObject({
      remainingDistanceText: '75 km',
      remainingTimeText: '45 min',
      arrivalText: '09:00',
    });
  });

  it('moves the arrival later while the driver is parked', async () => {
    const app = await launchTrip();

    await app.advanceMinutes(20);

    expect(app.getTexts().arrivalText).toBe('09:20');
  });

  it('starts partway when the first position lies along the route', async () => {
    expect(getProgressKm(await launchAt(60))).toBe(60);
  });

  it('chooses the leg of a round trip by the heading of the first position', async () => {
    const southward = { speedKmh: 100, headingDeg: 180 };

    const app = await launchAt(30, southward, buildRoute([0, 50, 0]));

    expect(getProgressKm(app)).toBe(70);
  });

  it('starts a loop at its beginning when the first position is nearer to its end', async () => {
    const start = buildPlace(0);
    const end = { ...offsetPoint(start, 90, 10), label: 'End' };
    const corners = [
      buildPlace(40),
      offsetPoint(buildPlace(40), 90, 10_000),
      offsetPoint(start, 90, 10_000),
    ];
    // At 80 km/h a bubble lies every 20 km.
    const path = buildStraightPath([start, ...corners, end], 80);
    const route = sampleRoute(
      { origin: start, destination: end, stops: [], stopOrderManual: false },
      { ...path, legEndIndexes: path.legEndIndexes.slice(-1) },
    );
    const services = createTripServices([40, 40, ICE]);
    services.location.emitPosition(offsetPoint(start, 90, 8));

    const app = await launchTrip({ services, route });

    expect(app.getTrip().progressM).toBe(0);
    expect(app.getTexts().headline).toBe('Ice risk in 40 km');
  });

  it('does not end a round trip when the driver leaves its origin the wrong way', async () => {
    const app = await launchTrip({ route: buildRoute([0, 50, 0]) });
    await app.advanceMinutes(60);

    await app.reportPosition(0.02, { headingDeg: 180 });

    expect(app.getTrip().progressM).toBe(0);
  });

  it('resumes on the return leg after a relaunch and repeats no notification', async () => {
    // At 80 km/h the bubbles lie at km 0, 20, 40, 50, 70, 90 and 100.
    const route = buildRoute([0, 50, 0], { speedKmh: 80 });
    const areas = [
      [10, 10, HEAVY_RAIN],
      [20, 20, ICE],
    ];
    const app = await launchTrip({ route, areas });
    await app.driveMinutes(52.5);

    const relaunched = await launchStores(
      createRelaunchServices(app.services, ...areas),
    );
    await relaunched.reportPosition(30, { headingDeg: 180 });

    expect(getProgressKm(relaunched)).toBe(70);
    expect(relaunched.getTexts().headline).toBe('Heavy rain in 20 km');
    expect(app.listTitles()).toEqual([
      'Ice risk in 20 km',
      'Heavy rain in 20 km',
    ]);
    expect(relaunched.listTitles()).toEqual([]);
  });

  it('stays at the origin while the driver is in a car park 400 m from the road', async () => {
    const app = await launchAt(0, offsetPoint(buildPlace(0), 90, 400));

    await app.advanceMinutes(5);

    expect(app.getTexts().headline).toBe('No hazards ahead');
    expect(app.services.router.requests).toEqual([]);
  });

  it('catches up after a long tunnel', async () => {
    const app = await launchTrip();
    await app.reportPosition(0.4);
    await app.advanceMinutes(20);

    await app.reportPosition(33);

    expect(getProgressKm(app)).toBe(33);
  });

  it('does not jump to a position that the driver cannot have reached', async () => {
    const app = await launchAt(10);

    await app.reportPosition(80);

    expect(getProgressKm(app)).toBe(10);
  });

  it.each([
    ['an inaccurate', { accuracyM: 900 }],
    ['an out-of-order', { time: NOW - 1000 }],
    ['a future', { time: NOW + 10 * MINUTE_MS }],
  ])('ignores %s position', async (_, changes) => {
    const app = await launchAt(10);

    await app.reportPosition(10.4, changes);

    expect(app.getTrip().progressM).toBeCloseTo(10_000, 0);
  });

  it('ignores a cached position from before the trip', async () => {
    const app = await launchStores(createTripServices());
    await app.reportPosition(60);
    await app.advanceMinutes(5);
    app.services.location.clearPosition();

    await app.startTrip();

    expect(app.getTrip()).toMatchObject({
      progressM: 0,
      gpsState: 'searching',
    });
  });
});

describe('stops', () => {
  async function parkAtStop(dwellS) {
    const app = await launchTrip({
      route: buildRoute([0, 50, 100], { dwellS }),
    });
    await app.advanceMinutes(30);
    await app.reportPosition(0.4);
    await app.advanceMinutes(30);
    await app.reportPosition(50, { speedKmh: 0 });
    return app;
  }

  it('counts the dwell down and keeps the arrival', async () => {
    const app = await parkAtStop(1800);

    await app.advanceMinutes(20);

    expect(app.getTrip().dwell.remainingS).toBe(600);
    expect(app.getTexts().arrivalText).toBe('10:00');
  });

  it('moves the arrival later once the dwell has run out', async () => {
    const app = await parkAtStop(1800);

    await app.advanceMinutes(45);

    expect(app.getTexts().arrivalText).toBe('10:15');
  });

  it('drops the rest of the dwell when the driver leaves early', async () => {
    const app = await parkAtStop(1800);

    await app.reportPosition(50.4);

    expect(app.getTexts().arrivalText).toBe('09:29');
  });
});

describe('arrival', () => {
  it('ends the trip and stops location', async () => {
    const app = await launchTrip({ route: buildRoute([0, 10]) });

    await app.driveMinutes(7);

    const { activeTrip, arrivedTrip } = app.stores.trip.getState();
    expect(activeTrip).toBeNull();
    expect(arrivedTrip.route.itinerary.destination.label).toBe('Km 10');
    expect(app.services.location.mode).toBe('off');
  });

  it('ends the trip of a driver who parks 300 m before the destination', async () => {
    const app = await launchTrip({ route: buildRoute([0, 10]) });
    await app.driveMinutes(5.7);

    await app.parkVehicle(buildPlace(9.7));

    expect(app.getTrip()).toBeNull();
  });

  describe('with a destination 60 m beside km 30 of the way to a stop', () => {
    const destination = { ...offsetPoint(buildPlace(30), 90, 60), label: 'B' };
    const stop = { ...buildPlace(60), dwellS: 600 };
    const route = sampleRoute(
      {
        origin: buildPlace(0),
        stops: [stop],
        destination,
        stopOrderManual: false,
      },
      buildStraightPath([buildPlace(0), stop, destination]),
    );

    it('continues when the driver passes it', async () => {
      const app = await launchTrip({ route });

      await app.driveMinutes(21);

      expect(getProgressKm(app)).toBe(35);
    });

    it('continues when the first position after a GPS outage lies at it', async () => {
      const app = await launchTrip({ route });
      await app.driveMinutes(3);
      app.simulator.setDriveState({ hasGps: false });
      await app.advanceMinutes(30, MINUTE_MS);

      await app.reportPosition(30, { lon: destination.lon, speedKmh: 0 });

      expect(getProgressKm(app)).toBe(30);
    });
  });

  it('keeps the stop of a round trip when the driver turns back after 2 km', async () => {
    const app = await launchTrip({ route: buildRoute([0, 50, 0]) });
    app.services.router.setFailure('server');
    await app.driveMinutes(1.2);
    app.simulator.store.setState({ isDriving: false });

    for (const km of [1.5, 1, 0.5, 0]) {
      await app.advanceMinutes(0.5);
      await app.reportPosition(km, { speedKmh: 60, headingDeg: 180 });
    }

    expect(app.getTrip().nextStop.label).toBe('Km 50');
  });
});
