import { StyleSheet, View } from 'react-native';
import type { ForecastSummary } from '../../../../domain/forecast/routeForecast';
import type { DataState } from '../../../../domain/forecast/types';
import { Chip } from '../../../../shared/components/Chip';
import { NoticeLine } from '../../../../shared/components/NoticeLine';
import { SummaryNotices } from '../../../../shared/components/SummaryNotices';
import { describeOffline } from '../../../../shared/format/summaryTexts';
import { useFormatter } from '../../../../shared/hooks/useFormatter';
import { useNow } from '../../../../shared/hooks/useNow';
import { useWeatherRetry } from '../../../../shared/hooks/useWeatherRetry';
import { colors, levelColors, spacing } from '../../../../shared/theme';
import { useAppStore } from '../../../../store/StoresProvider';
import { MISSING_DATA_ICONS } from '../../missingDataIcons';

interface ForecastNoticesProps {
  summary: ForecastSummary;
  ignoresVehicleLimits: boolean;
}

/** Everything that the forecast lacks, and why. */
export function ForecastNotices({
  summary,
  ignoresVehicleLimits,
}: ForecastNoticesProps) {
  const format = useFormatter();
  const { t } = format;
  const now = useNow();
  const retryWeather = useWeatherRetry();
  const isOnline = useAppStore('device', state => state.isOnline);
  const canRetry =
    isOnline &&
    (summary.dataStates.includes('unavailable') ||
      summary.alertCheckState === 'notChecked');

  function renderMissingData(state: Exclude<DataState, 'ok' | 'loading'>) {
    return (
      summary.dataStates.includes(state) && (
        <NoticeLine
          icon={MISSING_DATA_ICONS[state]}
          color={colors.text}
          text={t(`weather.dataState.${state}`)}
        />
      )
    );
  }

  return (
    <View style={styles.row}>
      <View aria-live="polite" style={styles.lines}>
        {isOnline ? (
          renderMissingData('unavailable')
        ) : (
          <NoticeLine
            icon="wifi-off"
            color={colors.text}
            text={describeOffline(format, summary, now)}
          />
        )}
        {renderMissingData('outOfCoverage')}
        {renderMissingData('outOfRange')}
        <SummaryNotices summary={summary} />
        {ignoresVehicleLimits && (
          <NoticeLine
            icon="truck-alert-outline"
            color={levelColors.caution.text}
            text={t('planner.ignoresVehicleLimits')}
          />
        )}
      </View>
      {canRetry && <Chip text={t('common.tryAgain')} onPress={retryWeather} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  lines: { flex: 1, gap: spacing.xxs },
});
