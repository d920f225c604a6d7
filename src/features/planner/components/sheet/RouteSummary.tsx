import { StyleSheet, View } from 'react-native';
import type { RouteForecast } from '../../../../domain/forecast/routeForecast';
import { getTravelTimeS } from '../../../../domain/route/schedule';
import type { SampledRoute } from '../../../../domain/route/types';
import { AppText } from '../../../../shared/components/AppText';
import { Icon } from '../../../../shared/components/Icon';
import { SummaryBadge } from '../../../../shared/components/SummaryBadge';
import { Touchable } from '../../../../shared/components/Touchable';
import { joinDetails } from '../../../../shared/format/createFormatter';
import { getSummaryLevelText } from '../../../../shared/format/summaryTexts';
import { useFormatter } from '../../../../shared/hooks/useFormatter';
import { colors, sizes, spacing } from '../../../../shared/theme';
import { SavedRouteName } from './SavedRouteName';

interface RouteSummaryProps {
  route: SampledRoute;
  forecast: RouteForecast;
  isExpanded: boolean;
  onToggle(): void;
}

export function RouteSummary({
  route,
  forecast: { bubbles, summary },
  isExpanded,
  onToggle,
}: RouteSummaryProps) {
  const format = useFormatter();
  const { t } = format;
  const stopCount = route.itinerary.stops.length;
  return (
    <View>
      <SavedRouteName />
      <View style={styles.row}>
        <AppText role="heading" variant="title" style={styles.duration}>
          {format.formatDuration(getTravelTimeS(route.points))}
        </AppText>
        <Touchable
          label={t('planner.toggleSheet', {
            level: getSummaryLevelText(format, summary),
          })}
          aria-expanded={isExpanded}
          onPress={onToggle}
          style={styles.toggle}
        >
          <SummaryBadge summary={summary} />
          <Icon
            name={isExpanded ? 'chevron-down' : 'chevron-up'}
            color={colors.textSecondary}
          />
        </Touchable>
      </View>
      <AppText variant="caption" color={colors.textSecondary}>
        {joinDetails(
          format.formatDistance(route.path.distanceM),
          stopCount > 0 && t('stops.count', { count: stopCount }),
          t('planner.arrive', {
            time: format.formatEta(bubbles[bubbles.length - 1], bubbles[0]),
          }),
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  duration: { flex: 1 },
  // The touch target extends over the details below the badge.
  toggle: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingBottom: spacing.md + spacing.xxs,
    marginBottom: -spacing.md - spacing.xxs,
  },
});
