import type { DistanceRange } from '../alert/types';
import type { Bubble } from '../forecast/bubbles';
import type { Hazard } from './hazards';
import { getWorseLevel } from './levels';
import type { DisplayLevel } from './types';

/** A part of the route with one level. */
export interface StripSegment extends DistanceRange {
  level: DisplayLevel;
}

/**
 * The level of the road from each bubble to the next: that of its first
 * bubble, raised by a stop or destination at its end and by an alert that
 * starts inside it.
 */
export function getStretchLevels(
  bubbles: Bubble[],
  hazards: Hazard[],
): DisplayLevel[] {
  const levels = bubbles.slice(1).map((end, index) => {
    const { displayLevel } = bubbles[index];
    return end.placeLabel === null
      ? displayLevel
      : getWorseLevel(displayLevel, end.displayLevel);
  });
  for (const { firstBubble, level, alert } of hazards) {
    const { index } = firstBubble;
    if (alert && index < levels.length) {
      levels[index] = getWorseLevel(levels[index], level);
    }
  }
  return levels;
}

function mergeSegments(segments: StripSegment[]): StripSegment[] {
  const merged: StripSegment[] = [];
  for (const segment of segments) {
    const previous = merged.at(-1);
    if (previous?.level === segment.level) {
      previous.endM = segment.endM;
    } else if (segment.endM > segment.startM) {
      merged.push(segment);
    }
  }
  return merged;
}

/** Merges consecutive stretches of one level. */
export function buildStrip(
  bubbles: Bubble[],
  stretchLevels: DisplayLevel[],
): StripSegment[] {
  return mergeSegments(
    stretchLevels.map((level, index) => ({
      level,
      startM: bubbles[index].distanceFromStartM,
      endM: bubbles[index + 1].distanceFromStartM,
    })),
  );
}

/**
 * Divides the strip into `cellCount` equal cells, gives each cell its worst
 * level and merges equal neighbours. A short hazard stays visible.
 */
export function resampleStrip(
  strip: StripSegment[],
  cellCount: number,
): StripSegment[] {
  if (strip.length === 0) {
    return strip;
  }
  const originM = strip[0].startM;
  const cellM = (strip[strip.length - 1].endM - originM) / cellCount;
  const cellLevels = new Array<DisplayLevel>(cellCount).fill('none');
  for (const { level, startM, endM } of strip) {
    const first = Math.min(
      Math.round((startM - originM) / cellM),
      cellCount - 1,
    );
    const end = Math.max(Math.round((endM - originM) / cellM), first + 1);
    for (let index = first; index < end; index++) {
      cellLevels[index] = getWorseLevel(cellLevels[index], level);
    }
  }
  return mergeSegments(
    cellLevels.map((level, index) => ({
      level,
      startM: originM + index * cellM,
      endM: originM + (index + 1) * cellM,
    })),
  );
}
