import type { TFunction } from 'i18next';
import type { DistanceRange } from '../../domain/alert/types';
import { KM_PER_MILE } from '../../domain/geo/measure';
import type { Settings } from '../../domain/settings/types';
import { MINUTE_S } from '../../domain/time/units';

const MM_PER_INCH = 25.4;

export type Units = Pick<Settings, 'tempUnit' | 'distUnit'>;

export interface UnitFormatter {
  /** "38°" */
  formatTemperature(tempC: number): string;
  /** "38°F" */
  formatTemperatureWithUnit(tempC: number): string;
  /** "31–46°F" */
  formatTemperatureRange(range: { minC: number; maxC: number }): string;
  /** "507 mi", "4.2 mi" */
  formatDistance(distanceM: number): string;
  /** "mile 112" */
  formatMarker(distanceM: number): string;
  /** "mile 112 to 218" */
  formatMarkerRange(range: DistanceRange): string;
  /** "41 mph" */
  formatSpeed(speedKmh: number): string;
  /** "0.18 in/h" */
  formatPrecipitation(precipMmH: number): string;
  /** "400 m", "0.2 mi" */
  formatVisibility(visibilityM: number): string;
  /** "7 h 56 min" */
  formatDuration(durationS: number): string;
}

/** Rounds, groups thousands and drops trailing zeros. Never returns "-0". */
function formatNumber(value: number, decimalCount = 0): string {
  const rounded = Number(value.toFixed(decimalCount));
  const digits = String(Math.abs(rounded)).replace(/\B(?=(\d{3})+$)/g, ',');
  return rounded < 0 ? `−${digits}` : digits;
}

export function createUnitFormatter(
  { tempUnit, distUnit }: Units,
  t: TFunction,
): UnitFormatter {
  const usesMiles = distUnit === 'mi';
  const convertKm = (km: number) => (usesMiles ? km / KM_PER_MILE : km);
  const formatDegrees = (tempC: number) =>
    formatNumber(tempUnit === 'F' ? tempC * 1.8 + 32 : tempC);
  const formatWholeDistance = (distanceM: number) =>
    formatNumber(convertKm(distanceM / 1000));

  function formatDistance(distanceM: number): string {
    const distance = convertKm(distanceM / 1000);
    const value = formatNumber(distance, distance < 10 ? 1 : 0);
    return t(`format.${distUnit}`, { value });
  }

  function formatMarker(distanceM: number): string {
    const value = formatWholeDistance(distanceM);
    return t(`format.marker.${distUnit}`, { value });
  }

  return {
    formatDistance,
    formatMarker,
    formatTemperature: tempC => `${formatDegrees(tempC)}°`,
    formatTemperatureWithUnit: tempC => `${formatDegrees(tempC)}°${tempUnit}`,

    formatTemperatureRange({ minC, maxC }) {
      const min = formatDegrees(minC);
      const max = formatDegrees(maxC);
      const key = min.startsWith('−')
        ? 'format.temperatureRangeBelowZero'
        : 'format.temperatureRange';
      return `${min === max ? max : t(key, { min, max })}°${tempUnit}`;
    },

    formatMarkerRange({ startM, endM }) {
      const start = formatWholeDistance(startM);
      const end = formatWholeDistance(endM);
      return start === end
        ? formatMarker(startM)
        : t(`format.markerRange.${distUnit}`, { start, end });
    },

    formatSpeed: speedKmh =>
      t(usesMiles ? 'format.mph' : 'format.kmh', {
        value: formatNumber(convertKm(speedKmh)),
      }),

    formatPrecipitation(precipMmH) {
      const rate = usesMiles ? precipMmH / MM_PER_INCH : precipMmH;
      const decimalCount = usesMiles ? 2 : 1;
      const rounded = formatNumber(rate, decimalCount);
      const isTrace = rate > 0 && rounded === '0';
      const smallest = formatNumber(10 ** -decimalCount, decimalCount);
      const value = isTrace
        ? t('format.lessThan', { value: smallest })
        : rounded;
      return t(usesMiles ? 'format.inh' : 'format.mmh', { value });
    },

    formatVisibility(visibilityM) {
      if (usesMiles || visibilityM >= 1000) {
        return formatDistance(Math.max(visibilityM, 100));
      }
      return t('format.m', { value: Math.round(visibilityM / 10) * 10 });
    },

    formatDuration(durationS) {
      const totalMinutes = Math.round(durationS / MINUTE_S);
      const hours = Math.floor(totalMinutes / 60);
      const minutes = totalMinutes % 60;
      if (hours === 0) {
        return t('format.minutes', { minutes });
      }
      return minutes === 0
        ? t('format.hours', { hours })
        : t('format.hoursAndMinutes', { hours, minutes });
    },
  };
}
