import { StyleSheet, View } from 'react-native';
import {
  RAIN_DANGER_FACTOR,
  VEHICLE_LIMITS,
} from '../../../domain/hazard/rules';
import type { Level } from '../../../domain/hazard/types';
import { AppText } from '../../../shared/components/AppText';
import { LevelBadge } from '../../../shared/components/LevelBadge';
import { VehiclePicker } from '../../../shared/components/VehiclePicker';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { spacing } from '../../../shared/theme';
import { useAppStore } from '../../../store/StoresProvider';
import { SettingsCard } from './SettingsCard';
import { SettingsSection } from './SettingsSection';

interface LimitRowProps {
  name: string;
  /** `value` is the formatted threshold from which `level` applies. */
  limits: { level: Level; value?: string }[];
}

function LimitRow({ name, limits }: LimitRowProps) {
  const { t } = useFormatter();
  return (
    <View style={styles.row}>
      <AppText variant="bodyStrong">{name}</AppText>
      <View style={styles.badges}>
        {limits.map(({ level, value }) => {
          const levelText = t(`weather.level.${level}`);
          return (
            <LevelBadge
              key={level}
              level={level}
              text={value ? `${levelText} ${value}` : levelText}
            />
          );
        })}
      </View>
    </View>
  );
}

export function VehicleSection() {
  const { t, formatSpeed, formatPrecipitation } = useFormatter();
  const { vehicleType, updateSettings } = useAppStore(
    'settings',
    state => state,
  );
  const limits = VEHICLE_LIMITS[vehicleType];
  return (
    <>
      <SettingsSection title={t('settings.vehicle.title')}>
        <VehiclePicker
          value={vehicleType}
          onChange={value => updateSettings({ vehicleType: value })}
        />
      </SettingsSection>
      <SettingsSection title={t('settings.vehicle.limits')}>
        <SettingsCard>
          <LimitRow
            name={t('settings.vehicle.crosswind')}
            limits={[
              {
                level: 'caution',
                value: formatSpeed(limits.crosswindCautionKmh),
              },
              {
                level: 'danger',
                value: formatSpeed(limits.crosswindDangerKmh),
              },
            ]}
          />
          <LimitRow
            name={t('settings.vehicle.heavyRain')}
            limits={[
              {
                level: 'caution',
                value: formatPrecipitation(limits.heavyRainMmH),
              },
              {
                level: 'danger',
                value: formatPrecipitation(
                  limits.heavyRainMmH * RAIN_DANGER_FACTOR,
                ),
              },
            ]}
          />
          <LimitRow
            name={t('settings.vehicle.exposure')}
            limits={[{ level: limits.exposureLevel }]}
          />
        </SettingsCard>
      </SettingsSection>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
