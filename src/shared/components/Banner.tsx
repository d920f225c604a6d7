import { StyleSheet, View } from 'react-native';
import type { DisplayLevel } from '../../domain/hazard/types';
import { type IconName, LEVEL_ICONS } from '../icons';
import {
  colors,
  iconSizes,
  levelColors,
  radii,
  sizes,
  spacing,
} from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface BannerProps {
  level: DisplayLevel;
  text: string;
  icon?: IconName;
  /** The text size and touch target for use while driving. */
  isLarge?: boolean;
  onPress?(): void;
}

/** One line over the map: an official alert, or something that is not working. */
export function Banner({
  level,
  text,
  icon = LEVEL_ICONS[level],
  isLarge,
  onPress,
}: BannerProps) {
  const { solid, surface } = levelColors[level];
  const style = [
    styles.banner,
    isLarge && styles.large,
    { backgroundColor: surface, borderColor: solid },
  ];
  const content = (
    <>
      <Icon name={icon} size={iconSizes.md} color={solid} />
      <AppText
        variant={isLarge ? 'bodyStrong' : 'captionStrong'}
        style={styles.text}
      >
        {text}
      </AppText>
      {onPress && (
        <Icon name="chevron-right" size={iconSizes.md} color={colors.text} />
      )}
    </>
  );
  return onPress ? (
    <Touchable label={text} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View role="alert" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: sizes.outline,
  },
  large: {
    minHeight: sizes.drivingTouchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
});
