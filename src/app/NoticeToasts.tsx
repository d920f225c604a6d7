import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Banner } from '../shared/components/Banner';
import { sizes, spacing } from '../shared/theme';
import { useAppStore } from '../store/StoresProvider';

const VISIBLE_MS = 5000;
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

const TOAST_CONFIG: ToastConfig = {
  info: ({ text1 }) =>
    text1 && (
      <View style={styles.toast}>
        <Banner level="none" icon="information" text={text1} />
      </View>
    ),
  error: ({ text1 }) =>
    text1 && (
      <View style={styles.toast}>
        <Banner level="danger" icon="alert-circle" text={text1} />
      </View>
    ),
};

export function NoticeToasts() {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const notice = useAppStore('notices', state => state.notice);
  useEffect(() => {
    if (notice) {
      Toast.show({ type: notice.tone, text1: notice.text });
      AccessibilityInfo.announceForAccessibility(notice.text);
    }
  }, [notice]);
  return (
    <Toast
      config={TOAST_CONFIG}
      type="info"
      // Below the row of buttons at the top of a screen.
      topOffset={insets.top + sizes.touchTarget + spacing.xl}
      visibilityTime={VISIBLE_MS}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.lg,
  },
});
