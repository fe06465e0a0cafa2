import { geoArea, geoCentroid, geoContains, type GeoGeometryObjects } from 'd3-geo';
import { windowed } from 'es-toolkit';
import type { Point, Ring } from './position';
import { getAngle, getCrossProduct, getDotProduct, toRadians, toUnitVector, type Vector } from './vector';

/** The mean radius. All geometry is spherical, and a ring's edges are great-circle arcs. */
export const EARTH_RADIUS_M = 6_371_008.8;
/** Along a meridian. */
export const KM_PER_DEGREE = (EARTH_RADIUS_M / 1000) * toRadians(1);

/** Edges closer than this touch. It absorbs floating-point error. */
const TOUCH_TOLERANCE_M = 0.01;

export interface Circle extends Point {
  radiusM: number;
}

type Edge = [start: Vector, end: Vector];

export const toPoint = ([lat, lng]: Ring[number]): Point => ({ lat, lng });

/** The haversine distance. */
export function getDistanceM(from: Point, to: Point): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

function toGeoJsonPolygon(ring: Ring): GeoGeometryObjects {
  return { type: 'Polygon', coordinates: [[...ring, ...ring.slice(0, 1)].map(([lat, lng]) => [lng, lat])] };
}

/** The inside is the smaller of the two areas that the ring bounds, whatever its winding order. */
export function isInsideRing(point: Point, ring: Ring): boolean {
  const polygon = toGeoJsonPolygon(ring);
  const exceedsHemisphere = geoArea(polygon) > 2 * Math.PI;
  const interior = exceedsHemisphere ? toGeoJsonPolygon([...ring].reverse()) : polygon;
  return geoContains(interior, [point.lng, point.lat]);
}

/** Adjacent edges share the same `Vector` object. */
function listEdges(ring: Ring): Edge[] {
  const vertices = ring.map((vertex) => toUnitVector(toPoint(vertex)));
  return windowed([...vertices, ...vertices.slice(0, 1)], 2) as Edge[];
}

export function getDistanceToEdgeM(point: Vector, [start, end]: Edge): number {
  const normal = getCrossProduct(start, end);
  const projectsOntoEdge =
    getDotProduct(getCrossProduct(start, point), normal) > 0 &&
    getDotProduct(getCrossProduct(point, end), normal) > 0;
  const angle = projectsOntoEdge
    ? Math.abs(Math.PI / 2 - getAngle(point, normal))
    : Math.min(getAngle(point, start), getAngle(point, end));
  return angle * EARTH_RADIUS_M;
}

/** The distance to the ring's nearest edge: positive outside, negative inside. */
export function getSignedDistanceToRingM(point: Point, ring: Ring): number {
  const vector = toUnitVector(point);
  const distanceM = listEdges(ring).reduce(
    (minDistanceM, edge) => Math.min(minDistanceM, getDistanceToEdgeM(vector, edge)),
    Infinity,
  );
  return isInsideRing(point, ring) ? -distanceM : distanceM;
}

function doEdgesCross([a, b]: Edge, [c, d]: Edge): boolean {
  const [firstNormal, secondNormal] = [getCrossProduct(a, b), getCrossProduct(c, d)];
  const orientations = [
    -getDotProduct(firstNormal, c),
    getDotProduct(firstNormal, d),
    getDotProduct(secondNormal, a),
    -getDotProduct(secondNormal, b),
  ];
  // Edges on one great circle give orientations that are rounding noise, hence the margin.
  const margin = 4 * Number.EPSILON;
  return orientations.every((value) => value > margin) || orientations.every((value) => value < -margin);
}

/** Whether two edges cross, or a vertex lies on an edge that it does not belong to. Takes quadratic time. */
export function isSelfIntersecting(ring: Ring): boolean {
  const edges = listEdges(ring);
  return edges.some((edge) =>
    edges.some((otherEdge) => {
      const [otherStart, otherEnd] = otherEdge;
      if (edge.includes(otherStart)) return false;
      if (getDistanceToEdgeM(otherStart, edge) < TOUCH_TOLERANCE_M) return true;
      return !edge.includes(otherEnd) && doEdgesCross(edge, otherEdge);
    }),
  );
}

/** A circle around the mean of the vertices that contains all of them. */
export function getBoundingCircle(ring: Ring): Circle {
  const [lng, lat] = geoCentroid({
    type: 'MultiPoint',
    coordinates: ring.map((vertex) => [vertex[1], vertex[0]]),
  });
  const radiusM = ring.reduce(
    (maxM, vertex) => Math.max(maxM, getDistanceM({ lat, lng }, toPoint(vertex))),
    0,
  );
  return { lat, lng, radiusM };
}
