import { StyleSheet, View } from 'react-native';
import type { IconName } from '../icons';
import { colors, iconSizes, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const CHIP_HEIGHT = 36;

interface ChipProps {
  text: string;
  onPress(): void;
  /** The accessible name, when `text` is not enough. */
  label?: string;
  icon?: IconName;
  iconColor?: string;
  disabled?: boolean;
}

/** A small button. Its touch target is taller than its visible shape. */
export function Chip({
  text,
  onPress,
  label = text,
  icon,
  iconColor,
  disabled,
}: ChipProps) {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled}
      style={styles.target}
    >
      <View style={styles.chip}>
        {icon && <Icon name={icon} size={iconSizes.sm} color={iconColor} />}
        <AppText variant="captionStrong">{text}</AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
});
