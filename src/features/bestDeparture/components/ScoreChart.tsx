import { clamp, sortBy } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { AlertCheckState } from '../../../domain/alert/effect';
import type { DepartureCandidate } from '../../../domain/departure/rankDepartures';
import type { LatLng } from '../../../domain/geo/types';
import { getTimeZone } from '../../../domain/time/timeZone';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { joinDetails } from '../../../shared/format/createFormatter';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useNow } from '../../../shared/hooks/useNow';
import { LEVEL_ICONS } from '../../../shared/icons';
import {
  colors,
  iconSizes,
  levelColors,
  spacing,
  surfaces,
} from '../../../shared/theme';
import { ScoreBar } from './ScoreBar';

/** A lower maximum would draw one advisory as a full bar. */
const MIN_AXIS_SCORE = 10;
const AXIS_LABEL_FRACTIONS = [0, 0.5, 1];
/** A drag selects once it has moved this far sideways; before that the list can scroll. */
const DRAG_THRESHOLD = 8;

interface ScoreChartProps {
  candidates: DepartureCandidate[];
  selected: DepartureCandidate;
  /** Times are shown in its zone. */
  origin: LatLng;
  alertCheckState: AlertCheckState;
  onSelect(candidate: DepartureCandidate): void;
}

/** One bar per hour. A tap or a drag selects a bar. */
export function ScoreChart({
  candidates,
  selected,
  origin,
  alertCheckState,
  onSelect,
}: ScoreChartProps) {
  const format = useFormatter();
  const { t } = format;
  const now = useNow();
  const [width, setWidth] = useState(1);
  const bars = sortBy(candidates, ['departure']);
  const maxScore = Math.max(MIN_AXIS_SCORE, ...bars.map(bar => bar.score));
  const timeZone = getTimeZone(origin);
  const { displayLevel } = selected;

  function selectBarAt({ x }: { x: number }) {
    const index = Math.floor((x / width) * bars.length);
    onSelect(bars[clamp(index, 0, bars.length - 1)]);
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(selectBarAt),
    Gesture.Tap().runOnJS(true).onStart(selectBarAt),
  );

  return (
    <View style={styles.card}>
      <SectionLabel text={t('bestDeparture.chartTitle')} />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={t('bestDeparture.chartLabel')}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
          style={styles.bars}
        >
          {bars.map(bar => (
            <ScoreBar
              key={bar.departure}
              candidate={bar}
              maxScore={maxScore}
              isSelected={bar === selected}
            />
          ))}
        </View>
      </GestureDetector>
      <View aria-hidden style={styles.axis}>
        {AXIS_LABEL_FRACTIONS.map(fraction => {
          const { departure } = bars[Math.round(fraction * (bars.length - 1))];
          return (
            <AppText
              key={fraction}
              variant="footnote"
              color={colors.textSecondary}
              style={styles.axisLabel}
            >
              {`${format.formatWeekday(
                departure,
                timeZone,
              )} ${format.formatHour(departure, timeZone)}`}
            </AppText>
          );
        })}
      </View>
      <View style={styles.readout}>
        <Icon
          name={LEVEL_ICONS[displayLevel]}
          size={iconSizes.sm}
          color={levelColors[displayLevel].text}
        />
        <AppText variant="captionStrong" style={styles.selection}>
          {joinDetails(
            format.formatDayAndTime(selected.departure, origin, now),
            displayLevel !== 'unknown' && t(`weather.level.${displayLevel}`),
            selected.incompleteBubbleCount > 0 && t('weather.incomplete'),
            alertCheckState !== 'checked' &&
              t(`weather.alertCheck.${alertCheckState}`),
          )}
        </AppText>
        {selected.incompleteBubbleCount === 0 && (
          <AppText variant="captionStrong">{selected.score}</AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.card, gap: spacing.sm, padding: spacing.lg },
  bars: { flexDirection: 'row', gap: spacing.xxs },
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  axisLabel: { flexShrink: 1 },
  selection: { flex: 1 },
  readout: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
