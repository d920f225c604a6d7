import type { DistanceRange } from '../alert/types';
import {
  findFractionalIndex,
  type FractionalIndex,
  interpolateTotal,
} from '../route/measurePath';
import { sliceRoute } from '../route/slicePath';
import type { SampledRoute } from '../route/types';
import { HOUR_S, MINUTE_S } from '../time/units';

export const MIN_DRIVING_HOURS = 1;
export const MAX_DRIVING_HOURS = 14;

const MIN_REST_S = 10 * HOUR_S;
/** A day ends at a stop that lies at most this long before the driving limit. */
const STOP_TOLERANCE_S = 15 * MINUTE_S;

/** One day's drive, and its range of the whole route. */
export interface DaySection extends DistanceRange {
  route: SampledRoute;
  /** The shortest rest after the drive. It covers the dwell of a stop that ends the day. */
  minRestS: number;
}

interface DayEnd {
  location: FractionalIndex;
  dwellS: number;
}

function findDayEnd(
  { itinerary, path, cumulativeDurationsS: durationsS }: SampledRoute,
  start: FractionalIndex,
  maxDrivingS: number,
): DayEnd {
  const lastIndex = path.geometry.length - 1;
  const limitS = interpolateTotal(durationsS, start) + maxDrivingS;
  const reachableStops = itinerary.stops
    .map(({ dwellS }, index) => ({
      location: path.legEndIndexes[index],
      dwellS,
    }))
    .filter(
      ({ location }) => location > start && durationsS[location] <= limitS,
    );

  const overnightStop = reachableStops.find(stop => stop.dwellS >= MIN_REST_S);
  if (overnightStop) {
    return overnightStop;
  }
  // Rounded, so that a fraction of a second does not become a day.
  if (Math.round(durationsS[lastIndex] - limitS) <= 0) {
    return { location: lastIndex, dwellS: 0 };
  }
  const lastStop = reachableStops.at(-1);
  return lastStop && limitS - durationsS[lastStop.location] <= STOP_TOLERANCE_S
    ? lastStop
    : { location: findFractionalIndex(durationsS, limitS), dwellS: 0 };
}

/** Dwell does not count as driving. A stop as long as a night's rest ends its day. */
export function splitRoute(
  route: SampledRoute,
  maxHours: number,
): DaySection[] {
  const sections: DaySection[] = [];
  let start = 0;
  while (start < route.path.geometry.length - 1) {
    const { location, dwellS } = findDayEnd(route, start, maxHours * HOUR_S);
    sections.push({
      route: sliceRoute(route, start, location),
      startM: interpolateTotal(route.cumulativeDistancesM, start),
      endM: interpolateTotal(route.cumulativeDistancesM, location),
      minRestS: Math.max(MIN_REST_S, dwellS),
    });
    start = location;
  }
  return sections;
}
