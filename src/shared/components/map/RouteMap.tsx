import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Bubble } from '../../../domain/forecast/bubbles';
import type { Position } from '../../../domain/geo/types';
import type {
  MapCamera,
  MapMarker,
  MapViewport,
} from '../../../services/map/MapRenderer';
import { useServices } from '../../../store/StoresProvider';
import { type Formatter, joinDetails } from '../../format/createFormatter';
import { getPointName } from '../../format/hazardTexts';
import { useFormatter } from '../../hooks/useFormatter';
import { getBubbleIcon } from '../../icons';
import { buildMapScene, type MapContent } from '../../map/buildMapScene';
import { BUBBLE_SOURCE_ID } from '../../map/routeScene';
import { selectLabelledBubbles } from '../../map/selectLabelledBubbles';
import { BubblePill } from './BubblePill';
import { PositionMarker } from './PositionMarker';
import { StatusBarBackdrop } from './StatusBarBackdrop';

interface RouteMapProps extends MapContent {
  /** Applied whenever it is a different object, so memoize it. */
  camera: MapCamera;
  position?: Position | null;
  /** The bubbles that may get a pill. */
  labelledBubbles?: Bubble[];
  selectedBubbleIndex?: number | null;
  isInteractive?: boolean;
  onBubblePress?(index: number): void;
  onMapPress?(): void;
  onViewportChange?(viewport: MapViewport): void;
  onUserMove?(): void;
}

function createBubbleMarker(
  format: Formatter,
  bubble: Bubble,
  isSelected: boolean,
): MapMarker {
  const { tempC, displayLevel } = bubble;
  const temperatureText =
    tempC === null ? null : format.formatTemperature(tempC);
  return {
    id: `bubble-${bubble.index}`,
    position: bubble,
    anchor: 'bottom',
    accessibilityLabel: joinDetails(
      getPointName(format, bubble),
      temperatureText,
      format.t(`weather.level.${displayLevel}`),
    ),
    view: (
      <BubblePill
        level={displayLevel}
        icon={getBubbleIcon(bubble)}
        temperatureText={temperatureText}
        isSelected={isSelected}
      />
    ),
  };
}

/** The map of every screen. It fills its parent; the screen shows `MapCredits` over it. */
export function RouteMap({
  route,
  forecast,
  underlay,
  camera,
  position,
  labelledBubbles,
  selectedBubbleIndex = null,
  isInteractive = true,
  onBubblePress,
  onMapPress,
  onViewportChange,
  onUserMove,
}: RouteMapProps) {
  const { MapRenderer } = useServices();
  const format = useFormatter();
  const isMotionReduced = useReducedMotion();
  const [viewport, setViewport] = useState<MapViewport | null>(null);

  const scene = useMemo(
    () => buildMapScene({ route, forecast, underlay }),
    [route, forecast, underlay],
  );
  const shownCamera = useMemo(
    () => (isMotionReduced ? { ...camera, durationMs: 0 } : camera),
    [camera, isMotionReduced],
  );
  const bubbleMarkers = useMemo(() => {
    if (!labelledBubbles || !viewport) {
      return [];
    }
    return selectLabelledBubbles(
      labelledBubbles,
      viewport,
      selectedBubbleIndex,
    ).map(bubble => ({
      ...createBubbleMarker(
        format,
        bubble,
        bubble.index === selectedBubbleIndex,
      ),
      onPress: onBubblePress && (() => onBubblePress(bubble.index)),
    }));
  }, [labelledBubbles, viewport, selectedBubbleIndex, format, onBubblePress]);

  const markers: MapMarker[] = [...bubbleMarkers];
  if (position) {
    markers.push({
      id: 'position',
      position,
      anchor: 'center',
      accessibilityLabel: format.t('common.yourPosition'),
      view: (
        <PositionMarker
          position={position}
          mapBearingDeg={viewport?.bearingDeg ?? 0}
        />
      ),
    });
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <MapRenderer
        scene={scene}
        markers={markers}
        camera={shownCamera}
        isInteractive={isInteractive}
        pressableSourceId={onBubblePress && BUBBLE_SOURCE_ID}
        onFeaturePress={({ index }) => onBubblePress?.(Number(index))}
        onMapPress={onMapPress}
        onUserMove={onUserMove}
        onViewportChange={nextViewport => {
          setViewport(nextViewport);
          onViewportChange?.(nextViewport);
        }}
      />
      {isInteractive && <StatusBarBackdrop />}
    </View>
  );
}
