import { range } from 'es-toolkit';
import moment from 'moment';
import { z } from 'zod';
import type { RadarFrame } from '../../../domain/radar/types';
import { HOUR_MS, MINUTE_MS, type EpochMs } from '../../../domain/time/units';
import type { HttpClient } from '../../http/adapters/httpClient';
import type { RadarQuery, RadarSource } from '../RadarSource';
import { checkTileImage } from './checkTileImage';
import { isInHrrrDomain, isInUsRadarRange } from './radarCoverage';
import { MAX_CLOCK_SKEW_MS, selectFrames } from './selectFrames';

const SOURCE_ID = 'iem';

/** The lead times of an HRRR model run. */
const FORECAST_MINUTES = range(0, 1080 + 1, 15);

/** IEM omits the seconds in some responses. */
const timeSchema = z
  .string()
  .regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d)?Z$/)
  .transform(text => Date.parse(text))
  .pipe(z.number());

const scanIndexSchema = z.object({
  scans: z.array(z.object({ ts: timeSchema })),
});

const forecastIndexSchema = z.object({ model_init_utc: timeSchema });

const formatQueryTime = (time: EpochMs) =>
  moment.utc(time).format('YYYY-MM-DDTHH:mm[Z]');

const formatLayerTime = (time: EpochMs) =>
  moment.utc(time).format('YYYYMMDDHHmm');

/** The NEXRAD composite and HRRR model forecast of the Iowa Environmental Mesonet. */
export function createIemSource(
  httpClient: HttpClient,
  baseUrl: string,
): RadarSource {
  async function fetchObservedFrames({
    now,
    historyMs,
  }: RadarQuery): Promise<RadarFrame[]> {
    const params = {
      operation: 'list',
      radar: 'USCOMP',
      product: 'N0Q',
      start: formatQueryTime(now - historyMs),
      // IEM caches a listing that ends in the past for an hour.
      end: formatQueryTime(now + MAX_CLOCK_SKEW_MS),
    };
    const { scans } = await httpClient.getJson(
      { url: `${baseUrl}/json/radar`, params },
      scanIndexSchema,
    );
    return scans.map(({ ts: time }) => {
      const layer = `ridge::USCOMP-N0Q-${formatLayerTime(time)}`;
      return {
        time,
        source: SOURCE_ID,
        tileUrlTemplate: `${baseUrl}/c/tile.py/1.0.0/${layer}/{z}/{x}/{y}.png`,
        isNowcast: false,
      };
    });
  }

  async function fetchForecastFrames({
    center,
    now,
  }: RadarQuery): Promise<RadarFrame[]> {
    if (!isInHrrrDomain(center)) {
      return [];
    }
    const { model_init_utc: runTime } = await httpClient.getJson(
      { url: `${baseUrl}/data/gis/images/4326/hrrr/refd_1080.json` },
      forecastIndexSchema,
    );
    const runName = formatLayerTime(runTime);
    return FORECAST_MINUTES.map(minutes => {
      const leadName = String(minutes).padStart(4, '0');
      const layer = `hrrr::REFD-F${leadName}-${runName}`;
      return {
        time: runTime + minutes * MINUTE_MS,
        source: SOURCE_ID,
        tileUrlTemplate: `${baseUrl}/cache/tile.py/1.0.0/${layer}/{z}/{x}/{y}.png`,
        isNowcast: true,
      };
    }).filter(({ time }) => time > now);
  }

  return {
    id: SOURCE_ID,
    name: 'IEM NEXRAD',
    credit: {
      text: 'Iowa Environmental Mesonet of Iowa State University',
      url: 'https://mesonet.agron.iastate.edu',
    },
    legendColors: [
      '#4568a6',
      '#43d67e',
      '#0b840e',
      '#ffe200',
      '#ffac00',
      '#f80000',
      '#aa0000',
      '#ffeaff',
      '#f960fa',
    ],
    maxZoom: 8,
    maxHistoryMs: 12 * HOUR_MS,
    coversPoint: isInUsRadarRange,
    async fetchFrames(query) {
      const frames = await Promise.all([
        fetchObservedFrames(query),
        // Observations are usable without a forecast.
        fetchForecastFrames(query).catch(() => []),
      ]);
      return selectFrames(frames.flat(), query);
    },
    checkTile: (frame, point) => checkTileImage(httpClient, frame, point),
  };
}
