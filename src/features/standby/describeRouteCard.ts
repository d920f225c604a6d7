import { compact } from 'es-toolkit';
import type { RouteForecast } from '../../domain/forecast/routeForecast';
import { isExpired } from '../../domain/forecast/series';
import type { StripSegment } from '../../domain/hazard/strip';
import type { DisplayLevel } from '../../domain/hazard/types';
import {
  type Formatter,
  joinDetails,
} from '../../shared/format/createFormatter';
import { describeWorstHazard } from '../../shared/format/nextDepartureTexts';
import {
  describeOffline,
  getSummaryLevelText,
  listSummaryNotices,
} from '../../shared/format/summaryTexts';
import { HAZARD_ICONS, type IconName, LEVEL_ICONS } from '../../shared/icons';
import type { DeviceState } from '../../store/deviceStore';

export interface RouteCardContent {
  level: DisplayLevel;
  levelText: string;
  icon: IconName;
  headline: string;
  strip: StripSegment[];
  notices: string[];
}

/** An expired forecast keeps its hazards, but its clear parts become `unknown`. */
export function describeRouteCard(
  format: Formatter,
  forecast: RouteForecast,
  { currentMinute: now, isOnline }: DeviceState,
): RouteCardContent {
  const { t } = format;
  const { summary } = forecast;
  const { fetchedAt, worstHazard } = summary;
  const isOutOfDate = fetchedAt !== null && isExpired(fetchedAt, now);
  const getShownLevel = (level: DisplayLevel) =>
    isOutOfDate && level === 'none' ? 'unknown' : level;
  const level = getShownLevel(summary.displayLevel);
  const outOfDateText =
    isOutOfDate &&
    joinDetails(
      worstHazard && t('weather.outOfDate'),
      t('weather.forecastFrom', {
        time: format.formatRecentTime(fetchedAt, now),
      }),
    );
  return {
    level,
    levelText:
      isOutOfDate && !worstHazard
        ? t('weather.outOfDate')
        : getSummaryLevelText(format, summary),
    icon: worstHazard ? HAZARD_ICONS[worstHazard.kind] : LEVEL_ICONS[level],
    headline: describeWorstHazard(format, forecast, now),
    strip: forecast.strip.map(segment => ({
      ...segment,
      level: getShownLevel(segment.level),
    })),
    notices: compact([
      isOnline ? outOfDateText : describeOffline(format, summary, now),
      joinDetails(...listSummaryNotices(format, summary)),
    ]),
  };
}
