import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Bubble } from '../../../../domain/forecast/bubbles';
import { AppText } from '../../../../shared/components/AppText';
import { Icon } from '../../../../shared/components/Icon';
import { Touchable } from '../../../../shared/components/Touchable';
import { joinDetails } from '../../../../shared/format/createFormatter';
import {
  describeBubble,
  getPointName,
} from '../../../../shared/format/hazardTexts';
import { useFormatter } from '../../../../shared/hooks/useFormatter';
import { getBubbleIcon } from '../../../../shared/icons';
import {
  colors,
  levelColors,
  MAX_FONT_SCALE,
  spacing,
} from '../../../../shared/theme';

const ETA_WIDTH = 68;

interface TimelineRowProps {
  bubble: Bubble;
  /** The route's first bubble. */
  start: Bubble;
  onPress(index: number): void;
}

export const TimelineRow = memo(
  ({ bubble, start, onPress }: TimelineRowProps) => {
    const format = useFormatter();
    const { t } = format;
    const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
    const { displayLevel, level, tempC, dwellS } = bubble;
    const { solid, strip, text } = levelColors[displayLevel];
    const etaText = format.formatEta(bubble, start);
    const title = joinDetails(
      getPointName(format, bubble),
      dwellS > 0 &&
        t('planner.dwell', { duration: format.formatDuration(dwellS) }),
    );
    const detail = describeBubble(format, bubble);
    const temperatureText = tempC !== null && format.formatTemperature(tempC);
    const levelText = level !== 'none' && t(`weather.level.${level}`);
    return (
      <Touchable
        label={joinDetails(etaText, title, temperatureText, detail, levelText)}
        onPress={() => onPress(bubble.index)}
        style={styles.row}
      >
        <AppText
          variant="caption"
          color={colors.textSecondary}
          style={{ width: ETA_WIDTH * fontScale }}
        >
          {etaText}
        </AppText>
        <View style={[styles.rail, { backgroundColor: strip }]} />
        <Icon
          name={getBubbleIcon(bubble)}
          color={displayLevel === 'none' ? colors.text : solid}
        />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {detail}
          </AppText>
        </View>
        <View style={styles.status}>
          {temperatureText && (
            <AppText variant="heading">{temperatureText}</AppText>
          )}
          {levelText && (
            <AppText variant="label" color={text}>
              {levelText}
            </AppText>
          )}
        </View>
      </Touchable>
    );
  },
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  rail: { alignSelf: 'stretch', width: spacing.xs },
  texts: { flex: 1, paddingVertical: spacing.md },
  status: { alignItems: 'flex-end' },
});
