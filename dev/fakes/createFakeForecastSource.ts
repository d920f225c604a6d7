import {
  FORECAST_VARIABLES,
  type HourlySeries,
  type Measurements,
} from '../../src/domain/forecast/types';
import type { LatLng } from '../../src/domain/geo/types';
import {
  DAY_MS,
  floorTime,
  HOUR_MS,
  type EpochMs,
} from '../../src/domain/time/units';
import type { Clock } from '../../src/services/clock/Clock';
import type {
  ForecastRequest,
  ForecastResult,
} from '../../src/services/forecast/ForecastSource';
import { createFakeEndpoint } from './createFakeEndpoint';
import type { FakeNetwork } from './createFakeNetwork';

const HORIZON_MS = 16 * DAY_MS;

export const FAIR_WEATHER: Measurements = {
  tempC: 15,
  precipMmH: 0,
  precipProb: 0,
  windKmh: 5,
  gustKmh: 10,
  windDirDeg: 270,
  weatherCode: 0,
  visibilityM: 20_000,
  isDay: 1,
};

/** Returns what differs from `FAIR_WEATHER` in the hour that starts at `time`. */
export type WeatherModel = (
  point: LatLng,
  time: EpochMs,
) => Partial<Measurements> | 'outOfCoverage';

function buildForecast(
  { lat, lon, range }: ForecastRequest,
  horizon: EpochMs,
  getWeather: WeatherModel,
): ForecastResult {
  const series: HourlySeries = {
    startTime: range.start,
    tempC: [],
    precipMmH: [],
    precipProb: [],
    windKmh: [],
    gustKmh: [],
    windDirDeg: [],
    weatherCode: [],
    visibilityM: [],
    isDay: [],
  };
  const point = { lat, lon };
  const endTime = Math.min(range.end, horizon);
  for (let time = range.start; time < endTime; time += HOUR_MS) {
    const weather = getWeather(point, time);
    if (weather === 'outOfCoverage') {
      return weather;
    }
    for (const variable of FORECAST_VARIABLES) {
      const value = weather[variable];
      series[variable].push(
        value === undefined ? FAIR_WEATHER[variable] : value,
      );
    }
  }
  return series;
}

/** Each entry of `requests` is one batch. */
export function createFakeForecastSource(network: FakeNetwork, clock: Clock) {
  const endpoint = createFakeEndpoint<ForecastRequest[]>(network);
  let getWeather: WeatherModel = () => FAIR_WEATHER;
  return {
    ...endpoint.controls,
    fetchForecasts(batch: ForecastRequest[]) {
      const horizon = floorTime(clock.getTime(), HOUR_MS) + HORIZON_MS;
      return endpoint.handleRequest(batch, () =>
        batch.map(request => buildForecast(request, horizon, getWeather)),
      );
    },
    setWeather(model: WeatherModel) {
      getWeather = model;
    },
  };
}
