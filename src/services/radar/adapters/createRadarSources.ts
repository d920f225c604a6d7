import type { HttpClient } from '../../http/adapters/httpClient';
import type { RadarSource } from '../RadarSource';
import { createIemSource } from './iemSource';
import { createRainViewerSource } from './rainViewerSource';
import { createEcccSource, createNowCoastSource } from './wmsSources';

export const RADAR_ENDPOINTS = {
  iemUrl: 'https://mesonet.agron.iastate.edu',
  nowCoastUrl: 'https://nowcoast.noaa.gov/geoserver/observations/weather_radar',
  ecccUrl: 'https://geo.weather.gc.ca/geomet',
};

interface RadarSourceOptions {
  httpClient: HttpClient;
  endpoints: typeof RADAR_ENDPOINTS;
  /** Indexes of the RainViewer v2 protocol, in order of preference. */
  indexUrls: string[];
}

/**
 * Returns the sources in order of preference among those that cover a point.
 * ECCC is first because it covers only Canada, while the US sources also reach
 * across the border.
 */
export function createRadarSources({
  httpClient,
  endpoints,
  indexUrls,
}: RadarSourceOptions): RadarSource[] {
  return [
    createEcccSource(httpClient, endpoints.ecccUrl),
    createIemSource(httpClient, endpoints.iemUrl),
    createNowCoastSource(httpClient, endpoints.nowCoastUrl),
    ...indexUrls.map((indexUrl, index) =>
      createRainViewerSource(httpClient, indexUrl, `index${index + 1}`),
    ),
  ];
}
