import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { mapColors } from '../../../shared/theme';
import type { CarHandlers, CarMapProps } from '../CarDisplay';

/**
 * Measures the surface, because the library reports the whole screen's size
 * for the dashboard. A new size remounts the map: on Android it skips layout
 * while the phone's activity is paused.
 */
export function CarMapRoot({
  MapComponent,
}: Pick<CarHandlers, 'MapComponent'>) {
  const [size, setSize] = useState<CarMapProps | null>(null);
  return (
    <View
      style={styles.root}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {size && <MapComponent key={`${size.width}x${size.height}`} {...size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: mapColors.land },
});
