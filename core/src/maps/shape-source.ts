import type { Feature } from 'geojson';
import { toPoint } from '../geography/geometry';
import { PALETTES, type ColorScheme } from '../palette';
import type { ApproximatePoint, MapAnnotations } from './annotations';
import { createCircleRing, createLineFeature, createPolygonFeature } from './geojson';
import { createCollection, type OverlayLayer, type OverlaySource } from './overlay-source';

export const SHAPE_SOURCE_ID = 'shapes';

export const getOutlineLayerId = (source: string): string => `${source}-outlines`;

/** Draws lines and tinted polygons, each in its own `color`. */
export function createShapeLayers(source: string): OverlayLayer[] {
  return [
    {
      id: `${source}-fills`,
      source,
      type: 'fill',
      filter: ['==', ['geometry-type'], 'Polygon'],
      paint: { 'fill-color': ['get', 'color'], 'fill-opacity': 0.1 },
    },
    {
      id: getOutlineLayerId(source),
      source,
      type: 'line',
      layout: { 'line-join': 'round', 'line-cap': 'round' },
      paint: { 'line-color': ['get', 'color'], 'line-width': ['case', ['has', 'isHairline'], 0.75, 2] },
    },
  ];
}

function createAccuracyCircles(points: readonly ApproximatePoint[], color: string): Feature[] {
  return points.flatMap((point) =>
    point.accuracyM
      ? createPolygonFeature(createCircleRing(point, point.accuracyM), { color, isHairline: true })
      : [],
  );
}

export function createShapeSource(
  { geofences = [], emergencies = [], position, trail = [], routes = [], draftRing = [] }: MapAnnotations,
  colorScheme: ColorScheme,
): OverlaySource {
  const { accent, danger, neutral } = PALETTES[colorScheme].tones;
  const features = [
    ...geofences.map(({ id, polygon }) =>
      createPolygonFeature(polygon, { kind: 'geofence', id, color: accent.main }),
    ),
    ...createAccuracyCircles(position ? [position] : [], accent.main),
    ...createAccuracyCircles(emergencies, danger.main),
  ];
  for (const route of routes)
    if (route.length > 1) features.push(createLineFeature(route, { color: neutral.main }));
  // A journey's trail is no cause for alarm.
  const trailColor = routes.length > 0 ? accent.main : danger.main;
  if (trail.length > 1) features.push(createLineFeature(trail, { color: trailColor }));
  if (draftRing.length === 2)
    features.push(createLineFeature(draftRing.map(toPoint), { color: accent.main }));
  if (draftRing.length > 2) features.push(createPolygonFeature(draftRing, { color: accent.main }));
  return {
    id: SHAPE_SOURCE_ID,
    data: createCollection(features),
    layers: createShapeLayers(SHAPE_SOURCE_ID),
  };
}
