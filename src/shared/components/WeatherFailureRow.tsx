import { StyleSheet, View } from 'react-native';
import type { ForecastSummary } from '../../domain/forecast/routeForecast';
import { useAppStore } from '../../store/StoresProvider';
import { describeOffline } from '../format/summaryTexts';
import { useFormatter } from '../hooks/useFormatter';
import { useNow } from '../hooks/useNow';
import { useWeatherRetry } from '../hooks/useWeatherRetry';
import { spacing } from '../theme';
import { Button } from './Button';
import { NoticeLine } from './NoticeLine';

interface WeatherFailureRowProps {
  /** At least one. */
  summaries: ForecastSummary[];
}

/** Says why the summaries lack live data and offers a retry. Empty when nothing failed. */
export function WeatherFailureRow({ summaries }: WeatherFailureRowProps) {
  const format = useFormatter();
  const now = useNow();
  const isOnline = useAppStore('device', state => state.isOnline);
  const retryWeather = useWeatherRetry();
  const { t } = format;

  if (!isOnline) {
    const text = describeOffline(format, summaries[0], now);
    return <NoticeLine icon="wifi-off" text={text} />;
  }
  const hasFailedForecast = summaries.some(({ dataStates }) =>
    dataStates.includes('unavailable'),
  );
  const hasFailedAlerts = summaries.some(
    ({ alertCheckState }) => alertCheckState === 'notChecked',
  );
  if (!hasFailedForecast && !hasFailedAlerts) {
    return null;
  }
  return (
    <View role="alert" style={styles.row}>
      <View style={styles.notice}>
        <NoticeLine
          icon="cloud-alert-outline"
          text={t(
            hasFailedForecast
              ? 'weather.dataState.unavailable'
              : 'weather.alertCheck.notChecked',
          )}
        />
      </View>
      <Button
        variant="link"
        label={t('common.tryAgain')}
        onPress={retryWeather}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  notice: { flex: 1 },
});
