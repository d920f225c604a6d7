import type { AlertSubject } from '../../domain/alert/alertsOnRoute';
import { type PlannedForecast, usePlannedForecast } from './usePlannedForecast';

export function useSubjectForecast(_subject: AlertSubject): PlannedForecast {
  return usePlannedForecast();
}
