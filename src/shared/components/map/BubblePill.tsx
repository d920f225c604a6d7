import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DisplayLevel } from '../../../domain/hazard/types';
import type { IconName } from '../../icons';
import {
  colors,
  iconSizes,
  levelColors,
  radii,
  sizes,
  spacing,
} from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

const POINTER_SIZE = 6;

interface BubblePillProps {
  level: DisplayLevel;
  icon: IconName;
  temperatureText: string | null;
  isSelected: boolean;
}

/** The label of a bubble on the map. Its pointer ends just above the route line. */
export const BubblePill = memo(
  ({ level, icon, temperatureText, isSelected }: BubblePillProps) => {
    const { solid } = levelColors[level];
    const isPlain = level === 'none' && !isSelected;
    const outlineColor = isPlain ? colors.tick : solid;
    const iconColor = isPlain ? colors.text : solid;
    return (
      <View style={styles.container}>
        <View
          style={[
            styles.pill,
            { borderColor: outlineColor },
            isSelected && { backgroundColor: solid },
          ]}
        >
          <Icon
            name={icon}
            size={iconSizes.sm}
            color={isSelected ? colors.onAccent : iconColor}
          />
          {temperatureText !== null && (
            <AppText
              variant="captionStrong"
              color={isSelected ? colors.onAccent : colors.text}
              allowFontScaling={false}
            >
              {temperatureText}
            </AppText>
          )}
        </View>
        <View style={[styles.pointer, { borderTopColor: outlineColor }]} />
      </View>
    );
  },
);

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingBottom: spacing.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: iconSizes.lg + spacing.xxs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: sizes.outline,
    backgroundColor: colors.panel,
  },
  pointer: {
    borderColor: colors.transparent,
    borderTopWidth: POINTER_SIZE,
    borderLeftWidth: POINTER_SIZE - 1,
    borderRightWidth: POINTER_SIZE - 1,
  },
});
