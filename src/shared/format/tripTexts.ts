import { uniq } from 'es-toolkit';
import type { DisplayLevel } from '../../domain/hazard/types';
import { getPointAtDistance } from '../../domain/route/measurePath';
import { findPointAtDistance } from '../../domain/route/schedule';
import { MAX_LEAD_MINUTES } from '../../domain/settings/types';
import { type EpochMs, MINUTE_S, SECOND_MS } from '../../domain/time/units';
import type { ActiveTrip, HazardAhead } from '../../domain/trip/types';
import type { SurfaceIcon } from '../../services/surfaces/SurfaceSnapshot';
import { type Formatter, joinDetails } from './createFormatter';
import { describeWindSide, getHazardName } from './hazardTexts';
import { listSummaryNotices } from './summaryTexts';

/** A shorter distance would round to "0 mi". */
const MIN_SHOWN_DISTANCE_M = 100;
const NEAR_HAZARD_S = MAX_LEAD_MINUTES * MINUTE_S;

interface TripHeadline {
  level: DisplayLevel;
  icon: SurfaceIcon;
  /** "Crosswind", "No hazards ahead" or "Weather unavailable" */
  title: string;
  /** "Crosswind in 12 mi" */
  headline: string;
  /** "Caution", with which `detailText` starts. Null without a hazard. */
  levelText: string | null;
  /** "Caution · 11 min · from the left" */
  detailText: string;
  /** "12 mi" */
  distanceText: string | null;
  /** When the driver reaches the hazard. Null inside it and without one. */
  hazardAt: EpochMs | null;
}

export interface TripTexts extends TripHeadline {
  /** "Incomplete forecast", "Alerts not checked". Every surface shows them. */
  notices: string[];
  /** `notices` on one line. */
  noticeText: string | null;
  /** "39°F", at the hazard or else at the driver. */
  temperatureText: string | null;
  /** "3:56 PM" */
  arrivalText: string;
  /** "6 h 12 min" */
  remainingTimeText: string;
  /** "407 mi" */
  remainingDistanceText: string;
}

export function describeHazardAhead(
  format: Formatter,
  { section, isInside, distanceM, durationS }: HazardAhead,
  now: EpochMs,
): TripHeadline {
  const { t } = format;
  const { kind, level, bubble, expiredForecastAt } = section;
  const name = getHazardName(format, section);
  const levelText = t(`weather.level.${level}`);
  const distance = format.formatDistance(
    Math.max(distanceM, MIN_SHOWN_DISTANCE_M),
  );
  // At a stop, a hazard can lie ahead in time only.
  const isHere = !isInside && distanceM === 0;
  const headlineKey = isInside ? 'trip.hazardFor' : 'trip.hazardIn';
  return {
    level,
    icon: kind,
    title: name,
    headline: t(isHere ? 'trip.hazardHere' : headlineKey, { name, distance }),
    levelText,
    detailText: joinDetails(
      levelText,
      isInside
        ? t('trip.now')
        : format.formatDuration(Math.max(durationS, MINUTE_S)),
      kind === 'crosswind' &&
        durationS <= NEAR_HAZARD_S &&
        describeWindSide(format, bubble),
      expiredForecastAt !== null &&
        t('weather.forecastFrom', {
          time: format.formatRecentTime(expiredForecastAt, now),
        }),
    ),
    distanceText: isHere ? null : distance,
    hazardAt: isInside ? null : now + durationS * SECOND_MS,
  };
}

function createStatusHeadline(
  title: string,
  detailText: string,
  level: 'none' | 'unknown' = 'unknown',
): TripHeadline {
  return {
    level,
    icon: level === 'none' ? 'clear' : 'unknown',
    title,
    headline: title,
    levelText: null,
    detailText,
    distanceText: null,
    hazardAt: null,
  };
}

/** The headline of a trip without a known hazard and with data for the road ahead. */
function describeClearRoad(
  { t }: Formatter,
  { forecast: { summary } }: ActiveTrip,
): TripHeadline {
  if (summary.isIncomplete) {
    return createStatusHeadline(
      t('weather.incompleteForecast'),
      t('trip.incompleteDetail'),
    );
  }
  const detailText = t(summary.isDry ? 'trip.dryDetail' : 'trip.wetDetail');
  if (summary.alertCheckState === 'checked') {
    return createStatusHeadline(t('trip.clear'), detailText, 'none');
  }
  const isCheckMissing = ['checking', 'notChecked'].includes(
    summary.alertCheckState,
  );
  return createStatusHeadline(
    t('trip.forecastClear'),
    detailText,
    isCheckMissing ? 'unknown' : 'none',
  );
}

function describeHeadline(format: Formatter, trip: ActiveTrip): TripHeadline {
  const { t } = format;
  const { gpsState, dataStateAhead, nextHazard } = trip;
  if (gpsState !== 'ok') {
    return createStatusHeadline(
      t(`trip.gps.${gpsState}.title`),
      t(`trip.gps.${gpsState}.detail`),
    );
  }
  if (trip.isOffRoute) {
    return createStatusHeadline(t('trip.offRoute'), t('trip.offRouteDetail'));
  }
  const hazard =
    nextHazard && describeHazardAhead(format, nextHazard, trip.updatedAt);
  if (dataStateAhead === 'ok') {
    return hazard ?? describeClearRoad(format, trip);
  }
  // A distant hazard as the headline would imply a clear road up to it.
  if (hazard && nextHazard.durationS <= NEAR_HAZARD_S) {
    return hazard;
  }
  return createStatusHeadline(
    t(`trip.data.${dataStateAhead}.title`),
    hazard
      ? t('trip.lastKnown', { hazard: hazard.headline })
      : t(`trip.data.${dataStateAhead}.detail`),
  );
}

function listNotices(format: Formatter, trip: ActiveTrip): string[] {
  const { dataStateAhead, forecast } = trip;
  const notices = listSummaryNotices(format, forecast.summary);
  return dataStateAhead === 'ok' || dataStateAhead === 'loading'
    ? notices
    : uniq([format.t(`trip.data.${dataStateAhead}.title`), ...notices]);
}

/** The one wording of a trip, for every screen, notification and surface. */
export function describeTrip(format: Formatter, trip: ActiveTrip): TripTexts {
  const { route, forecast, progressM, nextHazard } = trip;
  const headline = describeHeadline(format, trip);
  const notices = listNotices(format, trip).filter(
    notice => notice !== headline.title,
  );
  const hazardStartM =
    nextHazard && headline.hazardAt !== null ? nextHazard.section.startM : null;
  const { tempC } = findPointAtDistance(
    forecast.bubbles,
    hazardStartM ?? progressM,
  );
  return {
    ...headline,
    notices,
    noticeText: joinDetails(...notices) || null,
    temperatureText:
      tempC === null ? null : format.formatTemperatureWithUnit(tempC),
    arrivalText: format.formatEta(
      { ...route.itinerary.destination, eta: trip.arrival },
      { ...getPointAtDistance(route, progressM), eta: trip.updatedAt },
    ),
    remainingTimeText: format.formatDuration(trip.remainingS),
    remainingDistanceText: format.formatDistance(trip.remainingM),
  };
}
