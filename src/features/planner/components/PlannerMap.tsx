import { compact } from 'es-toolkit';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { RouteForecast } from '../../../domain/forecast/routeForecast';
import type { LatLng } from '../../../domain/geo/types';
import type { SampledRoute } from '../../../domain/route/types';
import type { MapPadding } from '../../../services/map/MapRenderer';
import { MapCredits } from '../../../shared/components/map/MapCredits';
import { RouteMap } from '../../../shared/components/map/RouteMap';
import { RadarChip } from '../../../shared/components/RadarChip';
import { RoundButton } from '../../../shared/components/RoundButton';
import { usePosition } from '../../../shared/hooks/usePosition';
import { useRadarLayer } from '../../../shared/hooks/useRadarLayer';
import { mergeScenes } from '../../../shared/map/buildMapScene';
import { buildPlaceScene } from '../../../shared/map/routeScene';
import { sizes, spacing } from '../../../shared/theme';
import { useAppStore } from '../../../store/StoresProvider';
import { usePlannerCamera } from '../hooks/usePlannerCamera';
import type { MapSelection } from '../hooks/useSelection';

/** Space around the route for pills above it, and for names, credits and buttons below it. */
const ROUTE_MARGIN = { top: 46, side: 44, bottom: 76 };
/** The vertical margins shrink to this share of the map between the panels. */
const MAX_MARGIN_RATIO = 0.6;
const MIN_VISIBLE_HEIGHT = 40;
const BUTTON_ROW_WIDTH = 2 * sizes.touchTarget + spacing.sm + spacing.md;

function getCameraPadding(
  mapHeight: number,
  topInset: number,
  bottomInset: number,
): MapPadding {
  const { top, side, bottom } = ROUTE_MARGIN;
  // With large text the panels can cover the whole map, and a camera needs some area.
  const visibleHeight = Math.max(
    mapHeight - topInset - bottomInset,
    MIN_VISIBLE_HEIGHT,
  );
  const scale = Math.min(
    1,
    (visibleHeight * MAX_MARGIN_RATIO) / (top + bottom),
  );
  return {
    top: topInset + top * scale,
    // A reduced bottom margin does not clear the buttons, so the route keeps left of them.
    right: scale < 1 ? BUTTON_ROW_WIDTH : side,
    bottom: mapHeight - topInset - visibleHeight + bottom * scale,
    left: side,
  };
}

interface PlannerMapProps {
  route: SampledRoute | null;
  forecast: RouteForecast | null;
  selection: MapSelection | null;
  /** The heights of the panels that cover the map's edges. */
  topInset: number;
  bottomInset: number;
  onBubblePress(index: number): void;
  onMapPress(): void;
}

export const PlannerMap = memo(
  ({
    route,
    forecast,
    selection,
    topInset,
    bottomInset,
    onBubblePress,
    onMapPress,
  }: PlannerMapProps) => {
    const { t } = useTranslation();
    const position = usePosition();
    const [isRadarOn, setIsRadarOn] = useState(false);
    const [center, setCenter] = useState<LatLng | null>(null);
    const radar = useRadarLayer({ isOn: isRadarOn, center });
    const origin = useAppStore('planner', plan => plan.origin);
    const destination = useAppStore('planner', plan => plan.destination);
    const endpoints = useMemo(
      () => compact([origin, destination]),
      [origin, destination],
    );
    const underlay = useMemo(
      () =>
        route
          ? radar.scene
          : mergeScenes(compact([radar.scene, buildPlaceScene(endpoints)])),
      [route, radar.scene, endpoints],
    );
    const { height } = useWindowDimensions();
    const [chipHeight, setChipHeight] = useState(0);
    const padding = useMemo(
      () => getCameraPadding(height, topInset + chipHeight, bottomInset),
      [height, topInset, chipHeight, bottomInset],
    );
    const { camera, suspendFitting, recenterCamera } = usePlannerCamera({
      route,
      endpoints,
      focus: selection,
      padding,
    });

    return (
      <>
        <RouteMap
          route={route}
          forecast={forecast}
          underlay={underlay}
          camera={camera}
          position={position}
          labelledBubbles={forecast?.bubbles}
          selectedBubbleIndex={selection?.bubbleIndex}
          onBubblePress={onBubblePress}
          onMapPress={onMapPress}
          onUserMove={suspendFitting}
          onViewportChange={viewport => setCenter(viewport.center)}
        />
        <View style={[styles.overlay, { top: topInset, bottom: bottomInset }]}>
          <View
            style={styles.chip}
            onLayout={event => setChipHeight(event.nativeEvent.layout.height)}
          >
            <RadarChip view={radar.view} />
          </View>
          <View style={styles.controls}>
            <MapCredits weatherCredit={radar.credit} />
            <View style={styles.buttons}>
              <RoundButton
                label={t('planner.radar')}
                icon="radar"
                isOn={isRadarOn}
                onPress={() => setIsRadarOn(!isRadarOn)}
              />
              <RoundButton
                label={t('planner.recenter')}
                icon="crosshairs-gps"
                onPress={recenterCamera}
              />
            </View>
          </View>
        </View>
      </>
    );
  },
);

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  chip: { pointerEvents: 'none' },
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    marginTop: 'auto',
    pointerEvents: 'box-none',
  },
  buttons: { flexDirection: 'row', gap: spacing.sm },
});
