import { EARTH_RADIUS_M } from '@safety/core/geography/geometry';
import type { Point } from '@safety/core/geography/position';
import { toUnitVector, type Vector } from '@safety/core/geography/vector';

/*
 * A point index is a k-d tree of unit vectors. Each node is x, y, z and the point's id, and the middle node of a
 * range splits it along the next axis. Unlike geokdbush it needs no trigonometry per node, which would slow imports.
 */
const AXIS_COUNT = 3;
const NODE_LENGTH = AXIS_COUNT + 1;

type TreeNode = [...Vector, id: number];

const sumSquares = (x: number, y: number, z: number): number => x * x + y * y + z * z;

function sortNodes(nodes: TreeNode[], axis: number): TreeNode[] {
  if (nodes.length <= 1) return nodes;
  const sorted = nodes.toSorted((first, second) => (first[axis] ?? 0) - (second[axis] ?? 0));
  const middle = Math.floor(sorted.length / 2);
  const nextAxis = (axis + 1) % AXIS_COUNT;
  return [
    ...sortNodes(sorted.slice(0, middle), nextAxis),
    ...sorted.slice(middle, middle + 1),
    ...sortNodes(sorted.slice(middle + 1), nextAxis),
  ];
}

/** A point's id is its index in `points`. */
export function createPointIndex(points: Point[]): Float32Array {
  const nodes = points.map((point, id): TreeNode => [...toUnitVector(point), id]);
  return Float32Array.from(sortNodes(nodes, 0).flat());
}

/** Null if no point of `index` lies within `maxDistanceM` of `point`. */
export function findNearestId(index: Float32Array, point: Point, maxDistanceM: number): number | null {
  const target = toUnitVector(point);
  const maxChord = 2 * Math.sin(maxDistanceM / EARTH_RADIUS_M / 2);
  const nearest = { id: -1, squaredChord: maxChord ** 2 };
  const getDelta = (node: number, axis: number): number =>
    (target[axis] ?? 0) - (index[node * NODE_LENGTH + axis] ?? 0);

  function searchRange(start: number, end: number, axis: number): void {
    if (start === end) return;
    const middle = (start + end) >> 1;
    const squaredChord = sumSquares(getDelta(middle, 0), getDelta(middle, 1), getDelta(middle, 2));
    if (squaredChord < nearest.squaredChord) {
      nearest.id = index[middle * NODE_LENGTH + AXIS_COUNT] ?? -1;
      nearest.squaredChord = squaredChord;
    }

    // The target's own half comes first, since what it finds usually rules the other half out.
    const delta = getDelta(middle, axis);
    const nextAxis = (axis + 1) % AXIS_COUNT;
    if (delta < 0) {
      searchRange(start, middle, nextAxis);
      if (delta * delta < nearest.squaredChord) searchRange(middle + 1, end, nextAxis);
    } else {
      searchRange(middle + 1, end, nextAxis);
      if (delta * delta < nearest.squaredChord) searchRange(start, middle, nextAxis);
    }
  }

  searchRange(0, index.length / NODE_LENGTH, 0);
  return nearest.id < 0 ? null : nearest.id;
}
