import { sumBy } from 'es-toolkit';
import {
  type FractionalIndex,
  getRouteLengthM,
  interpolateTotal,
  interpolateVertex,
} from './measurePath';
import { MIN_END_GAP_M, sampleRoute } from './sampleRoute';
import type { BubblePoint, Place, RoutePath, SampledRoute } from './types';

/** The part of `route.path` from `start` to `end`, with one leg more than it has stops. */
function slicePath(
  route: SampledRoute,
  start: FractionalIndex,
  end: FractionalIndex,
): RoutePath {
  const { path } = route;
  const firstIndex = Math.floor(start);
  const lastIndex = Math.ceil(end);
  const segmentDurationsS = path.segmentDurationsS.slice(firstIndex, lastIndex);
  segmentDurationsS[0] -=
    path.segmentDurationsS[firstIndex] * (start - firstIndex);
  segmentDurationsS[segmentDurationsS.length - 1] -=
    path.segmentDurationsS[lastIndex - 1] * (lastIndex - end);
  const measureSlice = (totals: Float64Array) =>
    Math.round(interpolateTotal(totals, end) - interpolateTotal(totals, start));

  return {
    geometry: [
      interpolateVertex(path.geometry, start),
      ...path.geometry.slice(firstIndex + 1, lastIndex),
      interpolateVertex(path.geometry, end),
    ],
    segmentDurationsS,
    legEndIndexes: [
      ...path.legEndIndexes.filter(index => index > start && index < end),
      lastIndex,
    ].map(index => index - firstIndex),
    roads: path.roads
      .filter(
        ({ startIndex }, index) =>
          startIndex < end &&
          (path.roads[index + 1]?.startIndex ?? Infinity) > start,
      )
      .map(({ name, startIndex }) => ({
        name,
        startIndex: Math.max(startIndex - firstIndex, 0),
      })),
    distanceM: measureSlice(route.cumulativeDistancesM),
    durationS: measureSlice(route.cumulativeDurationsS),
    ignoresVehicleLimits: path.ignoresVehicleLimits,
  };
}

/** The waypoint at `location`, else a place on the line with an empty label. */
function getPlaceAt(
  { itinerary, path }: SampledRoute,
  location: FractionalIndex,
): Place {
  const waypoint =
    location === 0
      ? itinerary.origin
      : [...itinerary.stops, itinerary.destination][
          path.legEndIndexes.lastIndexOf(location)
        ];
  const { lat, lon } = waypoint ?? interpolateVertex(path.geometry, location);
  return { label: waypoint?.label ?? '', lat, lon };
}

/**
 * The part of `route` from `start` to `end`, with the stops between them. Its
 * inner points are those of `route`, so their forecasts are already loaded.
 * An end that is not a waypoint has an empty label.
 */
export function sliceRoute(
  route: SampledRoute,
  start: FractionalIndex,
  end: FractionalIndex,
): SampledRoute {
  const { stops, stopOrderManual } = route.itinerary;
  const { legEndIndexes } = route.path;
  const slice = sampleRoute(
    {
      origin: getPlaceAt(route, start),
      destination: getPlaceAt(route, end),
      stops: stops.filter(
        (_, index) =>
          legEndIndexes[index] > start && legEndIndexes[index] < end,
      ),
      stopOrderManual,
    },
    slicePath(route, start, end),
  );

  const earlierStops = stops.filter(
    (_, index) => start > 0 && legEndIndexes[index] <= start,
  );
  const startOffsetS =
    interpolateTotal(route.cumulativeDurationsS, start) +
    sumBy(earlierStops, stop => stop.dwellS);
  const startM = interpolateTotal(route.cumulativeDistancesM, start);
  const endM = startM + getRouteLengthM(slice);
  const innerPoints = route.points
    .filter(
      ({ distanceFromStartM }) =>
        distanceFromStartM > startM + MIN_END_GAP_M &&
        distanceFromStartM < endM - MIN_END_GAP_M,
    )
    .map(
      (point, index): BubblePoint => ({
        ...point,
        index: index + 1,
        distanceFromStartM: point.distanceFromStartM - startM,
        offsetS: Math.round(point.offsetS - startOffsetS),
      }),
    );
  const lastPoint = slice.points[slice.points.length - 1];
  return {
    ...slice,
    points: [
      slice.points[0],
      ...innerPoints,
      { ...lastPoint, index: innerPoints.length + 1 },
    ],
  };
}

export function renameEndpoints(
  route: SampledRoute,
  originLabel: string,
  destinationLabel: string,
): SampledRoute {
  const { itinerary, points } = route;
  return {
    ...route,
    itinerary: {
      ...itinerary,
      origin: { ...itinerary.origin, label: originLabel },
      destination: { ...itinerary.destination, label: destinationLabel },
    },
    points: [
      { ...points[0], placeLabel: originLabel },
      ...points.slice(1, -1),
      { ...points[points.length - 1], placeLabel: destinationLabel },
    ],
  };
}
