import { getAgeMs } from '../forecast/series';
import type { Level } from '../hazard/types';
import { getDistanceAtOffset, getOffsetAtDistance } from '../route/schedule';
import type { BubblePoint } from '../route/types';
import { type EpochMs, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/units';
import type {
  Alert,
  AlertCrossing,
  DistanceRange,
  RouteAlerts,
  Severity,
} from './types';

/** Warnings are often extended, and roads stay bad after they end. */
const AFTER_END_MS = 3 * HOUR_MS;
export const MAX_CHECK_AGE_MS = 30 * MINUTE_MS;

export const LEVEL_BY_SEVERITY: Record<Severity, Level> = {
  Extreme: 'danger',
  Severe: 'danger',
  Moderate: 'caution',
  Minor: 'advisory',
  Unknown: 'advisory',
};

/** A range of a route, with the times at which the driver enters and leaves it. */
export interface TimedRange extends DistanceRange {
  startEta: EpochMs;
  endEta: EpochMs;
}

/** One drive through an alert's area. */
export interface AlertPass extends TimedRange {
  alert: Alert;
  /** False when the driver leaves before the alert starts, or enters after its effect ends. */
  isInEffect: boolean;
}

export type AlertCheckState =
  | 'checked'
  | 'checking'
  | 'notChecked'
  | 'partlyCovered'
  | 'notCovered';

export function getEffectEnd({ ends }: Alert): EpochMs {
  return ends === null ? Infinity : ends + AFTER_END_MS;
}

export function isInEffectAt(alert: Alert, time: EpochMs): boolean {
  return time >= alert.onset && time <= getEffectEnd(alert);
}

/** The alerts whose area contains the route at `distanceM`. */
export function listAlertsAtDistance(
  crossings: AlertCrossing[],
  distanceM: number,
): Alert[] {
  const alerts = [];
  for (const { alert, ranges } of crossings) {
    for (const { startM, endM } of ranges) {
      if (distanceM >= startM && distanceM <= endM) {
        alerts.push(alert);
      }
    }
  }
  return alerts;
}

/** In driving order. A pass in effect is cut to the part during which the alert applies. */
export function listAlertPasses(
  crossings: AlertCrossing[],
  points: BubblePoint[],
  departure: EpochMs,
): AlertPass[] {
  const getEtaAt = (distanceM: number) =>
    departure + getOffsetAtDistance(points, distanceM) * SECOND_MS;
  const getDistanceAt = (eta: EpochMs) =>
    getDistanceAtOffset(points, (eta - departure) / SECOND_MS);

  function createPass(alert: Alert, range: DistanceRange): AlertPass {
    const entryEta = getEtaAt(range.startM);
    const exitEta = getEtaAt(range.endM);
    const startEta = Math.max(entryEta, alert.onset);
    const endEta = Math.min(exitEta, getEffectEnd(alert));
    if (startEta > endEta) {
      const times = { startEta: entryEta, endEta: exitEta };
      return { ...range, ...times, alert, isInEffect: false };
    }
    return {
      startM: startEta === entryEta ? range.startM : getDistanceAt(startEta),
      endM: endEta === exitEta ? range.endM : getDistanceAt(endEta),
      startEta,
      endEta,
      alert,
      isInEffect: true,
    };
  }

  return crossings
    .flatMap(({ alert, ranges }) =>
      ranges.map(range => createPass(alert, range)),
    )
    .sort((first, second) => first.startM - second.startM);
}

export function getAlertCheckState(
  { status, coverage, checkedAt }: RouteAlerts,
  now: EpochMs,
): AlertCheckState {
  if (checkedAt !== null && coverage === 'none') {
    return 'notCovered';
  }
  if (status === 'loading') {
    return 'checking';
  }
  const isRecent =
    checkedAt !== null && getAgeMs(checkedAt, now) <= MAX_CHECK_AGE_MS;
  if (status !== 'checked' || !isRecent) {
    return 'notChecked';
  }
  return coverage === 'full' ? 'checked' : 'partlyCovered';
}
