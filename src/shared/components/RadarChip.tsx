import { StyleSheet, View } from 'react-native';
import type { RadarView } from '../../store/radar/radarStore';
import { describeRadar } from '../format/radarTexts';
import { useFormatter } from '../hooks/useFormatter';
import { useNow } from '../hooks/useNow';
import {
  colors,
  iconSizes,
  levelColors,
  radii,
  spacing,
  surfaces,
} from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface RadarChipProps {
  /** Null while the layer is off, which renders nothing. */
  view: RadarView | null;
  /** The text size for use while driving. */
  isLarge?: boolean;
}

/** The timestamp of a map's radar layer, or why the layer is not live. */
export function RadarChip({ view, isLarge }: RadarChipProps) {
  const format = useFormatter();
  const now = useNow();
  if (!view) {
    return null;
  }
  const hasFailed =
    view.status === 'unavailable' || view.status === 'notCovered';
  return (
    <View style={[styles.chip, hasFailed && styles.failed]}>
      <Icon
        name={hasFailed ? 'alert-circle-outline' : 'radar'}
        size={isLarge ? iconSizes.md : iconSizes.sm}
        color={hasFailed ? levelColors.unknown.text : colors.accent}
      />
      <AppText variant={isLarge ? 'bodyStrong' : 'label'} style={styles.text}>
        {describeRadar(format, view, now)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...surfaces.panel,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    pointerEvents: 'none',
  },
  failed: { borderColor: levelColors.unknown.solid },
  text: { flexShrink: 1 },
});
