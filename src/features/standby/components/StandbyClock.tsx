import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useNow } from '../../../shared/hooks/useNow';
import { spacing } from '../../../shared/theme';
import type { StandbyPalette } from '../../../shared/theme/standby';

/** Widths as multiples of the font size. */
const CHARACTER_WIDTH_EM = 0.52;
const PERIOD_WIDTH_EM = 0.6;
const LINE_HEIGHT_RATIO = 1.1;
const LETTER_SPACING_RATIO = -0.03;

interface StandbyClockProps {
  width: number;
  palette: StandbyPalette;
}

export function StandbyClock({ width, palette }: StandbyClockProps) {
  const format = useFormatter();
  const now = useNow();
  const time = format.formatClockTime(now);
  const [digits, period] = time.split(' ');
  const widthEm = digits.length * CHARACTER_WIDTH_EM + PERIOD_WIDTH_EM;
  const fontSize = Math.floor(width / widthEm);
  return (
    <View style={[styles.clock, { width }]}>
      <View accessible role="heading" aria-label={time} style={styles.time}>
        <AppText
          variant="display"
          color={palette.large}
          allowFontScaling={false}
          style={{
            fontSize,
            lineHeight: fontSize * LINE_HEIGHT_RATIO,
            letterSpacing: fontSize * LETTER_SPACING_RATIO,
          }}
        >
          {digits}
        </AppText>
        {period && (
          <AppText
            variant="title"
            color={palette.large}
            allowFontScaling={false}
          >
            {period}
          </AppText>
        )}
      </View>
      <AppText variant="heading" color={palette.secondary} style={styles.date}>
        {format.formatLongDate(now)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  clock: { alignItems: 'center' },
  time: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  date: { textAlign: 'center' },
});
