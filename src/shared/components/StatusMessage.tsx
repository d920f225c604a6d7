import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWindowTall } from '../hooks/useIsWindowTall';
import type { IconName } from '../icons';
import { colors, levelColors, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { StatusIllustration } from './RouteIllustration';

const MIN_BUTTON_WIDTH = 200;

interface StatusMessageProps {
  icon: IconName;
  title: string;
  message: string;
  /** `unknown` for a failure or missing data. */
  tone?: 'none' | 'unknown';
  /** The message is a screen's only content, and gets an illustration where that fits. */
  isFullScreen?: boolean;
  /** The buttons for the next step. */
  children?: ReactNode;
}

/** An empty or failed state, centred in the space it is given. */
export function StatusMessage({
  icon,
  title,
  message,
  tone = 'unknown',
  isFullScreen = false,
  children,
}: StatusMessageProps) {
  const { text, tint } = levelColors[tone];
  const isIllustrated = useIsWindowTall() && isFullScreen;
  return (
    <View style={styles.container}>
      {isIllustrated ? (
        <StatusIllustration icon={icon} level={tone} />
      ) : (
        <IconTile
          icon={icon}
          color={text}
          backgroundColor={tint}
          size={sizes.drivingTouchTarget}
        />
      )}
      <View style={styles.texts}>
        <AppText
          role="heading"
          variant={isIllustrated ? 'title' : 'heading'}
          style={styles.centered}
        >
          {title}
        </AppText>
        <AppText color={colors.textSecondary} style={styles.centered}>
          {message}
        </AppText>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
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
  texts: { gap: spacing.sm, maxWidth: sizes.maxContentWidth },
  actions: { gap: spacing.sm, minWidth: MIN_BUTTON_WIDTH },
  centered: { textAlign: 'center' },
});
