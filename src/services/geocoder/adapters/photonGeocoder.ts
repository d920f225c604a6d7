import { compact, countBy, round, uniq, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import type { LatLng } from '../../../domain/geo/types';
import type { Place } from '../../../domain/route/types';
import type { HttpClient } from '../../http/adapters/httpClient';
import type { Geocoder } from '../Geocoder';

const MAX_RESULT_COUNT = 8;
/** A map zoom level. Photon's default of 12 favours results within one city. */
const BIAS_ZOOM = 6;
const TOWN_RADIUS_KM = 50;

// For privacy, coordinates are rounded to about 10 km and 1 km.
const BIAS_DECIMALS = 1;
const TOWN_DECIMALS = 2;

/** Unlike the `lang` parameter, this header cannot fail a request. */
const HEADERS = { 'Accept-Language': 'en' };

const labelPartSchema = z.string().trim().nullish();

function joinLabelParts(parts: (string | null | undefined)[]): string {
  return uniq(compact(parts)).join(', ');
}

const labelsSchema = z
  .object({
    name: labelPartSchema,
    housenumber: labelPartSchema,
    street: labelPartSchema,
    city: labelPartSchema,
    county: labelPartSchema,
    state: labelPartSchema,
    country: labelPartSchema,
  })
  .transform(({ name, housenumber, street, city, county, state, country }) => {
    const address = compact([housenumber, street]).join(' ');
    return {
      shortLabel: joinLabelParts([name || address, city, state, country]),
      longLabel: joinLabelParts([
        name,
        address,
        city || county,
        state,
        country,
      ]),
    };
  });

const featureSchema = z
  .object({
    properties: labelsSchema,
    geometry: z.object({
      coordinates: z.tuple([
        z.number().min(-180).max(180),
        z.number().min(-90).max(90),
      ]),
    }),
  })
  .transform(({ properties: labels, geometry }) => {
    const [lon, lat] = geometry.coordinates;
    return { ...labels, lat, lon };
  });

/** Places that share a short label, such as two branches of a chain, get their long labels. */
function listPlaces(features: z.infer<typeof featureSchema>[]): Place[] {
  const distinctFeatures = uniqBy(
    features.filter(({ shortLabel }) => shortLabel !== ''),
    ({ longLabel }) => longLabel,
  );
  const labelCounts = countBy(distinctFeatures, ({ shortLabel }) => shortLabel);
  return distinctFeatures.map(({ shortLabel, longLabel, lat, lon }) => ({
    label: labelCounts[shortLabel] > 1 ? longLabel : shortLabel,
    lat,
    lon,
  }));
}

const placesSchema = z
  .object({ features: z.array(featureSchema) })
  .transform(({ features }) => listPlaces(features));

function roundPoint({ lat, lon }: LatLng, decimals: number): LatLng {
  return { lat: round(lat, decimals), lon: round(lon, decimals) };
}

export function createPhotonGeocoder(
  httpClient: HttpClient,
  baseUrl: string,
): Geocoder {
  return {
    searchPlaces({ text, bias, signal }) {
      const params = {
        q: text.trim(),
        limit: MAX_RESULT_COUNT,
        ...(bias && { ...roundPoint(bias, BIAS_DECIMALS), zoom: BIAS_ZOOM }),
      };
      return httpClient.getJson(
        { url: `${baseUrl}/api`, params, headers: HEADERS, signal },
        placesSchema,
      );
    },

    async findNearestTown(point) {
      const params = {
        ...roundPoint(point, TOWN_DECIMALS),
        radius: TOWN_RADIUS_KM,
        layer: 'city',
        limit: 1,
      };
      const places = await httpClient.getJson(
        { url: `${baseUrl}/reverse`, params, headers: HEADERS },
        placesSchema,
      );
      return places.at(0) ?? null;
    },
  };
}
