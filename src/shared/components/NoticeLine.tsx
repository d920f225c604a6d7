import { StyleSheet, View } from 'react-native';
import type { IconName } from '../icons';
import { iconSizes, levelColors, spacing } from '../theme';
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
  return (
    <View style={styles.line}>
      <Icon name={icon} size={iconSizes.sm} color={color} />
      <AppText variant="caption" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
});
