import type { Level } from '../hazard/types';

/** What one bubble of each level adds to a score. */
export const SCORE_BY_LEVEL: Record<Level, number> = {
  none: 0,
  advisory: 1,
  caution: 3,
  danger: 10,
};

export const SCORE_PER_EXTRA_MINUTE = 0.1;
