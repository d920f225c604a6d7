import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { IconName } from '../icons';
import {
  iconSizes,
  levelColors,
  MAX_FONT_SCALE,
  spacing,
  typography,
} from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface NoticeLineProps {
  text: string;
  icon?: IconName;
  color?: string;
}

export function NoticeLine({
  text,
  icon = 'alert-circle-outline',
  color = levelColors.unknown.text,
}: NoticeLineProps) {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const lineHeight = typography.caption.lineHeight * fontScale;
  return (
    <View style={styles.line}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon name={icon} size={iconSizes.sm} color={color} />
      </View>
      <AppText variant="caption" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.sm },
  icon: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
