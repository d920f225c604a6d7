import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import type { DisplayLevel } from '../../domain/hazard/types';
import { useLevelTransition } from '../hooks/useLevelTransition';
import { type IconName, LEVEL_ICONS } from '../icons';
import { iconSizes, levelColors, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface LevelBadgeProps {
  level: DisplayLevel;
  text: string;
  icon?: IconName;
}

/** A level as colour, icon and word. */
export function LevelBadge({
  level,
  text,
  icon = LEVEL_ICONS[level],
}: LevelBadgeProps) {
  const { tint, text: color } = levelColors[level];
  const transition = useLevelTransition();
  return (
    <Animated.View
      style={[styles.badge, transition, { backgroundColor: tint }]}
    >
      <Icon name={icon} size={iconSizes.sm} color={color} />
      <AppText variant="captionStrong" color={color}>
        {text}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
