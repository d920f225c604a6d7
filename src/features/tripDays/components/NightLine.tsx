import { StyleSheet, View } from 'react-native';
import type { NightWeather } from '../../../domain/tripDays/dayWeather';
import { NoticeLine } from '../../../shared/components/NoticeLine';
import type { Formatter } from '../../../shared/format/createFormatter';
import { getHazardName } from '../../../shared/format/hazardTexts';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { LEVEL_ICONS } from '../../../shared/icons';
import { colors, levelColors, spacing } from '../../../shared/theme';
import type { NightHazard } from '../findNightHazard';

interface NightLineProps {
  weather: NightWeather;
  hazard: NightHazard | null;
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

export function NightLine({ weather, hazard }: NightLineProps) {
  const format = useFormatter();
  return (
    <View style={styles.line}>
      <NoticeLine
        icon="weather-night"
        color={colors.textSecondary}
        text={describeNight(format, weather)}
      />
      {hazard && (
        <NoticeLine
          icon={LEVEL_ICONS[hazard.level]}
          color={levelColors[hazard.level].text}
          text={format.t('tripDays.overnightHazard', {
            level: format.t(`weather.level.${hazard.level}`),
            name: getHazardName(format, hazard),
          })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    gap: spacing.xs,
    marginTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
});
