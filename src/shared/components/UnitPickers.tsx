import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DIST_UNITS, TEMP_UNITS } from '../../domain/settings/types';
import { useAppStore } from '../../store/StoresProvider';
import { spacing, surfaces } from '../theme';
import { AppText } from './AppText';
import { SegmentedControl } from './SegmentedControl';

const CONTROL_WIDTH = 120;

export function UnitPickers() {
  const { t } = useTranslation();
  const { tempUnit, distUnit, updateSettings } = useAppStore(
    'settings',
    state => state,
  );
  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <AppText variant="bodyStrong" style={styles.name}>
          {t('common.units.temperature')}
        </AppText>
        <View style={styles.control}>
          <SegmentedControl
            label={t('common.units.temperature')}
            options={TEMP_UNITS.map(value => ({
              value,
              text: t(`common.units.${value}`),
            }))}
            value={tempUnit}
            onChange={unit => updateSettings({ tempUnit: unit })}
          />
        </View>
      </View>
      <View style={styles.row}>
        <AppText variant="bodyStrong" style={styles.name}>
          {t('common.units.distance')}
        </AppText>
        <View style={styles.control}>
          <SegmentedControl
            label={t('common.units.distance')}
            options={DIST_UNITS.map(value => ({
              value,
              text: t(`common.units.${value}`),
            }))}
            value={distUnit}
            onChange={unit => updateSettings({ distUnit: unit })}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.card, gap: spacing.md, padding: spacing.lg },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  name: { flexGrow: 1 },
  control: { width: CONTROL_WIDTH },
});
