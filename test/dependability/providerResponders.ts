import polyline from '@mapbox/polyline';
import { windowed } from 'es-toolkit';
import { getDrivingTimeS } from '../../dev/fakes/buildStraightPath';
import { PLACES } from '../../dev/fakes/places';
import { getDistanceM } from '../../src/domain/geo/measure';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/units';
import { createNwsFeature, createRectangle } from '../alerts/responses';
import { NOW } from '../builders';
import { respondWithJson, respondWithText } from '../http/loopbackServer';
import { buildLocation } from '../http/openMeteoFixtures';

const SPEED_KMH = 100;
const ZONE_PATH = '/zones/forecast/COZ084';
/** Contains Colorado Springs. */
const ZONE_POLYGON = createRectangle(-105.5, 38.6, -104, 39);

const formatTime = time => new Date(time).toISOString().replace('.000', '');

/** Heavy rain at every point and hour. */
function buildForecast({ query }) {
  const endHours = query.end_hour.split(',');
  return query.start_hour.split(',').map((startHour, index) => {
    const spanMs =
      Date.parse(`${endHours[index]}Z`) - Date.parse(`${startHour}Z`);
    const rowCount = spanMs / HOUR_MS + 1;
    const buildColumn = value => Array(rowCount).fill(value);
    return buildLocation(startHour, rowCount, {
      temperature_2m: buildColumn(15),
      precipitation: buildColumn(9),
      wind_speed_10m: buildColumn(5),
    });
  });
}

function buildStraightLeg([start, end]) {
  const distance = getDistanceM(start, end);
  const duration = getDrivingTimeS(distance, SPEED_KMH);
  const line = [start, end].map(({ lat, lon }) => [lat, lon]);
  const geometry = polyline.encode(line, 6);
  const maneuver = { type: 'depart' };
  return { distance, duration, steps: [{ geometry, duration, maneuver }] };
}

function buildRouting({ body }) {
  const { locations, sources } = JSON.parse(body);
  if (locations) {
    return { routes: [{ legs: windowed(locations, 2).map(buildStraightLeg) }] };
  }
  return {
    distances: sources.map(start =>
      sources.map(end => getDistanceM(start, end)),
    ),
  };
}

/** A search finds its own label, and a reverse look-up finds Pueblo. */
function buildPlaces({ query: { q = PLACES.pueblo.label } }) {
  const features = Object.values(PLACES)
    .filter(({ label }) => label === q)
    .map(({ label, lat, lon }) => ({
      properties: { name: label },
      geometry: { coordinates: [lon, lat] },
    }));
  return { features };
}

/** One warning whose shape only its zone supplies, so that every US endpoint is called. */
function buildNwsResponse({ path, headers }) {
  if (path.endsWith(ZONE_PATH)) {
    return { geometry: ZONE_POLYGON };
  }
  const properties = {
    onset: formatTime(NOW - HOUR_MS),
    ends: formatTime(NOW + 10 * HOUR_MS),
    geocode: { UGC: ['COZ084'] },
    affectedZones: [`http://${headers.host}/nws${ZONE_PATH}`],
  };
  return { features: [createNwsFeature(properties, null)] };
}

const respondWith = buildBody => (response, request) =>
  respondWithJson(buildBody(request))(response, request);

function respondAsIem(response, request) {
  const responder = request.path.endsWith('.png')
    ? respondWithText('', 200, { 'Content-Type': 'image/png' })
    : respondWithJson({ scans: [{ ts: formatTime(NOW - 5 * MINUTE_MS) }] });
  responder(response, request);
}

/** A working stand-in for each provider, by the first segment of its path. */
export const PROVIDER_RESPONDERS = {
  forecast: respondWith(buildForecast),
  valhalla: respondWith(buildRouting),
  photon: respondWith(buildPlaces),
  nws: respondWith(buildNwsResponse),
  wwa: respondWithJson({ features: [] }),
  eccc: respondWithJson({ features: [] }),
  iem: respondAsIem,
};
