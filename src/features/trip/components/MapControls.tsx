import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ActiveTrip } from '../../../domain/trip/types';
import { RadarChip } from '../../../shared/components/RadarChip';
import { RoundButton } from '../../../shared/components/RoundButton';
import { spacing } from '../../../shared/theme';
import type { RadarView } from '../../../store/radar/radarStore';
import { ProgressRail } from './ProgressRail';

/** Below this height the rail stands beside the buttons instead of above them. */
const MIN_STACKED_HEIGHT = 280;

interface MapControlsProps {
  trip: ActiveTrip;
  radarView: RadarView | null;
  /** Shown below the radar's time. */
  credits: ReactNode;
  isRadarOn: boolean;
  isFollowing: boolean;
  /** The height that the controls can fill, in points. */
  height: number;
  onToggleRadar(): void;
  onRecenter(): void;
}

export function MapControls({
  trip: { forecast, progressM, remainingM },
  radarView,
  credits,
  isRadarOn,
  isFollowing,
  height,
  onToggleRadar,
  onRecenter,
}: MapControlsProps) {
  const { t } = useTranslation();
  const isStacked = height >= MIN_STACKED_HEIGHT;
  const percent = Math.round((100 * progressM) / (progressM + remainingM || 1));
  const rail = <ProgressRail strip={forecast.strip} percent={percent} />;
  return (
    <View style={styles.controls}>
      <View style={styles.labels}>
        <RadarChip view={radarView} isLarge />
        {credits}
      </View>
      <View style={styles.column}>
        {isStacked && rail}
        <RoundButton
          isLarge
          icon="radar"
          label={t('trip.radar')}
          isOn={isRadarOn}
          onPress={onToggleRadar}
        />
        <RoundButton
          isLarge
          icon={isFollowing ? 'crosshairs-gps' : 'crosshairs'}
          label={t('trip.recenter')}
          onPress={onRecenter}
        />
      </View>
      {!isStacked && <View style={styles.column}>{rail}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  labels: {
    flex: 1,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  column: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
