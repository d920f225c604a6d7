import { StyleSheet, View } from 'react-native';
import type { RadarFrame } from '../../../domain/radar/types';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useNow } from '../../../shared/hooks/useNow';
import type { IconName } from '../../../shared/icons';
import { colors, iconSizes, radii, spacing } from '../../../shared/theme';
import { nowcastColors } from '../../../shared/theme/radar';
import { describeFrameAge } from '../frameTexts';

const NEUTRAL_COLORS = { solid: colors.textSecondary, tint: colors.fill };

const TAGS = {
  observed: { icon: 'radar', ...NEUTRAL_COLORS },
  estimated: { icon: 'satellite-variant', ...NEUTRAL_COLORS },
  forecast: { icon: 'chart-timeline-variant', ...nowcastColors },
  noNowcast: { icon: 'information-outline', ...NEUTRAL_COLORS },
  lastFrame: { icon: 'history', ...NEUTRAL_COLORS },
} satisfies Record<string, { icon: IconName; solid: string; tint: string }>;

interface FrameHeaderProps {
  frame: RadarFrame;
  tag: keyof typeof TAGS;
}

/** The timestamp and age of the frame on the map, and what kind of frame it is. */
export function FrameHeader({ frame, tag }: FrameHeaderProps) {
  const format = useFormatter();
  const now = useNow();
  const { icon, solid, tint } = TAGS[tag];
  return (
    <View style={styles.header}>
      <View>
        <AppText role="heading" variant="title">
          {format.formatRecentTime(frame.time, now)}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {describeFrameAge(format, frame, now)}
        </AppText>
      </View>
      <View style={[styles.tag, { backgroundColor: tint }]}>
        <Icon name={icon} size={iconSizes.sm} color={solid} />
        <AppText variant="label" color={solid} style={styles.tagText}>
          {format.t(`radar.tag.${tag}`)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  tagText: { flexShrink: 1 },
});
