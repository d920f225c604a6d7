import { Marker } from '@maplibre/maplibre-react-native';
import { View } from 'react-native';
import type { MapMarker } from '../MapRenderer';

const ACTIVATE_ACTIONS = [{ name: 'activate' }];

export function SceneMarker({ marker }: { marker: MapMarker }) {
  const { id, position, anchor, view, accessibilityLabel, onPress } = marker;
  return (
    <Marker
      id={id}
      lngLat={[position.lon, position.lat]}
      anchor={anchor}
      onPress={event => {
        // The event would bubble to the map's `onPress`.
        event.stopPropagation();
        onPress?.();
      }}
    >
      <View
        accessible
        accessibilityRole={onPress ? 'button' : 'image'}
        accessibilityLabel={accessibilityLabel}
        accessibilityActions={onPress && ACTIVATE_ACTIONS}
        onAccessibilityAction={() => onPress?.()}
        collapsable={false}
      >
        {view}
      </View>
    </Marker>
  );
}
