import { StyleSheet } from 'react-native';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import type { IconName } from '../../../shared/icons';
import { colors, sizes } from '../../../shared/theme';

interface IconButtonProps {
  /** The accessible name. */
  label: string;
  icon: IconName;
  color?: string;
  disabled?: boolean;
  onPress(): void;
}

/** An icon without a frame, for use inside a card or a panel. */
export function IconButton({
  icon,
  color = colors.textSecondary,
  ...touchableProps
}: IconButtonProps) {
  return (
    <Touchable style={styles.button} {...touchableProps}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
});
