import { minBy } from 'es-toolkit';
import type { Feature } from 'geojson';
import { toPoint } from '../geography/geometry';
import { PALETTES, type ColorScheme } from '../palette';
import type { MapAnnotations, PersonMarker } from './annotations';
import { createPointFeature } from './geojson';
import type { IncidentSources } from './incident-sources';
import type { MarkerImageName } from './marker-images';
import {
  createCollection,
  createIconLayout,
  createLabelLayer,
  type OverlayOptions,
  type OverlaySource,
} from './overlay-source';
import type { MapSelection } from './selection';
import { createShapeSource } from './shape-source';

export const MARKER_LAYER_ID = 'markers';
export const EMERGENCY_LAYER_ID = 'emergencies';

function createMarker(marker: PersonMarker, kind: MapSelection['kind'], image: MarkerImageName): Feature {
  return createPointFeature(marker, { kind, id: marker.id, label: marker.name, image });
}

function createMarkerSource(id: string, markers: Feature[]): OverlaySource {
  return {
    id,
    data: createCollection(markers),
    layers: [{ id, source: id, type: 'symbol', layout: createIconLayout(['get', 'image']) }],
  };
}

function createPositionSource({ position }: MapAnnotations, colorScheme: ColorScheme): OverlaySource {
  const id = 'position';
  const paint = {
    'circle-radius': 7,
    'circle-color': PALETTES[colorScheme].tones.accent.main,
    'circle-stroke-width': 3,
    'circle-stroke-color': PALETTES.light.panel,
  };
  return {
    id,
    data: createCollection(position ? [createPointFeature(position, {})] : []),
    layers: [{ id, source: id, type: 'circle', paint }],
  };
}

function createWaypointSource({ routes = [] }: MapAnnotations, colorScheme: ColorScheme): OverlaySource {
  const id = 'waypoints';
  const { panel, tones } = PALETTES[colorScheme];
  const paint = {
    'circle-radius': 4,
    'circle-color': panel,
    'circle-stroke-width': 2,
    'circle-stroke-color': tones.neutral.main,
  };
  return {
    id,
    data: createCollection(
      routes.flat().map((waypoint) => createPointFeature(waypoint, { label: waypoint.name })),
    ),
    layers: [{ id, source: id, type: 'circle', paint }],
  };
}

function createGeofenceLabels({ geofences = [] }: MapAnnotations): Feature[] {
  return geofences.flatMap(({ name, polygon }) => {
    const southernmostVertex = minBy(polygon, ([lat]) => lat);
    return southernmostVertex ? createPointFeature(toPoint(southernmostVertex), { label: name }) : [];
  });
}

/** Every source that a map draws over its basemap, bottom first. */
export function createOverlay(
  incidentSources: IncidentSources,
  annotations: MapAnnotations,
  { colorScheme, hasGlyphs }: OverlayOptions,
): OverlaySource[] {
  const { pois = [], assemblyPoints = [], people = [], emergencies = [] } = annotations;
  const markers = [
    ...pois.map((poi) => createMarker(poi, 'poi', `poi-${poi.type}`)),
    ...assemblyPoints.map((point) => createMarker(point, 'assemblyPoint', 'assembly-point')),
    ...people.map((person) => createMarker(person, 'person', 'person')),
  ];
  const emergencyMarkers = emergencies.map((emergency) => createMarker(emergency, 'emergency', 'emergency'));
  const waypoints = createWaypointSource(annotations, colorScheme);
  const labels = hasGlyphs
    ? [...emergencyMarkers, ...markers, ...waypoints.data.features, ...createGeofenceLabels(annotations)]
    : [];
  return [
    incidentSources.areas,
    createShapeSource(annotations, colorScheme),
    incidentSources.labels,
    { id: 'labels', data: createCollection(labels), layers: [createLabelLayer('labels', colorScheme, 1.75)] },
    waypoints,
    createMarkerSource(MARKER_LAYER_ID, markers),
    createPositionSource(annotations, colorScheme),
    incidentSources.pins,
    createMarkerSource(EMERGENCY_LAYER_ID, emergencyMarkers),
  ];
}
