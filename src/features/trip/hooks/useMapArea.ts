import { useMemo, useState } from 'react';
import {
  type LayoutChangeEvent,
  type LayoutRectangle,
  useWindowDimensions,
} from 'react-native';
import type { MapPadding } from '../../../services/map/MapRenderer';

/** The driver's marker stays this far above the bottom of the uncovered map, clear of the labels there. */
const DRIVER_INSETS = { portrait: 120, landscape: 80 };
/** In a short area the marker stays at least this far below its top. */
const MIN_DRIVER_TOP = 24;

/**
 * Measures the part of the map that no panel covers, and returns the padding
 * that puts the camera's centre low in it. The area's parent must start at
 * the window's top left corner.
 */
export function useMapArea(isLandscape: boolean) {
  const window = useWindowDimensions();
  const [area, setArea] = useState<LayoutRectangle | null>(null);
  const { x, y, width, height } = area ?? { ...window, x: 0, y: 0 };
  const driverInset = DRIVER_INSETS[isLandscape ? 'landscape' : 'portrait'];
  const roadHeight = Math.max(height - driverInset, MIN_DRIVER_TOP);
  const driverY = y + roadHeight;
  const padding = useMemo((): MapPadding => {
    const belowCenter = 2 * driverY - window.height;
    return {
      top: Math.max(belowCenter, 0),
      right: Math.max(window.width - x - width, 0),
      bottom: Math.max(-belowCenter, 0),
      left: x,
    };
  }, [x, width, driverY, window]);
  return {
    padding,
    height,
    roadHeight,
    onLayout: (event: LayoutChangeEvent) => setArea(event.nativeEvent.layout),
  };
}
