import { partition, sortBy } from 'es-toolkit';
import { z } from 'zod';
import { SEVERITIES, type Alert } from '../../../domain/alert/types';
import { doBoundsOverlap, getBounds } from '../../../domain/geo/measure';
import type { Bounds, LatLng, Polygon } from '../../../domain/geo/types';
import { isInUs } from '../../../domain/region/regions';
import type { AlertIssuer, IssuerOptions } from './AlertIssuer';
import { getGridBoxes, getPointBounds } from './gridBoxes';
import { getZoneCode, parseNwsMessages, type NwsMessage } from './nwsMessages';
import type { PartialResult } from './partialResults';
import { createRequestCache, FEED_MAX_AGE_MS } from './requestCache';
import { STATE_BOUNDS } from './stateBounds';
import { createWwaShapeLoader } from './wwaShapes';
import { createZoneShapeLoader } from './zoneShapes';

const ZONE_CODE_PATTERN = /^[A-Z]{2}[CZ]\d{3}$/;

const feedSchema = z.object({ features: z.array(z.unknown()) });

type ValidMessage = NwsMessage & { alert: NonNullable<NwsMessage['alert']> };

/** Decides which shapes and zones can matter to one route. */
interface RouteArea {
  boxes: Bounds[];
  isPolygonNear(polygon: Polygon): boolean;
  /** True also for a malformed code, whose location is unknown. */
  isZoneNear(zoneCode: string): boolean;
}

function createRouteArea(routePoints: LatLng[]): RouteArea {
  const boxes = getGridBoxes(routePoints);
  const pointBounds = routePoints.map(getPointBounds);
  const stateCodes = Object.keys(STATE_BOUNDS).filter(stateCode =>
    pointBounds.some(bounds =>
      doBoundsOverlap(bounds, STATE_BOUNDS[stateCode]),
    ),
  );
  return {
    boxes,
    isPolygonNear([exterior]) {
      const bounds = getBounds(exterior);
      return boxes.some(box => doBoundsOverlap(box, bounds));
    },
    isZoneNear: zoneCode =>
      !ZONE_CODE_PATTERN.test(zoneCode) ||
      stateCodes.includes(zoneCode.slice(0, 2)),
  };
}

function isMessageNear(
  { polygons, zoneCodes }: NwsMessage,
  area: RouteArea,
): boolean {
  return polygons
    ? polygons.some(area.isPolygonNear)
    : zoneCodes.length === 0 || zoneCodes.some(area.isZoneNear);
}

/**
 * The US National Weather Service. An alert takes its shape from its own
 * polygon, else from the WWA map service, else from its zones.
 */
export function createNwsIssuer(options: IssuerOptions): AlertIssuer {
  const { httpClient, clock, endpoints } = options;
  const loadWwaShapes = createWwaShapeLoader(options);
  const loadZoneShapes = createZoneShapeLoader(options);
  const cache = createRequestCache<NwsMessage[]>(clock, {
    maxAgeMs: FEED_MAX_AGE_MS,
    maxSize: 1,
  });

  /** The nationwide list, so that the request reveals no location. */
  async function fetchMessages(): Promise<NwsMessage[]> {
    const { features } = await httpClient.getJson(
      {
        url: `${endpoints.nwsUrl}/alerts/active`,
        params: { status: 'actual', region_type: 'land' },
        headers: { Accept: 'application/geo+json' },
      },
      feedSchema,
    );
    return parseNwsMessages(features);
  }

  async function addWwaShapes(
    messages: ValidMessage[],
    area: RouteArea,
  ): Promise<ValidMessage[]> {
    const alertIds = messages
      .filter(({ polygons }) => !polygons)
      .map(({ alert }) => alert.id);
    if (alertIds.length === 0) {
      return messages;
    }
    // When the map service fails, the zones supply every shape.
    const shapes = await loadWwaShapes(alertIds, area.boxes).catch(() => null);
    return messages.map(message => ({
      ...message,
      polygons: message.polygons ?? shapes?.get(message.alert.id) ?? null,
    }));
  }

  async function resolveAlerts(
    messages: ValidMessage[],
    area: RouteArea,
  ): Promise<PartialResult<Alert>> {
    const listZoneUrls = ({ zoneUrls }: NwsMessage) =>
      zoneUrls.filter(url => area.isZoneNear(getZoneCode(url)));
    // The number of zone requests is limited, so the most severe go first.
    const zoneMessages = sortBy(
      messages.filter(({ polygons }) => !polygons),
      [({ alert }) => SEVERITIES.indexOf(alert.severity)],
    );
    const shapes = await loadZoneShapes(zoneMessages.flatMap(listZoneUrls));

    const alerts = messages.map(message => ({
      ...message.alert,
      polygons:
        message.polygons ??
        listZoneUrls(message).flatMap(url => shapes.get(url) ?? []),
    }));
    return {
      items: alerts.filter(({ polygons }) => polygons.some(area.isPolygonNear)),
      isComplete: zoneMessages
        .map(listZoneUrls)
        .every(urls => urls.length > 0 && urls.every(url => shapes.has(url))),
    };
  }

  return {
    coversPoint: isInUs,
    async fetchAlerts(routePoints) {
      const area = createRouteArea(routePoints);
      const messages = await cache.getResponse('active', fetchMessages);
      const [validMessages, malformedMessages] = partition(
        messages.filter(message => isMessageNear(message, area)),
        (message): message is ValidMessage => message.alert !== null,
      );
      const { items, isComplete } = await resolveAlerts(
        await addWwaShapes(validMessages, area),
        area,
      );
      return {
        items,
        isComplete: isComplete && malformedMessages.length === 0,
      };
    },
  };
}
