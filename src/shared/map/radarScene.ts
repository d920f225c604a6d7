import { compact, uniq } from 'es-toolkit';
import { findLatestFrame } from '../../domain/radar/frames';
import type { RadarFrame } from '../../domain/radar/types';
import type { MapScene } from '../../services/map/MapRenderer';
import type { RadarView } from '../../store/radar/radarStore';
import { mergeScenes } from './buildMapScene';

const TILE_SIZE = 256;
const VISIBLE_OPACITY = 0.72;

function buildFrameScene(
  { tileUrlTemplate }: RadarFrame,
  maxZoom: number,
  opacity: number,
): MapScene {
  // A raster source cannot change its tiles, and a new model run reuses frame times.
  const id = `radar-${tileUrlTemplate}`;
  return {
    sources: {
      [id]: {
        type: 'raster',
        tiles: [tileUrlTemplate],
        tileSize: TILE_SIZE,
        maxzoom: maxZoom,
      },
    },
    layers: [
      {
        id,
        type: 'raster',
        source: id,
        paint: { 'raster-opacity': opacity, 'raster-fade-duration': 0 },
      },
    ],
    overlayLayers: [],
  };
}

/**
 * Draws `visibleFrame`. Its neighbours in the loop of `frames` are mounted
 * transparent, so that their tiles are loaded before they are shown.
 */
export function buildRadarScene(
  frames: RadarFrame[],
  visibleFrame: RadarFrame,
  maxZoom: number,
): MapScene {
  const index = frames.indexOf(visibleFrame);
  const mountedFrames = compact([
    frames.at(index - 1),
    visibleFrame,
    frames.at((index + 1) % frames.length),
  ]);
  return mergeScenes(
    uniq(mountedFrames).map(frame =>
      buildFrameScene(
        frame,
        maxZoom,
        frame === visibleFrame ? VISIBLE_OPACITY : 0,
      ),
    ),
  );
}

/** Draws the latest observed frame alone. Null when `view` has none. */
export function buildLatestRadarScene({
  frames,
  source,
}: RadarView): MapScene | null {
  const frame = findLatestFrame(frames);
  return frame && source && buildRadarScene([frame], frame, source.maxZoom);
}
