import { round } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import type { LatLng } from '../../../domain/geo/types';
import { floorTime, MINUTE_MS } from '../../../domain/time/units';
import { useIsScreenActive } from '../../../shared/hooks/useIsScreenActive';
import { useNow } from '../../../shared/hooks/useNow';
import { useAppStore } from '../../../store/StoresProvider';

/** Single fixes at this interval use less power than tracking all night. */
const FIX_INTERVAL_MS = 5 * MINUTE_MS;
const MAX_POSITION_AGE_MS = 30 * MINUTE_MS;
/** The precision of the forecast cache, about 1 km. */
const COORDINATE_DECIMAL_COUNT = 2;

export type MissingPointReason = 'locationOff' | 'locating' | 'noPosition';

/** The device's rounded position, refreshed while the screen is visible, or why it is unknown. */
export function useLocalPoint(): LatLng | MissingPointReason {
  const now = useNow();
  const isActive = useIsScreenActive();
  const { permission, position, findPosition } = useAppStore(
    'location',
    state => state,
  );
  const [hasRequestSettled, setHasRequestSettled] = useState(false);

  const isGranted = permission === 'granted';
  const intervalStart = floorTime(now, FIX_INTERVAL_MS);
  useEffect(() => {
    if (isActive && isGranted) {
      findPosition().then(() => setHasRequestSettled(true));
    }
  }, [isActive, isGranted, intervalStart, findPosition]);

  const isRecent = position && now - position.time <= MAX_POSITION_AGE_MS;
  const lat = isRecent ? round(position.lat, COORDINATE_DECIMAL_COUNT) : null;
  const lon = isRecent ? round(position.lon, COORDINATE_DECIMAL_COUNT) : null;
  const point = useMemo(
    () => (lat === null || lon === null ? null : { lat, lon }),
    [lat, lon],
  );

  if (!isGranted) {
    return 'locationOff';
  }
  return point ?? (hasRequestSettled ? 'noPosition' : 'locating');
}
