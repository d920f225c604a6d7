import type { EpochMs } from '../time/units';

export interface RadarFrame {
  time: EpochMs;
  /** The `id` of the radar source. */
  source: string;
  /** 256 px tiles, with `{z}/{x}/{y}` or `{bbox-epsg-3857}` placeholders. */
  tileUrlTemplate: string;
  /** True for a nowcast or model frame, false for an observation. */
  isNowcast: boolean;
}
