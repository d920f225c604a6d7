import { type EpochMs, HOUR_MS } from '../time/units';
import {
  getEta,
  listMissingForecasts,
  mergeRouteWeather,
  type RouteWeather,
  trimRouteWeather,
} from './routeWeather';
import { findRecord, isExpired } from './series';

/** A saved forecast also serves departures up to this much later than its own. */
export const SAVED_FORECAST_SPAN_MS = 12 * HOUR_MS;

/** The last measurements of a saved route, for cards, widgets and offline use. */
export interface SavedForecast {
  departure: EpochMs;
  weather: RouteWeather;
}

export function createSavedForecast(
  weather: RouteWeather,
  departure: EpochMs,
): SavedForecast {
  return {
    departure,
    weather: trimRouteWeather(weather, departure, SAVED_FORECAST_SPAN_MS),
  };
}

/** Moves `saved` to `departure`, unless a failed load would leave it with less data. */
export function updateSavedForecast(
  saved: SavedForecast,
  liveWeather: RouteWeather,
  departure: EpochMs,
): SavedForecast {
  const weather = mergeRouteWeather(liveWeather, saved.weather);
  const losesData =
    listMissingForecasts(weather, departure).length >
    listMissingForecasts(weather, saved.departure).length;
  return createSavedForecast(weather, losesData ? saved.departure : departure);
}

/** True when the forecast of any point is too old to count as live. */
export function isSavedForecastExpired(
  { weather, departure }: SavedForecast,
  now: EpochMs,
): boolean {
  return weather.forecasts.some((forecast, index) => {
    const eta = getEta(weather.points[index], departure);
    const record = findRecord(forecast, eta) ?? forecast.records.at(0);
    return record !== undefined && isExpired(record.fetchedAt, now);
  });
}
