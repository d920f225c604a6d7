import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RadarFrame } from '../../../domain/radar/types';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import {
  colors,
  iconSizes,
  radii,
  sizes,
  spacing,
  surfaces,
} from '../../../shared/theme';
import type { RadarPlayback } from '../hooks/useRadarPlayback';
import { FrameHeader } from './FrameHeader';
import { FrameScrubber } from './FrameScrubber';

interface PlaybackControlsProps {
  frames: RadarFrame[];
  frame: RadarFrame;
  isEstimated: boolean;
  playback: RadarPlayback;
}

export function PlaybackControls({
  frames,
  frame,
  isEstimated,
  playback: { isPlaying, togglePlayback, selectFrame },
}: PlaybackControlsProps) {
  const { t } = useTranslation();
  const hasNowcast = frames.some(({ isNowcast }) => isNowcast);
  const originTag = isEstimated ? 'estimated' : 'observed';
  const pastTag = hasNowcast ? originTag : 'noNowcast';
  const action = isPlaying ? 'pause' : 'play';
  return (
    <>
      <FrameHeader frame={frame} tag={frame.isNowcast ? 'forecast' : pastTag} />
      <View style={styles.row}>
        <Touchable
          label={t(`radar.${action}`)}
          onPress={togglePlayback}
          disabled={frames.length < 2}
          style={styles.playButton}
        >
          <Icon name={action} size={iconSizes.xl} color={colors.onAccent} />
        </Touchable>
        <FrameScrubber
          frames={frames}
          selectedFrame={frame}
          onSelect={selectFrame}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  playButton: {
    ...surfaces.glow,
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.drivingTouchTarget,
    height: sizes.drivingTouchTarget,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
