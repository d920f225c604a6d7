import { useMemo, useState } from 'react';
import type { DistanceRange } from '../../../domain/alert/types';
import { getBounds } from '../../../domain/geo/measure';
import type { LatLng } from '../../../domain/geo/types';
import { arePlacesIdentical } from '../../../domain/route/itinerary';
import { getRouteLengthM, sliceLine } from '../../../domain/route/measurePath';
import type { SampledRoute } from '../../../domain/route/types';
import type { MapCamera, MapPadding } from '../../../services/map/MapRenderer';
import {
  createBoundsCamera,
  createRegionCamera,
  getRouteBounds,
} from '../../../shared/map/cameras';
import { useAppStore, useStores } from '../../../store/StoresProvider';

/** The road shown before and after a focused range. */
const FOCUS_MARGIN_M = 60_000;

interface PlannerCameraOptions {
  route: SampledRoute | null;
  /** Shown while there is no `route`. Must be memoized. */
  endpoints: LatLng[];
  /** The part of `route` to show, or null for all of it. Must be memoized. */
  focus: DistanceRange | null;
  /** Must be memoized. */
  padding: MapPadding;
}

type CameraFactory = (padding: MapPadding) => MapCamera;

function fitRoute(
  route: SampledRoute,
  focus: DistanceRange | null,
): CameraFactory {
  const bounds = focus
    ? getBounds(
        sliceLine(
          route,
          Math.max(focus.startM - FOCUS_MARGIN_M, 0),
          Math.min(focus.endM + FOCUS_MARGIN_M, getRouteLengthM(route)),
        ),
      )
    : getRouteBounds(route);
  return padding => createBoundsCamera(bounds, padding);
}

function fitPlaces(places: LatLng[], fallback: LatLng | null): CameraFactory {
  return padding =>
    places.some(place => !arePlacesIdentical(place, places[0]))
      ? createBoundsCamera(getBounds(places), padding)
      : createRegionCamera(places[0] ?? fallback, padding);
}

/** Fits the plan between the panels. After a map gesture it waits for a new subject or `recenterCamera`. */
export function usePlannerCamera({
  route,
  endpoints,
  focus,
  padding,
}: PlannerCameraOptions) {
  const { location } = useStores();
  const hasPosition = useAppStore('location', state => state.position !== null);
  const isCenteredOnPosition = hasPosition && endpoints.length === 0;

  const createCamera = useMemo(
    () =>
      route
        ? fitRoute(route, focus)
        : fitPlaces(
            endpoints,
            isCenteredOnPosition ? location.getState().position : null,
          ),
    [route, focus, endpoints, isCenteredOnPosition, location],
  );
  const fittedCamera = useMemo(
    () => createCamera(padding),
    [createCamera, padding],
  );
  const [override, setOverride] = useState<{
    createCamera: CameraFactory;
    camera: MapCamera;
  } | null>(null);
  const camera =
    override?.createCamera === createCamera ? override.camera : fittedCamera;

  return {
    camera,
    suspendFitting: () => setOverride({ createCamera, camera }),
    recenterCamera: () =>
      setOverride({ createCamera, camera: createCamera(padding) }),
  };
}
