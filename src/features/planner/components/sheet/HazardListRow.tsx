import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Bubble } from '../../../../domain/forecast/bubbles';
import type { Hazard, HazardRow } from '../../../../domain/hazard/hazards';
import { AppText } from '../../../../shared/components/AppText';
import { IconTile } from '../../../../shared/components/IconTile';
import { Touchable } from '../../../../shared/components/Touchable';
import { joinDetails } from '../../../../shared/format/createFormatter';
import { describeHazard } from '../../../../shared/format/hazardTexts';
import { useFormatter } from '../../../../shared/hooks/useFormatter';
import { HAZARD_ICONS } from '../../../../shared/icons';
import { colors, levelColors, spacing } from '../../../../shared/theme';

interface HazardListRowProps {
  row: HazardRow;
  /** The route's first bubble. */
  start: Bubble;
  onPress(hazard: Hazard): void;
}

export const HazardListRow = memo(
  ({ row: { hazard, otherHazards }, start, onPress }: HazardListRowProps) => {
    const format = useFormatter();
    const { firstBubble, level } = hazard;
    const { solid, tint, text } = levelColors[level];
    const title = describeHazard(format, hazard);
    const otherText = joinDetails(
      ...otherHazards.map(other => describeHazard(format, other)),
    );
    const rangeText = joinDetails(
      firstBubble.roadName,
      format.formatMarkerRange(hazard),
    );
    const etaText = format.formatEta(
      { ...firstBubble, eta: hazard.startEta },
      start,
    );
    const levelText = format.t(`weather.level.${level}`);
    return (
      <Touchable
        label={joinDetails(title, levelText, otherText, rangeText, etaText)}
        onPress={() => onPress(hazard)}
        style={styles.row}
      >
        <IconTile
          icon={HAZARD_ICONS[hazard.kind]}
          color={solid}
          backgroundColor={tint}
        />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{title}</AppText>
          {otherText !== '' && <AppText variant="caption">{otherText}</AppText>}
          <AppText variant="caption" color={colors.textSecondary}>
            {rangeText}
          </AppText>
        </View>
        <View style={styles.status}>
          <AppText variant="captionStrong" style={styles.eta}>
            {etaText}
          </AppText>
          <AppText variant="caption" color={text}>
            {levelText}
          </AppText>
        </View>
      </Touchable>
    );
  },
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  status: { alignItems: 'flex-end', gap: spacing.xxs, maxWidth: '36%' },
  eta: { textAlign: 'right' },
});
