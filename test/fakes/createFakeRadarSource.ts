import { createFakeEndpoint } from '../../dev/fakes/createFakeEndpoint';
import type { FakeNetwork } from '../../dev/fakes/createFakeNetwork';
import type { LatLng } from '../../src/domain/geo/types';
import type { RadarFrame } from '../../src/domain/radar/types';
import { floorTime, HOUR_MS, MINUTE_MS } from '../../src/domain/time/units';
import type { RadarQuery } from '../../src/services/radar/RadarSource';
import { ServiceError } from '../../src/services/ServiceError';

const FRAME_INTERVAL_MS = 10 * MINUTE_MS;

/** Tile URLs are `fake-radar://<source id>/<frame time>/{z}/{x}/{y}`. */
export const RADAR_TILE_PROTOCOL = 'fake-radar';

export const RADAR_COLORS = [
  '#1f7a4d',
  '#4fc04f',
  '#f2d63c',
  '#ff9500',
  '#f0392f',
  '#e040c0',
];

/** The `id` is `name` in lower case. `requests` records `fetchFrames` only. */
export function createFakeRadarSource(network: FakeNetwork, name: string) {
  const endpoint = createFakeEndpoint<RadarQuery>(network);
  const id = name.toLowerCase();
  let newestFrameAgeMs = 0;
  let maxHistoryMs = 12 * HOUR_MS;
  let nowcastMs = 0;
  let isTileBroken = false;
  let isCovered = (_point: LatLng) => true;

  function buildFrames({ now, historyMs }: RadarQuery): RadarFrame[] {
    const newestTime = floorTime(now - newestFrameAgeMs, FRAME_INTERVAL_MS);
    const spanMs = floorTime(
      Math.min(historyMs, maxHistoryMs),
      FRAME_INTERVAL_MS,
    );
    const frames: RadarFrame[] = [];
    for (
      let time = newestTime - spanMs;
      time <= newestTime + nowcastMs;
      time += FRAME_INTERVAL_MS
    ) {
      frames.push({
        time,
        source: id,
        tileUrlTemplate: `${RADAR_TILE_PROTOCOL}://${id}/${time}/{z}/{x}/{y}`,
        isNowcast: time > newestTime,
      });
    }
    return frames;
  }

  return {
    ...endpoint.controls,
    id,
    name,
    credit: { text: `${name} radar`, url: `https://example.com/${id}` },
    legendColors: RADAR_COLORS,
    maxZoom: 7,
    get maxHistoryMs() {
      return maxHistoryMs;
    },
    coversPoint: (point: LatLng) => isCovered(point),
    fetchFrames: (query: RadarQuery) =>
      endpoint.handleRequest(query, () => buildFrames(query)),
    async checkTile(frame: RadarFrame) {
      if (isTileBroken) {
        throw new ServiceError(
          'invalidResponse',
          `The tile of ${frame.tileUrlTemplate} is not an image.`,
        );
      }
    },

    /** The newest observed frame is at `now - ageMs`, floored to 10 minutes. */
    setNewestFrameAge(ageMs: number) {
      newestFrameAgeMs = ageMs;
    },
    setHistoryLength(durationMs: number) {
      maxHistoryMs = durationMs;
    },
    /** 0, the default, lists no nowcast frames. */
    setNowcastLength(durationMs: number) {
      nowcastMs = durationMs;
    },
    setTileBroken(isBroken: boolean) {
      isTileBroken = isBroken;
    },
    setCoverage(predicate: (point: LatLng) => boolean) {
      isCovered = predicate;
    },
  };
}
