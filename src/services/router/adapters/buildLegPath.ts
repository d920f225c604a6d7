import { sum } from 'es-toolkit';
import { getDistanceM } from '../../../domain/geo/measure';
import type { LatLng } from '../../../domain/geo/types';
import type { Road, RoutePath } from '../../../domain/route/types';

interface Step {
  /** Starts at the last vertex of the previous step. */
  line: LatLng[];
  durationS: number;
  roadName: string;
}

interface Leg {
  distanceM: number;
  durationS: number;
  /** At least one. */
  steps: Step[];
  /** One per segment, without turn times. Empty when the router sent none. */
  annotatedDurationsS: number[];
}

/** Divides `total` in proportion to `weights`, or equally if they are all 0. */
function distributeTotal(total: number, weights: number[]): number[] {
  const weightSum = sum(weights);
  return weightSum > 0
    ? weights.map(weight => (weight / weightSum) * total)
    : weights.map(() => total / weights.length);
}

function distributeStepDuration({ line, durationS }: Step): number[] {
  const distancesM = line
    .slice(1)
    .map((vertex, index) => getDistanceM(line[index], vertex));
  return distributeTotal(durationS, distancesM);
}

/** A leg between two waypoints at one location can have a single vertex. */
function ensureSegment(step: Step): Step {
  const [start] = step.line;
  return step.line.length > 1 ? step : { ...step, line: [start, start] };
}

export function buildLegPath(leg: Leg): RoutePath {
  const steps = [ensureSegment(leg.steps[0]), ...leg.steps.slice(1)];
  const roads: Road[] = [];
  let segmentCount = 0;
  for (const { line, roadName } of steps) {
    if (line.length > 1) {
      roads.push({ startIndex: segmentCount, name: roadName });
    }
    segmentCount += line.length - 1;
  }

  const geometry = steps[0].line
    .slice(0, 1)
    .concat(...steps.map(step => step.line.slice(1)));
  const weights =
    leg.annotatedDurationsS.length === segmentCount
      ? leg.annotatedDurationsS
      : steps.flatMap(distributeStepDuration);

  return {
    geometry,
    segmentDurationsS: distributeTotal(leg.durationS, weights),
    legEndIndexes: [segmentCount],
    roads,
    distanceM: leg.distanceM,
    durationS: leg.durationS,
    ignoresVehicleLimits: false,
  };
}
