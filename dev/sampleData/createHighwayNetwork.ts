import { minBy, sum, sumBy } from 'es-toolkit';
import createGraph from 'ngraph.graph';
import { aStar } from 'ngraph.path';
import { getDistanceM } from '../../src/domain/geo/measure';
import type { LatLng } from '../../src/domain/geo/types';
import type { Road, RoutePath } from '../../src/domain/route/types';
import { ServiceError } from '../../src/services/ServiceError';
import { getDrivingTimeS } from '../fakes/buildStraightPath';
import type { RoadNetwork } from '../fakes/createFakeRouter';
import { HIGHWAYS } from './highways';

const INTERSTATE_SPEED_KMH = 110;
const HIGHWAY_SPEED_KMH = 80;
const LOCAL_ROAD_SPEED_KMH = 50;
const MAX_SNAP_DISTANCE_M = 150_000;
/** A waypoint nearer than this to the network gets no local road. */
const MIN_LOCAL_ROAD_M = 1000;
/** Multiplies the weight of the segments that an earlier alternative uses. */
const REUSE_PENALTY = 1.4;
const MAX_SHARED_FRACTION = 0.7;
const MAX_PATH_COUNT = 3;

interface Segment {
  roadName: string;
  lengthM: number;
  durationS: number;
}

/** A segment and the vertex at which it ends. */
interface Step {
  segment: Segment;
  end: LatLng;
}

const getNodeId = ({ lat, lon }: LatLng) => `${lat},${lon}`;

function createSegment(
  from: LatLng,
  to: LatLng,
  roadName: string,
  speedKmh: number,
): Segment {
  const lengthM = getDistanceM(from, to);
  return { roadName, lengthM, durationS: getDrivingTimeS(lengthM, speedKmh) };
}

function buildGraph() {
  const graph = createGraph<LatLng, Segment>();
  const vertices: LatLng[] = [];
  for (const { ref, isInterstate, sections } of HIGHWAYS) {
    const speedKmh = isInterstate ? INTERSTATE_SPEED_KMH : HIGHWAY_SPEED_KMH;
    for (const line of sections) {
      const ids = line.map(
        vertex => graph.addNode(getNodeId(vertex), vertex).id,
      );
      for (let index = 1; index < line.length; index++) {
        graph.addLink(
          ids[index - 1],
          ids[index],
          createSegment(line[index - 1], line[index], ref, speedKmh),
        );
      }
      vertices.push(...line);
    }
  }
  return { graph, vertices };
}

function buildPath(origin: LatLng, legs: Step[][]): RoutePath {
  const steps = legs.flat();
  const roads: Road[] = [];
  steps.forEach(({ segment }, startIndex) => {
    if (roads.at(-1)?.name !== segment.roadName) {
      roads.push({ startIndex, name: segment.roadName });
    }
  });
  const segmentDurationsS = steps.map(({ segment }) => segment.durationS);
  return {
    geometry: [origin, ...steps.map(({ end }) => end)].map(({ lat, lon }) => ({
      lat,
      lon,
    })),
    segmentDurationsS,
    legEndIndexes: legs.map((_, index) =>
      sumBy(legs.slice(0, index + 1), leg => leg.length),
    ),
    roads,
    distanceM: Math.round(sumBy(steps, ({ segment }) => segment.lengthM)),
    durationS: Math.round(sum(segmentDurationsS)),
    ignoresVehicleLimits: false,
  };
}

/** Routes over the sample highways. A straight local road joins a waypoint to them. */
export function createHighwayNetwork(): RoadNetwork {
  const { graph, vertices } = buildGraph();

  function snapToNetwork(point: LatLng): LatLng {
    const nearest = minBy(vertices, vertex => getDistanceM(vertex, point));
    if (!nearest || getDistanceM(nearest, point) > MAX_SNAP_DISTANCE_M) {
      throw new ServiceError(
        'noRoad',
        `No sample highway is within ${MAX_SNAP_DISTANCE_M} m of ${getNodeId(
          point,
        )}.`,
      );
    }
    return nearest;
  }

  function findHighwaySteps(
    from: LatLng,
    to: LatLng,
    usedSegments: Set<Segment>,
  ): Step[] {
    // ngraph.path lists the nodes from the target back to the source.
    const nodes = aStar(graph, {
      distance: (_from, _to, { data }) =>
        data.durationS * (usedSegments.has(data) ? REUSE_PENALTY : 1),
      heuristic: (first, second) =>
        getDrivingTimeS(
          getDistanceM(first.data, second.data),
          INTERSTATE_SPEED_KMH,
        ),
    })
      .find(getNodeId(from), getNodeId(to))
      .reverse();
    if (nodes.length === 0) {
      throw new ServiceError(
        'noRoute',
        `No sample highway connects ${getNodeId(from)} to ${getNodeId(to)}.`,
      );
    }
    return nodes.slice(1).flatMap(({ id, data }, index) => {
      const link =
        graph.getLink(nodes[index].id, id) ??
        graph.getLink(id, nodes[index].id);
      return link ? [{ segment: link.data, end: data }] : [];
    });
  }

  function findLeg(
    from: LatLng,
    to: LatLng,
    usedSegments = new Set<Segment>(),
  ): Step[] {
    const createLocalStep = (start: LatLng, end: LatLng) => ({
      segment: createSegment(start, end, '', LOCAL_ROAD_SPEED_KMH),
      end,
    });
    const isNeeded = ({ segment }: Step) => segment.lengthM >= MIN_LOCAL_ROAD_M;
    const entry = snapToNetwork(from);
    const exit = snapToNetwork(to);
    if (entry === exit) {
      return [createLocalStep(from, to)];
    }
    return [
      ...[createLocalStep(from, entry)].filter(isNeeded),
      ...findHighwaySteps(entry, exit, usedSegments),
      ...[createLocalStep(exit, to)].filter(isNeeded),
    ];
  }

  const findLegs = (waypoints: LatLng[], usedSegments?: Set<Segment>) =>
    waypoints
      .slice(1)
      .map((to, index) => findLeg(waypoints[index], to, usedSegments));

  function findAlternativePaths(waypoints: LatLng[]): RoutePath[] {
    const usedSegments = new Set<Segment>();
    const paths: RoutePath[] = [];
    while (paths.length < MAX_PATH_COUNT) {
      const legs = findLegs(waypoints, usedSegments);
      const segments = legs.flat().map(({ segment }) => segment);
      const sharedCount = segments.filter(
        segment => usedSegments.has(segment) || !segment.roadName,
      ).length;
      if (
        paths.length > 0 &&
        sharedCount > segments.length * MAX_SHARED_FRACTION
      ) {
        break;
      }
      paths.push(buildPath(waypoints[0], legs));
      segments.forEach(segment => usedSegments.add(segment));
    }
    return paths;
  }

  return {
    findPath: waypoints => buildPath(waypoints[0], findLegs(waypoints)),
    findAlternativePaths,
    getDistanceM: (from, to) =>
      sumBy(findLeg(from, to), ({ segment }) => segment.lengthM),
  };
}
