import { maxBy, sumBy } from 'es-toolkit';
import type { RouteForecast } from '../forecast/routeForecast';
import { getLevelRank } from '../hazard/levels';
import type { SampledRoute } from '../route/types';
import { SCORE_BY_LEVEL } from './score';

/** The length of each named road of `route`. */
function measureRoads({
  path: { roads, geometry },
  cumulativeDistancesM,
}: SampledRoute): Map<string, number> {
  const lengthsM = new Map<string, number>();
  roads.forEach(({ name, startIndex }, index) => {
    const endIndex = roads[index + 1]?.startIndex ?? geometry.length - 1;
    const lengthM =
      cumulativeDistancesM[endIndex] - cumulativeDistancesM[startIndex];
    lengthsM.set(name, (lengthsM.get(name) ?? 0) + lengthM);
  });
  lengthsM.delete('');
  return lengthsM;
}

/**
 * For each route, the road that it follows furthest beyond any other route,
 * or null when it has none. No two routes get the same name.
 */
export function listDistinctRoadNames(
  routes: SampledRoute[],
): (string | null)[] {
  const roadLengths = routes.map(measureRoads);
  return roadLengths.map(lengthsM => {
    const others = roadLengths.filter(other => other !== lengthsM);
    const roads = [...lengthsM].map(([name, lengthM]) => ({
      name,
      excessM: Math.round(
        lengthM - Math.max(0, ...others.map(other => other.get(name) ?? 0)),
      ),
    }));
    const road = maxBy(roads, ({ excessM }) => excessM);
    return road && road.excessM > 0 ? road.name : null;
  });
}

export function isFullyKnown({ summary }: RouteForecast): boolean {
  return (
    !summary.isIncomplete &&
    ['checked', 'notCovered'].includes(summary.alertCheckState)
  );
}

/** True when `first` is better in worst level or in score, and worse in neither. */
function isCalmer(first: RouteForecast, second: RouteForecast): boolean {
  const getScore = ({ bubbles }: RouteForecast) =>
    sumBy(bubbles, bubble => SCORE_BY_LEVEL[bubble.level]);
  const differences = [
    getLevelRank(first.summary.worstLevel) -
      getLevelRank(second.summary.worstLevel),
    getScore(first) - getScore(second),
  ];
  return Math.min(...differences) < 0 && Math.max(...differences) <= 0;
}

/** The forecast that is calmer than every other. Null on a tie, and while any lacks data. */
export function findCalmestForecast(
  forecasts: RouteForecast[],
): RouteForecast | null {
  if (forecasts.length < 2 || !forecasts.every(isFullyKnown)) {
    return null;
  }
  const calmest = forecasts.find(forecast =>
    forecasts.every(other => other === forecast || isCalmer(forecast, other)),
  );
  return calmest ?? null;
}
