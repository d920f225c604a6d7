import { sortBy, takeWhile } from 'es-toolkit';
import type { RouteForecast } from '../forecast/routeForecast';
import { isExpired } from '../forecast/series';
import type { Hazard } from '../hazard/hazards';
import { getLevelRank, isAtLeast } from '../hazard/levels';
import type { Level } from '../hazard/types';
import type { SampledRoute } from '../route/types';
import { type EpochMs, SECOND_MS } from '../time/units';
import { getRoutedOffsetS } from './progress';
import type { HazardAhead, HazardSection } from './types';

/** `BubblePoint.offsetS` is rounded to whole seconds. */
const OFFSET_TOLERANCE_S = 1;

/** The driver's location on the route, by distance and by routed time. */
interface RouteLocation {
  distanceM: number;
  offsetS: number;
}

function listWeatherSections(
  { bubbles }: RouteForecast,
  { kind, startM, endM, firstBubble }: Hazard,
  level: Level,
  now: EpochMs,
): HazardSection[] {
  const sections: HazardSection[] = [];
  let section: HazardSection | null = null;
  for (let index = firstBubble.index; index < bubbles.length; index++) {
    const bubble = bubbles[index];
    const risk = bubble.risks.find(candidate => candidate.kind === kind);
    if (!risk) {
      break;
    }
    const nextM = (bubbles[index + 1] ?? bubble).distanceFromStartM;
    // A long stop has one bubble on arrival and one on leaving.
    const isAfterRest =
      bubbles[index - 1]?.distanceFromStartM === bubble.distanceFromStartM;
    if (!isAtLeast(risk.level, level)) {
      section = null;
    } else if (section && !isAfterRest) {
      section.endM = nextM;
    } else {
      const { fetchedAt } = bubble;
      section = {
        kind,
        level,
        alert: null,
        bubble,
        startM: bubble.distanceFromStartM,
        endM: nextM,
        startOffsetS: bubble.offsetS,
        hazardRange: { startM, endM },
        expiredForecastAt:
          fetchedAt !== null && isExpired(fetchedAt, now) ? fetchedAt : null,
      };
      sections.push(section);
    }
  }
  return sections;
}

/** The sections of `forecast` at each of `levels`, in driving order and the worse first. */
export function listSections(
  route: SampledRoute,
  forecast: RouteForecast,
  levels: Level[],
  now: EpochMs,
): HazardSection[] {
  return forecast.hazards
    .flatMap((hazard): HazardSection[] => {
      const { kind, level, alert, startM, endM, firstBubble } = hazard;
      if (!alert) {
        return levels.flatMap(minimum =>
          listWeatherSections(forecast, hazard, minimum, now),
        );
      }
      const startOffsetS = Math.max(
        getRoutedOffsetS(route, startM),
        (alert.onset - forecast.departure) / SECOND_MS,
      );
      const section = {
        kind,
        level,
        alert,
        bubble: firstBubble,
        startM,
        endM,
        startOffsetS,
        hazardRange: { startM, endM },
        expiredForecastAt: null,
      };
      return levels.includes(level) ? [section] : [];
    })
    .sort(
      (first, second) =>
        first.startOffsetS - second.startOffsetS ||
        getLevelRank(second.level) - getLevelRank(first.level),
    );
}

function measureSection(
  section: HazardSection,
  { distanceM, offsetS }: RouteLocation,
): HazardAhead {
  const durationS = Math.max(section.startOffsetS - offsetS, 0);
  const isInside =
    section.startM <= distanceM && durationS <= OFFSET_TOLERANCE_S;
  const targetM = isInside ? section.endM : section.startM;
  return {
    section,
    isInside,
    distanceM: Math.max(targetM - distanceM, 0),
    durationS: isInside ? 0 : durationS,
  };
}

/** The sections that the driver is in or reaches within `leadS`, in driving order. */
export function listDueHazards(
  sections: HazardSection[],
  location: RouteLocation,
  leadS: number,
): HazardAhead[] {
  const limitS = location.offsetS + leadS + OFFSET_TOLERANCE_S;
  return takeWhile(sections, ({ startOffsetS }) => startOffsetS <= limitS)
    .filter(({ endM }) => endM > location.distanceM)
    .map(section => measureSection(section, location));
}

/**
 * The hazard that the driver is in, unless one at least as bad is due; else
 * the next one. An official alert has its own banner, so it yields to any due hazard.
 */
export function selectNextHazard(
  sections: HazardSection[],
  location: RouteLocation,
  leadS: number,
): HazardAhead | null {
  const dueHazards = listDueHazards(sections, location, leadS);
  const [current] = sortBy(
    dueHazards.filter(hazard => hazard.isInside),
    [
      ({ section }) => -getLevelRank(section.level),
      ({ section }) => section.alert !== null,
    ],
  );
  if (!current) {
    const next = sections.find(({ endM }) => endM > location.distanceM);
    return next ? measureSection(next, location) : null;
  }
  const upcoming = dueHazards.find(
    ({ isInside, section }) =>
      !isInside &&
      (current.section.alert ||
        isAtLeast(section.level, current.section.level)),
  );
  return upcoming ?? current;
}
