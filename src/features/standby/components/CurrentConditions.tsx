import { maxBy } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import type { Conditions } from '../../../domain/forecast/conditions';
import { getSky } from '../../../domain/forecast/weatherCode';
import { getLevelRank } from '../../../domain/hazard/levels';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { LevelBadge } from '../../../shared/components/LevelBadge';
import { NoticeLine } from '../../../shared/components/NoticeLine';
import { joinDetails } from '../../../shared/format/createFormatter';
import { getHazardName } from '../../../shared/format/hazardTexts';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { getSkyIcon } from '../../../shared/icons';
import { spacing } from '../../../shared/theme';
import {
  type StandbyPalette,
  standbySizes,
} from '../../../shared/theme/standby';

interface CurrentConditionsProps {
  placeName: string;
  conditions: Conditions;
  palette: StandbyPalette;
}

export function CurrentConditions({
  placeName,
  conditions: { measurements, risks, isComplete },
  palette,
}: CurrentConditionsProps) {
  const format = useFormatter();
  const { t } = format;
  const { tempC, windKmh, weatherCode } = measurements;
  const sky = getSky(weatherCode);
  const worstRisk = maxBy(risks, risk => getLevelRank(risk.level));
  return (
    <View accessible style={styles.conditions}>
      <View style={styles.row}>
        <Icon
          name={getSkyIcon(measurements)}
          size={standbySizes.skyIcon}
          color={palette.large}
        />
        {tempC !== null && (
          <AppText
            variant="display"
            color={palette.large}
            allowFontScaling={false}
            style={styles.temperature}
          >
            {format.formatTemperature(tempC)}
          </AppText>
        )}
      </View>
      <AppText color={palette.secondary} style={styles.details}>
        {joinDetails(
          placeName,
          sky && t(`weather.sky.${sky}`),
          windKmh !== null &&
            t('weather.wind', { speed: format.formatSpeed(windKmh) }),
        )}
      </AppText>
      {worstRisk && (
        <LevelBadge
          level={worstRisk.level}
          text={joinDetails(
            t(`weather.level.${worstRisk.level}`),
            getHazardName(format, worstRisk),
          )}
        />
      )}
      {!isComplete && <NoticeLine text={t('weather.incompleteForecast')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  conditions: { alignItems: 'center', gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  temperature: {
    fontSize: standbySizes.temperature,
    lineHeight: standbySizes.skyIcon,
  },
  details: { textAlign: 'center' },
});
