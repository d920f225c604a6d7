import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  type AlertSubject,
  listAlertsOnRoute,
} from '../../domain/alert/alertsOnRoute';
import { LEVEL_BY_SEVERITY } from '../../domain/alert/effect';
import type { RouteForecast } from '../../domain/forecast/routeForecast';
import { joinDetails } from '../format/createFormatter';
import { useNow } from '../hooks/useNow';
import { HAZARD_ICONS } from '../icons';
import { colors, iconSizes, levelColors, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface AlertStatusRowProps {
  forecast: RouteForecast;
  subject: AlertSubject;
}

/** States the route's official alerts, also when there is no banner, and opens Alerts. */
export function AlertStatusRow({ forecast, subject }: AlertStatusRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = listAlertsOnRoute(forecast.alertPasses, subject, useNow());
  const inEffect = entries.filter(entry => entry.isInEffect);
  const inactiveCount = entries.length - inEffect.length;
  const checkState = forecast.summary.alertCheckState;
  const isChecked = checkState === 'checked';

  const statusText =
    joinDetails(
      inEffect.length > 0 && t('alerts.row.active', { count: inEffect.length }),
      inactiveCount > 0 && t('alerts.row.inactive', { count: inactiveCount }),
      !isChecked && t(`weather.alertCheck.${checkState}`),
    ) || t('alerts.row.none');
  const quietLevel = isChecked ? 'none' : 'unknown';
  const { text, tint } =
    levelColors[
      inEffect.length > 0
        ? LEVEL_BY_SEVERITY[inEffect[0].alert.severity]
        : quietLevel
    ];

  return (
    <Touchable
      label={`${t('alerts.row.title')}, ${statusText}`}
      onPress={() => navigation.navigate('Alerts', { subject })}
      style={styles.row}
    >
      <IconTile icon={HAZARD_ICONS.alert} color={text} backgroundColor={tint} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{t('alerts.row.title')}</AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {statusText}
        </AppText>
      </View>
      <Icon
        name="chevron-right"
        size={iconSizes.md}
        color={colors.textSecondary}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  texts: { flex: 1 },
});
