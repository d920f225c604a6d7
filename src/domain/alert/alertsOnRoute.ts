import { groupBy, sortBy } from 'es-toolkit';
import { getLevelRank } from '../hazard/levels';
import type { EpochMs } from '../time/units';
import { type AlertPass, LEVEL_BY_SEVERITY } from './effect';
import type { Alert } from './types';

/** An alert with every drive through its area. */
export interface AlertOnRoute {
  alert: Alert;
  isInEffect: boolean;
  /** In driving order, never empty. While `isInEffect`, only the passes in effect. */
  passes: AlertPass[];
}

/** One entry per alert: those in effect first, then the worst, then in driving order. */
export function groupAlertPasses(passes: AlertPass[]): AlertOnRoute[] {
  const groups = Object.values(groupBy(passes, pass => pass.alert.id));
  const entries = groups.map(group => {
    const passesInEffect = group.filter(pass => pass.isInEffect);
    const isInEffect = passesInEffect.length > 0;
    return {
      alert: group[0].alert,
      isInEffect,
      passes: isInEffect ? passesInEffect : group,
    };
  });
  return sortBy(entries, [
    entry => (entry.isInEffect ? 0 : 1),
    entry => -getLevelRank(LEVEL_BY_SEVERITY[entry.alert.severity]),
    entry => entry.passes[0].startM,
  ]);
}

/** Whose alerts a screen shows: the route in Planner, or the active trip. */
export type AlertSubject = 'plan' | 'trip';

/** Groups `passes`. For a trip, it omits those that the driver left before `now`. */
export function listAlertsOnRoute(
  passes: AlertPass[],
  subject: AlertSubject,
  now: EpochMs,
): AlertOnRoute[] {
  return groupAlertPasses(
    subject === 'trip' ? passes.filter(pass => pass.endEta >= now) : passes,
  );
}
