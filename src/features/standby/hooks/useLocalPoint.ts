import { round } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import type { LatLng } from '../../../domain/geo/types';
import { floorTime, MINUTE_MS } from '../../../domain/time/units';
import { useIsScreenActive } from '../../../shared/hooks/useIsScreenActive';
import { useNow } from '../../../shared/hooks/useNow';
import { useRecentPosition } from '../../../shared/hooks/useRecentPosition';
import { useAppStore } from '../../../store/StoresProvider';

/** Single fixes at this interval use less power than tracking all night. */
const FIX_INTERVAL_MS = 5 * MINUTE_MS;
/** The precision of the forecast cache, about 1 km. */
const COORDINATE_DECIMAL_COUNT = 2;

export type MissingPointReason = 'locationOff' | 'locating' | 'noPosition';

/** The device's rounded position, refreshed while the screen is visible, or why it is unknown. */
export function useLocalPoint(): LatLng | MissingPointReason {
  const now = useNow();
  const isActive = useIsScreenActive();
  const position = useRecentPosition();
  const { permission, findPosition } = useAppStore('location', state => state);
  const [hasRequestSettled, setHasRequestSettled] = useState(false);

  const isGranted = permission === 'granted';
  const intervalStart = floorTime(now, FIX_INTERVAL_MS);
  useEffect(() => {
    if (isActive && isGranted) {
      findPosition().then(() => setHasRequestSettled(true));
    }
  }, [isActive, isGranted, intervalStart, findPosition]);

  const lat = position && round(position.lat, COORDINATE_DECIMAL_COUNT);
  const lon = position && round(position.lon, COORDINATE_DECIMAL_COUNT);
  const point = useMemo(
    () => (lat === null || lon === null ? null : { lat, lon }),
    [lat, lon],
  );

  if (!isGranted) {
    return 'locationOff';
  }
  return point ?? (hasRequestSettled ? 'noPosition' : 'locating');
}
