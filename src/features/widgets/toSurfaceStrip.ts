import { round, sumBy } from 'es-toolkit';
import { resampleStrip, type StripSegment } from '../../domain/hazard/strip';
import type { SurfaceStripSegment } from '../../services/surfaces/SurfaceSnapshot';

const CELL_COUNT = 24;
const FRACTION_DECIMAL_COUNT = 4;

const getLengthM = ({ startM, endM }: StripSegment) => endM - startM;

export function toSurfaceStrip(strip: StripSegment[]): SurfaceStripSegment[] {
  const totalM = sumBy(strip, getLengthM);
  return resampleStrip(strip, CELL_COUNT).map(segment => ({
    level: segment.level,
    fraction: round(getLengthM(segment) / totalM, FRACTION_DECIMAL_COUNT),
  }));
}
