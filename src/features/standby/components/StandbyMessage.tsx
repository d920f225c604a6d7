import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import type { IconName } from '../../../shared/icons';
import { iconSizes, spacing, surfaces } from '../../../shared/theme';
import type { StandbyPalette } from '../../../shared/theme/standby';

interface StandbyMessageProps {
  icon: IconName;
  title: string;
  message: string;
  palette: StandbyPalette;
  action?: ReactNode;
}

/** Says why the weather or the route is missing. */
export function StandbyMessage({
  icon,
  title,
  message,
  palette,
  action,
}: StandbyMessageProps) {
  return (
    <View style={[styles.card, { backgroundColor: palette.card }]}>
      <Icon name={icon} size={iconSizes.xl} color={palette.secondary} />
      <View style={styles.texts}>
        <AppText variant="heading" color={palette.text}>
          {title}
        </AppText>
        <AppText variant="caption" color={palette.secondary}>
          {message}
        </AppText>
        {action && <View style={styles.action}>{action}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...surfaces.card,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.lg,
  },
  texts: { flexShrink: 1, gap: spacing.xxs },
  // Cancels a link button's padding, so that its label aligns with the texts.
  action: {
    alignItems: 'flex-start',
    marginLeft: -spacing.sm,
    marginBottom: -spacing.md,
  },
});
