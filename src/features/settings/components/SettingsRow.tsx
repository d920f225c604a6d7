import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { joinDetails } from '../../../shared/format/createFormatter';
import type { IconName } from '../../../shared/icons';
import { colors, iconSizes, sizes, spacing } from '../../../shared/theme';

interface SettingsRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  iconColor?: string;
  /** Makes the whole row a button, or a link that leaves the app. */
  onPress?(): void;
  isExternalLink?: boolean;
  /** Makes the row a switch with this state. */
  isOn?: boolean;
}

export function SettingsRow({
  title,
  detail,
  icon,
  iconColor,
  onPress,
  isExternalLink,
  isOn,
}: SettingsRowProps) {
  const content = (
    <>
      {icon && <Icon name={icon} color={iconColor} />}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        {detail !== undefined && (
          <AppText variant="caption" color={colors.textSecondary}>
            {detail}
          </AppText>
        )}
      </View>
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  if (isOn !== undefined) {
    return (
      <Touchable
        role="switch"
        aria-checked={isOn}
        label={title}
        onPress={onPress}
        style={styles.row}
      >
        {content}
        <Icon
          name={isOn ? 'toggle-switch' : 'toggle-switch-off-outline'}
          size={iconSizes.xxl}
          color={isOn ? colors.accent : colors.textSecondary}
        />
      </Touchable>
    );
  }
  return (
    <Touchable
      role={isExternalLink ? 'link' : 'button'}
      label={joinDetails(title, detail)}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      <Icon
        name={isExternalLink ? 'open-in-new' : 'chevron-right'}
        size={iconSizes.md}
        color={colors.textSecondary}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.drivingTouchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
