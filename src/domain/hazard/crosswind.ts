import type { Measurements } from '../forecast/types';
import { RADIANS_PER_DEGREE, wrapDegrees } from '../geo/measure';

/** The larger of gust and sustained wind. */
export function getPeakWindKmh({
  gustKmh,
  windKmh,
}: Measurements): number | null {
  return gustKmh === null ? windKmh : Math.max(gustKmh, windKmh ?? 0);
}

/** Rounded to 0.1 km/h. Wind without a direction counts as straight across. */
export function getCrosswindKmh(
  measurements: Measurements,
  roadBearingDeg: number,
): number | null {
  const peakWindKmh = getPeakWindKmh(measurements);
  if (peakWindKmh === null) {
    return null;
  }
  const { windDirDeg } = measurements;
  const angleDeg = windDirDeg === null ? 90 : windDirDeg - roadBearingDeg;
  const factor = Math.abs(Math.sin(angleDeg * RADIANS_PER_DEGREE));
  return Math.round(peakWindKmh * factor * 10) / 10;
}

/** Where the wind comes from: 0 is ahead, 90 the right and -90 the left. */
export function getWindAngleDeg(
  windDirDeg: number,
  roadBearingDeg: number,
): number {
  return wrapDegrees(windDirDeg - roadBearingDeg);
}
