import type { DistanceRange } from '../alert/types';
import { isAtLeast } from '../hazard/levels';
import type { Level } from '../hazard/types';
import { getPointAtDistance } from '../route/measurePath';
import type { SampledRoute } from '../route/types';
import { type EpochMs, HOUR_MS, MINUTE_MS } from '../time/units';
import {
  type IndexedRoute,
  listMatches,
  selectBestMatch,
} from './matchPosition';
import type { HazardAhead, HazardSection } from './types';

/** A record this far behind the driver is dropped. */
const RETENTION_M = 50_000;
/** A hazard that comes due this long after it last was, as after a night's rest, is a new one. */
const RETENTION_MS = 6 * HOUR_MS;
/** Each change of a record is a write to storage. */
const RENEWAL_INTERVAL_MS = 10 * MINUTE_MS;

/** A hazard that the driver has been warned of. */
export interface NotifiedHazard extends DistanceRange {
  /** The hazard's kind, or an alert's event: its id changes with each update. */
  key: string;
  level: Level;
  /** When the hazard was last due, to within `RENEWAL_INTERVAL_MS`. */
  dueAt: EpochMs;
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
  now: EpochMs,
): { notifiedHazards: NotifiedHazard[]; newHazards: HazardAhead[] } {
  const isRetained = ({ endM, dueAt }: NotifiedHazard) =>
    endM >= progressM - RETENTION_M && now - dueAt < RETENTION_MS;
  let records = notifiedHazards;
  const newHazards: HazardAhead[] = [];
  for (const hazard of dueHazards) {
    const { level, hazardRange } = hazard.section;
    const key = getHazardKey(hazard.section);
    const match = records.find(
      record =>
        isRetained(record) &&
        record.key === key &&
        record.startM <= hazardRange.endM &&
        record.endM >= hazardRange.startM &&
        isAtLeast(record.level, level),
    );
    if (!match) {
      newHazards.push(hazard);
      records = [
        ...records.filter(isRetained),
        { key, level, dueAt: now, ...hazardRange },
      ];
    } else if (
      match.endM < hazardRange.endM ||
      now - match.dueAt >= RENEWAL_INTERVAL_MS
    ) {
      // A hazard that moves along the route stays the same hazard.
      const endM = Math.max(match.endM, hazardRange.endM);
      records = records.map(record =>
        record === match ? { ...match, endM, dueAt: now } : record,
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
