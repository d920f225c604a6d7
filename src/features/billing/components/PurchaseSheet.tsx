import { BottomSheetView } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import {
  Modal,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {
  GestureHandlerRootView,
  ScrollView,
} from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Sheet, SHEET_HANDLE_HEIGHT } from '../../../shared/components/Sheet';
import { colors, sizes, spacing, surfaces } from '../../../shared/theme';
import { useAppStore } from '../../../store/StoresProvider';
import { ProBenefits } from './ProBenefits';
import { PurchaseControls } from './PurchaseControls';

/** The `Modal` confines screen readers to the sheet, and handles Android's back button. */
export function PurchaseSheet() {
  const { t } = useTranslation();
  const isOpen = useAppStore('billing', state => state.isSheetOpen);
  const closeSheet = useAppStore('billing', state => state.closePurchaseSheet);
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isOpen}
      aria-label={t('billing.title')}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={closeSheet}
    >
      <GestureHandlerRootView style={styles.root}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={closeSheet}
          style={styles.backdrop}
        />
        <Sheet enableDynamicSizing enablePanDownToClose onClose={closeSheet}>
          <BottomSheetView>
            <View
              style={[
                styles.content,
                {
                  maxHeight:
                    height - insets.top - spacing.sm - SHEET_HANDLE_HEIGHT,
                  paddingBottom: insets.bottom + spacing.xs,
                },
              ]}
            >
              <ScrollView bounces={false} tabIndex={0}>
                <ProBenefits />
              </ScrollView>
              <PurchaseControls />
            </View>
          </BottomSheetView>
        </Sheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  backdrop: {
    ...surfaces.noFocusRing,
    flex: 1,
    backgroundColor: colors.scrim,
  },
  content: {
    alignSelf: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.lg,
  },
});
