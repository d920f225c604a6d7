import { StyleSheet, View } from 'react-native';
import type { AlertOnRoute } from '../../../domain/alert/alertsOnRoute';
import { LEVEL_BY_SEVERITY } from '../../../domain/alert/effect';
import type { SampledRoute } from '../../../domain/route/types';
import { AppText } from '../../../shared/components/AppText';
import { LevelBadge } from '../../../shared/components/LevelBadge';
import { NoticeLine } from '../../../shared/components/NoticeLine';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useNow } from '../../../shared/hooks/useNow';
import { colors, spacing } from '../../../shared/theme';
import { describePass, describeValidTimes } from '../alertTimes';

/** A road along the edge of an area can enter it dozens of times. */
const MAX_LISTED_PASS_COUNT = 3;

interface AlertSummaryProps {
  entry: AlertOnRoute;
  route: SampledRoute;
}

/** An alert's event, severity and valid times, and when the driver is in its area. */
export function AlertSummary({ entry, route }: AlertSummaryProps) {
  const format = useFormatter();
  const { t } = format;
  const now = useNow();
  const { alert, isInEffect, passes } = entry;
  const [firstPass] = passes;
  const { endM, endEta } = passes[passes.length - 1];
  const shownPasses =
    passes.length > MAX_LISTED_PASS_COUNT
      ? [{ ...firstPass, endM, endEta }]
      : passes;
  const endsBeforeEntry =
    isInEffect && alert.ends !== null && alert.ends < firstPass.startEta;

  return (
    <View style={styles.summary}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {alert.event}
        </AppText>
        <LevelBadge
          level={isInEffect ? LEVEL_BY_SEVERITY[alert.severity] : 'unknown'}
          icon={isInEffect ? undefined : 'clock-outline'}
          text={t(`alerts.severity.${alert.severity}`)}
        />
      </View>
      <NoticeLine
        icon="clock-outline"
        color={colors.textSecondary}
        text={describeValidTimes(format, entry, route, now)}
      />
      {shownPasses.map(pass => {
        const { timeText, rangeText } = describePass(format, pass, route, now);
        return (
          <View key={pass.startM}>
            <AppText variant={isInEffect ? 'bodyStrong' : 'body'}>
              {timeText}
            </AppText>
            <AppText variant="caption" color={colors.textSecondary}>
              {shownPasses === passes
                ? rangeText
                : t('alerts.inAndOut', { range: rangeText })}
            </AppText>
          </View>
        );
      })}
      {endsBeforeEntry && <NoticeLine text={t('alerts.endsBeforeEntry')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
