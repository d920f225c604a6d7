import { attempt } from 'es-toolkit';
import { convert } from 'geo-coordinates-parser';
import type { LatLng } from '../geo/types';
import type { Place } from './types';

const LABEL_DECIMAL_COUNT = 4;
/** `convert` also finds numbers inside other text, such as a street address. */
const COORDINATE_CHARACTERS = /^[\d\s.,;+\-°º'′’"″”NSEW]+$/i;
/** `convert` rejects "40.0, -105.0", and reads "39.7 N" as 39 degrees and 7 minutes. */
const DECIMAL_PAIR =
  /^[NS\s]*([+-]?\d+[.,]\d+)[°ºNS\s,;EW]+([+-]?\d+[.,]\d+)[°ºEW\s]*$/i;
const NUMBER = /\d+([.,]\d+)?/g;
/** Degrees and minutes of both axes. "400 S 200 E" is a street address. */
const MIN_SEXAGESIMAL_NUMBER_COUNT = 4;

function parseDegrees(text: string, isNegativeHemisphere: boolean): number {
  const degrees = Number(text.replace(',', '.'));
  return isNegativeHemisphere ? -Math.abs(degrees) : degrees;
}

function readPoint(text: string): LatLng | null {
  const pair = DECIMAL_PAIR.exec(text);
  if (pair) {
    return {
      lat: parseDegrees(pair[1], /S/i.test(text)),
      lon: parseDegrees(pair[2], /W/i.test(text)),
    };
  }
  if ((text.match(NUMBER) ?? []).length < MIN_SEXAGESIMAL_NUMBER_COUNT) {
    return null;
  }
  const [, result] = attempt(() => convert(text));
  return (
    result && { lat: result.decimalLatitude, lon: result.decimalLongitude }
  );
}

/** The label has no comma, so `getPlaceName` keeps all of it. */
export function createCoordinatePlace({ lat, lon }: LatLng): Place {
  const formatDegrees = (degrees: number) =>
    `${Math.abs(degrees).toFixed(LABEL_DECIMAL_COUNT)}°`;
  const latitude = formatDegrees(lat) + (lat < 0 ? 'S' : 'N');
  const longitude = formatDegrees(lon) + (lon < 0 ? 'W' : 'E');
  return { label: `${latitude} ${longitude}`, lat, lon };
}

/** Reads decimal degrees or degrees, minutes and seconds, latitude first. */
export function parseCoordinates(text: string): Place | null {
  const bareText = text
    .replace(/[()[\]]/g, '')
    .replace(/[−–]/g, '-')
    .trim();
  const point = COORDINATE_CHARACTERS.test(bareText) && readPoint(bareText);
  return point && Math.abs(point.lat) <= 90 && Math.abs(point.lon) <= 180
    ? createCoordinatePlace(point)
    : null;
}
