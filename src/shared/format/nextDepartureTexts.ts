import type { RouteForecast } from '../../domain/forecast/routeForecast';
import { findPointAtDistance } from '../../domain/route/schedule';
import type { Route } from '../../domain/route/types';
import type { EpochMs } from '../../domain/time/units';
import type { Formatter } from './createFormatter';
import { describeHazard } from './hazardTexts';
import { describeSummary } from './summaryTexts';

/** "Today 8:00 AM" while the saved departure is in the future, else "Leaving now". */
export function describeNextDeparture(
  format: Formatter,
  { lastDeparture, origin }: Route,
  now: EpochMs,
): string {
  return lastDeparture > now
    ? format.formatDayAndTime(lastDeparture, origin, now)
    : format.t('routes.leavingNow');
}

/**
 * "Crosswind 41 mph at 10:45 AM". A departure at `now` moves with the clock, so
 * its hazard is located by distance: "Crosswind 41 mph at mile 112".
 */
export function describeWorstHazard(
  format: Formatter,
  { summary, bubbles, departure }: RouteForecast,
  now: EpochMs,
): string {
  const { worstHazard } = summary;
  if (!worstHazard) {
    return describeSummary(format, summary);
  }
  const { dangerOnset, cautionOnset, startM, startEta } = worstHazard;
  const { distanceM, eta } = dangerOnset ??
    cautionOnset ?? { distanceM: startM, eta: startEta };
  const hazard = describeHazard(format, worstHazard);
  if (distanceM === 0) {
    return format.t('surfaces.hazardFromStart', { hazard });
  }
  const point = findPointAtDistance(bubbles, distanceM);
  const where =
    departure > now
      ? format.formatEta({ ...point, eta }, bubbles[0])
      : format.formatMarker(distanceM);
  return format.t('surfaces.hazardAt', { hazard, where });
}
