import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LEVEL_BY_SEVERITY } from '../../../../domain/alert/effect';
import type { RouteForecast } from '../../../../domain/forecast/routeForecast';
import { AppText } from '../../../../shared/components/AppText';
import { Button } from '../../../../shared/components/Button';
import { LevelBadge } from '../../../../shared/components/LevelBadge';
import { NoticeLine } from '../../../../shared/components/NoticeLine';
import { Sheet } from '../../../../shared/components/Sheet';
import { StatusMessage } from '../../../../shared/components/StatusMessage';
import { joinDetails } from '../../../../shared/format/createFormatter';
import {
  getHazardName,
  getPointName,
} from '../../../../shared/format/hazardTexts';
import { describeOffline } from '../../../../shared/format/summaryTexts';
import { useFormatter } from '../../../../shared/hooks/useFormatter';
import { useNow } from '../../../../shared/hooks/useNow';
import { HAZARD_ICONS } from '../../../../shared/icons';
import { colors, spacing } from '../../../../shared/theme';
import { useAppStore } from '../../../../store/StoresProvider';
import { MISSING_DATA_ICONS } from '../../missingDataIcons';
import { IconButton } from '../IconButton';
import { BubbleMeasurements } from './BubbleMeasurements';

interface BubbleSheetProps {
  forecast: RouteForecast;
  index: number;
  height: number;
  onSelect(index: number): void;
  onClose(): void;
}

/** The weather at one bubble, or why there is none. */
export function BubbleSheet({
  forecast: { bubbles, summary },
  index,
  height,
  onSelect,
  onClose,
}: BubbleSheetProps) {
  const format = useFormatter();
  const { t } = format;
  const now = useNow();
  const insets = useSafeAreaInsets();
  const isOnline = useAppStore('device', state => state.isOnline);
  const retryForecasts = useAppStore(
    'forecasts',
    state => state.retryForecasts,
  );
  const snapPoints = useMemo(() => [height, '100%'], [height]);
  const bubble = bubbles[index];
  const { dataState, displayLevel } = bubble;
  // Crosswind and ice have cards of their own.
  const causes = [
    ...bubble.risks
      .filter(risk => risk.kind !== 'crosswind' && risk.kind !== 'ice')
      .map(risk => ({
        level: risk.level,
        text: getHazardName(format, risk),
        icon: HAZARD_ICONS[risk.kind],
      })),
    ...bubble.alerts.map(alert => ({
      level: LEVEL_BY_SEVERITY[alert.severity],
      text: alert.event,
      icon: HAZARD_ICONS.alert,
    })),
  ];
  const isIncomplete = dataState === 'ok' && !bubble.isComplete;

  return (
    <Sheet snapPoints={snapPoints} enablePanDownToClose onClose={onClose}>
      <View style={styles.header}>
        <View aria-live="polite" style={styles.texts}>
          <AppText role="heading" variant="title">
            {format.formatEta(bubble, bubbles[0])}
          </AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {joinDetails(getPointName(format, bubble), bubble.roadName)}
          </AppText>
        </View>
        <IconButton
          label={t('planner.detail.previous')}
          icon="arrow-left"
          color={colors.accent}
          disabled={index === 0}
          onPress={() => onSelect(index - 1)}
        />
        <IconButton
          label={t('planner.detail.next')}
          icon="arrow-right"
          color={colors.accent}
          disabled={index === bubbles.length - 1}
          onPress={() => onSelect(index + 1)}
        />
        <IconButton label={t('common.close')} icon="close" onPress={onClose} />
      </View>
      <BottomSheetScrollView>
        <View
          style={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          <View style={styles.badges}>
            <LevelBadge
              level={displayLevel}
              text={t(
                isIncomplete && displayLevel === 'unknown'
                  ? 'weather.incomplete'
                  : `weather.level.${displayLevel}`,
              )}
            />
            {causes.map((cause, causeIndex) => (
              <LevelBadge key={causeIndex} {...cause} />
            ))}
          </View>
          {!isOnline && (
            <NoticeLine
              icon="wifi-off"
              text={describeOffline(
                format,
                { ...summary, fetchedAt: bubble.fetchedAt },
                now,
              )}
            />
          )}
          {isIncomplete && displayLevel !== 'unknown' && (
            <NoticeLine text={t('weather.incompleteForecast')} />
          )}
          {summary.alertCheckState !== 'checked' && (
            <NoticeLine
              text={t(`weather.alertCheck.${summary.alertCheckState}`)}
            />
          )}
          {dataState === 'ok' ? (
            <BubbleMeasurements bubble={bubble} />
          ) : (
            <StatusMessage
              icon={MISSING_DATA_ICONS[dataState]}
              title={t(`weather.dataState.${dataState}`)}
              message={t(`planner.detail.missing.${dataState}`)}
            >
              {dataState === 'unavailable' && isOnline && (
                <Button
                  variant="outlined"
                  label={t('common.tryAgain')}
                  onPress={retryForecasts}
                />
              )}
            </StatusMessage>
          )}
        </View>
      </BottomSheetScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingBottom: spacing.sm,
  },
  texts: { flex: 1 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
