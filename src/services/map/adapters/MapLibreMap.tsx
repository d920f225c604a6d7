import {
  Camera,
  Map,
  type CameraRef,
  type MapRef,
  type PressEvent,
  type ViewState,
} from '@maplibre/maplibre-react-native';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { mapColors, sizes } from '../../../shared/theme';
import type { MapRendererProps } from '../MapRenderer';
import {
  convertToCameraStop,
  convertToViewport,
  convertToViewState,
  findPressedFeature,
} from './mapConversions';
import { SceneContent } from './SceneContent';
import { SceneMarker } from './SceneMarker';

const PRESS_RADIUS = sizes.touchTarget / 2;

interface MapLibreMapProps extends MapRendererProps {
  /** A `StyleSpecification` as JSON. It loads without a network. */
  styleJson: string;
}

export function MapLibreMap({
  styleJson,
  scene,
  markers,
  camera,
  isInteractive,
  pressableSourceId,
  onFeaturePress,
  onMapPress,
  onViewportChange,
  onUserMove,
}: MapLibreMapProps) {
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);
  const [initialViewState] = useState(() => convertToViewState(camera));
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);

  // Camera props are compared by value and could not restore an equal camera
  // after a gesture. Android drops `setStop` calls until the style has loaded.
  useEffect(() => {
    if (isStyleLoaded) {
      cameraRef.current?.setStop(convertToCameraStop(camera));
    }
  }, [camera, isStyleLoaded]);

  function reportViewport(viewState: ViewState) {
    onViewportChange?.(convertToViewport(viewState));
  }

  function handleStyleLoad() {
    setIsStyleLoaded(true);
    mapRef.current?.getViewState().then(reportViewport);
  }

  async function queryPressableFeatures([x, y]: PressEvent['point']) {
    const layers = [...scene.layers, ...scene.overlayLayers]
      .filter(layer => layer.source === pressableSourceId)
      .map(layer => layer.id);
    // An empty `layers` option would query every layer.
    if (layers.length === 0 || !mapRef.current) {
      return [];
    }
    return mapRef.current.queryRenderedFeatures(
      [
        [x - PRESS_RADIUS, y - PRESS_RADIUS],
        [x + PRESS_RADIUS, y + PRESS_RADIUS],
      ],
      { layers },
    );
  }

  async function handlePress({ point, lngLat }: PressEvent) {
    const features = await queryPressableFeatures(point);
    const feature = findPressedFeature(features, lngLat);
    if (feature) {
      onFeaturePress?.(feature.properties ?? {});
    } else {
      onMapPress?.();
    }
  }

  return (
    <Map
      ref={mapRef}
      style={styles.map}
      mapStyle={styleJson}
      // A SurfaceView does not take part in screen transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={handleStyleLoad}
      onPress={event => handlePress(event.nativeEvent)}
      onRegionWillChange={event => {
        if (event.nativeEvent.userInteraction) {
          onUserMove?.();
        }
      }}
      onRegionDidChange={event => reportViewport(event.nativeEvent)}
    >
      <Camera ref={cameraRef} initialViewState={initialViewState} />
      {/* Queued layers could outlive the layers that their `beforeId` names. */}
      {isStyleLoaded && <SceneContent scene={scene} />}
      {markers.map(marker => (
        <SceneMarker key={marker.id} marker={marker} />
      ))}
    </Map>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, backgroundColor: mapColors.land },
});
