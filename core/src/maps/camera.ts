import { compact, minBy } from 'es-toolkit';
import { getDistanceM, toPoint } from '../geography/geometry';
import type { Point } from '../geography/position';
import type { ApproximatePoint, MapAnnotations } from './annotations';
import type { Bounds } from './bounds';
import { createCircleRing, toLngLat, type LngLat } from './geojson';

export type MapCamera =
  | { center: LngLat; zoom: number }
  | {
      bounds: Bounds;
      padding: Record<'top' | 'right' | 'bottom' | 'left', number>;
    };

export const MAX_ZOOM = 18;
/** Shows a whole town, so the view has context even without streets. */
export const TOWN_ZOOM = 12;
export const CAMERA_ANIMATION_MS = 500;

const STREET_ZOOM = 14;
const WORLD_CAMERA: MapCamera = { center: [20, 10], zoom: 0 };
/** Wider at the sides, where the map's buttons are. */
const PADDING = { top: 48, right: 76, bottom: 48, left: 76 };
/** About 300 m. */
const DEFAULT_MIN_SPAN_DEGREES = 0.003;

export function createPointCamera(point: Point, zoom = STREET_ZOOM): MapCamera {
  return { center: toLngLat(point), zoom };
}

/** The range of `values`, widened about its middle to `minSpan`. */
function getExtent(values: number[], minSpan: number): { min: number; max: number; span: number } {
  const lowest = values.reduce((left, right) => Math.min(left, right));
  const highest = values.reduce((left, right) => Math.max(left, right));
  const span = Math.max(highest - lowest, minSpan);
  return { min: (lowest + highest - span) / 2, max: (lowest + highest + span) / 2, span };
}

/** Shows all of `points`, across the antimeridian if that is shorter, or the world if there are none. */
export function createFittingCamera(
  points: readonly Point[],
  minSpanDegrees = DEFAULT_MIN_SPAN_DEGREES,
): MapCamera {
  if (points.length === 0) return WORLD_CAMERA;
  const latitudes = getExtent(
    points.map(({ lat }) => lat),
    minSpanDegrees,
  );
  const aroundGreenwich = getExtent(
    points.map(({ lng }) => lng),
    minSpanDegrees,
  );
  const aroundAntimeridian = getExtent(
    points.map(({ lng }) => (lng < 0 ? lng + 360 : lng)),
    minSpanDegrees,
  );
  const crossesAntimeridian = aroundGreenwich.span > 180 && aroundAntimeridian.span < 180;
  const longitudes = crossesAntimeridian ? aroundAntimeridian : aroundGreenwich;
  return {
    bounds: [longitudes.min, Math.max(latitudes.min, -90), longitudes.max, Math.min(latitudes.max, 90)],
    padding: PADDING,
  };
}

/** About 1 km where there is detail to see, and 20 km where only towns give context. */
const SURROUNDINGS_SPAN_DEGREES = { detail: 0.008, towns: 0.2 };
/** A shorter trail is the drift of a stationary phone. */
const MIN_TRAIL_EXTENT_M = 50;
const MAX_LANDMARK_DISTANCE_M = 3000;

interface Surroundings {
  trail?: readonly Point[];
  hasStreets?: boolean;
  places?: MapAnnotations;
}

function listPlacePoints({ pois = [], assemblyPoints = [], geofences = [] }: MapAnnotations): Point[] {
  return [...pois, ...assemblyPoints, ...geofences.flatMap(({ polygon }) => polygon.map(toPoint))];
}

/** Shows a position with its accuracy circle, its trail and, as a landmark, the nearest of `places`. */
export function createSurroundingsCamera(
  point: ApproximatePoint,
  { trail = [], hasStreets = false, places = {} }: Surroundings = {},
): MapCamera {
  const getOffsetM = (other: Point): number => getDistanceM(point, other);
  const circle = point.accuracyM ? createCircleRing(point, point.accuracyM).map(toPoint) : [];
  const nearbyPlaces = listPlacePoints(places).filter(
    (place) => getOffsetM(place) <= MAX_LANDMARK_DISTANCE_M,
  );
  const landmark = minBy(nearbyPlaces, getOffsetM);
  const hasDetail =
    hasStreets || landmark !== undefined || trail.some((earlier) => getOffsetM(earlier) > MIN_TRAIL_EXTENT_M);
  return createFittingCamera(
    compact([point, landmark, ...circle, ...trail]),
    SURROUNDINGS_SPAN_DEGREES[hasDetail ? 'detail' : 'towns'],
  );
}

/** About 20 km. */
const OVERVIEW_MIN_SPAN_DEGREES = 0.2;

/** Shows `points` and every place. */
export function createOverviewCamera(points: readonly Point[], places: MapAnnotations = {}): MapCamera {
  return createFittingCamera([...points, ...listPlacePoints(places)], OVERVIEW_MIN_SPAN_DEGREES);
}
