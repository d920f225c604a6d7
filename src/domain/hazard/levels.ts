import type { DisplayLevel } from './types';

const RANKS: Record<DisplayLevel, number> = {
  none: 0,
  unknown: 1,
  advisory: 2,
  caution: 3,
  danger: 4,
};

/** Higher is worse. Missing data ranks between no hazard and an advisory. */
export function getLevelRank(level: DisplayLevel): number {
  return RANKS[level];
}

export function getWorseLevel<AnyLevel extends DisplayLevel>(
  first: AnyLevel,
  second: AnyLevel,
): AnyLevel {
  return RANKS[second] > RANKS[first] ? second : first;
}

export function isAtLeast(level: DisplayLevel, minimum: DisplayLevel): boolean {
  return RANKS[level] >= RANKS[minimum];
}
