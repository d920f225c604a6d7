import { useMemo, useState } from 'react';
import { haveEqualRatingInputs } from '../../domain/departure/rateDepartures';
import type { RouteWeather } from '../../domain/forecast/routeWeather';

/**
 * For memoizing `rateDepartures`: `weather` is a new object each minute, the
 * result only when a rated value changes. Its load and check states can be stale.
 */
export function useStableWeather(
  weather: RouteWeather | null,
): RouteWeather | null {
  const [stableWeather, setStableWeather] = useState(weather);
  const isUnchanged = useMemo(
    () =>
      weather && stableWeather
        ? haveEqualRatingInputs(weather, stableWeather)
        : weather === stableWeather,
    [weather, stableWeather],
  );
  if (!isUnchanged) {
    setStableWeather(weather);
  }
  return stableWeather;
}
