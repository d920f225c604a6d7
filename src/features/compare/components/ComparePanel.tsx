import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../shared/components/AppText';
import { colors, spacing, surfaces } from '../../../shared/theme';

/** Of the window's height. Taller content scrolls, so the map stays visible. */
const MAX_HEIGHT_RATIO = 0.72;

interface ComparePanelProps {
  title: string;
  subtitle: string;
  /** Spans the panel's full width. */
  children: ReactNode;
  footer: ReactNode;
  onHeightChange(height: number): void;
}

export function ComparePanel({
  title,
  subtitle,
  children,
  footer,
  onHeightChange,
}: ComparePanelProps) {
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  return (
    <View
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
      style={[
        surfaces.bottomPanel,
        { maxHeight, paddingBottom: insets.bottom + spacing.md },
      ]}
    >
      <ScrollView bounces={false}>
        <View style={styles.header}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {subtitle}
          </AppText>
        </View>
        {children}
      </ScrollView>
      <View style={styles.footer}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  footer: { paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});
