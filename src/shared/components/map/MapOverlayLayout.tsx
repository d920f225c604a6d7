import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../theme';
import { BackButton } from '../BackButton';

interface MapOverlayLayoutProps {
  map: ReactNode;
  /** Placed after the back button. */
  controls?: ReactNode;
  credits: ReactNode;
  /** The panel on the bottom edge. */
  children: ReactNode;
}

/** A full-screen map under a row of controls and a fixed panel. */
export function MapOverlayLayout({
  map,
  controls,
  credits,
  children,
}: MapOverlayLayoutProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      {map}
      <View style={[styles.controls, { marginTop: insets.top }]}>
        <BackButton />
        {controls}
      </View>
      <View style={styles.credits}>{credits}</View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginBottom: 'auto',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    pointerEvents: 'box-none',
  },
  credits: {
    flexDirection: 'row',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
    pointerEvents: 'box-none',
  },
});
