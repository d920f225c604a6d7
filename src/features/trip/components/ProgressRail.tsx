import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StripSegment } from '../../../domain/hazard/strip';
import { HazardStrip } from '../../../shared/components/HazardStrip';
import { Icon } from '../../../shared/components/Icon';
import { colors, iconSizes, radii, spacing } from '../../../shared/theme';

const RAIL_WIDTH = 32;
const MAX_RAIL_HEIGHT = 300;

interface ProgressRailProps {
  strip: StripSegment[];
  /** The driven part of the route, a whole number from 0 to 100. */
  percent: number;
}

/** The route's hazards from bottom to top, with the driver's position. */
export const ProgressRail = memo(({ strip, percent }: ProgressRailProps) => {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('trip.railLabel', { percent })}
      style={styles.rail}
    >
      <Icon name="flag-checkered" size={iconSizes.sm} color={colors.text} />
      <View style={styles.track}>
        <HazardStrip strip={strip} isUpright />
        <View style={[styles.driven, { height: `${percent}%` }]} />
        <View style={[styles.driver, { bottom: `${percent}%` }]}>
          <Icon name="navigation" size={iconSizes.lg} color={colors.text} />
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  rail: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    width: RAIL_WIDTH,
    maxHeight: MAX_RAIL_HEIGHT,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.panel,
    pointerEvents: 'none',
  },
  track: { flex: 1, alignItems: 'center', alignSelf: 'stretch' },
  driven: {
    position: 'absolute',
    right: spacing.sm,
    bottom: 0,
    left: spacing.sm,
    backgroundColor: colors.scrim,
  },
  driver: { position: 'absolute', marginBottom: -iconSizes.lg / 2 },
});
