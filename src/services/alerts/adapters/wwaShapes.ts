import { z } from 'zod';
import type { Bounds, Polygon } from '../../../domain/geo/types';
import { ServiceError } from '../../ServiceError';
import { MAX_PAGE_COUNT, type IssuerOptions } from './AlertIssuer';
import {
  parsePolygons,
  removeDuplicatePolygons,
  SHAPE_TOLERANCE_DEG,
} from './parsePolygons';
import { createRequestCache, FEED_MAX_AGE_MS } from './requestCache';

const PAGE_SIZE = 500;
const MAX_CACHED_BOX_COUNT = 32;

const transferLimitSchema = z.object({
  exceededTransferLimit: z.boolean().optional(),
});

/** An error arrives with status 200 and has no `features`. */
const pageSchema = transferLimitSchema.extend({
  properties: transferLimitSchema.nullish(),
  features: z.array(
    z.object({
      geometry: z.unknown().optional(),
      properties: z.object({ cap_id: z.string().nullable() }),
    }),
  ),
});

/** One zone or county of one alert. */
interface ShapeRow {
  alertId: string | undefined;
  polygons: Polygon[] | null;
}

/**
 * Returns a function that loads the shapes that `alertIds` have in `boxes` from
 * the WWA map service. An alert with no shape or a malformed one is omitted.
 */
export function createWwaShapeLoader({
  httpClient,
  clock,
  endpoints,
}: IssuerOptions) {
  const cache = createRequestCache<ShapeRow[]>(clock, {
    maxAgeMs: FEED_MAX_AGE_MS,
    maxSize: MAX_CACHED_BOX_COUNT,
  });

  async function fetchRows(box: Bounds): Promise<ShapeRow[]> {
    const rows: ShapeRow[] = [];
    for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex++) {
      const params = {
        where: '1=1',
        geometry: box.join(','),
        geometryType: 'esriGeometryEnvelope',
        inSR: 4326,
        spatialRel: 'esriSpatialRelIntersects',
        outSR: 4326,
        outFields: 'cap_id',
        geometryPrecision: 4,
        maxAllowableOffset: SHAPE_TOLERANCE_DEG,
        orderByFields: 'objectid',
        resultRecordCount: PAGE_SIZE,
        resultOffset: rows.length,
        f: 'geojson',
      };
      const page = await httpClient.getJson(
        { url: endpoints.wwaUrl, params },
        pageSchema,
      );
      for (const { geometry, properties } of page.features) {
        rows.push({
          // Some rows hold the URL of the alert, which ends with its id.
          alertId: properties.cap_id?.split('/').at(-1),
          polygons: parsePolygons(geometry),
        });
      }
      if (
        !page.exceededTransferLimit &&
        !page.properties?.exceededTransferLimit
      ) {
        return rows;
      }
    }
    throw new ServiceError(
      'responseTooLarge',
      `${endpoints.wwaUrl} result exceeds ${MAX_PAGE_COUNT} pages`,
    );
  }

  return async function loadShapes(
    alertIds: string[],
    boxes: Bounds[],
  ): Promise<Map<string, Polygon[]>> {
    const rowsByBox = await Promise.all(
      boxes.map(box => cache.getResponse(box.join(), () => fetchRows(box))),
    );
    const rows = rowsByBox.flat();
    const polygonsByAlertId = new Map<string, Polygon[]>();
    for (const alertId of alertIds) {
      const shapes = rows
        .filter(row => row.alertId === alertId)
        .map(({ polygons }) => polygons);
      if (shapes.length > 0 && shapes.every(shape => shape !== null)) {
        polygonsByAlertId.set(alertId, removeDuplicatePolygons(shapes.flat()));
      }
    }
    return polygonsByAlertId;
  };
}
