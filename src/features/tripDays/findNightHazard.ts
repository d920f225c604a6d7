import { maxBy, range } from 'es-toolkit';
import { LEVEL_BY_SEVERITY } from '../../domain/alert/effect';
import type { Alert } from '../../domain/alert/types';
import { getConditions } from '../../domain/forecast/conditions';
import type { PointForecast } from '../../domain/forecast/types';
import type { Hazard } from '../../domain/hazard/hazards';
import { getLevelRank, isAtLeast } from '../../domain/hazard/levels';
import type { VehicleType } from '../../domain/settings/types';
import { floorTime, HOUR_MS, type TimeRange } from '../../domain/time/units';

export interface NightHazard extends Pick<Hazard, 'kind' | 'level'> {
  alert?: Alert;
}

/** The worst hazard of caution level or above during `night`. `forecast` and `alerts` are those of the overnight stop. */
export function findNightHazard(
  forecast: PointForecast,
  alerts: Alert[],
  night: TimeRange,
  vehicleType: VehicleType,
): NightHazard | null {
  const alertHazards = alerts
    .filter(
      ({ onset, ends }) =>
        onset < night.end && (ends ?? Infinity) > night.start,
    )
    .map(
      (alert): NightHazard => ({
        kind: 'alert',
        level: LEVEL_BY_SEVERITY[alert.severity],
        alert,
      }),
    );
  // A parked vehicle has no road bearing, and so no crosswind.
  const risks = range(floorTime(night.start, HOUR_MS), night.end, HOUR_MS)
    .flatMap(time => getConditions(forecast, time, 0, vehicleType).risks)
    .filter(({ kind }) => kind !== 'crosswind');
  const worst = maxBy([...alertHazards, ...risks], ({ level }) =>
    getLevelRank(level),
  );
  return worst && isAtLeast(worst.level, 'caution') ? worst : null;
}
