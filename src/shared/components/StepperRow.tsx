import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, spacing } from '../theme';
import { AppText } from './AppText';
import { Stepper, type StepperProps } from './Stepper';

/** With less room for its texts, the row puts the stepper on a line of its own. */
const MIN_TEXTS_WIDTH = 72;

interface StepperRowProps extends StepperProps {
  title: string;
  detail?: string;
}

/** A row of a card. */
export function StepperRow({
  title,
  detail,
  ...stepperProps
}: StepperRowProps) {
  const minWidth = MIN_TEXTS_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      <View style={[styles.texts, { minWidth }]}>
        <AppText variant="bodyStrong">{title}</AppText>
        {detail !== undefined && (
          <AppText variant="caption" color={colors.textSecondary}>
            {detail}
          </AppText>
        )}
      </View>
      <Stepper {...stepperProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
