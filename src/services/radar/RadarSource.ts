import type { LatLng } from '../../domain/geo/types';
import type { RadarFrame } from '../../domain/radar/types';
import type { EpochMs } from '../../domain/time/units';

export interface RadarQuery {
  center: LatLng;
  now: EpochMs;
  historyMs: number;
}

export interface RadarSource {
  id: string;
  /** Shown on the Source chip. */
  name: string;
  credit: { text: string; url: string };
  /** The tile colours from the lightest to the heaviest precipitation. */
  legendColors: string[];
  maxZoom: number;
  /** The longest history that the source lists. */
  maxHistoryMs: number;
  coversPoint(point: LatLng): boolean;
  /** True where the tiles show a satellite or model estimate instead of radar. */
  isEstimatedAt?(point: LatLng): boolean;
  /** Resolves with observed and nowcast frames, oldest first. */
  fetchFrames(query: RadarQuery): Promise<RadarFrame[]>;
  /** Rejects unless the tile of `frame` that contains `point` is an image. */
  checkTile(frame: RadarFrame, point: LatLng): Promise<void>;
}
