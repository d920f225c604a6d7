import type { Measurements } from '../forecast/types';
import { getSky, type Sky } from '../forecast/weatherCode';
import type { VehicleType } from '../settings/types';
import { getPeakWindKmh } from './crosswind';
import type { Level, Risk, WeatherHazardKind } from './types';

export interface VehicleLimits {
  crosswindCautionKmh: number;
  crosswindDangerKmh: number;
  heavyRainMmH: number;
  /** The level of ice risk and of a thunderstorm. */
  exposureLevel: Level;
}

// prettier-ignore
export const VEHICLE_LIMITS: Record<VehicleType, VehicleLimits> = {
  sedan:      { crosswindCautionKmh: 50, crosswindDangerKmh: 70, heavyRainMmH: 8, exposureLevel: 'caution' },
  suv:        { crosswindCautionKmh: 45, crosswindDangerKmh: 65, heavyRainMmH: 8, exposureLevel: 'caution' },
  truck:      { crosswindCautionKmh: 40, crosswindDangerKmh: 55, heavyRainMmH: 8, exposureLevel: 'caution' },
  rv:         { crosswindCautionKmh: 35, crosswindDangerKmh: 50, heavyRainMmH: 6, exposureLevel: 'caution' },
  motorcycle: { crosswindCautionKmh: 30, crosswindDangerKmh: 45, heavyRainMmH: 4, exposureLevel: 'danger' },
};

/** Rain is danger from this multiple of `heavyRainMmH`. */
export const RAIN_DANGER_FACTOR = 2;
export const ICE_MAX_TEMP_C = 1;
const ICE_MIN_PRECIP_PROB = 30;
const NEVER = Infinity;

/** The measurements of one hour, with the values that the rules derive from them. */
interface RuleInput {
  hour: Measurements;
  sky: Sky | null;
  crosswindKmh: number | null;
}

interface Rule {
  kind: WeatherHazardKind;
  getLevel(input: RuleInput, limits: VehicleLimits): Level;
  getValue(input: RuleInput): number | null;
}

/** Thresholds are inclusive. */
function rateValue(
  value: number | null,
  advisory: number,
  caution: number,
  danger: number,
): Level {
  if (value === null || value < advisory) {
    return 'none';
  }
  if (value >= danger) {
    return 'danger';
  }
  return value >= caution ? 'caution' : 'advisory';
}

function hasIceRisk({ tempC, precipProb, precipMmH }: Measurements): boolean {
  if (tempC === null || tempC > ICE_MAX_TEMP_C) {
    return false;
  }
  return precipProb === null
    ? precipMmH !== null && precipMmH > 0
    : precipProb >= ICE_MIN_PRECIP_PROB;
}

function rateVisibility({ hour: { visibilityM }, sky }: RuleInput): Level {
  if (visibilityM === null) {
    return sky === 'fog' ? 'advisory' : 'none';
  }
  if (visibilityM <= 400) {
    return 'caution';
  }
  return visibilityM <= 1000 ? 'advisory' : 'none';
}

/** Of two risks of one level, the earlier in this table names the bubble. */
const RULES: Rule[] = [
  {
    kind: 'freezingRain',
    getLevel: ({ sky }) => (sky === 'freezingRain' ? 'danger' : 'none'),
    getValue: () => null,
  },
  {
    kind: 'snow',
    getLevel: ({ hour, sky }) =>
      sky === 'snow' ? rateValue(hour.precipMmH ?? 0, 0, 1, 2.5) : 'none',
    getValue: ({ hour }) => hour.precipMmH,
  },
  {
    kind: 'ice',
    getLevel: ({ hour }, limits) =>
      hasIceRisk(hour) ? limits.exposureLevel : 'none',
    getValue: ({ hour }) => hour.tempC,
  },
  {
    kind: 'thunderstorm',
    getLevel: ({ sky }, limits) =>
      sky === 'thunderstorm' ? limits.exposureLevel : 'none',
    getValue: () => null,
  },
  {
    kind: 'crosswind',
    getLevel: ({ crosswindKmh }, limits) =>
      rateValue(
        crosswindKmh,
        limits.crosswindCautionKmh * 0.75,
        limits.crosswindCautionKmh,
        limits.crosswindDangerKmh,
      ),
    getValue: ({ crosswindKmh }) => crosswindKmh,
  },
  {
    kind: 'highWind',
    getLevel: ({ hour }) => rateValue(getPeakWindKmh(hour), 90, 90, NEVER),
    getValue: ({ hour }) => getPeakWindKmh(hour),
  },
  {
    kind: 'rain',
    getLevel: ({ hour, sky }, { heavyRainMmH }) =>
      sky === 'snow'
        ? 'none'
        : rateValue(
            hour.precipMmH,
            1,
            heavyRainMmH,
            heavyRainMmH * RAIN_DANGER_FACTOR,
          ),
    getValue: ({ hour }) => hour.precipMmH,
  },
  {
    kind: 'fog',
    getLevel: rateVisibility,
    getValue: ({ hour }) => hour.visibilityM,
  },
];

/** Returns every rule that `hour` meets. A rule whose input is null does not apply. */
export function findRisks(
  hour: Measurements,
  crosswindKmh: number | null,
  vehicleType: VehicleType,
): Risk[] {
  const input = { hour, sky: getSky(hour.weatherCode), crosswindKmh };
  const limits = VEHICLE_LIMITS[vehicleType];
  const risks: Risk[] = [];
  for (const rule of RULES) {
    const level = rule.getLevel(input, limits);
    if (level !== 'none') {
      risks.push({ kind: rule.kind, level, value: rule.getValue(input) });
    }
  }
  return risks;
}
