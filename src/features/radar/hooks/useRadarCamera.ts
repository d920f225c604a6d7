import { useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { LatLng } from '../../../domain/geo/types';
import type { SampledRoute } from '../../../domain/route/types';
import type { MapCamera } from '../../../services/map/MapRenderer';
import {
  createBoundsCamera,
  createRegionCamera,
  getRouteBounds,
} from '../../../shared/map/cameras';
import { sizes, spacing } from '../../../shared/theme';
import { useStores } from '../../../store/StoresProvider';

/** Of the panel and the credits. A measured height would move the map whenever a notice appears. */
const BOTTOM_CONTROLS_HEIGHT = 250;

interface RadarCamera {
  camera: MapCamera;
  centerOnPosition(): Promise<void>;
  handleUserMove(): void;
}

/** Shows `route`. Without one, it centres on the first `position` unless the user has moved the map. */
export function useRadarCamera(
  route: SampledRoute | null,
  position: LatLng | null,
): RadarCamera {
  const { location, notices, t } = useStores();
  const { top, bottom } = useSafeAreaInsets();
  const [initialRoute] = useState(route);
  const [center, setCenter] = useState<LatLng | null>(null);
  const [hasUserMoved, setHasUserMoved] = useState(false);
  if (position && !center && !initialRoute && !hasUserMoved) {
    setCenter(position);
  }

  const camera = useMemo(() => {
    const padding = {
      top: top + sizes.touchTarget + spacing.xxl,
      right: spacing.xxl,
      bottom: bottom + BOTTOM_CONTROLS_HEIGHT,
      left: spacing.xxl,
    };
    return initialRoute && !center
      ? createBoundsCamera(getRouteBounds(initialRoute), padding)
      : createRegionCamera(center, padding);
  }, [initialRoute, center, top, bottom]);

  return {
    camera,
    async centerOnPosition() {
      const point = position ?? (await location.getState().findPosition());
      if (point) {
        // A new object moves the camera back also when the position is unchanged.
        setCenter({ lat: point.lat, lon: point.lon });
        return;
      }
      const isDenied = location.getState().permission === 'denied';
      notices
        .getState()
        .showError(t(isDenied ? 'radar.locationDenied' : 'radar.noPosition'));
    },
    handleUserMove: () => setHasUserMoved(true),
  };
}
