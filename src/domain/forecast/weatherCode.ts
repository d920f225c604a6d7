/** The kinds of weather that WMO codes describe. */
export type Sky =
  | 'clear'
  | 'partlyCloudy'
  | 'cloudy'
  | 'fog'
  | 'drizzle'
  | 'rain'
  | 'freezingRain'
  | 'snow'
  | 'thunderstorm';

const CODES_BY_SKY: [Sky, number[]][] = [
  ['clear', [0, 1]],
  ['partlyCloudy', [2]],
  ['cloudy', [3]],
  ['fog', [45, 48]],
  ['drizzle', [51, 53, 55]],
  ['rain', [61, 63, 65, 80, 81, 82]],
  ['freezingRain', [56, 57, 66, 67]],
  ['snow', [71, 72, 73, 74, 75, 76, 77, 85, 86]],
  ['thunderstorm', [95, 96, 97, 98, 99]],
];

const SKY_BY_CODE = new Map<number | null, Sky>(
  CODES_BY_SKY.flatMap(([sky, codes]) => codes.map(code => [code, sky])),
);

export function getSky(weatherCode: number | null): Sky | null {
  return SKY_BY_CODE.get(weatherCode) ?? null;
}
