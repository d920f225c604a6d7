import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import {
  HAZARD_ICONS,
  LEVEL_ICONS,
  type IconName,
} from '../../../shared/icons';
import type { SurfaceIcon } from '../SurfaceSnapshot';

/** The font's file name without its extension, in both native projects. */
export const ICON_FONT_NAME = 'MaterialDesignIcons';

export const SURFACE_ICONS: Record<SurfaceIcon, IconName> = {
  ...HAZARD_ICONS,
  clear: LEVEL_ICONS.none,
  unknown: LEVEL_ICONS.unknown,
};

export function getCodePoint(name: IconName): number {
  return glyphMap[name];
}
