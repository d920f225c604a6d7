import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { NoticeLine } from '../../../shared/components/NoticeLine';
import { Screen, screenStyles } from '../../../shared/components/Screen';
import { colors, radii, spacing } from '../../../shared/theme';

const STEP_COUNT = 3;

interface OnboardingStepProps {
  /** From 1. */
  step: number;
  title: string;
  message: string;
  children: ReactNode;
  buttons: ReactNode;
}

export function OnboardingStep({
  step,
  title,
  message,
  children,
  buttons,
}: OnboardingStepProps) {
  const { t } = useTranslation();
  const progress = (
    <View
      accessible
      role="progressbar"
      aria-label={t('onboarding.progress', { step, count: STEP_COUNT })}
      style={styles.progress}
    >
      {range(STEP_COUNT).map(index => (
        <View
          key={index}
          style={[styles.segment, index < step && styles.reached]}
        />
      ))}
    </View>
  );
  return (
    <Screen header={progress} footer={buttons}>
      <ScrollView
        key={title}
        tabIndex={0}
        contentContainerStyle={screenStyles.content}
      >
        <AppText role="heading" variant="display">
          {title}
        </AppText>
        <AppText color={colors.textSecondary} style={styles.message}>
          {message}
        </AppText>
        {children}
        <View style={styles.promise}>
          <NoticeLine
            icon="shield-lock"
            text={t('onboarding.promise')}
            color={colors.textSecondary}
          />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.sm },
  segment: {
    flex: 1,
    height: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  reached: { backgroundColor: colors.accent },
  message: { marginBottom: spacing.sm },
  promise: { alignItems: 'center', marginTop: 'auto', paddingTop: spacing.sm },
});
