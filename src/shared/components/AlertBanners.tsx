import { useNavigation } from '@react-navigation/native';
import {
  type AlertSubject,
  listAlertsOnRoute,
} from '../../domain/alert/alertsOnRoute';
import { LEVEL_BY_SEVERITY } from '../../domain/alert/effect';
import type { RouteForecast } from '../../domain/forecast/routeForecast';
import { describePlannedAlert, describeTripAlert } from '../format/alertTexts';
import { joinDetails } from '../format/createFormatter';
import { useFormatter } from '../hooks/useFormatter';
import { useNow } from '../hooks/useNow';
import { Banner } from './Banner';

interface AlertBannersProps {
  forecast: RouteForecast;
  subject: AlertSubject;
  /** The text size and touch target for use while driving. */
  isLarge?: boolean;
}

/** Names the worst alert in effect and counts the others, so the map stays visible. */
export function AlertBanners({
  forecast,
  subject,
  isLarge,
}: AlertBannersProps) {
  const navigation = useNavigation();
  const format = useFormatter();
  const now = useNow();
  const [worst, ...others] = listAlertsOnRoute(
    forecast.alertPasses,
    subject,
    now,
  ).filter(entry => entry.isInEffect);
  if (!worst) {
    return null;
  }
  const text = joinDetails(
    subject === 'trip'
      ? describeTripAlert(format, worst, now)
      : describePlannedAlert(format, worst, forecast.bubbles, now),
    others.length > 0 &&
      format.t('alerts.banner.more', { count: others.length }),
  );
  return (
    <Banner
      level={LEVEL_BY_SEVERITY[worst.alert.severity]}
      text={text}
      isLarge={isLarge}
      onPress={() => navigation.navigate('Alerts', { subject })}
    />
  );
}
