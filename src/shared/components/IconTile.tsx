import { StyleSheet, View } from 'react-native';
import type { IconName } from '../icons';
import { colors, radii, sizes } from '../theme';
import { Icon } from './Icon';

const ICON_TO_TILE_RATIO = 0.6;

interface IconTileProps {
  icon: IconName;
  color?: string;
  backgroundColor?: string;
  size?: number;
}

export function IconTile({
  icon,
  color = colors.accent,
  backgroundColor = colors.accentTint,
  size = sizes.iconTile,
}: IconTileProps) {
  return (
    <View style={[styles.tile, { backgroundColor, width: size, height: size }]}>
      <Icon name={icon} color={color} size={size * ICON_TO_TILE_RATIO} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
  },
});
