import { chunk, round } from 'es-toolkit';
import moment from 'moment';
import {
  DAY_MS,
  floorTime,
  HOUR_MS,
  type EpochMs,
} from '../../../domain/time/units';
import type { Clock } from '../../clock/Clock';
import type { HttpClient } from '../../http/adapters/httpClient';
import { parseErrorBody } from '../../http/adapters/parseJson';
import type {
  ForecastRequest,
  ForecastResult,
  ForecastSource,
} from '../ForecastSource';
import {
  buildSeries,
  COLUMN_NAMES,
  createForecastSchema,
  outOfCoverageSchema,
} from './openMeteoResponse';

// Open-Meteo rejects a whole request for one hour that is over 93 days before,
// or 16 days after, today's 00:00 UTC. These limits are measured from the
// current hour, and hold at any time of day with a device clock an hour off.
const MAX_PAST_MS = 92 * DAY_MS;
const MAX_FUTURE_MS = 15 * DAY_MS - 3 * HOUR_MS;

/** About 1 km: finer than the forecast grid, coarser than an address. */
const COORDINATE_DECIMALS = 2;

interface OpenMeteoOptions {
  httpClient: HttpClient;
  clock: Pick<Clock, 'getTime'>;
  baseUrl: string;
  apiKey?: string;
}

function clampRequest(request: ForecastRequest, now: EpochMs): ForecastRequest {
  const currentHour = floorTime(now, HOUR_MS);
  return {
    ...request,
    range: {
      start: Math.max(request.range.start, currentHour - MAX_PAST_MS),
      end: Math.min(request.range.end, currentHour + MAX_FUTURE_MS),
    },
  };
}

function hasHours({ range }: ForecastRequest): boolean {
  return range.start < range.end;
}

function formatHour(time: EpochMs): string {
  return moment.utc(time).format('YYYY-MM-DDTHH:mm');
}

function buildParams(requests: ForecastRequest[]) {
  return {
    latitude: requests.map(({ lat }) => round(lat, COORDINATE_DECIMALS)).join(),
    longitude: requests
      .map(({ lon }) => round(lon, COORDINATE_DECIMALS))
      .join(),
    start_hour: requests.map(({ range }) => formatHour(range.start)).join(),
    // `end_hour` is inclusive, which adds the row that completes the last hour.
    end_hour: requests.map(({ range }) => formatHour(range.end)).join(),
    hourly: COLUMN_NAMES.join(),
    timeformat: 'unixtime',
    timezone: 'GMT',
  };
}

export function createOpenMeteoSource({
  httpClient,
  clock,
  baseUrl,
  apiKey,
}: OpenMeteoOptions): ForecastSource {
  async function fetchBatch(
    requests: ForecastRequest[],
  ): Promise<ForecastResult[]> {
    try {
      return await httpClient.getJson(
        {
          url: `${baseUrl}/v1/forecast`,
          params: { ...buildParams(requests), apikey: apiKey },
        },
        createForecastSchema(requests.length),
      );
    } catch (error) {
      if (parseErrorBody(error, outOfCoverageSchema) === null) {
        throw error;
      }
      return bisectUncoveredBatch(requests);
    }
  }

  /** The out-of-coverage error does not say which location caused it. */
  async function bisectUncoveredBatch(
    requests: ForecastRequest[],
  ): Promise<ForecastResult[]> {
    if (requests.length === 1) {
      return ['outOfCoverage'];
    }
    const [first, second] = chunk(requests, Math.ceil(requests.length / 2));
    return [...(await fetchBatch(first)), ...(await fetchBatch(second))];
  }

  return {
    async fetchForecasts(requests) {
      const now = clock.getTime();
      const clampedRequests = requests.map(request =>
        clampRequest(request, now),
      );
      const batch = clampedRequests.filter(hasHours);
      const results = batch.length > 0 ? await fetchBatch(batch) : [];
      return clampedRequests.map(request =>
        hasHours(request)
          ? results[batch.indexOf(request)]
          : buildSeries(request.range.start, 0, {}),
      );
    },
  };
}
