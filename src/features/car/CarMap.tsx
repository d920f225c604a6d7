import { compact } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { findPointAtDistance } from '../../domain/route/schedule';
import type { ActiveTrip } from '../../domain/trip/types';
import type { CarMapProps } from '../../services/car/CarDisplay';
import type { MapMarker, MapViewport } from '../../services/map/MapRenderer';
import { AppText } from '../../shared/components/AppText';
import { joinDetails } from '../../shared/format/createFormatter';
import { useFormatter } from '../../shared/hooks/useFormatter';
import { useRecentPosition } from '../../shared/hooks/useRecentPosition';
import { buildMapScene, mergeScenes } from '../../shared/map/buildMapScene';
import { buildLatestRadarScene } from '../../shared/map/radarScene';
import { selectLabelledBubbles } from '../../shared/map/selectLabelledBubbles';
import { colors, radii, spacing } from '../../shared/theme';
import { useAppStore, useServices } from '../../store/StoresProvider';
import {
  createCarCamera,
  getCarMapCenter,
  getMetersPerPoint,
} from './carCamera';
import { buildPositionScene, buildTemperatureScene } from './carScenes';
import type { CarStore } from './carStore';

const NO_MARKERS: MapMarker[] = [];
/** In points. A nearer bubble's badge would lie under the position marker. */
const MIN_BADGE_DISTANCE = 36;

interface CarMapViewProps extends CarMapProps {
  car: CarStore;
}

/** The index of the first bubble more than `marginM` ahead of the driver. */
function getIndexAhead(trip: ActiveTrip | null, marginM: number): number {
  return trip
    ? findPointAtDistance(trip.route.points, trip.progressM + marginM).index + 1
    : 0;
}

/** It has no navigator above it, and Android cannot draw view markers on the car's surface. */
export function CarMap({ car, width, height }: CarMapViewProps) {
  const { MapRenderer } = useServices();
  const format = useFormatter();
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const metersPerPoint = getMetersPerPoint({ width, height });

  const isRadarOn = useStore(car, state => state.isRadarOn);
  const radarView = useAppStore('radar', state =>
    isRadarOn ? state.views.car : null,
  );
  const lastPosition = useAppStore('location', state => state.position);
  const position = useRecentPosition();
  const { route, forecast, indexAhead } = useAppStore(
    'trip',
    useShallow(({ activeTrip }) => ({
      route: activeTrip?.route ?? null,
      forecast: activeTrip?.forecast ?? null,
      indexAhead: getIndexAhead(
        activeTrip,
        MIN_BADGE_DISTANCE * metersPerPoint,
      ),
    })),
  );
  const center = useAppStore(
    'trip',
    useShallow(({ activeTrip }) => getCarMapCenter(lastPosition, activeTrip)),
  );

  const camera = useMemo(
    () => createCarCamera(center, { width, height }),
    [center, width, height],
  );
  const weatherScene = useMemo(() => {
    const underlay = radarView && buildLatestRadarScene(radarView);
    const bubblesAhead = forecast?.bubbles.slice(indexAhead) ?? [];
    return mergeScenes([
      buildMapScene({ route, forecast, underlay }),
      buildTemperatureScene(
        format,
        viewport ? selectLabelledBubbles(bubblesAhead, viewport, null) : [],
      ),
    ]);
  }, [route, forecast, radarView, format, indexAhead, viewport]);
  const scene = useMemo(
    () =>
      mergeScenes(
        compact([
          weatherScene,
          position && buildPositionScene(position, metersPerPoint),
        ]),
      ),
    [weatherScene, position, metersPerPoint],
  );

  return (
    <View style={{ width, height }}>
      <MapRenderer
        scene={scene}
        markers={NO_MARKERS}
        camera={camera}
        isInteractive={false}
        onViewportChange={setViewport}
      />
      <AppText
        variant="footnote"
        color={colors.textSecondary}
        allowFontScaling={false}
        style={styles.credits}
      >
        {joinDetails(
          forecast && format.t('common.credits.forecast'),
          radarView?.source?.credit.text,
          format.t('common.credits.map'),
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  credits: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxs,
    borderTopLeftRadius: radii.sm,
    backgroundColor: colors.scrim,
  },
});
