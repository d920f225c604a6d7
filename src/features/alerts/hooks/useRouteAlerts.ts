import {
  type AlertOnRoute,
  type AlertSubject,
  listAlertsOnRoute,
} from '../../../domain/alert/alertsOnRoute';
import type { RouteForecast } from '../../../domain/forecast/routeForecast';
import type { SampledRoute } from '../../../domain/route/types';
import type { EpochMs } from '../../../domain/time/units';
import { useNow } from '../../../shared/hooks/useNow';
import { useSubjectForecast } from '../../../shared/hooks/useSubjectForecast';
import { useAppStore } from '../../../store/StoresProvider';
import { type AlertStatus, getAlertStatus } from '../alertStatus';

export interface RouteAlertList {
  route: SampledRoute;
  forecast: RouteForecast;
  entries: AlertOnRoute[];
  status: AlertStatus;
  checkedAt: EpochMs | null;
}

/** Null when `subject` has no route: nothing is planned, or the trip has ended. */
export function useRouteAlerts(subject: AlertSubject): RouteAlertList | null {
  const { route, weather, forecast } = useSubjectForecast(subject);
  const isOnline = useAppStore('device', state => state.isOnline);
  const now = useNow();
  if (!route || !weather || !forecast) {
    return null;
  }
  return {
    route,
    forecast,
    entries: listAlertsOnRoute(forecast.alertPasses, subject, now),
    status: getAlertStatus(weather.alerts, isOnline, now),
    checkedAt: weather.alerts.checkedAt,
  };
}
