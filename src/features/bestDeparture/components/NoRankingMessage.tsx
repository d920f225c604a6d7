import type { ForecastSummary } from '../../../domain/forecast/routeForecast';
import { Button } from '../../../shared/components/Button';
import { StatusMessage } from '../../../shared/components/StatusMessage';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useWeatherRetry } from '../../../shared/hooks/useWeatherRetry';
import { useAppStore } from '../../../store/StoresProvider';

interface NoRankingMessageProps {
  summary: ForecastSummary;
}

export function NoRankingMessage({ summary }: NoRankingMessageProps) {
  const { t } = useFormatter();
  const isOnline = useAppStore('device', state => state.isOnline);
  const retryWeather = useWeatherRetry();
  const isCovered = !summary.dataStates.includes('outOfCoverage');
  const dataState = isCovered ? 'unavailable' : 'outOfCoverage';
  return (
    <StatusMessage
      isFullScreen
      icon="cloud-off-outline"
      title={t(isOnline ? `weather.dataState.${dataState}` : 'weather.offline')}
      message={t(`bestDeparture.${isOnline ? 'noData' : 'noDataOffline'}`)}
    >
      {isOnline && isCovered && (
        <Button
          variant="outlined"
          label={t('common.tryAgain')}
          onPress={retryWeather}
        />
      )}
    </StatusMessage>
  );
}
