import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import type { DisplayLevel } from '../../../domain/hazard/types';
import type { SurfaceIcon } from '../SurfaceSnapshot';

/** The font's file name without its extension, in both native projects. */
export const ICON_FONT_NAME = 'MaterialDesignIcons';

export const RADAR_CODE_POINT = glyphMap.radar;
export const END_TRIP_CODE_POINT = glyphMap.close;

export const ICON_CODE_POINTS: Record<SurfaceIcon, number> = {
  freezingRain: glyphMap['weather-snowy-rainy'],
  ice: glyphMap['snowflake-alert'],
  snow: glyphMap['weather-snowy-heavy'],
  thunderstorm: glyphMap['weather-lightning'],
  crosswind: glyphMap['weather-windy'],
  highWind: glyphMap['weather-windy'],
  rain: glyphMap['weather-pouring'],
  fog: glyphMap['weather-fog'],
  alert: glyphMap.alert,
  clear: glyphMap['check-circle'],
  unknown: glyphMap['help-circle'],
};

export const LEVEL_CODE_POINTS: Record<DisplayLevel, number> = {
  none: glyphMap['check-circle'],
  advisory: glyphMap.information,
  caution: glyphMap.alert,
  danger: glyphMap['alert-octagon'],
  unknown: glyphMap['help-circle'],
};
