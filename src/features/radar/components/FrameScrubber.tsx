import { clamp } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { RadarFrame } from '../../../domain/radar/types';
import { floorTime, HOUR_MS } from '../../../domain/time/units';
import { AppText } from '../../../shared/components/AppText';
import { joinDetails } from '../../../shared/format/createFormatter';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useNow } from '../../../shared/hooks/useNow';
import { colors, radii, sizes } from '../../../shared/theme';
import { nowcastColors } from '../../../shared/theme/radar';
import { describeFrameAge } from '../frameTexts';

const TICK = { width: 3, height: 12 };
const HOUR_TICK_HEIGHT = 20;
const THUMB = { width: 6, height: 32 };
const UPCOMING_OPACITY = 0.45;

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface FrameScrubberProps {
  frames: RadarFrame[];
  selectedFrame: RadarFrame;
  onSelect(frame: RadarFrame): void;
}

function isFirstOfHour(frames: RadarFrame[], index: number): boolean {
  return (
    index === 0 ||
    floorTime(frames[index].time, HOUR_MS) > frames[index - 1].time
  );
}

/** One tick per frame. A tap, a drag or a screen reader's adjust action selects one. */
export function FrameScrubber({
  frames,
  selectedFrame,
  onSelect,
}: FrameScrubberProps) {
  const format = useFormatter();
  const now = useNow();
  const [width, setWidth] = useState(1);
  const selectedIndex = frames.indexOf(selectedFrame);
  const observedCount = frames.filter(frame => !frame.isNowcast).length;

  const selectIndex = (index: number) =>
    onSelect(frames[clamp(index, 0, frames.length - 1)]);
  const selectAtTouch = ({ x }: { x: number }) =>
    selectIndex(Math.floor((x / width) * frames.length));
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(selectAtTouch)
    .onUpdate(selectAtTouch);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={format.t('radar.scrubber')}
        aria-valuemin={0}
        aria-valuemax={frames.length - 1}
        aria-valuenow={selectedIndex}
        aria-valuetext={joinDetails(
          format.formatRecentTime(selectedFrame.time, now),
          describeFrameAge(format, selectedFrame, now),
          selectedFrame.isNowcast && format.t('radar.tag.forecast'),
        )}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          selectIndex(selectedIndex + (actionName === 'increment' ? 1 : -1))
        }
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.scrubber}
      >
        <View style={styles.track}>
          {frames.map((frame, index) => (
            <View key={frame.time} style={styles.cell}>
              <View
                style={[
                  styles.tick,
                  isFirstOfHour(frames, index) && styles.hourTick,
                  frame.isNowcast && styles.nowcastTick,
                  index > selectedIndex && styles.upcomingTick,
                  index === selectedIndex && styles.thumb,
                ]}
              />
            </View>
          ))}
        </View>
        <View
          style={[
            styles.labels,
            { width: `${(observedCount / frames.length) * 100}%` },
          ]}
        >
          <AppText variant="footnote" color={colors.textSecondary}>
            {observedCount > 1 && format.formatRecentTime(frames[0].time, now)}
          </AppText>
          <AppText variant="footnote" color={colors.textSecondary}>
            {format.t('radar.latest')}
          </AppText>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  scrubber: { flex: 1, minHeight: sizes.touchTarget },
  track: { flexDirection: 'row', alignItems: 'center', height: THUMB.height },
  cell: { flex: 1, alignItems: 'center' },
  tick: { ...TICK, borderRadius: radii.pill, backgroundColor: colors.accent },
  hourTick: { height: HOUR_TICK_HEIGHT },
  nowcastTick: { backgroundColor: nowcastColors.solid },
  upcomingTick: { opacity: UPCOMING_OPACITY },
  thumb: { ...THUMB, backgroundColor: colors.text },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
