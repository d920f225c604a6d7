import type { SavedForecast } from '../../domain/forecast/savedForecast';
import { sampleRoute } from '../../domain/route/sampleRoute';
import type { Route, RoutePath, SampledRoute } from '../../domain/route/types';
import {
  readSavedForecast,
  writeSavedForecast,
} from '../storage/forecastRecords';
import { readPath, writePath } from '../storage/pathRecords';
import {
  type RecordStorage,
  UnreadableRecordError,
} from '../storage/recordStorage';
import { routeSchema } from '../storage/schemas';

const ROUTE_PREFIX = 'route/';
const DATA_PREFIX = 'routeData/';

const getDataPrefix = ({ id, revisionId }: Route) =>
  `${DATA_PREFIX}${id}/${revisionId}/`;

/**
 * A route is `route/<id>`, which names one revision of the path and forecast
 * under `routeData/<id>/<revisionId>/`. The route record is written last and
 * removed first, so an interruption leaves either the old or the new route whole.
 */
export function createRouteRecords(records: RecordStorage) {
  /** Keys that fail to be removed are harmless, and the next clean-up removes them. */
  async function removeData(prefix: string, isInUse: (key: string) => boolean) {
    const removeKeys = async () => {
      const keys = await records.listKeys(prefix);
      await records.removeRecords(keys.filter(key => !isInUse(key)));
    };
    await Promise.allSettled([removeKeys()]);
  }

  const writeRoute = (route: Route) =>
    records.writeRecord(ROUTE_PREFIX + route.id, route);

  const writeForecast = (route: Route, forecast: SavedForecast) =>
    writeSavedForecast(records, `${getDataPrefix(route)}forecast`, forecast);

  /** A record whose id is not that of its key could never be updated or deleted. */
  async function readRoute(key: string): Promise<Route> {
    const route = await records.readRecord(key, routeSchema);
    if (!route || ROUTE_PREFIX + route.id !== key) {
      throw new UnreadableRecordError(key);
    }
    return route;
  }

  return {
    writeRoute,
    writeForecast,

    async readRoutes(): Promise<{ routes: Route[]; unreadableCount: number }> {
      const keys = await records.listKeys(ROUTE_PREFIX);
      const results = await Promise.allSettled(keys.map(readRoute));
      const routes = results.flatMap(result =>
        result.status === 'fulfilled' ? result.value : [],
      );
      const ids = new Set(keys.map(key => key.slice(ROUTE_PREFIX.length)));
      await removeData(DATA_PREFIX, key => ids.has(key.split('/')[1]));
      return { routes, unreadableCount: keys.length - routes.length };
    },

    readForecast: (route: Route) =>
      readSavedForecast(records, `${getDataPrefix(route)}forecast`),

    async readSampledRoute(route: Route): Promise<SampledRoute> {
      const key = `${getDataPrefix(route)}path`;
      const path = await readPath(records, key);
      const { origin, destination, stops, stopOrderManual } = route;
      if (path.legEndIndexes.length !== stops.length + 1) {
        throw new UnreadableRecordError(key);
      }
      return sampleRoute({ origin, destination, stops, stopOrderManual }, path);
    },

    async writeRevision(
      route: Route,
      path: RoutePath,
      forecast: SavedForecast,
    ): Promise<void> {
      const prefix = getDataPrefix(route);
      await writePath(records, `${prefix}path`, path);
      await writeForecast(route, forecast);
      await writeRoute(route);
      await removeData(`${DATA_PREFIX}${route.id}/`, key =>
        key.startsWith(prefix),
      );
    },

    async removeRoute(id: string): Promise<void> {
      await records.removeRecords([ROUTE_PREFIX + id]);
      await removeData(`${DATA_PREFIX}${id}/`, () => false);
    },

    async removeAllRoutes(): Promise<void> {
      await records.removeRecords(await records.listKeys(ROUTE_PREFIX));
      await removeData(DATA_PREFIX, () => false);
    },
  };
}
