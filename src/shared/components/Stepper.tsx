import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { RoundButton } from './RoundButton';

const MIN_VALUE_WIDTH = 64;

export interface StepperProps {
  /** Completes the buttons' names: "Increase lead time". */
  name: string;
  /** The allowed values in ascending order. */
  values: number[];
  value: number;
  valueText: string;
  /** Aligns the buttons of stacked steppers. */
  minValueWidth?: number;
  onChange(value: number): void;
}

export function Stepper({
  name,
  values,
  value,
  valueText,
  minValueWidth = MIN_VALUE_WIDTH,
  onChange,
}: StepperProps) {
  const { t } = useTranslation();
  const lower = values.filter(candidate => candidate < value).at(-1);
  const higher = values.find(candidate => candidate > value);
  return (
    <View style={styles.stepper}>
      <RoundButton
        label={t('common.decrease', { name })}
        icon="minus"
        disabled={lower === undefined}
        onPress={() => onChange(lower ?? value)}
      />
      <AppText
        aria-live="polite"
        variant="heading"
        style={[styles.value, { minWidth: minValueWidth }]}
      >
        {valueText}
      </AppText>
      <RoundButton
        label={t('common.increase', { name })}
        icon="plus"
        disabled={higher === undefined}
        onPress={() => onChange(higher ?? value)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  value: { textAlign: 'center' },
});
