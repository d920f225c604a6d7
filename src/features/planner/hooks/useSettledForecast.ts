import { useState } from 'react';
import type { RouteForecast } from '../../../domain/forecast/routeForecast';
import { useAppStore } from '../../../store/StoresProvider';

/** Returns `forecast`. While the dial moves, returns the value from before the movement. */
export function useSettledForecast(forecast: RouteForecast): RouteForecast {
  const isDialMoving = useAppStore('planner', plan => plan.isDialMoving);
  const [settledForecast, setSettledForecast] = useState(forecast);
  if (!isDialMoving && settledForecast !== forecast) {
    setSettledForecast(forecast);
  }
  return settledForecast;
}
