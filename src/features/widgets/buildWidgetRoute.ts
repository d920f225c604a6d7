import { isEqual, range, uniq } from 'es-toolkit';
import { MAX_CHECK_AGE_MS } from '../../domain/alert/effect';
import { getNextDeparture } from '../../domain/departure/dial';
import {
  computeRouteForecast,
  type RouteForecast,
} from '../../domain/forecast/routeForecast';
import type { RouteWeather } from '../../domain/forecast/routeWeather';
import type { Route } from '../../domain/route/types';
import type { VehicleType } from '../../domain/settings/types';
import { getLocalTime, getTimeZone } from '../../domain/time/timeZone';
import {
  ceilTime,
  type EpochMs,
  HOUR_MS,
  SECOND_MS,
} from '../../domain/time/units';
import type {
  WidgetEntry,
  WidgetRoute,
} from '../../services/surfaces/SurfaceSnapshot';
import {
  type Formatter,
  joinDetails,
} from '../../shared/format/createFormatter';
import { getHazardName } from '../../shared/format/hazardTexts';
import {
  describeNextDeparture,
  describeWorstHazard,
} from '../../shared/format/nextDepartureTexts';
import {
  getSummaryLevelText,
  listSavedRouteNotices,
} from '../../shared/format/summaryTexts';
import { buildRouteLink } from '../../shared/navigation';
import { toSurfaceStrip } from './toSurfaceStrip';

const MAX_WIDGET_AGE_MS = 12 * HOUR_MS;

export interface WidgetInput {
  route: Route;
  /** The weather of the route's saved forecast, or null when none is stored. */
  weather: RouteWeather | null;
  vehicleType: VehicleType;
  format: Formatter;
}

/** `now`, then each time before `expiresAt` at which a text or a level can change. */
function listEntryStarts(
  { lastDeparture, origin }: Route,
  { alerts }: RouteWeather,
  now: EpochMs,
  expiresAt: EpochMs,
): EpochMs[] {
  const nextMidnight = getLocalTime(now, getTimeZone(origin))
    .add(1, 'day')
    .startOf('day')
    .valueOf();
  const alertCheckExpiry =
    (alerts.checkedAt ?? 0) + MAX_CHECK_AGE_MS + SECOND_MS;
  const firstHour = ceilTime(Math.max(now, lastDeparture), HOUR_MS);
  const laterStarts = [
    nextMidnight,
    alertCheckExpiry,
    lastDeparture,
    ...range(firstHour, expiresAt, HOUR_MS),
  ].filter(time => time > now && time < expiresAt);
  return [now, ...uniq(laterStarts).sort((first, second) => first - second)];
}

function buildEntry(
  { route, format }: WidgetInput,
  forecast: RouteForecast,
  startsAt: EpochMs,
  updatedAt: EpochMs,
): WidgetEntry {
  const { summary } = forecast;
  const { worstHazard, displayLevel, temperatureRange } = summary;
  const levelText = getSummaryLevelText(format, summary);
  const isClear = displayLevel === 'none';
  return {
    startsAt,
    level: displayLevel,
    levelText,
    icon: worstHazard?.kind ?? (isClear ? 'clear' : 'unknown'),
    headline: describeWorstHazard(format, forecast, startsAt),
    shortHeadline: worstHazard ? getHazardName(format, worstHazard) : levelText,
    departureText: describeNextDeparture(format, route, startsAt),
    temperatureText:
      temperatureRange && format.formatTemperatureRange(temperatureRange),
    noticeText:
      joinDetails(...listSavedRouteNotices(format, route, summary)) || null,
    updatedText: format.t('surfaces.updated', {
      weekday: format.formatWeekday(updatedAt),
      time: format.formatClockTime(updatedAt),
    }),
    strip: toSurfaceStrip(forecast.strip),
  };
}

function dropRepeatedEntries(entries: WidgetEntry[]): WidgetEntry[] {
  return entries.filter(
    (entry, index) =>
      !isEqual(entry, { ...entries[index - 1], startsAt: entry.startsAt }),
  );
}

/** The timeline of a route's widget from `now`, which needs no further run of the app. */
export function buildWidgetRoute(
  input: WidgetInput,
  now: EpochMs,
): WidgetRoute {
  const { route, weather, vehicleType } = input;
  const { id, name } = route;
  const url = buildRouteLink(id);
  const expiredRoute = { id, name, url, entries: [], expiresAt: 0 };
  if (!weather) {
    return expiredRoute;
  }

  const computeForecast = (time: EpochMs) =>
    computeRouteForecast({
      weather,
      vehicleType,
      departure: getNextDeparture(route, time),
      now: time,
    });
  const currentForecast = computeForecast(now);
  // An official alert has a level even where the forecast failed.
  const updatedAt =
    currentForecast.summary.fetchedAt ?? weather.alerts.checkedAt;
  if (updatedAt === null || now >= updatedAt + MAX_WIDGET_AGE_MS) {
    return expiredRoute;
  }

  const expiresAt = updatedAt + MAX_WIDGET_AGE_MS;
  const entries = listEntryStarts(route, weather, now, expiresAt).map(time => {
    const forecast = time === now ? currentForecast : computeForecast(time);
    const { fetchedAt } = forecast.summary;
    return buildEntry(input, forecast, time, fetchedAt ?? updatedAt);
  });
  return { id, name, url, entries: dropRepeatedEntries(entries), expiresAt };
}
