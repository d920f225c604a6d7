import BottomSheet, {
  type BottomSheetBackgroundProps,
  type BottomSheetProps,
} from '@gorhom/bottom-sheet';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing, surfaces } from '../theme';

/** A snap point includes the handle. */
export const SHEET_HANDLE_HEIGHT = 20;
const GRIP_WIDTH = 40;

interface SheetProps extends BottomSheetProps {
  ref?: Ref<BottomSheet>;
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

/**
 * A bottom sheet in the app's style. The library's own container, background
 * and handle are each announced as a slider, and the container hides its
 * content from VoiceOver, so offer a button for whatever dragging does.
 */
export function Sheet(sheetProps: SheetProps) {
  const insets = useSafeAreaInsets();
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enableDynamicSizing={false}
      topInset={insets.top + spacing.xs}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      {...sheetProps}
    />
  );
}

const styles = StyleSheet.create({
  background: { ...surfaces.bottomPanel, pointerEvents: 'none' },
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    height: SHEET_HANDLE_HEIGHT,
  },
  grip: {
    width: GRIP_WIDTH,
    height: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.tick,
  },
});
