import { clamp, round } from 'es-toolkit';
import { createNoise3D } from 'simplex-noise';
import type { Measurements } from '../../src/domain/forecast/types';
import type { LatLng } from '../../src/domain/geo/types';
import { HOUR_MS, type EpochMs } from '../../src/domain/time/units';
import {
  getCellStrength,
  ICE_CELL,
  PRECIPITATION_CELLS,
  SCRIPTED_AREA,
  SNOW_CELL,
  WIND_CELL,
} from './storm';

const SEED = 20_270_112;
const EASTWARD_DRIFT_DEG_PER_HOUR = 0.25;
/** Each weather variable reads its own slice of the noise. */
const NOISE_SLICES = {
  rain: 0,
  temperature: 100,
  wind: 200,
  direction: 300,
  texture: 400,
};
const WMO_CODES = {
  clear: 0,
  partlyCloudy: 2,
  overcast: 3,
  drizzle: 51,
  lightRain: 61,
  rain: 63,
  heavyRain: 65,
  snow: 73,
};

/** The Park–Miller generator. */
function createRandom(seed: number) {
  let state = seed;
  return () => {
    state = (state * 16_807) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

const interpolateValue = (from: number, to: number, fraction: number) =>
  from + (to - from) * Math.min(fraction, 1);

function getWeatherCode(
  precipMmH: number,
  tempC: number,
  cloudiness: number,
): number {
  if (precipMmH >= 0.5 && tempC < 0) {
    return WMO_CODES.snow;
  }
  if (precipMmH >= 7.6) {
    return WMO_CODES.heavyRain;
  }
  if (precipMmH >= 2.5) {
    return WMO_CODES.rain;
  }
  if (precipMmH > 0) {
    return precipMmH >= 0.5 ? WMO_CODES.lightRain : WMO_CODES.drizzle;
  }
  if (cloudiness > 0.35) {
    return WMO_CODES.overcast;
  }
  return cloudiness > -0.15 ? WMO_CODES.partlyCloudy : WMO_CODES.clear;
}

export type WeatherField = ReturnType<typeof createWeatherField>;

/** Seeded random weather plus the scripted storm, whose hour 0 is `startTime`. */
export function createWeatherField(startTime: EpochMs) {
  const noise = createNoise3D(createRandom(SEED));
  const getHour = (time: EpochMs) => (time - startTime) / HOUR_MS;

  /** Returns a value in [-1, 1] with features about `scaleDeg` wide that drift east. */
  function sampleNoise(
    slice: number,
    scaleDeg: number,
    point: LatLng,
    hour: number,
  ) {
    const x = (point.lon - EASTWARD_DRIFT_DEG_PER_HOUR * hour) / scaleDeg;
    return noise(
      x,
      (1.3 * point.lat) / scaleDeg,
      slice + hour / (8 + 5 * scaleDeg),
    );
  }

  const getRandomWeight = (point: LatLng, hour: number) =>
    Math.max(0, 1 - 1.8 * getCellStrength(SCRIPTED_AREA, point, hour));

  function getPrecipMmH(point: LatLng, hour: number): number {
    const cloudiness = sampleNoise(NOISE_SLICES.rain, 8, point, hour);
    let precipMmH =
      35 * Math.max(0, cloudiness - 0.55) ** 2 * getRandomWeight(point, hour);
    for (const { cell, peakMmH } of PRECIPITATION_CELLS) {
      precipMmH += peakMmH * getCellStrength(cell, point, hour);
    }
    return precipMmH;
  }

  /** The mean of the hour that starts at `time`. */
  function getMeasurements(point: LatLng, time: EpochMs): Measurements {
    const midTime = time + HOUR_MS / 2;
    const hour = getHour(midTime);
    const solarHour = (midTime / HOUR_MS + point.lon / 15) % 24;
    const windStrength = getCellStrength(WIND_CELL, point, hour);
    const iceStrength = getCellStrength(ICE_CELL, point, hour);
    const coldStrength = iceStrength + getCellStrength(SNOW_CELL, point, hour);

    const seasonalTempC =
      8.5 +
      0.7 * (41 - point.lat) +
      3.5 * Math.cos(((solarHour - 14.5) / 12) * Math.PI) +
      2 * sampleNoise(NOISE_SLICES.temperature, 6, point, hour);
    const tempC = round(
      interpolateValue(seasonalTempC, -1.5, 1.5 * coldStrength),
      1,
    );

    const exactPrecipMmH = getPrecipMmH(point, hour);
    const precipMmH = exactPrecipMmH < 0.15 ? 0 : round(exactPrecipMmH, 1);

    const windNoise = sampleNoise(NOISE_SLICES.wind, 7, point, hour);
    const randomGustKmh =
      16 +
      7 * windNoise +
      70 * Math.max(0, windNoise - 0.55) * getRandomWeight(point, hour);
    const gustKmh = interpolateValue(randomGustKmh, 80, windStrength);
    const randomDirDeg =
      265 + 70 * sampleNoise(NOISE_SLICES.direction, 12, point, hour);

    return {
      tempC,
      precipMmH,
      precipProb:
        Math.round(clamp(100 * Math.sqrt(exactPrecipMmH), 0, 95) / 5) * 5,
      windKmh: round(0.65 * gustKmh, 1),
      gustKmh: round(gustKmh, 1),
      windDirDeg: Math.round(
        interpolateValue(randomDirDeg, 222, 2 * windStrength),
      ),
      weatherCode: getWeatherCode(
        precipMmH,
        tempC,
        sampleNoise(NOISE_SLICES.rain, 8, point, hour),
      ),
      visibilityM: Math.round(240 / (1 + precipMmH / 2)) * 100,
      isDay: solarHour >= 6.5 && solarHour < 17.5 ? 1 : 0,
    };
  }

  /** Radar reflectivity: the Marshall–Palmer relation, plus small-scale texture. */
  function getReflectivityDbz(point: LatLng, time: EpochMs): number {
    const hour = getHour(time);
    const precipMmH = getPrecipMmH(point, hour);
    if (precipMmH < 0.01) {
      return 0;
    }
    const texture =
      5.5 * sampleNoise(NOISE_SLICES.texture, 0.9, point, hour) +
      3.5 * sampleNoise(NOISE_SLICES.texture, 0.35, point, hour) +
      2 * sampleNoise(NOISE_SLICES.texture, 0.14, point, hour);
    return 10 * Math.log10(200 * precipMmH ** 1.6) + texture;
  }

  return { getMeasurements, getReflectivityDbz };
}
