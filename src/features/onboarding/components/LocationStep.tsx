import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { FeatureRow } from '../../../shared/components/FeatureRow';
import { RouteIllustration } from '../../../shared/components/RouteIllustration';
import { useIsWindowTall } from '../../../shared/hooks/useIsWindowTall';
import { spacing, surfaces } from '../../../shared/theme';
import { useAppStore } from '../../../store/StoresProvider';
import { OnboardingStep } from './OnboardingStep';

interface LocationStepProps {
  onDone(): void;
}

export function LocationStep({ onDone }: LocationStepProps) {
  const { t } = useTranslation();
  const requestPermission = useAppStore(
    'location',
    state => state.requestPermission,
  );
  const isTall = useIsWindowTall();
  const [isDenied, setIsDenied] = useState(false);

  async function askForLocation() {
    if ((await requestPermission()) === 'granted') {
      onDone();
    } else {
      setIsDenied(true);
    }
  }

  if (isDenied) {
    return (
      <OnboardingStep
        step={3}
        title={t('onboarding.denied.title')}
        message={t('onboarding.denied.message')}
        buttons={<Button label={t('common.continue')} onPress={onDone} />}
      >
        {isTall && <RouteIllustration />}
        <View style={styles.card}>
          <FeatureRow
            icon="magnify"
            title={t('onboarding.denied.start')}
            detail={t('onboarding.denied.startDetail')}
          />
          <FeatureRow
            icon="bell-off-outline"
            title={t('onboarding.denied.warnings')}
            detail={t('onboarding.denied.warningsDetail')}
          />
        </View>
      </OnboardingStep>
    );
  }
  return (
    <OnboardingStep
      step={3}
      title={t('onboarding.location.title')}
      message={t('onboarding.location.message')}
      buttons={
        <>
          <Button label={t('common.continue')} onPress={askForLocation} />
          <Button variant="quiet" label={t('common.notNow')} onPress={onDone} />
        </>
      }
    >
      {isTall && <RouteIllustration />}
      <View style={styles.card}>
        <FeatureRow
          icon="bell-ring-outline"
          title={t('onboarding.location.warnings')}
          detail={t('onboarding.location.warningsDetail')}
        />
        <FeatureRow
          icon="navigation-variant"
          title={t('onboarding.location.start')}
          detail={t('onboarding.location.startDetail')}
        />
        <FeatureRow
          icon="eye-off-outline"
          title={t('onboarding.location.privacy')}
          detail={t('onboarding.location.privacyDetail')}
        />
      </View>
    </OnboardingStep>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.card, gap: spacing.lg, padding: spacing.lg },
});
