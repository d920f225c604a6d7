import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, surfaces } from '../../theme';

/** Keeps the map's labels from running into the system's clock and icons. */
export function StatusBarBackdrop() {
  const { top } = useSafeAreaInsets();
  return (
    top > 0 && <View style={[styles.backdrop, { height: top - spacing.sm }]} />
  );
}

const styles = StyleSheet.create({
  backdrop: {
    ...surfaces.mapBackdrop,
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    pointerEvents: 'none',
  },
});
