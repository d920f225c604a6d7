import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons';
import type { Bubble } from '../domain/forecast/bubbles';
import type { Measurements } from '../domain/forecast/types';
import { getSky, type Sky } from '../domain/forecast/weatherCode';
import type { DisplayLevel, HazardKind } from '../domain/hazard/types';
import type { VehicleType } from '../domain/settings/types';

export type IconName = MaterialDesignIconsIconName;

export const LEVEL_ICONS: Record<DisplayLevel, IconName> = {
  none: 'check-circle',
  advisory: 'information',
  caution: 'alert',
  danger: 'alert-octagon',
  unknown: 'help-circle',
};

export const HAZARD_ICONS: Record<HazardKind, IconName> = {
  freezingRain: 'weather-snowy-rainy',
  ice: 'snowflake-alert',
  snow: 'weather-snowy-heavy',
  thunderstorm: 'weather-lightning',
  crosswind: 'weather-windy',
  highWind: 'windsock',
  rain: 'weather-pouring',
  fog: 'weather-fog',
  alert: 'alert-decagram',
};

export const VEHICLE_ICONS: Record<VehicleType, IconName> = {
  sedan: 'car-side',
  suv: 'car-estate',
  motorcycle: 'motorbike',
  rv: 'rv-truck',
  truck: 'truck',
};

const SKY_ICONS: Record<Sky, IconName> = {
  clear: 'weather-sunny',
  partlyCloudy: 'weather-partly-cloudy',
  cloudy: 'weather-cloudy',
  fog: 'weather-fog',
  drizzle: 'weather-rainy',
  rain: 'weather-rainy',
  freezingRain: 'weather-snowy-rainy',
  snow: 'weather-snowy',
  thunderstorm: 'weather-lightning',
};

const NIGHT_SKY_ICONS: Partial<Record<Sky, IconName>> = {
  clear: 'weather-night',
  partlyCloudy: 'weather-night-partly-cloudy',
};

export function getSkyIcon({ weatherCode, isDay }: Measurements): IconName {
  const sky = getSky(weatherCode);
  if (!sky) {
    return 'thermometer';
  }
  return (isDay === 0 && NIGHT_SKY_ICONS[sky]) || SKY_ICONS[sky];
}

/** The icon of what gives the bubble its level, else of its sky. */
export function getBubbleIcon(bubble: Bubble): IconName {
  if (bubble.displayLevel === 'unknown') {
    return 'cloud-question-outline';
  }
  if (bubble.level === 'none') {
    return getSkyIcon(bubble);
  }
  const risk = bubble.risks.find(({ level }) => level === bubble.level);
  return HAZARD_ICONS[risk?.kind ?? 'alert'];
}
