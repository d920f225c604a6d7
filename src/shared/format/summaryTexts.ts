import { compact } from 'es-toolkit';
import type { ForecastSummary } from '../../domain/forecast/routeForecast';
import type { Route } from '../../domain/route/types';
import type { EpochMs } from '../../domain/time/units';
import { type Formatter, joinDetails } from './createFormatter';
import { describeHazard } from './hazardTexts';

/** The word beside a summary's colour and icon: "Danger", "No hazards", "Incomplete". */
export function getSummaryLevelText(
  { t }: Formatter,
  { displayLevel, dataStates }: ForecastSummary,
): string {
  if (displayLevel !== 'unknown') {
    return t(`weather.level.${displayLevel}`);
  }
  if (dataStates.includes('loading')) {
    return t('weather.loading');
  }
  return t(
    dataStates.includes('ok') ? 'weather.incomplete' : 'weather.level.unknown',
  );
}

/** The worst hazard, else "Dry · 41–52°F", else why there is no data. */
export function describeSummary(
  format: Formatter,
  summary: ForecastSummary,
): string {
  const { t } = format;
  const { worstHazard, temperatureRange, isDry, isIncomplete } = summary;
  if (worstHazard) {
    return describeHazard(format, worstHazard);
  }
  const missingState = summary.dataStates.find(state => state !== 'ok');
  if (missingState) {
    return t(`weather.dataState.${missingState}`);
  }
  return joinDetails(
    !isIncomplete && t(isDry ? 'weather.dry' : 'weather.lightPrecipitation'),
    temperatureRange && format.formatTemperatureRange(temperatureRange),
  );
}

/** What every summary on every surface must add: "Incomplete forecast", "Alerts not checked". */
export function listSummaryNotices(
  { t }: Formatter,
  { isIncomplete, dataStates, alertCheckState }: ForecastSummary,
): string[] {
  const incompleteKey = dataStates.includes('loading')
    ? 'weather.dataState.loading'
    : 'weather.incompleteForecast';
  return compact([
    isIncomplete && t(incompleteKey),
    alertCheckState !== 'checked' && t(`weather.alertCheck.${alertCheckState}`),
  ]);
}

/** `listSummaryNotices` for a saved route, whose summary leaves out the overnight stops of its plan. */
export function listSavedRouteNotices(
  format: Formatter,
  route: Route,
  summary: ForecastSummary,
): string[] {
  return compact([
    ...listSummaryNotices(format, summary),
    route.tripDays.length > 1 && format.t('weather.withoutOvernights'),
  ]);
}

/** "Offline – forecast from 6:05 PM", or "Offline" without a forecast. */
export function describeOffline(
  format: Formatter,
  { fetchedAt }: ForecastSummary,
  now: EpochMs,
): string {
  return fetchedAt === null
    ? format.t('weather.offline')
    : format.t('weather.offlineForecast', {
        time: format.formatRecentTime(fetchedAt, now),
      });
}
