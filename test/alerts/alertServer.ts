import { createAlertFeed } from '../../src/services/alerts/adapters/createAlertFeed';
import { createHttpClient } from '../../src/services/http/adapters/httpClient';
import {
  respondWithJson,
  respondWithText,
  setUpLoopbackServer,
} from '../http/loopbackServer';
import { createNwsFeature } from './responses';

export const createRoutePoints = (...pairs) =>
  pairs.map(([lat, lon]) => ({ lat, lon }));

/** Within the grid cell from 106° W, 40° N to 104° W, 42° N. */
export const WYOMING_ROUTE = createRoutePoints(
  [41.3114, -105.5911],
  [41.1399, -104.8202],
);

/** Within the grid cell from 80° W, 42° N to 78° W, 44° N. */
export const TORONTO_ROUTE = createRoutePoints(
  [43.6532, -79.3832],
  [43.589, -79.6441],
);

export const respondWithFeatures = (...features) =>
  respondWithJson({ features });

export const getAlertIds = ({ alerts }) => alerts.map(({ id }) => id);

/**
 * Serves every alert endpoint on loopback. Before each test, the three feeds
 * are reset to list no features and every zone to status 404.
 */
export function setUpAlertServer() {
  const server = setUpLoopbackServer();
  const responders = {};
  const clock = { time: 0, getTime: () => clock.time };

  function getEndpointName(path) {
    const names = { '/alerts/active': 'nws', '/wwa': 'wwa', '/eccc': 'eccc' };
    return names[path] ?? 'zone';
  }

  beforeEach(() => {
    clock.time = Date.parse('2027-01-11T12:00Z');
    responders.nws = respondWithFeatures();
    responders.wwa = respondWithFeatures();
    responders.eccc = respondWithFeatures();
    responders.zone = respondWithText('', 404);
    server.setResponder((response, request) =>
      responders[getEndpointName(request.path)](response, request),
    );
  });

  return {
    responders,
    clock,
    requests: server.requests,
    getRequests: endpointName =>
      server.requests.filter(
        ({ path }) => getEndpointName(path) === endpointName,
      ),
    createFeed: (httpClient = createHttpClient()) =>
      createAlertFeed({
        httpClient,
        clock,
        endpoints: {
          nwsUrl: server.url,
          wwaUrl: `${server.url}/wwa`,
          ecccUrl: `${server.url}/eccc`,
        },
      }),
    /** An NWS alert with null geometry, whose zones are on this server. */
    createZoneFeature: (zoneCodes, properties = {}) =>
      createNwsFeature(
        {
          geocode: { UGC: zoneCodes },
          affectedZones: zoneCodes.map(
            code => `${server.url}/zones/forecast/${code}`,
          ),
          ...properties,
        },
        null,
      ),
  };
}
