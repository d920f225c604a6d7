import { unwrapLongitude } from './measure';
import type { LatLng } from './types';

const SEGMENTS_PER_LEAF = 32;

/** Planar degrees: unlike in `Bounds`, longitudes 360° apart are different. */
export interface Box {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** The bounding box of the vertices from `firstIndex` to `lastIndex`. */
export interface IndexNode extends Box {
  firstIndex: number;
  lastIndex: number;
  children: [IndexNode, IndexNode] | null;
}

/** A line or ring with a binary tree of bounding boxes over its segments. */
export interface LineIndex {
  /** Continuous across the antimeridian, so they can leave [-180, 180]. */
  lons: Float64Array;
  lats: Float64Array;
  root: IndexNode;
}

/** `line` has at least one vertex. The cost is linear in its length. */
export function createLineIndex(line: LatLng[]): LineIndex {
  const vertexCount = line.length;
  const lons = new Float64Array(vertexCount);
  const lats = new Float64Array(vertexCount);
  let lon = line[0].lon;
  for (let index = 0; index < vertexCount; index++) {
    const vertex = line[index];
    const stepDeg = vertex.lon - lon;
    lon =
      stepDeg > 180 || stepDeg < -180
        ? unwrapLongitude(vertex.lon, lon)
        : vertex.lon;
    lons[index] = lon;
    lats[index] = vertex.lat;
  }
  return { lons, lats, root: createNode(lons, lats, 0, vertexCount - 1) };
}

function createNode(
  lons: Float64Array,
  lats: Float64Array,
  firstIndex: number,
  lastIndex: number,
): IndexNode {
  if (lastIndex - firstIndex <= SEGMENTS_PER_LEAF) {
    return createLeaf(lons, lats, firstIndex, lastIndex);
  }
  const middleIndex = Math.floor((firstIndex + lastIndex) / 2);
  const left = createNode(lons, lats, firstIndex, middleIndex);
  const right = createNode(lons, lats, middleIndex, lastIndex);
  return {
    west: Math.min(left.west, right.west),
    south: Math.min(left.south, right.south),
    east: Math.max(left.east, right.east),
    north: Math.max(left.north, right.north),
    firstIndex,
    lastIndex,
    children: [left, right],
  };
}

function createLeaf(
  lons: Float64Array,
  lats: Float64Array,
  firstIndex: number,
  lastIndex: number,
): IndexNode {
  let west = Infinity;
  let south = Infinity;
  let east = -Infinity;
  let north = -Infinity;
  for (let index = firstIndex; index <= lastIndex; index++) {
    const lon = lons[index];
    const lat = lats[index];
    west = lon < west ? lon : west;
    south = lat < south ? lat : south;
    east = lon > east ? lon : east;
    north = lat > north ? lat : north;
  }
  return { west, south, east, north, firstIndex, lastIndex, children: null };
}

/** Appends to `leaves` each leaf under `node` that overlaps `box`, and returns it. */
export function findLeaves(
  node: IndexNode,
  box: Box,
  leaves: IndexNode[] = [],
): IndexNode[] {
  if (
    node.west > box.east ||
    node.east < box.west ||
    node.south > box.north ||
    node.north < box.south
  ) {
    return leaves;
  }
  if (node.children) {
    findLeaves(node.children[0], box, leaves);
    findLeaves(node.children[1], box, leaves);
  } else {
    leaves.push(node);
  }
  return leaves;
}

/** Even-odd test with an eastward ray. `ring` is closed. */
export function isInsideRing(ring: LineIndex, point: LatLng): boolean {
  const { lons, lats, root } = ring;
  const { lat } = point;
  const lon = unwrapLongitude(point.lon, (root.west + root.east) / 2);
  const ray = { west: lon, south: lat, east: Infinity, north: lat };
  let isInside = false;
  for (const { firstIndex, lastIndex } of findLeaves(root, ray)) {
    for (let index = firstIndex; index < lastIndex; index++) {
      if (lats[index] > lat !== lats[index + 1] > lat) {
        const fraction = (lat - lats[index]) / (lats[index + 1] - lats[index]);
        if (lon < lons[index] + (lons[index + 1] - lons[index]) * fraction) {
          isInside = !isInside;
        }
      }
    }
  }
  return isInside;
}
