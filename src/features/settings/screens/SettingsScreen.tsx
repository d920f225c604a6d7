import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Screen, screenStyles } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { UnitPickers } from '../../../shared/components/UnitPickers';
import { AboutSection } from '../components/AboutSection';
import { ProSection } from '../components/ProSection';
import { SettingsSection } from '../components/SettingsSection';
import { VehicleSection } from '../components/VehicleSection';
import { WarningSection } from '../components/WarningSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <ScrollView contentContainerStyle={screenStyles.content}>
        <VehicleSection />
        <SettingsSection title={t('settings.units')}>
          <UnitPickers />
        </SettingsSection>
        <WarningSection />
        <ProSection />
        <AboutSection />
      </ScrollView>
    </Screen>
  );
}
