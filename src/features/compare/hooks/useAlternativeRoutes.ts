import { uniqBy } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { listWaypoints } from '../../../domain/route/itinerary';
import { sampleRoute } from '../../../domain/route/sampleRoute';
import type { Itinerary, SampledRoute } from '../../../domain/route/types';
import { useAppStore, useServices } from '../../../store/StoresProvider';

interface Alternatives {
  status: 'loading' | 'ready' | 'failed';
  /** Empty unless `status` is `ready`. */
  routes: SampledRoute[];
}

const LOADING: Alternatives = { status: 'loading', routes: [] };

/** Asks the router for the options of `itinerary`. */
export function useAlternativeRoutes(
  itinerary: Itinerary,
): Alternatives & { retryRouting(): void } {
  const { router } = useServices();
  const vehicleType = useAppStore('settings', state => state.vehicleType);
  const [alternatives, setAlternatives] = useState(LOADING);
  const isLoading = alternatives.status === 'loading';

  useEffect(() => {
    if (!isLoading) {
      return;
    }
    const controller = new AbortController();
    const { signal } = controller;
    const waypoints = listWaypoints(itinerary);
    router
      .findAlternativePaths({ waypoints, vehicleType, signal })
      .then((paths): Alternatives => {
        const routes = paths.map(path => sampleRoute(itinerary, path));
        return {
          status: 'ready',
          routes: uniqBy(routes, route => route.pathKey),
        };
      })
      .catch((): Alternatives => ({ status: 'failed', routes: [] }))
      .then(result => {
        if (!signal.aborted) {
          setAlternatives(result);
        }
      });
    return () => controller.abort();
  }, [isLoading, itinerary, router, vehicleType]);

  return { ...alternatives, retryRouting: () => setAlternatives(LOADING) };
}
