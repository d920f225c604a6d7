import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import type { IconName } from '../icons';
import { colors, iconSizes } from '../theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the text or control beside it carries the accessible name. */
export function Icon({
  name,
  size = iconSizes.lg,
  color = colors.accent,
}: IconProps) {
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={color} />
  );
}
