import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { LatLng } from '../../domain/geo/types';
import type { MapScene } from '../../services/map/MapRenderer';
import type { RadarView } from '../../store/radar/radarStore';
import { useAppStore } from '../../store/StoresProvider';
import { formatRadarCredit } from '../format/radarTexts';
import { buildLatestRadarScene } from '../map/radarScene';
import { useIsScreenActive } from './useIsScreenActive';

/** Keeps the radar around `center` current while the screen is visible. Null loads nothing. */
export function useRadarView(center: LatLng | null): RadarView {
  const isActive = useIsScreenActive();
  const watchRadar = useAppStore('radar', state => state.watchRadar);
  useEffect(
    () => (isActive && center ? watchRadar('phone', center) : undefined),
    [isActive, center, watchRadar],
  );
  return useAppStore('radar', state => state.views.phone);
}

interface RadarLayerOptions {
  isOn: boolean;
  /** The map's centre, or null before it is known. */
  center: LatLng | null;
}

/** Each property is empty while the layer is off. */
interface RadarLayer {
  /** For the `underlay` of `RouteMap`. */
  scene: MapScene | null;
  /** For `RadarChip`. */
  view: RadarView | null;
  /** For the `weatherCredit` of `MapCredits`. */
  credit: string | undefined;
}

/** The latest observed radar frame, as a layer of another screen's map. */
export function useRadarLayer({ isOn, center }: RadarLayerOptions): RadarLayer {
  const { t } = useTranslation();
  const phoneView = useRadarView(isOn ? center : null);
  const view = isOn ? phoneView : null;
  return useMemo(
    () => ({
      scene: view && buildLatestRadarScene(view),
      view,
      credit: view ? formatRadarCredit(t, view) : undefined,
    }),
    [view, t],
  );
}
