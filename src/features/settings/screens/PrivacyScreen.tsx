import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Screen, screenStyles } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { colors } from '../../../shared/theme';
import { SettingsCard } from '../components/SettingsCard';
import { SettingsRow } from '../components/SettingsRow';

const RECIPIENTS = [
  { key: 'forecast', icon: 'weather-partly-rainy' },
  { key: 'routing', icon: 'routes' },
  { key: 'search', icon: 'magnify' },
  { key: 'alerts', icon: 'alert-decagram-outline' },
  { key: 'maps', icon: 'map-outline' },
  { key: 'store', icon: 'crown-outline' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('settings.privacy.title')}
          subtitle={t('settings.privacy.link')}
        />
      }
    >
      <ScrollView tabIndex={0} contentContainerStyle={screenStyles.content}>
        <AppText color={colors.textSecondary}>
          {t('settings.privacy.summary')}
        </AppText>
        <SettingsCard>
          {RECIPIENTS.map(({ key, icon }) => (
            <SettingsRow
              key={key}
              icon={icon}
              title={t(`settings.privacy.${key}`)}
              detail={t(`settings.privacy.${key}Detail`)}
            />
          ))}
        </SettingsCard>
      </ScrollView>
    </Screen>
  );
}
