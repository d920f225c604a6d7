import { minBy, uniqBy } from 'es-toolkit';
import { type EpochMs, floorTime, HOUR_MS, MINUTE_MS } from '../time/units';
import type { RadarFrame } from './types';

export const FREE_HISTORY_MS = 2 * HOUR_MS;
export const PRO_HISTORY_MS = 12 * HOUR_MS;

const MAX_FRAME_AGE_MS = 30 * MINUTE_MS;
const FINE_STEP_MS = 10 * MINUTE_MS;
const COARSE_STEP_MS = 30 * MINUTE_MS;
/** Observations that span more than this are thinned to `COARSE_STEP_MS`. */
const MAX_FINE_SPAN_MS = 4 * HOUR_MS;
/** A source with the full history can still start this late, because its frames are discrete. */
const HISTORY_TOLERANCE_MS = 20 * MINUTE_MS;

const listObservedFrames = (frames: RadarFrame[]) =>
  frames.filter(frame => !frame.isNowcast);

/** Every `frames` parameter in this module is sorted oldest first. */
export function findLatestFrame(frames: RadarFrame[]): RadarFrame | null {
  return listObservedFrames(frames).at(-1) ?? null;
}

export function isFrameStale(frame: RadarFrame, now: EpochMs): boolean {
  return now - frame.time > MAX_FRAME_AGE_MS;
}

/** The time from the oldest to the latest observed frame. */
export function getHistorySpanMs(frames: RadarFrame[]): number {
  const latestFrame = findLatestFrame(frames);
  return latestFrame ? latestFrame.time - frames[0].time : 0;
}

export function isHistoryShort(
  frames: RadarFrame[],
  historyMs: number,
  now: EpochMs,
): boolean {
  return now - frames[0].time < historyMs - HISTORY_TOLERANCE_MS;
}

export function findNearestFrame(
  frames: RadarFrame[],
  time: EpochMs,
): RadarFrame | null {
  return minBy(frames, frame => Math.abs(frame.time - time)) ?? null;
}

/**
 * The frames to play: one per step for `historyMs` before the latest observed
 * frame, that frame, then the nowcast. Steps are aligned to the clock, so a
 * refresh selects the same earlier frames again.
 */
export function thinFrames(
  frames: RadarFrame[],
  historyMs: number,
): RadarFrame[] {
  const latestFrame = findLatestFrame(frames);
  if (!latestFrame) {
    return [];
  }
  const spanMs = Math.min(historyMs, getHistorySpanMs(frames));
  const stepMs = spanMs > MAX_FINE_SPAN_MS ? COARSE_STEP_MS : FINE_STEP_MS;
  const earlierFrames = frames.filter(
    ({ time }) => time >= latestFrame.time - spanMs && time < latestFrame.time,
  );
  const nowcastFrames = frames.filter(frame => frame.isNowcast);
  return [
    ...uniqBy(earlierFrames, ({ time }) => floorTime(time, stepMs)),
    latestFrame,
    ...uniqBy(nowcastFrames, ({ time }) => floorTime(time, FINE_STEP_MS)),
  ];
}
