import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { VehicleType } from '../../../domain/settings/types';
import { Button } from '../../../shared/components/Button';
import { NoticeLine } from '../../../shared/components/NoticeLine';
import { UnitPickers } from '../../../shared/components/UnitPickers';
import { VehiclePicker } from '../../../shared/components/VehiclePicker';
import { useBackButton } from '../../../shared/hooks/useBackButton';
import { useAppStore } from '../../../store/StoresProvider';
import { LocationStep } from '../components/LocationStep';
import { OnboardingStep } from '../components/OnboardingStep';
import { UnitExample } from '../components/UnitExample';

export function OnboardingScreen() {
  const { t } = useTranslation();
  const updateSettings = useAppStore('settings', state => state.updateSettings);
  const [step, setStep] = useState(1);
  const [vehicleType, setVehicleType] = useState<VehicleType | null>(null);
  const goBack = () => setStep(step - 1);
  const goForward = () => setStep(step + 1);
  useBackButton(step > 1, goBack);

  if (step === 1 || vehicleType === null) {
    return (
      <OnboardingStep
        step={1}
        title={t('onboarding.vehicle.title')}
        message={t('onboarding.vehicle.message')}
        buttons={
          <Button
            label={t('common.continue')}
            disabled={vehicleType === null}
            onPress={goForward}
          />
        }
      >
        <VehiclePicker value={vehicleType} onChange={setVehicleType} />
      </OnboardingStep>
    );
  }
  if (step === 2) {
    return (
      <OnboardingStep
        step={2}
        title={t('onboarding.units.title')}
        message={t('onboarding.units.message')}
        buttons={
          <>
            <Button label={t('common.continue')} onPress={goForward} />
            <Button variant="quiet" label={t('common.back')} onPress={goBack} />
          </>
        }
      >
        <UnitPickers />
        <UnitExample />
        <NoticeLine icon="information-outline" text={t('common.disclaimer')} />
      </OnboardingStep>
    );
  }
  return (
    <LocationStep
      onDone={() => updateSettings({ vehicleType, onboarded: true })}
    />
  );
}
