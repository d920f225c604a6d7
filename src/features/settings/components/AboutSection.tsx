import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { NoticeLine } from '../../../shared/components/NoticeLine';
import { levelColors } from '../../../shared/theme';
import { deleteStoredData } from '../../../store/storedData';
import { useStores } from '../../../store/StoresProvider';
import { SettingsCard } from './SettingsCard';
import { SettingsRow } from './SettingsRow';
import { SettingsSection } from './SettingsSection';

export function AboutSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stores = useStores();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteAllData() {
    setIsConfirming(false);
    deleteStoredData(stores);
  }

  return (
    <SettingsSection title={t('settings.about')}>
      <SettingsCard>
        <SettingsRow
          icon="shield-lock-outline"
          title={t('settings.privacy.link')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <SettingsRow
          icon="book-open-outline"
          title={t('settings.credits.link')}
          onPress={() => navigation.navigate('Credits')}
        />
        <SettingsRow
          icon="trash-can-outline"
          iconColor={levelColors.danger.text}
          title={t('settings.deleteAll.action')}
          onPress={() => setIsConfirming(true)}
        />
      </SettingsCard>
      <NoticeLine icon="information-outline" text={t('common.disclaimer')} />
      {isConfirming && (
        <ConfirmDialog
          title={t('settings.deleteAll.title')}
          message={t('settings.deleteAll.message')}
          confirmLabel={t('settings.deleteAll.confirm')}
          onConfirm={deleteAllData}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </SettingsSection>
  );
}
