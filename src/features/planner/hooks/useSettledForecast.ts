import { useState } from 'react';
import type { RouteForecast } from '../../../domain/forecast/routeForecast';
import { useAppStore } from '../../../store/StoresProvider';

/** Returns `forecast`, or its last value from before the dial moved until the dial commits. */
export function useSettledForecast(forecast: RouteForecast): RouteForecast {
  const isDialMoving = useAppStore(
    'planner',
    plan => plan.dialDeparture !== null,
  );
  const [settledForecast, setSettledForecast] = useState(forecast);
  if (!isDialMoving && settledForecast !== forecast) {
    setSettledForecast(forecast);
  }
  return settledForecast;
}
