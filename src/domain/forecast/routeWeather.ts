import { compact, groupBy, unionBy } from 'es-toolkit';
import type { RouteAlerts } from '../alert/types';
import type { LatLng } from '../geo/types';
import type { BubblePoint } from '../route/types';
import { type EpochMs, SECOND_MS } from '../time/units';
import { containsRange, findRecord, isExpired, sliceRecord } from './series';
import type { ForecastRecord, PointForecast } from './types';

/** Everything loaded for a route. It holds for any departure and any vehicle. */
export interface RouteWeather {
  points: BubblePoint[];
  /** One per point. */
  forecasts: PointForecast[];
  alerts: RouteAlerts;
}

/** Points that round to the same two decimals share one key and one forecast. */
export function getCoordinateKey({ lat, lon }: LatLng): number {
  return Math.round(lat * 100) * 100_000 + Math.round(lon * 100);
}

export function getEta(point: BubblePoint, departure: EpochMs): EpochMs {
  return departure + point.offsetS * SECOND_MS;
}

/** Sorts newest first, and drops each record whose hours a newer one has. */
export function mergeRecords(records: ForecastRecord[]): ForecastRecord[] {
  return [...records]
    .sort((first, second) => second.fetchedAt - first.fetchedAt)
    .filter((record, index, sorted) =>
      sorted
        .slice(0, index)
        .every(newer => !containsRange(newer.range, record.range)),
    );
}

/** An `earlier` record with a later `fetchedAt` was fetched before the clock was set back. */
function addEarlierRecords(
  current: ForecastRecord[],
  earlier: ForecastRecord[],
): ForecastRecord[] {
  const latestFetchedAt = current[0]?.fetchedAt ?? Infinity;
  return mergeRecords([
    ...current,
    ...earlier.filter(record => record.fetchedAt <= latestFetchedAt),
  ]);
}

/** Only a complete check shows that an earlier alert has ended. */
function mergeAlerts(current: RouteAlerts, earlier: RouteAlerts): RouteAlerts {
  if (current.status === 'checked') {
    return current;
  }
  if (current.checkedAt === null) {
    return { ...earlier, status: current.status };
  }
  const crossings = unionBy(
    current.crossings,
    earlier.crossings,
    ({ alert }) => alert.id,
  );
  return { ...current, crossings };
}

/** Adds what `earlier` knows to `current`. Both must describe the same path. */
export function mergeRouteWeather(
  current: RouteWeather,
  earlier: RouteWeather,
): RouteWeather {
  // A route can pass one coordinate several times, each with its own hours.
  const earlierPoints = groupBy(earlier.points, getCoordinateKey);
  const listEarlierRecords = (point: LatLng) =>
    (earlierPoints[getCoordinateKey(point)] ?? []).flatMap(
      ({ index }) => earlier.forecasts[index].records,
    );
  return {
    points: current.points,
    forecasts: current.forecasts.map((forecast, index) => ({
      missingState: forecast.missingState,
      records: addEarlierRecords(
        forecast.records,
        listEarlierRecords(current.points[index]),
      ),
    })),
    alerts: mergeAlerts(current.alerts, earlier.alerts),
  };
}

export function dropExpiredRecords(
  weather: RouteWeather,
  now: EpochMs,
): RouteWeather {
  return {
    ...weather,
    forecasts: weather.forecasts.map(({ records, missingState }) => ({
      missingState,
      records: records.filter(record => !isExpired(record.fetchedAt, now)),
    })),
  };
}

/**
 * Keeps, for storage, only the hours that a departure from `departure` until
 * `spanMs` later reads. Nothing loads into the result, so no point is `loading`.
 */
export function trimRouteWeather(
  weather: RouteWeather,
  departure: EpochMs,
  spanMs: number,
): RouteWeather {
  const forecasts = weather.points.map((point): PointForecast => {
    const { records, missingState } = weather.forecasts[point.index];
    const start = getEta(point, departure);
    const range = { start, end: start + spanMs };
    return {
      records: mergeRecords(
        compact(records.map(record => sliceRecord(record, range))),
      ),
      missingState: missingState === 'loading' ? 'unavailable' : missingState,
    };
  });
  const { alerts } = weather;
  return {
    points: weather.points,
    forecasts,
    alerts:
      alerts.status === 'loading' ? { ...alerts, status: 'failed' } : alerts,
  };
}

/** The forecasts of the points that have no record for `departure`. */
export function listMissingForecasts(
  { points, forecasts }: RouteWeather,
  departure: EpochMs,
): PointForecast[] {
  return forecasts.filter(
    (forecast, index) =>
      !findRecord(forecast, getEta(points[index], departure)),
  );
}
