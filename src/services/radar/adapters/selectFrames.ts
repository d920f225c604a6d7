import { sortBy, uniqBy } from 'es-toolkit';
import type { RadarFrame } from '../../../domain/radar/types';
import { MINUTE_MS } from '../../../domain/time/units';
import type { RadarQuery } from '../RadarSource';

/** How far a device's clock may lag. A later observation would hide a stale source. */
export const MAX_CLOCK_SKEW_MS = 10 * MINUTE_MS;

const NOWCAST_HORIZON_MS = 75 * MINUTE_MS;

/**
 * Returns the observations of the last `historyMs`, then the nowcast frames
 * after the newest of them, oldest first. Without an observation it is empty.
 */
export function selectFrames(
  frames: RadarFrame[],
  { now, historyMs }: RadarQuery,
): RadarFrame[] {
  const sortedFrames = sortBy(frames, ['time']);
  const observedFrames = sortedFrames.filter(
    ({ time, isNowcast }) =>
      !isNowcast && time >= now - historyMs && time <= now + MAX_CLOCK_SKEW_MS,
  );
  const newestTime = observedFrames.at(-1)?.time ?? Infinity;
  const nowcastFrames = sortedFrames.filter(
    ({ time, isNowcast }) =>
      isNowcast && time > newestTime && time <= now + NOWCAST_HORIZON_MS,
  );
  return uniqBy([...observedFrames, ...nowcastFrames], ({ time }) => time);
}
