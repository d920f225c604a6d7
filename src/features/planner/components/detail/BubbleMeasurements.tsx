import { StyleSheet, View } from 'react-native';
import type { Bubble } from '../../../../domain/forecast/bubbles';
import { getSky } from '../../../../domain/forecast/weatherCode';
import { getWindAngleDeg } from '../../../../domain/hazard/crosswind';
import { ICE_MAX_TEMP_C } from '../../../../domain/hazard/rules';
import type { Level, WeatherHazardKind } from '../../../../domain/hazard/types';
import type { Formatter } from '../../../../shared/format/createFormatter';
import { describeWindSide } from '../../../../shared/format/hazardTexts';
import { useFormatter } from '../../../../shared/hooks/useFormatter';
import { levelColors, spacing } from '../../../../shared/theme';
import { CrosswindDiagram } from './CrosswindDiagram';
import { MeasurementCard } from './MeasurementCard';

/** Within this angle of the road, the wind has no side. */
const ALONG_ROAD_TOLERANCE_DEG = 5;

function formatIfKnown(
  value: number | null,
  formatValue: (value: number) => string,
): string | null {
  return value === null ? null : formatValue(value);
}

function describeWindAngle(
  format: Formatter,
  bubble: Bubble,
  angleDeg: number | null,
): string {
  const { t } = format;
  if (angleDeg === null) {
    return t('planner.detail.unknownDirection');
  }
  const angle = Math.round(Math.abs(angleDeg));
  if (angle <= ALONG_ROAD_TOLERANCE_DEG) {
    return t('planner.detail.headwind');
  }
  return angle >= 180 - ALONG_ROAD_TOLERANCE_DEG
    ? t('planner.detail.tailwind')
    : t('planner.detail.windAngle', {
        angle,
        side: describeWindSide(format, bubble),
      });
}

/** Null when a missing measurement leaves the ice risk open. */
function getIceState({ iceRisk, tempC, precipProb, precipMmH }: Bubble) {
  if (iceRisk) {
    return 'likely';
  }
  if (tempC === null) {
    return null;
  }
  if (tempC > ICE_MAX_TEMP_C) {
    return 'tooWarm';
  }
  return precipProb === null && precipMmH === null ? null : 'tooDry';
}

interface BubbleMeasurementsProps {
  bubble: Bubble;
}

export function BubbleMeasurements({ bubble }: BubbleMeasurementsProps) {
  const format = useFormatter();
  const { t, formatSpeed } = format;
  const { windDirDeg, bearingDeg, crosswindKmh } = bubble;
  const angleDeg =
    windDirDeg === null ? null : getWindAngleDeg(windDirDeg, bearingDeg);
  const sky = getSky(bubble.weatherCode);
  const iceState = getIceState(bubble);
  const getLevel = (...kinds: WeatherHazardKind[]): Level =>
    bubble.risks.find(risk => kinds.includes(risk.kind))?.level ?? 'none';

  return (
    <>
      <View style={styles.row}>
        <MeasurementCard
          name={t('planner.detail.crosswind')}
          value={formatIfKnown(crosswindKmh, formatSpeed)}
          note={
            crosswindKmh === null
              ? null
              : describeWindAngle(format, bubble, angleDeg)
          }
          level={getLevel('crosswind')}
        >
          <CrosswindDiagram
            angleDeg={angleDeg}
            color={levelColors[getLevel('crosswind')].solid}
          />
        </MeasurementCard>
      </View>
      <View style={styles.row}>
        <MeasurementCard
          name={t('planner.detail.temperature')}
          value={formatIfKnown(bubble.tempC, format.formatTemperatureWithUnit)}
          note={sky && t(`weather.sky.${sky}`)}
        />
        <MeasurementCard
          name={t('planner.detail.wind')}
          value={formatIfKnown(bubble.windKmh, formatSpeed)}
          note={formatIfKnown(bubble.gustKmh, gustKmh =>
            t('planner.detail.gusts', { speed: formatSpeed(gustKmh) }),
          )}
          level={getLevel('highWind')}
        />
      </View>
      <View style={styles.row}>
        <MeasurementCard
          name={t('planner.detail.precipitation')}
          value={formatIfKnown(bubble.precipMmH, format.formatPrecipitation)}
          note={formatIfKnown(bubble.precipProb, percent =>
            t('planner.detail.chance', { percent: Math.round(percent) }),
          )}
          level={getLevel('freezingRain', 'snow', 'rain')}
        />
        <MeasurementCard
          name={t('planner.detail.iceRisk')}
          value={iceState && t(`planner.detail.ice.${iceState}.value`)}
          note={iceState && t(`planner.detail.ice.${iceState}.note`)}
          level={getLevel('ice')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
