import moment from 'moment';
import type { RadarFrame } from '../../../domain/radar/types';
import { HOUR_MS, type EpochMs } from '../../../domain/time/units';
import type { HttpClient } from '../../http/adapters/httpClient';
import type { RadarSource } from '../RadarSource';
import { checkTileImage } from './checkTileImage';
import {
  getNowCoastRegion,
  isInCanadianRadarArea,
  isInUsRadarRange,
} from './radarCoverage';
import { selectFrames } from './selectFrames';
import { parseLayerTimes } from './wmsCapabilities';

const NOWCOAST_ID = 'nowcoast';
const ECCC_ID = 'eccc';

/** One layer of a WMS server, with a time dimension. */
interface WmsLayer {
  sourceId: string;
  name: string;
  mapUrl: string;
  /** A URL whose capabilities list only this layer. The full list is megabytes. */
  capabilitiesUrl: string;
  isNowcast: boolean;
}

/** ECCC rejects a time with milliseconds. */
const formatTime = (time: EpochMs) =>
  moment.utc(time).format('YYYY-MM-DDTHH:mm:ss[Z]');

async function fetchLayerFrames(
  httpClient: HttpClient,
  { sourceId, name, mapUrl, capabilitiesUrl, isNowcast }: WmsLayer,
): Promise<RadarFrame[]> {
  const xml = await httpClient.getText({
    url: capabilitiesUrl,
    params: { service: 'WMS', version: '1.3.0', request: 'GetCapabilities' },
  });
  const { times, referenceTime } = parseLayerTimes(xml, name);
  const layerUrl =
    `${mapUrl}?service=WMS&version=1.3.0&request=GetMap&layers=${name}&styles=` +
    '&format=image/png&transparent=true&crs=EPSG:3857&width=256&height=256' +
    (isNowcast && referenceTime !== null
      ? `&dim_reference_time=${formatTime(referenceTime)}`
      : '');
  return times.map(time => ({
    time,
    source: sourceId,
    tileUrlTemplate: `${layerUrl}&time=${formatTime(
      time,
    )}&bbox={bbox-epsg-3857}`,
    isNowcast,
  }));
}

/** The MRMS mosaic of NOAA nowCOAST. */
export function createNowCoastSource(
  httpClient: HttpClient,
  baseUrl: string,
): RadarSource {
  return {
    id: NOWCOAST_ID,
    name: 'NOAA MRMS',
    credit: { text: 'NOAA/NWS MRMS', url: 'https://nowcoast.noaa.gov' },
    legendColors: [
      '#00ecec',
      '#0000f6',
      '#00c800',
      '#ffff00',
      '#ff9000',
      '#dc0000',
      '#ff00ff',
    ],
    maxZoom: 8,
    maxHistoryMs: 8 * HOUR_MS,
    coversPoint: isInUsRadarRange,
    async fetchFrames(query) {
      // Each region has its own scan times, so its own layer shows when it is stale.
      const name = `${getNowCoastRegion(
        query.center,
      )}_base_reflectivity_mosaic`;
      const frames = await fetchLayerFrames(httpClient, {
        sourceId: NOWCOAST_ID,
        name,
        mapUrl: `${baseUrl}/ows`,
        capabilitiesUrl: `${baseUrl}/${name}/ows`,
        isNowcast: false,
      });
      return selectFrames(frames, query);
    },
    checkTile: (frame, point) => checkTileImage(httpClient, frame, point),
  };
}

/** The North American composite of ECCC GeoMet, and its extrapolation. */
export function createEcccSource(
  httpClient: HttpClient,
  mapUrl: string,
): RadarSource {
  const fetchFrames = (name: string, isNowcast: boolean) =>
    fetchLayerFrames(httpClient, {
      sourceId: ECCC_ID,
      name,
      mapUrl,
      capabilitiesUrl: `${mapUrl}?layer=${name}`,
      isNowcast,
    });

  return {
    id: ECCC_ID,
    name: 'ECCC',
    credit: {
      text: 'Data Source: Environment and Climate Change Canada',
      url: 'https://eccc-msc.github.io/open-data/licence/readme_en/',
    },
    legendColors: [
      '#98cbfe',
      '#00a5eb',
      '#00f14c',
      '#008100',
      '#fedc00',
      '#fe6c00',
      '#fe0400',
      '#922cc5',
    ],
    maxZoom: 8,
    maxHistoryMs: 3 * HOUR_MS,
    coversPoint: isInCanadianRadarArea,
    async fetchFrames(query) {
      const [observedFrames, nowcastFrames] = await Promise.all([
        fetchFrames('RADAR_1KM_RRAI', false),
        // Observations are usable without a nowcast.
        fetchFrames('Radar_1km_RainPrecipRate-Extrapolation', true).catch(
          () => [],
        ),
      ]);
      // The oldest step can expire before its tiles are requested.
      return selectFrames(
        [...observedFrames.slice(1), ...nowcastFrames],
        query,
      );
    },
    checkTile: (frame, point) => checkTileImage(httpClient, frame, point),
  };
}
