import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { AppText } from '../../../shared/components/AppText';
import { colors, sizes, spacing } from '../../../shared/theme';

const BAR_HEIGHT = 6;
const GRADIENT_ID = 'radarLegend';

interface RadarLegendProps {
  /** From the lightest to the heaviest precipitation. */
  legendColors: string[];
}

export function RadarLegend({ legendColors }: RadarLegendProps) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('radar.legend.label')}
      style={styles.legend}
    >
      <AppText variant="footnote" color={colors.textSecondary}>
        {t('radar.legend.light')}
      </AppText>
      <View style={styles.bar}>
        <Svg width="100%" height={BAR_HEIGHT}>
          <Defs>
            <LinearGradient id={GRADIENT_ID}>
              {legendColors.map((color, index) => (
                <Stop
                  key={color}
                  offset={index / (legendColors.length - 1)}
                  stopColor={color}
                />
              ))}
            </LinearGradient>
          </Defs>
          <Rect
            width="100%"
            height={BAR_HEIGHT}
            rx={BAR_HEIGHT / 2}
            fill={`url(#${GRADIENT_ID})`}
          />
        </Svg>
      </View>
      <AppText variant="footnote" color={colors.textSecondary}>
        {t('radar.legend.heavy')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    flex: 1,
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  bar: { flex: 1 },
});
