import { partition } from 'es-toolkit';
import { findLatestFrame, isFrameStale } from '../../domain/radar/frames';
import type { RadarFrame } from '../../domain/radar/types';
import type { RadarQuery, RadarSource } from '../../services/radar/RadarSource';

interface SourceFrames {
  source: RadarSource;
  frames: RadarFrame[];
}

/** The sources that cover `center` in order of preference: first those that hold `historyMs`. */
export function listCandidateSources(
  sources: RadarSource[],
  { center, historyMs }: Omit<RadarQuery, 'now'>,
): RadarSource[] {
  return partition(
    sources.filter(source => source.coversPoint(center)),
    source => source.maxHistoryMs >= historyMs,
  ).flat();
}

/** Rejects unless the latest observed frame is recent and its tile is an image. */
async function fetchCheckedFrames(
  source: RadarSource,
  query: RadarQuery,
): Promise<RadarFrame[]> {
  const frames = await source.fetchFrames(query);
  const latestFrame = findLatestFrame(frames);
  if (!latestFrame || isFrameStale(latestFrame, query.now)) {
    throw new Error(`Radar source ${source.id} has no recent observed frame.`);
  }
  await source.checkTile(latestFrame, query.center);
  return frames;
}

/** Tries `candidates` in order. Resolves with null when all of them fail. */
export async function fetchWithFailover(
  candidates: RadarSource[],
  query: RadarQuery,
): Promise<SourceFrames | null> {
  for (const source of candidates) {
    const frames = await fetchCheckedFrames(source, query).catch(() => null);
    if (frames) {
      return { source, frames };
    }
  }
  return null;
}
