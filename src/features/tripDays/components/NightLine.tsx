import { StyleSheet, View } from 'react-native';
import type { NightWeather } from '../../../domain/tripDays/dayWeather';
import { NoticeLine } from '../../../shared/components/NoticeLine';
import type { Formatter } from '../../../shared/format/createFormatter';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { colors, spacing } from '../../../shared/theme';

interface NightLineProps {
  weather: NightWeather;
}

function describeNight(format: Formatter, weather: NightWeather): string {
  const { t } = format;
  if (!weather.isComplete) {
    const { dataState } = weather;
    const reason =
      dataState === 'ok'
        ? t('weather.incompleteForecast')
        : t(`weather.dataState.${dataState}`);
    return t('tripDays.overnightMissing', { reason });
  }
  const precipitation = weather.wetSky
    ? t(`weather.sky.${weather.wetSky}`)
    : t(weather.isDry ? 'weather.dry' : 'weather.lightPrecipitation');
  return t('tripDays.overnight', {
    low: format.formatTemperatureWithUnit(weather.lowC),
    precipitation: precipitation.toLowerCase(),
  });
}

export function NightLine({ weather }: NightLineProps) {
  return (
    <View style={styles.line}>
      <NoticeLine
        icon="weather-night"
        color={colors.textSecondary}
        text={describeNight(useFormatter(), weather)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { marginTop: spacing.md, paddingHorizontal: spacing.lg },
});
