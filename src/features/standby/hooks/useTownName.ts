import { useEffect, useState } from 'react';
import { getDistanceM } from '../../../domain/geo/measure';
import type { LatLng } from '../../../domain/geo/types';
import { getPlaceName } from '../../../domain/route/itinerary';
import { useAppStore, useServices } from '../../../store/StoresProvider';

/** A name stays in use within this distance of the point that it was requested for. */
const NAME_RADIUS_M = 3000;

interface NamedPoint {
  point: LatLng;
  name: string;
}

/** The name of the town nearest to `point`. Null while it loads and after a failure. */
export function useTownName(point: LatLng | null): string | null {
  const { geocoder } = useServices();
  const isOnline = useAppStore('device', state => state.isOnline);
  const [named, setNamed] = useState<NamedPoint | null>(null);
  const name =
    named && point && getDistanceM(named.point, point) <= NAME_RADIUS_M
      ? named.name
      : null;

  useEffect(() => {
    if (!point || !isOnline || name !== null) {
      return undefined;
    }
    let isCurrent = true;
    geocoder
      .findNearestTown(point)
      .catch(() => null)
      .then(town => {
        if (town && isCurrent) {
          setNamed({ point, name: getPlaceName(town.label) });
        }
      });
    return () => {
      isCurrent = false;
    };
  }, [geocoder, point, isOnline, name]);

  return name;
}
