import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing, surfaces } from '../theme';
import { AppText } from './AppText';

interface DialogProps {
  title: string;
  /** Called by Android's back button. */
  onDismiss(): void;
  children: ReactNode;
}

/** Shown for as long as it is mounted. */
export function Dialog({ title, onDismiss, children }: DialogProps) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          style={{ marginTop: insets.top, marginBottom: insets.bottom }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {/* Takes the initial focus, so that Enter cannot trigger the first button. */}
          <View tabIndex={-1} style={styles.dialog}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
  },
  dialog: {
    ...surfaces.panel,
    ...surfaces.noFocusRing,
    gap: spacing.md,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    padding: spacing.xl,
    borderRadius: radii.lg,
  },
});
