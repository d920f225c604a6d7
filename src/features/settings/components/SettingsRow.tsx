import type { ReactNode } from 'react';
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
  /** A control at the row's end. */
  children?: ReactNode;
}

export function SettingsRow({
  title,
  detail,
  icon,
  iconColor,
  onPress,
  isExternalLink,
  children,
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
      {children}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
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
