import type { Map as GlMap, MapMouseEvent } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type {
  MapCamera,
  MapRenderer,
  MapRendererProps,
} from '../../../src/services/map/MapRenderer';
import { applyScene, EMPTY_SCENE } from './applyScene';
import { moveCamera, readViewport } from './camera';
import {
  createGlMap,
  findPressedFeature,
  setInteractive,
  type Basemap,
} from './createGlMap';
import { MarkerPortal } from './MarkerPortal';

interface MapContentProps extends MapRendererProps {
  /** Its style is loaded. */
  map: GlMap;
  firstLabelLayerId: string;
}

function MapContent(props: MapContentProps) {
  const { map, firstLabelLayerId, scene, camera, isInteractive } = props;
  const appliedScene = useRef(EMPTY_SCENE);
  /** The camera to restore after a resize. Null after a gesture. */
  const heldCamera = useRef<MapCamera | null>(null);
  const isFirstCamera = useRef(true);

  const reportViewport = useEffectEvent(() =>
    props.onViewportChange?.(readViewport(map)),
  );
  const handleMoveStart = useEffectEvent(
    (event: { originalEvent?: unknown }) => {
      if (event.originalEvent) {
        heldCamera.current = null;
        props.onUserMove?.();
      }
    },
  );
  const handleClick = useEffectEvent(({ point }: MapMouseEvent) => {
    const feature = findPressedFeature(map, point, props.pressableSourceId);
    if (feature) {
      props.onFeaturePress?.(feature.properties);
    } else {
      props.onMapPress?.();
    }
  });

  useEffect(() => {
    const subscriptions = [
      map.on('movestart', event => handleMoveStart(event)),
      map.on('moveend', () => reportViewport()),
      map.on('click', event => handleClick(event)),
      map.on(
        'resize',
        () => heldCamera.current && moveCamera(map, heldCamera.current, 0),
      ),
    ];
    return () => subscriptions.forEach(({ unsubscribe }) => unsubscribe());
  }, [map]);

  useEffect(() => {
    moveCamera(map, camera, isFirstCamera.current ? 0 : camera.durationMs);
    heldCamera.current = camera;
    isFirstCamera.current = false;
  }, [map, camera]);

  useEffect(() => {
    applyScene(map, appliedScene.current, scene, firstLabelLayerId);
    appliedScene.current = scene;
  }, [map, scene, firstLabelLayerId]);

  useEffect(() => setInteractive(map, isInteractive), [map, isInteractive]);

  return props.markers.map((marker, index) => (
    <MarkerPortal key={marker.id} map={map} marker={marker} zIndex={index} />
  ));
}

/** The browser's `MapRenderer`, on maplibre-gl. */
export function createMapRenderer(basemap: Basemap): MapRenderer {
  return function GlMapRenderer(props) {
    const containerRef = useRef<HTMLDivElement>(null);
    const [loadedMap, setLoadedMap] = useState<GlMap | null>(null);
    const showInitialCamera = useEffectEvent((map: GlMap) =>
      moveCamera(map, props.camera, 0),
    );

    useEffect(() => {
      let map: GlMap | undefined;
      basemap.loadStyle().then(style => {
        if (containerRef.current) {
          map = createGlMap(containerRef.current, style, basemap);
          showInitialCamera(map);
          map.once('style.load', ({ target }) => setLoadedMap(target));
        }
      });
      return () => map?.remove();
    }, []);

    return (
      <div ref={containerRef} className="map" data-testid="map">
        {loadedMap && (
          <MapContent
            {...props}
            map={loadedMap}
            firstLabelLayerId={basemap.firstLabelLayerId}
          />
        )}
      </div>
    );
  };
}
