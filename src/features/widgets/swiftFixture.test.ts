import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { format as formatSource } from 'prettier';
import { buildRoute, buildWeather, NOW } from '../../../test/builders';
import { startApp } from '../../../test/renderApp';
import { saveRoute } from '../../../test/saveRoute';
import {
  setCrosswindAtKm50,
  startSurfaceTrip,
  waitForWidgetRoutes,
} from '../../../test/surfaces';
import { HOUR_MS } from '../../domain/time/units';

const FIXTURE_PATH = join(
  __dirname,
  '../../../ios/SurfaceModels/Tests/SurfaceModelsTests/snapshot.json',
);
const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

/** The published JSON, with constants for the revision and the random ids. */
async function buildFixtureJson() {
  const app = await startApp({ settings: { tempUnit: 'F', distUnit: 'mi' } });
  const route = buildRoute([0, 100]);
  await saveRoute(app.stores, {
    name: 'Café run',
    route,
    weather: buildWeather(route, km => (km === 75 ? { gustKmh: 75 } : {})),
    departure: NOW + HOUR_MS,
  });
  await waitForWidgetRoutes(app.services);
  setCrosswindAtKm50(app.services);
  await startSurfaceTrip(app);
  const snapshot = { ...app.services.surfacePublisher.snapshot, revision: NOW };
  return JSON.stringify(snapshot).replace(UUID_PATTERN, 'id');
}

// To rewrite the fixture: UPDATE_FIXTURE=1 npm test -- swiftFixture
test('the fixture of the Swift tests equals the published snapshot', async () => {
  const json = await buildFixtureJson();
  if (process.env.UPDATE_FIXTURE) {
    writeFileSync(FIXTURE_PATH, formatSource(json, { parser: 'json' }));
  }

  expect(JSON.parse(readFileSync(FIXTURE_PATH, 'utf8'))).toEqual(
    JSON.parse(json),
  );
});
