import { z } from 'zod';
import { HOUR_MS, SECOND_MS } from '../../../domain/time/units';
import type { HttpClient } from '../../http/adapters/httpClient';
import type { RadarSource } from '../RadarSource';
import { checkTileImage } from './checkTileImage';
import { isLibreWxrEstimate } from './radarCoverage';
import { selectFrames } from './selectFrames';

/** Colour scheme 2, smoothed, without separate snow colours. */
const TILE_SUFFIX = '/256/{z}/{x}/{y}/2/1_0.png';

type ServerProfile = Pick<
  RadarSource,
  'name' | 'credit' | 'legendColors' | 'maxZoom' | 'isEstimatedAt'
>;

const LIBREWXR_PROFILE: ServerProfile = {
  name: 'LibreWXR',
  credit: { text: 'LibreWXR, CC BY 4.0', url: 'https://librewxr.net' },
  legendColors: [
    '#88ddee',
    '#0099cc',
    '#005588',
    '#ffee00',
    '#ffaa00',
    '#ff4400',
    '#990000',
    '#ffaaff',
  ],
  maxZoom: 12,
  isEstimatedAt: isLibreWxrEstimate,
};

const RAINVIEWER_PROFILE: ServerProfile = {
  name: 'RainViewer',
  credit: { text: 'RainViewer', url: 'https://www.rainviewer.com' },
  legendColors: [
    '#88ddee',
    '#00a3e0',
    '#005588',
    '#ffee00',
    '#ffaa00',
    '#ff4400',
    '#c10000',
    '#ffaaff',
  ],
  maxZoom: 7,
};

const entriesSchema = z.array(
  z.object({
    time: z.int(),
    path: z.string().regex(/^(\/[\w.-]+)+$/),
  }),
);

const indexSchema = z.object({
  host: z.string().regex(/^https?:\/\/[\w.:/[\]-]+$/),
  radar: z.object({ past: entriesSchema, nowcast: entriesSchema.catch([]) }),
});

function getServerProfile(indexUrl: string): ServerProfile {
  const { hostname, origin } = new URL(indexUrl);
  if (/(^|\.)rainviewer\.com$/.test(hostname)) {
    return RAINVIEWER_PROFILE;
  }
  if (/(^|\.)librewxr\.net$/.test(hostname)) {
    return LIBREWXR_PROFILE;
  }
  // Any other host is taken to run LibreWXR, with a zoom that both servers allow.
  return {
    ...LIBREWXR_PROFILE,
    name: hostname,
    credit: { text: hostname, url: origin },
    maxZoom: RAINVIEWER_PROFILE.maxZoom,
  };
}

/** A server of the RainViewer v2 protocol. `indexUrl` is its weather-maps.json. */
export function createRainViewerSource(
  httpClient: HttpClient,
  indexUrl: string,
  id: string,
): RadarSource {
  return {
    ...getServerProfile(indexUrl),
    id,
    maxHistoryMs: 2 * HOUR_MS,
    coversPoint: () => true,
    async fetchFrames(query) {
      const { host, radar } = await httpClient.getJson(
        { url: indexUrl },
        indexSchema,
      );
      const createFrames = (entries: typeof radar.past, isNowcast: boolean) =>
        entries.map(({ time, path }) => ({
          time: time * SECOND_MS,
          source: id,
          tileUrlTemplate: host + path + TILE_SUFFIX,
          isNowcast,
        }));
      return selectFrames(
        [
          ...createFrames(radar.past, false),
          ...createFrames(radar.nowcast, true),
        ],
        query,
      );
    },
    checkTile: (frame, point) => checkTileImage(httpClient, frame, point),
  };
}
