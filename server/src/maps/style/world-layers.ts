import type { ExpressionSpecification, LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Language } from '@safety/core/i18n';
import { FONT_STACK } from '@safety/core/maps/overlay-source';
import type { WorldLayer } from '../basemap-schema';
import type { BasemapColors } from './colors';

const IS_SHOWN_AT_ZOOM: ExpressionSpecification = ['>=', ['zoom'], ['get', 'minZoom']];

function selectLayer(name: WorldLayer): { id: string; source: string; 'source-layer': string } {
  return { id: `world-${name}`, source: 'world', 'source-layer': name };
}

export function createWorldLayers(colors: BasemapColors, language: Language): LayerSpecification[] {
  const halo = { 'text-halo-color': colors.land, 'text-halo-width': 1.2 };
  // Shores are kilometers out in places, so they fade before a close view could put a street under water.
  const water: ExpressionSpecification = [
    'interpolate',
    ['linear'],
    ['zoom'],
    10,
    colors.water,
    14,
    colors.land,
  ];
  return [
    { ...selectLayer('sea'), type: 'fill', paint: { 'fill-color': water, 'fill-antialias': false } },
    { ...selectLayer('land'), type: 'fill', paint: { 'fill-color': colors.land } },
    {
      ...selectLayer('rivers'),
      type: 'line',
      minzoom: 3,
      // Their courses are too coarse for a closer view.
      maxzoom: 9,
      paint: {
        'line-color': colors.water,
        'line-width': ['interpolate', ['linear'], ['zoom'], 3, 0.5, 8, 2],
      },
    },
    { ...selectLayer('lakes'), type: 'fill', paint: { 'fill-color': water } },
    {
      ...selectLayer('borders'),
      type: 'line',
      layout: { 'line-join': 'round', 'line-cap': 'round' },
      paint: {
        'line-color': colors.border,
        'line-width': ['interpolate', ['linear'], ['zoom'], 0, 0.2, 5, 0.8, 12, 1.8],
      },
    },
    {
      ...selectLayer('towns'),
      type: 'symbol',
      filter: IS_SHOWN_AT_ZOOM,
      layout: {
        'icon-image': ['get', 'kind'],
        'icon-padding': 0,
        'text-field': ['get', 'name'],
        'text-font': FONT_STACK,
        'text-size': [
          'interpolate',
          ['linear'],
          ['zoom'],
          3,
          10.5,
          10,
          ['step', ['get', 'minZoom'], 15, 7, 12],
        ],
        'text-variable-anchor': ['left', 'right', 'top', 'bottom'],
        'text-radial-offset': 0.6,
        'text-padding': 4,
        'symbol-sort-key': ['get', 'minZoom'],
      },
      paint: { 'text-color': colors.label, ...halo },
    },
    {
      ...selectLayer('countries'),
      type: 'symbol',
      maxzoom: 9,
      filter: IS_SHOWN_AT_ZOOM,
      layout: {
        'text-field': ['get', `name_${language}`],
        'text-font': FONT_STACK,
        'text-size': ['interpolate', ['linear'], ['zoom'], 0, 8.5, 6, 14],
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.1,
        'text-max-width': 7,
        'symbol-sort-key': ['get', 'minZoom'],
      },
      paint: { 'text-color': colors.minorLabel, ...halo },
    },
  ];
}
