import { takeWhile } from 'es-toolkit';
import {
  computeRouteForecast,
  type RouteForecast,
  type RouteForecastInput,
  summarizeForecast,
} from '../forecast/routeForecast';
import { dropExpiredRecords } from '../forecast/routeWeather';
import type { DataState } from '../forecast/types';
import type { Level } from '../hazard/types';
import { findPointAtDistance } from '../route/schedule';
import type { BubblePoint, SampledRoute } from '../route/types';
import { MAX_LEAD_MINUTES } from '../settings/types';
import { MINUTE_MS } from '../time/units';
import { listSections } from './sections';
import type { HazardSection } from './types';

export interface TripForecast {
  /** What the forecast was computed from. Its `weather` includes expired records. */
  input: RouteForecastInput;
  /** Without expired values. Its summary describes only the remaining road. */
  live: RouteForecast;
  dataStateAhead: DataState;
  /** The remaining sections of level caution or worse, also from expired values. */
  warningSections: HazardSection[];
  advisorySections: HazardSection[];
}

/** From the point that starts the driver's stretch of road. */
export function listRemainingPoints<Point extends BubblePoint>(
  points: Point[],
  progressM: number,
): Point[] {
  return points.slice(findPointAtDistance(points, progressM).index);
}

export function computeTripForecast(
  route: SampledRoute,
  progressM: number,
  input: RouteForecastInput,
): TripForecast {
  const { weather, now } = input;
  const lastKnown = computeRouteForecast(input);
  const live = computeRouteForecast({
    ...input,
    weather: dropExpiredRecords(weather, now),
  });
  const bubbles = listRemainingPoints(live.bubbles, progressM);
  const nearBubbles = takeWhile(
    bubbles,
    ({ eta }, index) =>
      index === 0 || eta <= now + MAX_LEAD_MINUTES * MINUTE_MS,
  );
  const isAhead = ({ endM }: { endM: number }) => endM > progressM;
  const listRemainingSections = (levels: Level[]) =>
    listSections(route, lastKnown, levels, now).filter(isAhead);
  return {
    input,
    live: {
      ...live,
      summary: summarizeForecast(
        bubbles,
        live.hazards.filter(isAhead),
        live.summary.alertCheckState,
      ),
    },
    dataStateAhead:
      nearBubbles.find(({ dataState }) => dataState !== 'ok')?.dataState ??
      'ok',
    warningSections: listRemainingSections(['caution', 'danger']),
    advisorySections: listRemainingSections(['advisory']),
  };
}
