import { StyleSheet, View } from 'react-native';
import { VEHICLE_LIMITS } from '../../domain/hazard/rules';
import { VEHICLE_TYPES, type VehicleType } from '../../domain/settings/types';
import { useFormatter } from '../hooks/useFormatter';
import { useIsWindowTall } from '../hooks/useIsWindowTall';
import { VEHICLE_ICONS } from '../icons';
import { colors, iconSizes, spacing, surfaces } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface VehiclePickerProps {
  value: VehicleType | null;
  onChange(vehicleType: VehicleType): void;
}

export function VehiclePicker({ value, onChange }: VehiclePickerProps) {
  const { t, formatSpeed } = useFormatter();
  const isTall = useIsWindowTall();
  return (
    <View
      role="radiogroup"
      aria-label={t('common.vehicleType')}
      style={styles.group}
    >
      {VEHICLE_TYPES.map(vehicleType => {
        const isSelected = vehicleType === value;
        const name = t(`common.vehicle.${vehicleType}`);
        const speed = formatSpeed(
          VEHICLE_LIMITS[vehicleType].crosswindCautionKmh,
        );
        return (
          <Touchable
            key={vehicleType}
            role="radio"
            label={name}
            aria-checked={isSelected}
            onPress={() => onChange(vehicleType)}
            style={[
              styles.option,
              !isTall && styles.compact,
              isSelected && surfaces.selectedCard,
            ]}
          >
            <Icon
              name={VEHICLE_ICONS[vehicleType]}
              size={iconSizes.xl}
              color={isSelected ? colors.accent : colors.textSecondary}
            />
            <View style={styles.texts}>
              <AppText variant="bodyStrong">{name}</AppText>
              <AppText variant="caption" color={colors.textSecondary}>
                {t('common.crosswindCaution', { speed })}
              </AppText>
            </View>
            <Icon
              name={isSelected ? 'check-circle' : 'circle-outline'}
              color={isSelected ? colors.accent : colors.tick}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  option: {
    ...surfaces.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  compact: { paddingVertical: spacing.sm },
  texts: { flex: 1 },
});
