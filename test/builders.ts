import { buildStraightPath } from '../dev/fakes/buildStraightPath';
import { DEFAULT_START_TIME } from '../dev/fakes/createFakeClock';
import { FAIR_WEATHER } from '../dev/fakes/createFakeForecastSource';
import { computeRouteForecast } from '../src/domain/forecast/routeForecast';
import { FORECAST_VARIABLES } from '../src/domain/forecast/types';
import { METERS_PER_DEGREE } from '../src/domain/geo/measure';
import { sampleRoute } from '../src/domain/route/sampleRoute';
import { HOUR_MS } from '../src/domain/time/units';

export const NOW = DEFAULT_START_TIME;

const ORIGIN = { lat: 35, lon: -105 };

/** A place `km` due north of the test origin, in Denver's time zone. */
export function buildPlace(km, label = `Km ${km}`) {
  return {
    label,
    lat: ORIGIN.lat + (km * 1000) / METERS_PER_DEGREE,
    lon: ORIGIN.lon,
  };
}

/** The inverse of `buildPlace`. */
export function getKm({ lat }) {
  return ((lat - ORIGIN.lat) * METERS_PER_DEGREE) / 1000;
}

/** A route due north through `waypointKms`, at `speedKmh`. */
export function buildRoute(waypointKms, { speedKmh = 100, dwellS = 600 } = {}) {
  const places = waypointKms.map(km => buildPlace(km));
  const itinerary = {
    origin: places[0],
    destination: places.at(-1),
    stops: places.slice(1, -1).map(place => ({ ...place, dwellS })),
    stopOrderManual: false,
  };
  return sampleRoute(itinerary, buildStraightPath(places, speedKmh));
}

export function buildMeasurements(changes = {}) {
  return { ...FAIR_WEATHER, ...changes };
}

/** A record of `hourCount` hours from `NOW`. `getChanges` takes the hour's index. */
export function buildRecord(getChanges = _hourIndex => ({}), hourCount = 72) {
  const hours = Array.from({ length: hourCount }, (_, index) =>
    buildMeasurements(getChanges(index)),
  );
  const columns = FORECAST_VARIABLES.map(name => [
    name,
    hours.map(hour => hour[name]),
  ]);
  return {
    range: { start: NOW, end: NOW + hourCount * HOUR_MS },
    series: { startTime: NOW, ...Object.fromEntries(columns) },
    fetchedAt: NOW,
  };
}

/** An alert over the test meridian from `startKm` to `endKm`. */
export function buildAlert({ startKm = 40, endKm = 90, ...changes } = {}) {
  const south = buildPlace(startKm).lat;
  const north = buildPlace(endKm).lat;
  const ring = [
    { lat: south, lon: -106 },
    { lat: south, lon: -104 },
    { lat: north, lon: -104 },
    { lat: north, lon: -106 },
    { lat: south, lon: -106 },
  ];
  return {
    id: 'alert-1',
    event: 'High Wind Warning',
    severity: 'Severe',
    headline: 'High Wind Warning until 6 PM',
    text: 'West winds 35 to 45 mph.',
    credit: 'National Weather Service',
    onset: NOW - HOUR_MS,
    ends: NOW + 10 * HOUR_MS,
    polygons: [[ring]],
    ...changes,
  };
}

/** `getChanges(km, hourIndex)` returns what differs from fair weather, or null for no data at that km. */
export function buildWeather(
  route,
  getChanges = (_km, _hourIndex) => ({}),
  alerts = {},
) {
  return {
    points: route.points,
    forecasts: route.points.map(point => {
      const km = Math.round(point.distanceFromStartM / 1000);
      const hasData = getChanges(km, 0) !== null;
      return {
        records: hasData
          ? [buildRecord(hourIndex => getChanges(km, hourIndex))]
          : [],
        missingState: 'unavailable',
      };
    }),
    alerts: {
      status: 'checked',
      coverage: 'full',
      checkedAt: NOW,
      crossings: [],
      ...alerts,
    },
  };
}

export function buildForecast(
  weather,
  { departure = NOW, vehicleType = 'sedan', now = NOW } = {},
) {
  return computeRouteForecast({ weather, departure, vehicleType, now });
}
