import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { IconTile } from '../../../shared/components/IconTile';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { joinDetails } from '../../../shared/format/createFormatter';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { HAZARD_ICONS } from '../../../shared/icons';
import {
  colors,
  levelColors,
  sizes,
  spacing,
  surfaces,
} from '../../../shared/theme';

const EXAMPLE = { distanceM: 19_000, gustKmh: 66, tempC: 4 };

/** A warning as it will read in the chosen units. */
export function UnitExample() {
  const format = useFormatter();
  const { t } = format;
  return (
    <View style={styles.example}>
      <SectionLabel text={t('onboarding.units.example')} />
      <View style={styles.card}>
        <IconTile
          icon={HAZARD_ICONS.crosswind}
          color={colors.onAccent}
          backgroundColor={levelColors.caution.solid}
          size={sizes.button}
        />
        <View style={styles.texts}>
          <AppText variant="heading">
            {t('onboarding.units.exampleHeadline', {
              distance: format.formatDistance(EXAMPLE.distanceM),
            })}
          </AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {joinDetails(
              t('onboarding.units.exampleDetail', {
                speed: format.formatSpeed(EXAMPLE.gustKmh),
              }),
              format.formatTemperatureWithUnit(EXAMPLE.tempC),
            )}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  example: { gap: spacing.sm, marginTop: spacing.md },
  card: {
    ...surfaces.panel,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderColor: levelColors.caution.solid,
  },
  texts: { flex: 1 },
});
