import { range } from 'es-toolkit';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { buildAlert, buildRoute, buildWeather } from '../../../test/builders';
import { startApp } from '../../../test/renderApp';
import { saveRoute } from '../../../test/saveRoute';

/** Starts a second app on the same storage, and opens everything that it lists. */
async function reopenRoutes({ services: { storage } }) {
  storage.allowWrites();
  const { stores } = await startApp({
    services: createFakeServices({ storage }),
  });
  const { routes, unreadableCount, loadSampledRoute, loadSavedForecast } =
    stores.routes.getState();
  const opened = await Promise.all(
    routes.map(async route => ({
      ...route,
      points: (await loadSampledRoute(route)).points,
      forecast: await loadSavedForecast(route),
    })),
  );
  return { opened, unreadableCount };
}

const listRouteKeys = ({ services }) =>
  [...services.storage.items.keys()].filter(key => key.startsWith('route'));

test('a saved route opens after a relaunch with its stops and dwell', async () => {
  const app = await startApp();
  await saveRoute(app.stores, {
    route: buildRoute([0, 25, 50], { dwellS: 1800 }),
  });
  const { opened } = await reopenRoutes(app);
  expect(opened[0].points.map(point => point.offsetS)).toEqual([0, 900, 3600]);
});

test('the alerts of a saved route open after a relaunch', async () => {
  const app = await startApp();
  const route = buildRoute([0, 100]);
  const crossings = [
    { alert: buildAlert(), ranges: [{ startM: 40_000, endM: 90_000 }] },
  ];
  await saveRoute(app.stores, {
    route,
    weather: buildWeather(route, undefined, { crossings }),
  });
  const { opened } = await reopenRoutes(app);
  expect(
    opened[0].forecast.weather.alerts.crossings[0].alert.polygons[0][0],
  ).toHaveLength(5);
});

test('a path of 120,000 vertices is stored in records below 2 MB', async () => {
  const app = await startApp();
  const route = buildRoute([
    0,
    ...range(40).map(index => (index % 2 === 0 ? 3000 : 0)),
  ]);
  await saveRoute(app.stores, {
    route,
    weather: buildWeather(buildRoute([0, 100])),
  });
  const lengths = [...app.services.storage.items.values()].map(
    text => text.length,
  );
  expect(Math.max(...lengths)).toBeLessThan(2_000_000);
});

test('saving again leaves no record of the earlier revision', async () => {
  const app = await startApp();
  const id = await saveRoute(app.stores);
  await saveRoute(app.stores, { id });
  expect(listRouteKeys(app)).toHaveLength(4);
});

test('deleting a route removes all of its records', async () => {
  const app = await startApp();
  await app.stores.routes.getState().deleteRoute(await saveRoute(app.stores));
  expect(listRouteKeys(app)).toEqual([]);
});

test('a failed save tells the user', async () => {
  const app = await startApp();
  app.services.storage.failWrites();
  await saveRoute(app.stores);
  expect(app.stores.notices.getState().notice.text).toMatch(/^Couldn’t save/);
});

test('a route that failed to be deleted stays in the list', async () => {
  const app = await startApp();
  const id = await saveRoute(app.stores);
  app.services.storage.failWrites();
  await app.stores.routes.getState().deleteRoute(id);
  expect(app.stores.routes.getState().routes).toHaveLength(1);
});

describe.each(range(8))(
  'with storage interrupted after %d writes',
  writeCount => {
    async function setUp() {
      const app = await startApp();
      await saveRoute(app.stores, { name: 'Other' });
      const id = await saveRoute(app.stores, { name: 'Old' });
      app.services.storage.failWrites(writeCount);
      return { app, id };
    }

    async function listOpenedRoutes(app) {
      const { opened } = await reopenRoutes(app);
      return opened
        .map(
          ({ name, points, forecast }) =>
            `${name} ${points.length} ${forecast.weather.points.length}`,
        )
        .sort();
    }

    test('a save leaves the old or the new route whole', async () => {
      const { app, id } = await setUp();
      await saveRoute(app.stores, {
        id,
        name: 'New',
        route: buildRoute([0, 200]),
      });
      expect(await listOpenedRoutes(app)).toEqual([
        writeCount < 4 ? 'Old 5 5' : 'New 9 9',
        'Other 5 5',
      ]);
    });

    test('a delete leaves the route whole or gone', async () => {
      const { app, id } = await setUp();
      await app.stores.routes.getState().deleteRoute(id);
      expect(await listOpenedRoutes(app)).toEqual(
        writeCount === 0 ? ['Old 5 5', 'Other 5 5'] : ['Other 5 5'],
      );
    });
  },
);

describe.each([
  ['corrupt', '{"version":1,"da'],
  ['invalid', '{"version":1,"data":{"name":7}}'],
  ['newer', '{"version":2,"data":{}}'],
])('with a %s route record', (_, text) => {
  async function setUp() {
    const app = await startApp();
    await saveRoute(app.stores);
    app.services.storage.items.set('route/x', text);
    app.services.storage.items.set('routeData/x/1/path', 'path');
    return { items: app.services.storage.items, ...(await reopenRoutes(app)) };
  }

  test('the other routes open, and it is counted', async () => {
    expect(await setUp()).toMatchObject({
      opened: [{ name: 'Work run' }],
      unreadableCount: 1,
    });
  });

  test('it and its path are left untouched', async () => {
    const { items } = await setUp();
    expect([items.get('route/x'), items.get('routeData/x/1/path')]).toEqual([
      text,
      'path',
    ]);
  });
});
