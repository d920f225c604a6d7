import type { DistanceRange } from '../alert/types';
import { isAtLeast } from '../hazard/levels';
import type { Level } from '../hazard/types';
import { getPointAtDistance } from '../route/measurePath';
import type { SampledRoute } from '../route/types';
import {
  type IndexedRoute,
  listMatches,
  selectBestMatch,
} from './matchPosition';
import type { HazardAhead, HazardSection } from './types';

/** A record this far behind the driver is dropped. */
const RETENTION_M = 50_000;

/** A hazard that the driver has been warned of. */
export interface NotifiedHazard extends DistanceRange {
  /** The hazard's kind, or an alert's event: its id changes with each update. */
  key: string;
  level: Level;
}

function getHazardKey({ kind, alert }: HazardSection): string {
  return alert ? `alert:${alert.event}` : kind;
}

/**
 * Returns those of `dueHazards` that need a warning, and the updated records.
 * `notifiedHazards` itself is returned when nothing changed.
 */
export function recordDueHazards(
  notifiedHazards: NotifiedHazard[],
  dueHazards: HazardAhead[],
  progressM: number,
): { notifiedHazards: NotifiedHazard[]; newHazards: HazardAhead[] } {
  let records = notifiedHazards;
  const newHazards: HazardAhead[] = [];
  for (const hazard of dueHazards) {
    const { level, hazardRange } = hazard.section;
    const key = getHazardKey(hazard.section);
    const match = records.find(
      record =>
        record.key === key &&
        record.startM <= hazardRange.endM &&
        record.endM >= hazardRange.startM &&
        isAtLeast(record.level, level),
    );
    if (!match) {
      newHazards.push(hazard);
      records = [
        ...records.filter(({ endM }) => endM >= progressM - RETENTION_M),
        { key, level, ...hazardRange },
      ];
    } else if (match.endM < hazardRange.endM) {
      // A hazard that moves along the route stays the same hazard.
      records = records.map(record =>
        record === match ? { ...match, endM: hazardRange.endM } : record,
      );
    }
  }
  return { notifiedHazards: records, newHazards };
}

/**
 * Moves the ranges onto `newRoute`, which replaces `oldRoute` from `progressM`
 * on. A location that the new route avoids keeps its distance from the driver.
 */
export function transferNotifiedHazards(
  notifiedHazards: NotifiedHazard[],
  oldRoute: SampledRoute,
  progressM: number,
  newRoute: IndexedRoute,
): NotifiedHazard[] {
  function transferDistance(distanceM: number): number {
    const aheadM = distanceM - progressM;
    if (aheadM <= 0) {
      return aheadM;
    }
    const point = getPointAtDistance(oldRoute, distanceM);
    const match = selectBestMatch(listMatches(newRoute, point), aheadM);
    return match?.distanceM ?? aheadM;
  }

  return notifiedHazards.map(record => {
    const endsM = [record.startM, record.endM].map(transferDistance);
    return { ...record, startM: Math.min(...endsM), endM: Math.max(...endsM) };
  });
}
