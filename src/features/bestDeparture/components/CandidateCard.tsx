import { compact } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { isFullyKnown } from '../../../domain/departure/compareRoutes';
import type { DepartureCandidate } from '../../../domain/departure/rankDepartures';
import type { RouteWeather } from '../../../domain/forecast/routeWeather';
import { AppText } from '../../../shared/components/AppText';
import { HazardStrip } from '../../../shared/components/HazardStrip';
import { NoticeLine } from '../../../shared/components/NoticeLine';
import { SummaryNotices } from '../../../shared/components/SummaryNotices';
import { Touchable } from '../../../shared/components/Touchable';
import { joinDetails } from '../../../shared/format/createFormatter';
import {
  describeSummary,
  getSummaryLevelText,
  listSummaryNotices,
} from '../../../shared/format/summaryTexts';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useNow } from '../../../shared/hooks/useNow';
import { useRouteForecast } from '../../../shared/hooks/useWeather';
import { LEVEL_ICONS } from '../../../shared/icons';
import { colors, levelColors, spacing, surfaces } from '../../../shared/theme';

interface CandidateCardProps {
  candidate: DepartureCandidate;
  weather: RouteWeather;
  isFirst: boolean;
  isSelected: boolean;
  onSelect(candidate: DepartureCandidate): void;
}

export const CandidateCard = memo(function CandidateCardView({
  candidate,
  weather,
  isFirst,
  isSelected,
  onSelect,
}: CandidateCardProps) {
  const format = useFormatter();
  const { t } = format;
  const now = useNow();
  const { departure, score } = candidate;
  const forecast = useRouteForecast(weather, departure);
  if (!forecast) {
    return null;
  }

  const { bubbles, summary } = forecast;
  const departureText = format.formatDayAndTime(departure, bubbles[0], now);
  const arrivalText = t('bestDeparture.arrive', {
    time: format.formatEta(bubbles[bubbles.length - 1], bubbles[0]),
  });
  const summaryText = joinDetails(
    summary.displayLevel !== 'unknown' && getSummaryLevelText(format, summary),
    describeSummary(format, summary),
  );
  const scoreKey = summary.isIncomplete ? 'partialScoreLabel' : 'scoreLabel';
  const bestText = isFirst && isFullyKnown(forecast) && t('bestDeparture.best');
  return (
    <Touchable
      role="radio"
      label={compact([
        departureText,
        bestText,
        t(`bestDeparture.${scoreKey}`, { score }),
        arrivalText,
        summaryText,
        ...listSummaryNotices(format, summary),
      ]).join(', ')}
      aria-checked={isSelected}
      onPress={() => onSelect(candidate)}
      style={[styles.card, isSelected && surfaces.selectedCard]}
    >
      <View style={styles.row}>
        <View style={styles.times}>
          <View style={styles.title}>
            <AppText variant="heading">{departureText}</AppText>
            {bestText && (
              <AppText variant="captionStrong" color={colors.accent}>
                {bestText}
              </AppText>
            )}
          </View>
          <AppText variant="caption" color={colors.textSecondary}>
            {arrivalText}
          </AppText>
        </View>
        <View style={styles.score}>
          <AppText variant="title">
            {summary.isIncomplete ? `${score}+` : score}
          </AppText>
          <AppText variant="footnote" color={colors.textSecondary}>
            {t('bestDeparture.score')}
          </AppText>
        </View>
      </View>
      <HazardStrip strip={forecast.strip} />
      <NoticeLine
        icon={LEVEL_ICONS[summary.displayLevel]}
        color={levelColors[summary.displayLevel].text}
        text={summaryText}
      />
      <SummaryNotices summary={summary} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {
    ...surfaces.card,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  times: { flex: 1 },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  score: { alignItems: 'flex-end' },
});
