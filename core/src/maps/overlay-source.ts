import type {
  CircleLayerSpecification,
  ExpressionSpecification,
  FillLayerSpecification,
  GeoJSONSourceSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Feature, FeatureCollection } from 'geojson';
import type { Language } from '../i18n';
import { PALETTES, type ColorScheme } from '../palette';

export type OverlayLayer =
  CircleLayerSpecification | FillLayerSpecification | LineLayerSpecification | SymbolLayerSpecification;

export interface OverlaySource {
  id: string;
  data: FeatureCollection;
  options?: Pick<
    GeoJSONSourceSpecification,
    'cluster' | 'clusterRadius' | 'clusterMaxZoom' | 'clusterProperties' | 'maxzoom'
  >;
  layers: OverlayLayer[];
}

export interface OverlayOptions {
  colorScheme: ColorScheme;
  language: Language;
  /** Whether the basemap provides the glyphs that text needs. */
  hasGlyphs: boolean;
}

export const FONT_STACK = ['Noto Sans Regular'];

export function createCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

/** An image that no collision hides. */
export function createIconLayout(
  image: ExpressionSpecification,
  overrides: SymbolLayerSpecification['layout'] = {},
): SymbolLayerSpecification['layout'] {
  return { 'icon-image': image, 'icon-allow-overlap': true, ...overrides };
}

/**
 * Draws each feature's `label`. Text needs a source of its own: the native map draws no layer of a
 * source until the glyphs of all its layers have arrived.
 */
export function createLabelLayer(
  source: string,
  colorScheme: ColorScheme,
  offsetEm: number,
): SymbolLayerSpecification {
  const { text, panel } = PALETTES[colorScheme];
  return {
    id: source,
    source,
    type: 'symbol',
    minzoom: 8,
    filter: ['has', 'label'],
    layout: {
      'text-field': ['get', 'label'],
      'text-font': FONT_STACK,
      'text-size': 12,
      'text-anchor': 'top',
      'text-offset': [0, offsetEm],
    },
    paint: { 'text-color': text, 'text-halo-color': panel, 'text-halo-width': 1.5 },
  };
}
