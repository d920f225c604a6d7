import { buildStraightPath } from '../../dev/fakes/buildStraightPath';
import { offsetPoint } from '../../dev/simulation/createDriveSimulator';
import { buildAlert, buildPlace, buildRoute, getKm } from '../builders';
import {
  createRelaunchServices,
  createTripServices,
  HEAVY_RAIN,
  ICE,
  launchStores,
  launchTrip,
} from './tripHarness';

const listWaypointCounts = ({ services }) =>
  services.router.requests.map(({ waypoints }) => waypoints.length);

/** Drives to km 20, then reports a position 3 km beside the route. */
async function leaveRoute({ routerFailure = null, ...options } = {}) {
  const app = await launchTrip({ route: buildRoute([0, 22, 100]), ...options });
  app.services.router.setFailure(routerFailure);
  await app.driveMinutes(12);
  app.simulator.store.setState({ isDriving: false });
  await app.reportPosition(20, offsetPoint(buildPlace(20), 90, 3000));
  return app;
}

describe('leaving the route', () => {
  it('is not off route before 30 seconds', async () => {
    const app = await leaveRoute();

    await app.advanceMinutes(20 / 60);

    expect(app.getTrip().isOffRoute).toBe(false);
    expect(app.services.router.requests).toEqual([]);
  });

  it('re-routes from the position through the remaining stops after 30 seconds', async () => {
    const app = await leaveRoute();

    await app.advanceMinutes(0.5);

    expect(listWaypointCounts(app)).toEqual([3]);
    expect(app.getTrip()).toMatchObject({ isOffRoute: false, progressM: 0 });
    expect(app.getTexts().remainingDistanceText).toBe('82 km');
  });

  it('says "Off route" while the router fails', async () => {
    const app = await leaveRoute({ routerFailure: 'server' });

    await app.advanceMinutes(0.5);

    expect(app.getTexts().headline).toBe('Off route');
    expect(app.stores.trip.getState().rerouteState).toBe('failed');
  });

  it('retries a failed re-route', async () => {
    const app = await leaveRoute({ routerFailure: 'server' });
    await app.advanceMinutes(0.5);

    app.services.router.setFailure(null);
    await app.advanceMinutes(0.5);

    expect(app.getTrip().isOffRoute).toBe(false);
  });

  it('sends one notification when the driver stays off route', async () => {
    const app = await launchTrip();
    app.services.router.setFailure('server');
    app.simulator.setDriveState({ isOffRoute: true });

    await app.driveMinutes(10);

    expect(app.listTitles()).toEqual(['Off route']);
  });

  it('sends one notification while the driver ignores each new route', async () => {
    const app = await launchTrip({ route: buildRoute([0, 300]) });

    for (let minute = 0; minute < 30; minute++) {
      await app.reportPosition(0, {
        ...offsetPoint(buildPlace(0), 90, minute * 1500),
        headingDeg: 90,
      });
      await app.advanceMinutes(1);
    }

    expect(app.listTitles()).toEqual(['Off route']);
  });

  it('slows the retries of a failing router to one every four minutes', async () => {
    const app = await leaveRoute({ routerFailure: 'server' });

    await app.advanceMinutes(0.5);
    await app.parkVehicle();
    await app.advanceMinutes(57, 30_000);

    expect(app.services.router.requests).toHaveLength(18);
  });

  it('re-routes a driver who starts away from the route', async () => {
    const services = createTripServices();
    services.location.emitPosition(buildPlace(-40));
    const app = await launchTrip({ services });

    await app.advanceMinutes(0.5);

    expect(app.getTexts().remainingDistanceText).toBe('140 km');
  });

  it('re-routes a driver who turns round', async () => {
    const app = await launchTrip();
    await app.driveMinutes(12);
    app.simulator.store.setState({ isDriving: false });

    await app.reportPosition(19.4, { headingDeg: 180 });
    await app.advanceMinutes(0.5);

    expect(listWaypointCounts(app)).toEqual([2]);
  });

  it('requests one route for a driver parked far from any road', async () => {
    const app = await launchTrip();
    app.services.router.setPaths([buildRoute([0, 100]).path]);

    for (let minute = 0; minute < 20; minute++) {
      await app.reportPosition(0, {
        ...offsetPoint(buildPlace(0), 90, 900),
        speedKmh: 0,
      });
      await app.advanceMinutes(1);
    }

    expect(listWaypointCounts(app)).toEqual([2]);
  });

  it('keeps a notified hazard notified on the new route', async () => {
    const app = await leaveRoute({
      route: buildRoute([0, 100]),
      areas: [[25, 50, HEAVY_RAIN]],
    });

    await app.advanceMinutes(0.5);
    await app.driveMinutes(20);

    expect(app.listTitles()).toEqual(['Heavy rain in 25 km']);
  });

  it('keeps known alerts on the new route while the feed fails', async () => {
    const services = createTripServices();
    services.alertFeed.setAlerts([buildAlert({ startKm: 80, endKm: 90 })]);
    const app = await leaveRoute({ services, route: buildRoute([0, 100]) });
    services.alertFeed.setFailure('server');

    await app.advanceMinutes(0.5);

    expect(app.getTexts().headline).toBe('High Wind Warning in 60 km');
  });

  it('resumes the new route after a relaunch', async () => {
    const app = await leaveRoute();
    await app.advanceMinutes(0.5);

    const relaunched = await launchStores(createRelaunchServices(app.services));

    expect(relaunched.getTexts().remainingDistanceText).toBe('82 km');
  });
});

