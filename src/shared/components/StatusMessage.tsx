import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../icons';
import { colors, levelColors, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

interface StatusMessageProps {
  icon: IconName;
  title: string;
  message: string;
  /** `unknown` for a failure or missing data. */
  tone?: 'none' | 'unknown';
  /** The buttons for the next step. */
  children?: ReactNode;
}

/** An empty or failed state, centred in the space it is given. */
export function StatusMessage({
  icon,
  title,
  message,
  tone = 'unknown',
  children,
}: StatusMessageProps) {
  const { text, tint } = levelColors[tone];
  return (
    <View style={styles.container}>
      <IconTile
        icon={icon}
        color={text}
        backgroundColor={tint}
        size={sizes.drivingTouchTarget}
      />
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" style={styles.centered}>
          {title}
        </AppText>
        <AppText color={colors.textSecondary} style={styles.centered}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  texts: { gap: spacing.xs, maxWidth: sizes.maxContentWidth },
  centered: { textAlign: 'center' },
});
