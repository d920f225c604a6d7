import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import type { IconName } from '../icons';
import {
  colors,
  iconSizes,
  levelColors,
  radii,
  sizes,
  spacing,
  surfaces,
} from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: colors.onAccent,
  outlined: colors.accent,
  destructive: levelColors.danger.text,
  link: colors.accent,
  quiet: colors.textSecondary,
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner in place of the icon, and ignores presses. */
  isBusy?: boolean;
  /** The touch target for use while driving. */
  isLarge?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled = false,
  isBusy = false,
  isLarge = false,
  style,
}: ButtonProps) {
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      label={label}
      onPress={isBusy ? undefined : onPress}
      disabled={disabled}
      aria-busy={isBusy}
      style={[styles.button, styles[variant], isLarge && styles.large, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {icon && !isBusy && (
        <Icon name={icon} size={iconSizes.md} color={color} />
      )}
      <AppText variant="button" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  large: { minHeight: sizes.drivingTouchTarget },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.accent, ...surfaces.glow },
  outlined: { borderColor: colors.panelOutline, borderWidth: sizes.outline },
  destructive: {
    borderColor: levelColors.danger.solid,
    borderWidth: sizes.outline,
  },
  link: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
  quiet: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
});
