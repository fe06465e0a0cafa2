import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { GRAYSCALE, layers, type Flavor } from '@protomaps/basemaps';
import type { Language } from '@safety/core/i18n';
import { FONT_STACK } from '@safety/core/maps/overlay-source';
import { mapValues } from 'es-toolkit';
import { LANDMARK_KINDS } from '../basemap-schema';
import type { BasemapColors } from './colors';

/** The first pattern that matches a Protomaps color's name picks our color. The rest are land. */
const FLAVOR_COLOR_RULES: [RegExp, keyof BasemapColors][] = [
  [/halo/, 'land'],
  [/city_label/, 'label'],
  [/label/, 'minorLabel'],
  [/casing/, 'casing'],
  [/major|highway|link|runway/, 'majorRoad'],
  [/minor|other|pier/, 'minorRoad'],
  [/park|wood|scrub|zoo/, 'park'],
  [/boundaries|railway/, 'border'],
  [/buildings/, 'building'],
  [/water/, 'water'],
];

/** The background would hide the world map, and the others need icons that our sprite lacks. */
const OMITTED_LAYER_IDS = new Set(['background', 'roads_oneway', 'roads_shields']);

function createFlavor(colors: BasemapColors): Flavor {
  const flavorColors = mapValues(GRAYSCALE, (_color, name) => {
    const [, colorName = 'land'] = FLAVOR_COLOR_RULES.find(([pattern]) => pattern.test(name)) ?? [];
    return colors[colorName];
  });
  const [font] = FONT_STACK;
  return { ...flavorColors, regular: font, bold: font, italic: font, pois: undefined, landcover: undefined };
}

export function createStreetLayers(colors: BasemapColors, language: Language): LayerSpecification[] {
  const protomapsLayers = layers('streets', createFlavor(colors), { lang: language });
  return [
    ...protomapsLayers.filter(({ id }) => !OMITTED_LAYER_IDS.has(id)),
    {
      id: 'landmarks',
      source: 'streets',
      'source-layer': 'pois',
      type: 'symbol',
      minzoom: 12,
      filter: ['in', ['get', 'kind'], ['literal', LANDMARK_KINDS]],
      layout: {
        'icon-image': ['get', 'kind'],
        'text-field': ['coalesce', ['get', `name:${language}`], ['get', 'name']],
        'text-font': FONT_STACK,
        'text-size': 11,
        'text-anchor': 'top',
        'text-offset': [0, 0.9],
        'text-optional': true,
      },
      paint: { 'text-color': colors.minorLabel, 'text-halo-color': colors.land, 'text-halo-width': 1 },
    },
  ];
}
