import { getAlertCheckState } from '../../domain/alert/effect';
import type { RouteAlerts } from '../../domain/alert/types';
import type { EpochMs } from '../../domain/time/units';

/** How far the list can be trusted. Only `complete` lets an empty list mean "no alerts". */
export type AlertStatus =
  | 'complete'
  | 'checking'
  | 'offline'
  | 'failed'
  | 'incomplete'
  | 'partlyCovered'
  | 'notCovered';

export function getAlertStatus(
  alerts: RouteAlerts,
  isOnline: boolean,
  now: EpochMs,
): AlertStatus {
  const checkState = getAlertCheckState(alerts, now);
  if (checkState === 'notCovered') {
    return checkState;
  }
  if (!isOnline) {
    return 'offline';
  }
  if (alerts.status === 'failed' || alerts.status === 'incomplete') {
    return alerts.status;
  }
  if (checkState === 'checked') {
    return 'complete';
  }
  // An outdated check is due, so its repetition is already pending.
  return checkState === 'partlyCovered' ? checkState : 'checking';
}
