import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Screen, screenStyles } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { useExternalApps } from '../../../shared/hooks/useExternalApps';
import { colors } from '../../../shared/theme';
import { useServices } from '../../../store/StoresProvider';
import { SettingsCard } from '../components/SettingsCard';
import { SettingsRow } from '../components/SettingsRow';
import { SettingsSection } from '../components/SettingsSection';

const DATA_CREDITS = [
  { key: 'openMeteo', url: 'https://open-meteo.com/' },
  { key: 'nws', url: 'https://www.weather.gov/' },
  { key: 'eccc', url: 'https://weather.gc.ca/' },
  { key: 'osm', url: 'https://www.openstreetmap.org/copyright' },
  { key: 'openMapTiles', url: 'https://openmaptiles.org/' },
  { key: 'outlines', url: 'https://www.naturalearthdata.com/' },
  { key: 'fixMap', url: 'https://www.openstreetmap.org/fixthemap' },
] as const;

export function CreditsScreen() {
  const { t } = useTranslation();
  const { radarSources } = useServices();
  const { openUrl } = useExternalApps();
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('settings.credits.title')}
          subtitle={t('settings.credits.link')}
        />
      }
    >
      <ScrollView contentContainerStyle={screenStyles.content}>
        <SettingsSection title={t('settings.credits.data')}>
          <SettingsCard>
            {DATA_CREDITS.map(({ key, url }) => (
              <SettingsRow
                key={key}
                isExternalLink
                title={t(`settings.credits.${key}`)}
                detail={t(`settings.credits.${key}Detail`)}
                onPress={() => openUrl(url)}
              />
            ))}
          </SettingsCard>
        </SettingsSection>
        <SettingsSection title={t('settings.credits.radar')}>
          <SettingsCard>
            {radarSources.map(({ id, name, credit }) => (
              <SettingsRow
                key={id}
                isExternalLink
                title={name}
                detail={credit.text}
                onPress={() => openUrl(credit.url)}
              />
            ))}
          </SettingsCard>
        </SettingsSection>
        <SettingsSection title={t('settings.credits.software')}>
          <AppText variant="caption" color={colors.textSecondary}>
            {t('settings.credits.softwareDetail')}
          </AppText>
        </SettingsSection>
      </ScrollView>
    </Screen>
  );
}
