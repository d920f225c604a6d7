import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import {
  colors,
  levelColors,
  radii,
  sizes,
  spacing,
  surfaces,
} from '../../../shared/theme';
import type { RadarView } from '../../../store/radar/radarStore';

const DOT_SIZE = 8;

interface SourceChipProps {
  view: RadarView;
}

/** Names the source of the frames on the map. Its dot is green only while they are live. */
export function SourceChip({ view: { source, status } }: SourceChipProps) {
  const { t } = useTranslation();
  const backgroundColor =
    status === 'ready' ? colors.live : levelColors.unknown.solid;
  const placeholderKey = status === 'loading' ? 'connecting' : 'none';
  return (
    <View style={styles.chip}>
      <View style={[styles.dot, { backgroundColor }]} />
      <AppText
        variant="caption"
        color={colors.textSecondary}
        numberOfLines={1}
        style={styles.text}
      >
        {t('radar.source.label')}{' '}
        <AppText variant="captionStrong">
          {source?.name ?? t(`radar.source.${placeholderKey}`)}
        </AppText>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...surfaces.panel,
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill },
  text: { flexShrink: 1 },
});