describe('a new route whose forecast cannot be fetched', () => {
  const WEATHER_TITLE = 'Live weather is unavailable';

  /** Leaves a 100 km route at km 20. The new route rejoins it at `rejoinKm`. */
  async function rerouteWithoutForecast(rejoinKm, areas) {
    const app = await leaveRoute({ route: buildRoute([0, 100]), areas });
    app.services.forecastSource.setFailure('server');
    app.services.router.setRoadNetwork({
      findPath([origin, destination]) {
        const path = buildStraightPath([
          origin,
          buildPlace(rejoinKm),
          destination,
        ]);
        return { ...path, legEndIndexes: path.legEndIndexes.slice(1) };
      },
    });
    await app.advanceMinutes(0.5);
    return app;
  }

  it('warns of a known hazard at its own location', async () => {
    const app = await rerouteWithoutForecast(24, [[75, 75, ICE]]);

    await app.driveMinutes(19);

    expect(app.listTitles()).toEqual([WEATHER_TITLE, 'Ice risk in 25 km']);
    expect(app.getTrip().nextHazard.section.bubble.lat).toBeCloseTo(
      buildPlace(75).lat,
      4,
    );
  });

  it('warns of a known hazard that the new route joins partway', async () => {
    const app = await rerouteWithoutForecast(60, [[50, 50, ICE]]);

    await app.driveMinutes(10);

    expect(app.listTitles()).toEqual([WEATHER_TITLE, 'Ice risk in 25 km']);
  });

  it('warns of a known hazard after a relaunch', async () => {
    const app = await rerouteWithoutForecast(24, [[75, 75, ICE]]);
    const services = createRelaunchServices(app.services);
    services.forecastSource.setFailure('server');

    const relaunched = await launchStores(services);
    await relaunched.driveMinutes(19);

    expect(relaunched.listTitles()).toEqual(['Ice risk in 25 km']);
  });

  it('shows the road that the old route did not cover as unavailable', async () => {
    const app = await rerouteWithoutForecast(80, []);

    expect(app.getTrip().forecast.bubbles[1].dataState).toBe('unavailable');
    expect(app.getTexts().headline).toBe('Weather unavailable');
  });

  it('adds no bubble to the road that both routes share', async () => {
    const app = await rerouteWithoutForecast(24, []);

    expect(
      app.getTrip().route.points.map(point => Math.round(getKm(point))),
    ).toEqual([20, 24, 25, 50, 75, 100]);
  });
});

describe('skipping a stop', () => {
  it('leaves 75 km when the driver skips the stop and rejoins at km 25', async () => {
    const app = await leaveRoute();
    await app.advanceMinutes(0.5);

    await app.stores.trip.getState().skipNextStop();
    await app.advanceMinutes(3);
    await app.reportPosition(25);
    await app.advanceMinutes(1);

    expect(app.getTrip().nextStop).toBeNull();
    expect(app.getTexts().remainingDistanceText).toBe('75 km');
  });

  it('passes the stop when the driver rejoins beyond it without a new route', async () => {
    const app = await leaveRoute({ routerFailure: 'network' });
    await app.advanceMinutes(1);

    await app.reportPosition(25);

    expect(app.getTrip()).toMatchObject({ isOffRoute: false, nextStop: null });
    expect(app.getTexts().remainingTimeText).toBe('45 min');
  });

  it('keeps the stop and says so when the router fails', async () => {
    const app = await launchTrip({ route: buildRoute([0, 22, 100]) });
    app.services.router.setFailure('network');

    await app.stores.trip.getState().skipNextStop();

    expect(app.getTrip().nextStop.label).toBe('Km 22');
    expect(app.stores.notices.getState().notice.text).toMatch(
      /^Couldn’t find a route without that stop/,
    );
  });
});
