import { minBy, uniq } from 'es-toolkit';
import type { Feature } from 'geojson';
import { getDistanceM } from '../geography/geometry';
import type { Point } from '../geography/position';
import { createFittingCamera, type MapCamera } from './camera';
import { fromLngLat, type LngLat } from './geojson';
import { INCIDENT_LAYERS } from './incident-layers';
import type { MapViewProps } from './map-view';
import { EMERGENCY_LAYER_ID, MARKER_LAYER_ID } from './overlay';
import { getOutlineLayerId, SHAPE_SOURCE_ID } from './shape-source';

export interface MapSelection {
  kind: 'incident' | 'poi' | 'assemblyPoint' | 'geofence' | 'person' | 'emergency';
  /** Everything of that kind at the pressed spot. */
  ids: string[];
}

type Pixel = [x: number, y: number];

/** The calls on a map that a press needs. */
export interface MapController {
  queryFeatures(box: [topLeft: Pixel, bottomRight: Pixel], layerIds: string[]): Promise<Feature[]>;
  getClusterExpansionZoom(clusterId: number): Promise<number>;
  getClusterLeaves(clusterId: number, limit: number): Promise<Feature[]>;
  moveCamera(camera: MapCamera): void;
}

type RecordProperties = { kind: MapSelection['kind']; id: string };
type ClusterProperties = { cluster_id: number; point_count: number };

/** Widens a marker to a 48-point target. */
const HIT_SLOP = 11;
/** A cluster that splits only beyond this zoom counts as one spot. */
const MAX_EXPANSION_ZOOM = 16;
/** Markers further apart than this separate when the map zooms in on them. */
const MAX_SPOT_SIZE_M = 150;

export const SELECTABLE_LAYER_IDS = [
  ...INCIDENT_LAYERS.map(({ id }) => id),
  MARKER_LAYER_ID,
  EMERGENCY_LAYER_ID,
  getOutlineLayerId(SHAPE_SOURCE_ID),
];

const getRecordProperties = ({ properties }: Feature): RecordProperties => properties as RecordProperties;

function getFeaturePoint({ geometry }: Feature): Point | null {
  return geometry.type === 'Point' ? fromLngLat(geometry.coordinates as LngLat) : null;
}

/** An emergency wins, then the nearest marker, then an outline. */
function findPressedFeature(features: Feature[], point: Point): Feature | undefined {
  return (
    features.find((feature) => getRecordProperties(feature).kind === 'emergency') ??
    minBy(features, (feature) => {
      const featurePoint = getFeaturePoint(feature);
      return featurePoint ? getDistanceM(point, featurePoint) : Number.MAX_VALUE;
    })
  );
}

function createSelection(kind: MapSelection['kind'], features: Feature[]): MapSelection {
  return { kind, ids: uniq(features.map((feature) => getRecordProperties(feature).id)) };
}

/** Zooms in on a cluster that can split. Otherwise selects the incidents in it. */
async function openCluster(
  map: MapController,
  center: LngLat,
  cluster: ClusterProperties,
): Promise<MapSelection | null> {
  const zoom = await map.getClusterExpansionZoom(cluster.cluster_id);
  if (zoom > MAX_EXPANSION_ZOOM) {
    return createSelection('incident', await map.getClusterLeaves(cluster.cluster_id, cluster.point_count));
  }
  map.moveCamera({ center, zoom });
  return null;
}

/** Zooms in on markers that overlap only at this zoom. Otherwise selects all of `pressed`'s kind. */
function openMarkers(map: MapController, pressed: Feature, hits: Feature[]): MapSelection | null {
  const { kind } = getRecordProperties(pressed);
  const features = [pressed, ...hits.filter((hit) => getRecordProperties(hit).kind === kind)];
  const [pressedPoint, ...points] = features.flatMap((feature) => getFeaturePoint(feature) ?? []);
  const canSeparate =
    pressedPoint && points.some((point) => getDistanceM(pressedPoint, point) > MAX_SPOT_SIZE_M);
  if (!canSeparate) return createSelection(kind, features);
  map.moveCamera(createFittingCamera(points));
  return null;
}

async function findSelection(map: MapController, point: Point, [x, y]: Pixel): Promise<MapSelection | null> {
  const features = await map.queryFeatures(
    [
      [x - HIT_SLOP, y - HIT_SLOP],
      [x + HIT_SLOP, y + HIT_SLOP],
    ],
    SELECTABLE_LAYER_IDS,
  );
  const feature = findPressedFeature(features, point);
  if (!feature) return null;
  const { geometry, properties } = feature;
  if (geometry.type === 'Point' && properties?.cluster) {
    return openCluster(map, geometry.coordinates as LngLat, properties as ClusterProperties);
  }
  return openMarkers(map, feature, features);
}

export function handleMapPress(
  map: MapController,
  press: { lngLat: LngLat; pixel: Pixel },
  { onPress, onSelect, onError }: Pick<MapViewProps, 'onPress' | 'onSelect' | 'onError'>,
): void {
  const point = fromLngLat(press.lngLat);
  onPress?.(point);
  if (onSelect) findSelection(map, point, press.pixel).then(onSelect).catch(onError);
}
