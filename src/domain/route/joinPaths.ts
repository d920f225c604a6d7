import { sumBy } from 'es-toolkit';
import type { Road, RoutePath } from './types';

/**
 * Joins one or more paths, each of which starts where the previous one ends.
 * Every leg is kept, and consecutive roads with one name are merged.
 */
export function joinPaths(paths: RoutePath[]): RoutePath {
  let geometry = paths[0].geometry.slice(0, 1);
  let segmentDurationsS: number[] = [];
  const legEndIndexes: number[] = [];
  const roads: Road[] = [];

  for (const path of paths) {
    const indexOffset = geometry.length - 1;
    geometry = geometry.concat(path.geometry.slice(1));
    segmentDurationsS = segmentDurationsS.concat(path.segmentDurationsS);
    legEndIndexes.push(...path.legEndIndexes.map(index => index + indexOffset));
    for (const { name, startIndex } of path.roads) {
      if (name !== roads.at(-1)?.name) {
        roads.push({ name, startIndex: startIndex + indexOffset });
      }
    }
  }

  return {
    geometry,
    segmentDurationsS,
    legEndIndexes,
    roads,
    distanceM: sumBy(paths, path => path.distanceM),
    durationS: sumBy(paths, path => path.durationS),
    ignoresVehicleLimits: paths.some(path => path.ignoresVehicleLimits),
  };
}
