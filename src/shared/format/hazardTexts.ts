import { upperFirst } from 'es-toolkit';
import type { Bubble } from '../../domain/forecast/bubbles';
import { getSky } from '../../domain/forecast/weatherCode';
import { getWindAngleDeg } from '../../domain/hazard/crosswind';
import type { Hazard } from '../../domain/hazard/hazards';
import type { Risk } from '../../domain/hazard/types';
import { getPlaceName } from '../../domain/route/itinerary';
import type { BubblePoint } from '../../domain/route/types';
import { type Formatter, joinDetails } from './createFormatter';

type NamedHazard = Pick<Hazard, 'kind' | 'level'> &
  Partial<Pick<Hazard, 'alert'>>;

const SNOW_NAME_KEYS = {
  none: 'lightSnow',
  advisory: 'lightSnow',
  caution: 'snow',
  danger: 'heavySnow',
} as const;

/** "Heavy rain", or the event of an official alert. */
export function getHazardName(
  { t }: Formatter,
  { kind, level, alert }: NamedHazard,
): string {
  if (alert) {
    return alert.event;
  }
  if (kind === 'snow') {
    return t(`weather.hazard.${SNOW_NAME_KEYS[level]}`);
  }
  const isHeavyRain = kind === 'rain' && level !== 'advisory';
  return t(`weather.hazard.${isHeavyRain ? 'heavyRain' : kind}`);
}

function describeWithValue(
  format: Formatter,
  hazard: NamedHazard,
  value: number | null,
): string {
  const name = getHazardName(format, hazard);
  if (value === null) {
    return name;
  }
  switch (hazard.kind) {
    case 'crosswind':
    case 'highWind':
      return `${name} ${format.formatSpeed(value)}`;
    case 'rain':
      return `${name} ${format.formatPrecipitation(value)}`;
    case 'fog':
      return `${name} ${format.formatVisibility(value)}`;
    default:
      return name;
  }
}

/** "Crosswind 41 mph": the name, with the peak value where that informs a driver. */
export function describeHazard(format: Formatter, hazard: Hazard): string {
  return describeWithValue(format, hazard, hazard.peakValue);
}

function describeRisk(format: Formatter, risk: Risk): string {
  return describeWithValue(format, risk, risk.value);
}

/** "from the left", or null when the wind direction is unknown. */
export function describeWindSide(
  { t }: Formatter,
  { windDirDeg, bearingDeg }: Bubble,
): string | null {
  if (windDirDeg === null) {
    return null;
  }
  const side = getWindAngleDeg(windDirDeg, bearingDeg) < 0 ? 'left' : 'right';
  return t(`weather.windSide.${side}`);
}

/** "Cheyenne" for the origin, a stop or the destination, else "Mile 158". */
export function getPointName(format: Formatter, point: BubblePoint): string {
  return point.placeLabel === null
    ? upperFirst(format.formatMarker(point.distanceFromStartM))
    : getPlaceName(point.placeLabel);
}

/** "Crosswind 28 mph", "Cloudy · wind 9 mph", or why the bubble has no data. */
export function describeBubble(format: Formatter, bubble: Bubble): string {
  const { t } = format;
  const alertEvents = bubble.alerts.map(alert => alert.event);
  if (bubble.dataState !== 'ok') {
    return joinDetails(
      ...alertEvents,
      t(`weather.dataState.${bubble.dataState}`),
    );
  }
  const incompleteText = !bubble.isComplete && t('weather.incompleteForecast');
  if (bubble.level !== 'none') {
    const riskTexts = bubble.risks.map(risk => describeRisk(format, risk));
    return joinDetails(...riskTexts, ...alertEvents, incompleteText);
  }
  const sky = getSky(bubble.weatherCode);
  return joinDetails(
    incompleteText,
    sky && t(`weather.sky.${sky}`),
    bubble.windKmh !== null &&
      t('weather.wind', { speed: format.formatSpeed(bubble.windKmh) }),
  );
}
