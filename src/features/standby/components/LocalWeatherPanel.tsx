import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Skeleton } from '../../../shared/components/Skeleton';
import { useExternalApps } from '../../../shared/hooks/useExternalApps';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { spacing, typography } from '../../../shared/theme';
import {
  type StandbyPalette,
  standbySizes,
} from '../../../shared/theme/standby';
import { useAppStore } from '../../../store/StoresProvider';
import type { LocalWeather } from '../hooks/useLocalWeather';
import { CurrentConditions } from './CurrentConditions';
import { StandbyMessage } from './StandbyMessage';

interface LocalWeatherPanelProps {
  weather: LocalWeather;
  palette: StandbyPalette;
}

function AllowLocationButton() {
  const { t } = useFormatter();
  const { openSystemSettings } = useExternalApps();
  const { permission, requestPermission } = useAppStore(
    'location',
    state => state,
  );
  // The system shows its prompt only until the user has denied it.
  return permission === 'denied' ? (
    <Button
      variant="link"
      label={t('common.openSystemSettings')}
      onPress={openSystemSettings}
    />
  ) : (
    <Button
      variant="link"
      label={t('standby.locationOff.action')}
      onPress={requestPermission}
    />
  );
}

function LoadingConditions() {
  const { t } = useFormatter();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('weather.dataState.loading')}
      style={styles.loading}
    >
      <Skeleton height={standbySizes.skyIcon} width="45%" />
      <Skeleton height={typography.body.lineHeight} width="70%" />
    </View>
  );
}

export function LocalWeatherPanel({
  weather,
  palette,
}: LocalWeatherPanelProps) {
  const { t } = useFormatter();
  const isOnline = useAppStore('device', state => state.isOnline);
  if (weather.status === 'locating') {
    return <LoadingConditions />;
  }
  if (weather.status !== 'located') {
    return (
      <StandbyMessage
        icon="map-marker-off-outline"
        title={t(`standby.${weather.status}.title`)}
        message={t(`standby.${weather.status}.message`)}
        palette={palette}
        action={weather.status === 'locationOff' && <AllowLocationButton />}
      />
    );
  }

  const { conditions, townName } = weather;
  const { dataState } = conditions;
  const placeName = townName ?? t('standby.here');
  if (dataState === 'loading') {
    return <LoadingConditions />;
  }
  if (dataState === 'ok') {
    return (
      <CurrentConditions
        placeName={placeName}
        conditions={conditions}
        palette={palette}
      />
    );
  }
  const retryText = t(isOnline ? 'standby.retrying' : 'standby.offline');
  return (
    <StandbyMessage
      icon="cloud-question-outline"
      title={t(`weather.dataState.${dataState}`)}
      message={dataState === 'unavailable' ? retryText : placeName}
      palette={palette}
    />
  );
}

const styles = StyleSheet.create({
  loading: { alignItems: 'center', gap: spacing.xs },
});
