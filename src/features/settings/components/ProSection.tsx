import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NoticeLine } from '../../../shared/components/NoticeLine';
import { colors } from '../../../shared/theme';
import { useAppStore } from '../../../store/StoresProvider';
import { SettingsCard } from './SettingsCard';
import { SettingsRow } from './SettingsRow';
import { SettingsSection } from './SettingsSection';

export function ProSection() {
  const { t } = useTranslation();
  const isPro = useAppStore('settings', state => state.isPro);
  const {
    isRestoring,
    restoreResult,
    purchaseStatus,
    openPurchaseSheet,
    restorePurchase,
  } = useAppStore('billing', state => state);
  return (
    <SettingsSection title={t('billing.title')}>
      <SettingsCard>
        <SettingsRow
          icon="crown"
          iconColor={colors.pro}
          title={t(isPro ? 'settings.pro.active' : 'settings.pro.get')}
          detail={t('settings.pro.detail')}
          onPress={isPro ? undefined : openPurchaseSheet}
        />
        {!isPro && (
          <SettingsRow
            icon="restore"
            title={t(
              isRestoring ? 'settings.pro.restoring' : 'billing.restore',
            )}
            onPress={restorePurchase}
          />
        )}
      </SettingsCard>
      {purchaseStatus === 'pending' && (
        <NoticeLine icon="timer-sand" text={t('billing.pending')} />
      )}
      {restoreResult && (
        <View role="status" aria-live="polite">
          <NoticeLine
            icon="information-outline"
            text={t(`billing.restoreResult.${restoreResult}`)}
          />
        </View>
      )}
    </SettingsSection>
  );
}
