import { mapValues, trimEnd } from 'es-toolkit';
import { z } from 'zod';

/** Base URLs have no trailing slash. At least one router URL is set. */
export interface Configuration {
  forecastUrl: string;
  forecastApiKey?: string;
  basemapUrl: string;
  radarIndexUrls: string[];
  valhallaUrl?: string;
  osrmUrl?: string;
  geocoderUrl: string;
  /** An email address or URL at which a provider can reach the app's publisher. */
  userAgentContact?: string;
}

// `z.url()` relies on the URL constructor, which validates nothing in React Native.
const urlSchema = z
  .string('is not set')
  .regex(
    /^https?:\/\/[\w.:[\]-]+([/?]\S*)?$/,
    'must be an http:// or https:// URL',
  );

const baseUrlSchema = urlSchema
  .regex(/^[^?#]*$/, 'must be a base URL without a query or fragment')
  .transform(url => trimEnd(url, '/'));

const urlListSchema = z
  .string()
  .transform(list => list.split(/\s*,\s*/).filter(url => url !== ''))
  .pipe(z.array(urlSchema));

// An HTTP header accepts only ASCII, and a parenthesis would end its comment.
const contactSchema = z
  .string()
  .regex(
    /^[\w.+@:/-]+$/,
    'must be an ASCII email address or URL without a query',
  );

const environmentSchema = z
  .object({
    FORECAST_URL: baseUrlSchema,
    FORECAST_API_KEY: z.string().optional(),
    BASEMAP_URL: baseUrlSchema,
    RADAR_INDEX_URLS: urlListSchema.default([]),
    VALHALLA_URL: baseUrlSchema.optional(),
    OSRM_URL: baseUrlSchema.optional(),
    GEOCODER_URL: baseUrlSchema,
    USER_AGENT_CONTACT: contactSchema.optional(),
  })
  .refine(({ VALHALLA_URL, OSRM_URL }) => VALHALLA_URL ?? OSRM_URL, {
    path: ['VALHALLA_URL'],
    error: 'or OSRM_URL must be set',
    // Runs despite other issues, so that one error lists every variable.
    when: () => true,
  });

/** A blank variable counts as unset. The error names each invalid variable. */
export function parseConfiguration(
  environment: Record<string, string | undefined>,
): Configuration {
  const result = environmentSchema.safeParse(
    mapValues(
      environmentSchema.shape,
      (_schema, name) => environment[name]?.trim() || undefined,
    ),
  );
  if (!result.success) {
    const problems = result.error.issues
      .map(({ path, message }) => `${String(path[0])} ${message}`)
      .join('; ');
    throw new Error(
      `Invalid .env configuration: ${problems}. See .env.example.`,
    );
  }
  const variables = result.data;
  return {
    forecastUrl: variables.FORECAST_URL,
    forecastApiKey: variables.FORECAST_API_KEY,
    basemapUrl: variables.BASEMAP_URL,
    radarIndexUrls: variables.RADAR_INDEX_URLS,
    valhallaUrl: variables.VALHALLA_URL,
    osrmUrl: variables.OSRM_URL,
    geocoderUrl: variables.GEOCODER_URL,
    userAgentContact: variables.USER_AGENT_CONTACT,
  };
}
