import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Point } from '../geography/position';
import { PALETTES } from '../palette';
import type { MapAnnotations } from './annotations';
import type { Bounds } from './bounds';
import type { MapCamera } from './camera';
import type { MapIncident } from './incident-sources';
import type { OverlaySource } from './overlay-source';
import type { MapSelection } from './selection';

/** What the native map and the browser map both render. */
export interface MapViewProps {
  accessibilityLabel: string;
  mapStyle: StyleSpecification;
  /** Bottom first. The list of ids must not change while the map is mounted. */
  sources: OverlaySource[];
  /** The map moves there whenever this object's identity changes. */
  camera: MapCamera;
  /** Ignores all gestures, so that a page scrolls over the map. */
  isStatic?: boolean;
  /** Points that the user can drag. */
  handles?: Point[];
  onHandleMove?: (index: number, point: Point) => void;
  onPress?: (point: Point) => void;
  /** Receives what a press hit, or null. A press on a cluster that can split zooms in instead. */
  onSelect?: (selection: MapSelection | null) => void;
  /** Called whenever the map has come to rest. */
  onViewChange?: (view: Bounds) => void;
  onError: (error: unknown) => void;
}

/** What a screen gives to a map, which derives the style and sources from it. */
export interface MapProps extends Omit<MapViewProps, 'mapStyle' | 'sources' | 'onError'> {
  /** Like `annotations`, it should keep its identity between renders. */
  incidents?: readonly MapIncident[];
  annotations?: MapAnnotations;
}

/** Valid as both CSS and React Native styles. */
export const HANDLE_STYLES = {
  target: { display: 'flex', width: 48, height: 48, alignItems: 'center', justifyContent: 'center' },
  knob: {
    boxSizing: 'border-box',
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 6,
    borderStyle: 'solid',
    borderColor: PALETTES.light.tones.accent.main,
    backgroundColor: PALETTES.light.panel,
  },
} as const;
