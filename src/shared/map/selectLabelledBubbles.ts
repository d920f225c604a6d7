import type { Bubble } from '../../domain/forecast/bubbles';
import {
  containsPoint,
  RADIANS_PER_DEGREE,
  wrapDegrees,
} from '../../domain/geo/measure';
import type { LatLng } from '../../domain/geo/types';
import { getLevelRank } from '../../domain/hazard/levels';
import type { MapViewport } from '../../services/map/MapRenderer';

const WORLD_SIZE_AT_ZOOM_0 = 512;
/** The size of a pill with its margin, in points. */
const PILL_WIDTH = 70;
const PILL_HEIGHT = 48;
/** A pill without a hazard keeps this many pill sizes away, so that the route stays visible. */
const PLAIN_PILL_SPACING = 1.4;
const MAX_PILL_COUNT = 24;

interface ScreenPoint {
  x: number;
  y: number;
}

/** Web Mercator points, rotated like the map. Only differences between results are meaningful. */
function projectPoint(
  point: LatLng,
  { center, zoom, bearingDeg }: MapViewport,
): ScreenPoint {
  const scale = (WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom) / (2 * Math.PI);
  const east = wrapDegrees(point.lon - center.lon) * RADIANS_PER_DEGREE * scale;
  const north = Math.atanh(Math.sin(point.lat * RADIANS_PER_DEGREE)) * scale;
  const sine = Math.sin(bearingDeg * RADIANS_PER_DEGREE);
  const cosine = Math.cos(bearingDeg * RADIANS_PER_DEGREE);
  return { x: east * cosine - north * sine, y: east * sine + north * cosine };
}

function arePillsTooClose(
  first: ScreenPoint,
  second: ScreenPoint,
  spacing: number,
): boolean {
  return (
    Math.abs(first.x - second.x) < PILL_WIDTH * spacing &&
    Math.abs(first.y - second.y) < PILL_HEIGHT * spacing
  );
}

/** The visible bubbles whose pills fit without overlap: the selected one, then the worst first. */
export function selectLabelledBubbles(
  bubbles: Bubble[],
  viewport: MapViewport,
  selectedIndex: number | null,
): Bubble[] {
  const getPriority = (bubble: Bubble) =>
    bubble.index === selectedIndex
      ? Number.MAX_SAFE_INTEGER
      : getLevelRank(bubble.displayLevel);
  const candidates = bubbles
    .filter(
      bubble =>
        bubble.dataState !== 'loading' &&
        containsPoint(viewport.bounds, bubble),
    )
    .sort(
      (first, second) =>
        getPriority(second) - getPriority(first) || first.index - second.index,
    );

  const labelled: Bubble[] = [];
  const occupied: ScreenPoint[] = [];
  for (const bubble of candidates) {
    const point = projectPoint(bubble, viewport);
    const spacing = bubble.level === 'none' ? PLAIN_PILL_SPACING : 1;
    if (!occupied.some(other => arePillsTooClose(point, other, spacing))) {
      labelled.push(bubble);
      occupied.push(point);
    }
    if (labelled.length === MAX_PILL_COUNT) {
      break;
    }
  }
  return labelled.sort((first, second) => first.index - second.index);
}
