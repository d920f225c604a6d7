import { groupBy, sortBy, uniqBy, upperFirst } from 'es-toolkit';
import { z } from 'zod';
import type { Alert, Severity } from '../../../domain/alert/types';
import type { Bounds } from '../../../domain/geo/types';
import { isInCanada } from '../../../domain/region/regions';
import {
  MAX_PAGE_COUNT,
  type AlertIssuer,
  type IssuerOptions,
} from './AlertIssuer';
import { getFallbackEnd, timeSchema } from './alertTimes';
import { getGridBoxes } from './gridBoxes';
import { parsePolygons } from './parsePolygons';
import { combineResults, type PartialResult } from './partialResults';
import { createRequestCache, FEED_MAX_AGE_MS } from './requestCache';

const CREDIT = 'Data Source: Environment and Climate Change Canada';
const PAGE_SIZE = 1000;
const MAX_CACHED_BOX_COUNT = 32;

/** A statement has no colour. */
const SEVERITY_BY_COLOR = new Map<string, Severity>([
  ['red', 'Extreme'],
  ['orange', 'Severe'],
  ['yellow', 'Moderate'],
  ['', 'Minor'],
]);

const pageSchema = z.object({
  features: z.array(z.unknown()),
  numberMatched: z.number().optional(),
});

const endedFeatureSchema = z.object({
  properties: z.object({ status_en: z.literal('ended') }),
});

const featureSchema = z.object({
  id: z.string().optional(),
  geometry: z.unknown(),
  properties: z.object({
    id: z.string().optional(),
    feature_id: z.string(),
    alert_name_en: z.string().min(1),
    alert_text_en: z.string().catch(''),
    risk_colour_en: z.string().catch(''),
    publication_datetime: timeSchema,
    validity_datetime: timeSchema.nullish(),
    expiration_datetime: timeSchema.nullish(),
    event_end_datetime: timeSchema.nullish(),
  }),
});

/** A feature is one area of an alert. Returns null if it is malformed. */
function parseArea(value: unknown): Alert | null {
  const feature = featureSchema.safeParse(value).data;
  const polygons = parsePolygons(feature?.geometry);
  if (!feature || !polygons) {
    return null;
  }
  const { properties } = feature;
  const event = upperFirst(properties.alert_name_en);
  const onset = properties.validity_datetime ?? properties.publication_datetime;
  return {
    id: feature.id ?? [properties.id, properties.feature_id].join('_'),
    event,
    severity: SEVERITY_BY_COLOR.get(properties.risk_colour_en) ?? 'Unknown',
    headline: event,
    text: properties.alert_text_en,
    credit: CREDIT,
    onset,
    ends:
      properties.event_end_datetime ??
      getFallbackEnd(onset, properties.expiration_datetime),
    polygons,
  };
}

/** Areas that differ only in their shape become one alert, with the lowest id. */
function mergeAreas(areas: Alert[]): Alert[] {
  const uniqueAreas = sortBy(
    uniqBy(areas, ({ id }) => id),
    ['id'],
  );
  const groups = groupBy(uniqueAreas, area =>
    [area.severity, area.onset, area.ends, area.event, area.text].join(),
  );
  return Object.values(groups).map(group => ({
    ...group[0],
    polygons: group.flatMap(({ polygons }) => polygons),
  }));
}

/** Environment and Climate Change Canada. Every feature has its own polygon. */
export function createEcccIssuer({
  httpClient,
  clock,
  endpoints,
}: IssuerOptions): AlertIssuer {
  const cache = createRequestCache<PartialResult<Alert>>(clock, {
    maxAgeMs: FEED_MAX_AGE_MS,
    maxSize: MAX_CACHED_BOX_COUNT,
  });

  async function fetchFeatures(box: Bounds): Promise<PartialResult<unknown>> {
    const features: unknown[] = [];
    for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex++) {
      const params = {
        f: 'json',
        bbox: box.join(','),
        limit: PAGE_SIZE,
        offset: features.length,
      };
      const page = await httpClient.getJson(
        { url: endpoints.ecccUrl, params },
        pageSchema,
      );
      features.push(...page.features);
      if (features.length >= (page.numberMatched ?? 0)) {
        return { items: features, isComplete: true };
      }
    }
    return { items: features, isComplete: false };
  }

  async function fetchAreas(box: Bounds): Promise<PartialResult<Alert>> {
    const { items: features, isComplete } = await fetchFeatures(box);
    const areas = features
      .filter(feature => !endedFeatureSchema.safeParse(feature).success)
      .map(parseArea);
    return {
      items: areas.filter(area => area !== null),
      isComplete: isComplete && !areas.includes(null),
    };
  }

  return {
    coversPoint: isInCanada,
    async fetchAlerts(routePoints) {
      const { items: areas, isComplete } = await combineResults(
        getGridBoxes(routePoints).map(box =>
          cache.getResponse(box.join(), () => fetchAreas(box)),
        ),
      );
      return { items: mergeAreas(areas), isComplete };
    },
  };
}
