import { StyleSheet } from 'react-native';
import type { IconName } from '../icons';
import {
  colors,
  iconSizes,
  levelColors,
  radii,
  sizes,
  surfaces,
} from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface RoundButtonProps {
  /** The accessible name. */
  label: string;
  icon: IconName;
  onPress(): void;
  /** Makes the button a switch with this state. */
  isOn?: boolean;
  isLarge?: boolean;
  disabled?: boolean;
}

export function RoundButton({
  label,
  icon,
  onPress,
  isOn,
  isLarge,
  disabled,
}: RoundButtonProps) {
  return (
    <Touchable
      label={label}
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, isLarge && styles.large, isOn && styles.on]}
    >
      <Icon name={icon} size={isLarge ? iconSizes.xl : iconSizes.lg} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...surfaces.panel,
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
  },
  large: { width: sizes.drivingTouchTarget, height: sizes.drivingTouchTarget },
  on: {
    ...surfaces.glow,
    backgroundColor: levelColors.none.surface,
    borderColor: colors.accent,
  },
});
