import { compact } from 'es-toolkit';
import type { RouteForecast } from '../../domain/forecast/routeForecast';
import type { StripSegment } from '../../domain/hazard/strip';
import type { DisplayLevel } from '../../domain/hazard/types';
import type { Route } from '../../domain/route/types';
import type { EpochMs } from '../../domain/time/units';
import { type Formatter, joinDetails } from './createFormatter';
import {
  describeOffline,
  describeSummary,
  getSummaryLevelText,
  listSavedRouteNotices,
} from './summaryTexts';

export interface RouteCardContent {
  level: DisplayLevel;
  levelText: string;
  strip: StripSegment[];
  headline: string;
  departureText: string;
  /** Empty when the forecast is current and complete. */
  notices: string[];
}

interface CardState {
  forecast: RouteForecast | null;
  isOutOfDate: boolean;
  isOnline: boolean;
  now: EpochMs;
}

/** An old all-clear is drawn grey; an old hazard keeps its colour. */
function greyOutClearSegments(strip: StripSegment[]): StripSegment[] {
  return strip.map(segment =>
    segment.level === 'none' ? { ...segment, level: 'unknown' } : segment,
  );
}

export function describeRouteCard(
  format: Formatter,
  route: Route,
  { forecast, isOutOfDate, isOnline, now }: CardState,
): RouteCardContent {
  const { t } = format;
  if (!forecast) {
    return {
      level: 'unknown',
      levelText: t('weather.level.unknown'),
      strip: [{ level: 'unknown', startM: 0, endM: route.distanceM }],
      headline: t('routes.noForecast'),
      departureText: '',
      notices: [],
    };
  }

  const { summary, strip, departure } = forecast;
  const levelText = getSummaryLevelText(format, summary);
  const ageText =
    isOutOfDate &&
    summary.fetchedAt !== null &&
    t('weather.forecastFrom', {
      time: format.formatRecentTime(summary.fetchedAt, now),
    });
  const content = {
    level: summary.displayLevel,
    levelText,
    strip,
    headline: describeSummary(format, summary),
    departureText:
      departure === now
        ? t('routes.leavingNow')
        : format.formatDayAndTime(departure, route.origin, now),
    notices: compact([
      isOnline ? ageText : describeOffline(format, summary, now),
      ...listSavedRouteNotices(format, route, summary),
    ]),
  };
  if (!isOutOfDate) {
    return content;
  }
  return {
    ...content,
    level: 'unknown',
    levelText: t('weather.outOfDate'),
    strip: greyOutClearSegments(strip),
    headline: joinDetails(summary.worstHazard && levelText, content.headline),
  };
}
