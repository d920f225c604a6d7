import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, surfaces } from '../theme';

interface BottomPanelProps {
  children: ReactNode;
}

/** A fixed panel on the bottom edge of a map. Its parent positions it. */
export function BottomPanel({ children }: BottomPanelProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { ...surfaces.bottomPanel, gap: spacing.md, padding: spacing.lg },
});
