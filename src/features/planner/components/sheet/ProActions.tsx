import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../../shared/components/Chip';
import { colors, spacing } from '../../../../shared/theme';
import { useAppStore } from '../../../../store/StoresProvider';

const PRO_ACTIONS = [
  { screen: 'Compare', textKey: 'compare', icon: 'source-branch' },
  {
    screen: 'BestDeparture',
    textKey: 'bestDeparture',
    icon: 'clock-star-four-points-outline',
  },
  { screen: 'TripDays', textKey: 'splitDays', icon: 'bed' },
] as const;

export const ProActions = memo(() => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runProAction = useAppStore('billing', state => state.runProAction);
  const dayCount = useAppStore('planner', plan => plan.tripDays.length);
  return (
    <View style={styles.row}>
      {PRO_ACTIONS.map(({ screen, textKey, icon }) => (
        <Chip
          key={screen}
          text={
            screen === 'TripDays' && dayCount > 0
              ? t('planner.actions.dayPlan', { dayCount })
              : t(`planner.actions.${textKey}`)
          }
          icon={icon}
          iconColor={colors.pro}
          onPress={() => runProAction(() => navigation.navigate(screen))}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
