import { useStores } from '../../store/StoresProvider';

/** Returns a function that repeats every failed forecast request and alert check. */
export function useWeatherRetry(): () => void {
  const { forecasts, alerts } = useStores();
  return () => {
    forecasts.getState().retryForecasts();
    alerts.getState().retryAlerts();
  };
}
