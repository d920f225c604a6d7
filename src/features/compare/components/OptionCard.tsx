import { compact } from 'es-toolkit';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { listHazardRows } from '../../../domain/hazard/hazards';
import { MINUTE_S } from '../../../domain/time/units';
import { AppText } from '../../../shared/components/AppText';
import { HazardStrip } from '../../../shared/components/HazardStrip';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import {
  type Formatter,
  joinDetails,
} from '../../../shared/format/createFormatter';
import {
  getSummaryLevelText,
  listSummaryNotices,
} from '../../../shared/format/summaryTexts';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { LEVEL_ICONS } from '../../../shared/icons';
import {
  colors,
  iconSizes,
  levelColors,
  radii,
  spacing,
  surfaces,
} from '../../../shared/theme';
import type { ComparedRoute } from '../hooks/useComparedRoutes';

/** At the default text size. Three cards fit on a phone 390 points wide. */
const MIN_CARD_WIDTH = 114;

interface OptionCardProps {
  option: ComparedRoute;
  isSelected: boolean;
  onPress(): void;
}

/** "7 h 05": shorter than `formatDuration`, for a narrow card. */
function formatShortDuration(format: Formatter, durationS: number): string {
  const totalMinutes = Math.round(durationS / MINUTE_S);
  return totalMinutes < 60
    ? format.formatDuration(durationS)
    : format.t('compare.duration', {
        hours: Math.floor(totalMinutes / 60),
        minutes: String(totalMinutes % 60).padStart(2, '0'),
      });
}

function getOptionTexts(format: Formatter, option: ComparedRoute) {
  const { t } = format;
  const { route, forecast, roadName, extraDurationS } = option;
  const { summary } = forecast;
  const hazardCount = listHazardRows(forecast.hazards).length;
  return {
    title: roadName ? t('compare.via', { road: roadName }) : option.name,
    calmest: option.isCalmest && t('compare.calmest'),
    distance: format.formatDistance(route.path.distanceM),
    extraTime:
      extraDurationS === 0
        ? t('compare.fastest')
        : t('compare.extraTime', {
            duration: format.formatDuration(Math.max(extraDurationS, MINUTE_S)),
          }),
    level: getSummaryLevelText(format, summary),
    hazardCount:
      hazardCount > 0 && t('compare.hazardCount', { count: hazardCount }),
    notices: joinDetails(
      ...listSummaryNotices(format, summary),
      route.path.ignoresVehicleLimits && t('compare.ignoresVehicleLimits'),
    ),
  };
}

export function OptionCard({ option, isSelected, onPress }: OptionCardProps) {
  const format = useFormatter();
  const { fontScale } = useWindowDimensions();
  const { title, ...texts } = getOptionTexts(format, option);
  const { displayLevel } = option.forecast.summary;
  const levelColor = levelColors[displayLevel].text;
  return (
    <Touchable
      role="radio"
      label={compact([
        title,
        format.formatDuration(option.durationS),
        ...Object.values(texts),
      ]).join(', ')}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.card,
        isSelected && surfaces.selectedCard,
        { width: MIN_CARD_WIDTH * fontScale },
      ]}
    >
      {texts.calmest && (
        <View style={styles.tag}>
          <AppText variant="label" color={colors.onAccent}>
            {texts.calmest}
          </AppText>
        </View>
      )}
      <View>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="title" style={styles.duration}>
          {formatShortDuration(format, option.durationS)}
        </AppText>
        <View style={styles.details}>
          <AppText variant="caption" color={colors.textSecondary}>
            {texts.distance}
          </AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {texts.extraTime}
          </AppText>
        </View>
      </View>
      <HazardStrip strip={option.forecast.strip} />
      <View style={styles.summary}>
        <View style={styles.level}>
          <Icon
            name={LEVEL_ICONS[displayLevel]}
            size={iconSizes.sm}
            color={levelColor}
          />
          <AppText variant="captionStrong" color={levelColor}>
            {texts.level}
          </AppText>
        </View>
        {texts.hazardCount && (
          <AppText variant="caption" color={colors.textSecondary}>
            {texts.hazardCount}
          </AppText>
        )}
        {texts.notices !== '' && (
          <AppText variant="footnote" color={levelColors.unknown.text}>
            {texts.notices}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    ...surfaces.card,
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.md,
  },
  tag: {
    position: 'absolute',
    top: -spacing.sm - spacing.xxs,
    right: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  duration: { marginVertical: spacing.xxs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  summary: { gap: spacing.xxs },
  level: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
