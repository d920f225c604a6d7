import { pickBy } from 'es-toolkit';
import fc from 'fast-check';
import { mutateJson } from '../http/mutations';
import format1 from './format1.json';
import { launchWithItems } from './launchWithItems';

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 60 };
const SUBJECTS = ['settings', 'recentPlaces', 'route', 'trip'];

const findKey = pattern => Object.keys(format1).find(key => pattern.test(key));

/** Launches on the fixture with `text` under `key`, and opens the route as Planner does. */
async function openWithRecord(key, text) {
  const app = await launchWithItems({ ...format1, [key]: text });
  const [route] = app.stores.routes.getState().routes;
  if (route) {
    await app.stores.planner.getState().openSavedRoute(route);
  }
  return app;
}

function listLoadedSubjects({ settings, recentPlaces, routes, trip }) {
  const isLoaded = {
    settings: settings.getState().vehicleType === 'rv',
    recentPlaces: recentPlaces.getState().places.length === 2,
    route: routes.getState().routes.length === 1,
    trip: trip.getState().activeTrip !== null,
  };
  return SUBJECTS.filter(subject => isLoaded[subject]);
}

test.each([
  ['the settings', /^settings$/, 'settings'],
  ['the recent places', /^recentPlaces$/, 'recentPlaces'],
  ['a route', /^route\//, 'route'],
  ['a route’s path', /^routeData.*path$/, null],
  ['a route’s vertices', /^routeData.*path\/0$/, null],
  ['a route’s forecast', /^routeData.*forecast$/, null],
  ['the trip', /^trip$/, 'trip'],
  ['the trip’s path', /^tripData.*path$/, 'trip'],
  ['the trip’s vertices', /^tripData.*path\/0$/, 'trip'],
  ['the trip’s weather', /^tripData.*weather$/, null],
])(
  'after any mutation of %s, the other subjects load and no record is lost',
  async (_, keyPattern, affectedSubject) => {
    const key = findKey(keyPattern);
    const texts = mutateJson(JSON.parse(format1[key]));
    const property = fc.asyncProperty(texts, async text => {
      const { stores, services } = await openWithRecord(key, text);

      expect(listLoadedSubjects(stores)).toEqual(
        expect.arrayContaining(
          SUBJECTS.filter(subject => subject !== affectedSubject),
        ),
      );
      // A resumed trip rewrites its own records.
      const expectedItems = pickBy(
        { ...format1, [key]: text },
        (_text, itemKey) => !itemKey.startsWith('trip'),
      );
      expect(Object.fromEntries(services.storage.items)).toMatchObject(
        expectedItems,
      );
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  },
);

test.each([
  ['a part count of 1e9', /path$/, '"partCount":1', '"partCount":1e9'],
  ['a leg that ends past the path', /path$/, '[20,40]', '[90,40]'],
  ['a segment duration of 1e308 s', /path\/0$/, '[36,', '[1e308,'],
  ['a negative driving time', /path\/0$/, '[36,', '[-9000,'],
])('a stored path with %s is unreadable', async (_, pattern, from, to) => {
  const key = findKey(pattern);
  const text = format1[key].replace(from, to);
  const { stores } = await launchWithItems({ ...format1, [key]: text });
  const { routes, loadSampledRoute } = stores.routes.getState();

  await expect(loadSampledRoute(routes[0])).rejects.toThrow('is not valid');
});

test('a route whose id differs from its key is unreadable', async () => {
  const key = findKey(/^route\//);
  const text = format1[key].replace('"id":"', '"id":"other');
  const { stores } = await launchWithItems({ ...format1, [key]: text });

  expect(stores.routes.getState().unreadableCount).toBe(1);
});
