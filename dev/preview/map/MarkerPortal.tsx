import { Marker, type Map as GlMap } from 'maplibre-gl';
import { useLayoutEffect, useMemo } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarker } from '../../../src/services/map/MapRenderer';

interface MarkerPortalProps {
  map: GlMap;
  marker: MapMarker;
  zIndex: number;
}

export function MarkerPortal({ map, marker, zIndex }: MarkerPortalProps) {
  const { accessibilityLabel, anchor, onPress, position, view } = marker;
  const isPressable = onPress !== undefined;

  const glMarker = useMemo(() => {
    const element = document.createElement(isPressable ? 'button' : 'div');
    element.className = 'map-marker';
    element.role = isPressable ? 'button' : 'img';
    return new Marker({ element, anchor });
  }, [anchor, isPressable]);

  useLayoutEffect(() => {
    const element = glMarker.setLngLat(position).getElement();
    element.ariaLabel = accessibilityLabel;
    element.style.zIndex = String(zIndex);
    element.onclick = event => {
      event.stopPropagation();
      onPress?.();
    };
  });

  useLayoutEffect(() => {
    glMarker.addTo(map);
    return () => {
      glMarker.remove();
    };
  }, [glMarker, map]);

  return createPortal(view, glMarker.getElement());
}
