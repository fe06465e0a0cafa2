import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import { range } from 'es-toolkit';
import { INVOLVED_PARTIES } from '../incidents/records';
import { PALETTES, SEVERITY_COLORS } from '../palette';
import { createIconLayout, type OverlayLayer } from './overlay-source';

export const INCIDENT_SOURCE_ID = 'incidents';
export const PIN_LAYER_ID = 'incident-pins';
export const CLUSTER_LAYER_ID = 'incident-clusters';

const source = INCIDENT_SOURCE_ID;
const IS_CLUSTER: ExpressionSpecification = ['has', 'point_count'];
const COUNT: ExpressionSpecification = ['get', 'point_count'];
const SEVERITY: ExpressionSpecification = ['get', 'severity'];

const MAX_DIGIT_COUNT = 6;
const DIGIT_WIDTH = 8;
const PARTY_ICON_SIZE = 20;
const PARTIES_PER_ROW = 4;

/** Picks a value by the number of digits in a cluster's count. */
function selectByDigitCount(
  getValue: (digitCount: number) => number | ExpressionSpecification,
): ExpressionSpecification {
  const stops = range(2, MAX_DIGIT_COUNT + 1).flatMap((count) => [10 ** (count - 1), getValue(count)]);
  return ['step', COUNT, getValue(1), ...stops] as ExpressionSpecification;
}

const getCoreRadius = (digitCount: number): number => 8 + (digitCount * DIGIT_WIDTH * 3) / 8;
const getClusterRadius = (digitCount: number): number => getCoreRadius(digitCount) + 6;

/** One digit of a cluster's count. Digits are images, since text would need glyphs from the server. */
function createDigitLayer(exponent: number): OverlayLayer {
  const digit: ExpressionSpecification = ['%', ['floor', ['/', COUNT, 10 ** exponent]], 10];
  return {
    id: `cluster-digit-${exponent}`,
    source,
    type: 'symbol',
    filter: ['all', IS_CLUSTER, ['>=', COUNT, 10 ** exponent]],
    layout: createIconLayout(['concat', 'digit-', ['to-string', digit]], {
      'icon-offset': selectByDigitCount((count) => [
        'literal',
        [((count - 1) / 2 - exponent) * DIGIT_WIDTH, 0],
      ]),
    }),
  };
}

/** The icon of a pin's party at `index`, in rows beside the pin. */
function createPartyLayer(index: number): OverlayLayer {
  const column = index % PARTIES_PER_ROW;
  const row = Math.floor(index / PARTIES_PER_ROW);
  return {
    id: `incident-party-${index}`,
    source,
    type: 'symbol',
    filter: ['has', `party${index}`],
    layout: createIconLayout(['concat', 'party-', ['get', `party${index}`]], {
      'icon-offset': [24 + column * PARTY_ICON_SIZE, -22 + row * PARTY_ICON_SIZE],
    }),
  };
}

export const INCIDENT_LAYERS: OverlayLayer[] = [
  {
    id: CLUSTER_LAYER_ID,
    source,
    type: 'circle',
    filter: IS_CLUSTER,
    paint: {
      'circle-radius': selectByDigitCount(getClusterRadius),
      'circle-color': [
        'step',
        SEVERITY,
        SEVERITY_COLORS[1].fill,
        ...([2, 3, 4, 5] as const).flatMap((severity) => [severity, SEVERITY_COLORS[severity].fill]),
      ] as ExpressionSpecification,
      'circle-stroke-width': 1.5,
      'circle-stroke-color': PALETTES.light.panel,
    },
  },
  {
    id: 'cluster-cores',
    source,
    type: 'circle',
    filter: IS_CLUSTER,
    paint: { 'circle-radius': selectByDigitCount(getCoreRadius), 'circle-color': PALETTES.light.panel },
  },
  ...range(MAX_DIGIT_COUNT).map(createDigitLayer),
  {
    id: 'cluster-severities',
    source,
    type: 'symbol',
    filter: IS_CLUSTER,
    layout: createIconLayout(['concat', 'badge-', ['to-string', SEVERITY]], {
      'icon-offset': selectByDigitCount((count) => {
        const distance = Math.round(getClusterRadius(count) * 0.85);
        return ['literal', [distance, -distance]];
      }),
    }),
  },
  ...range(INVOLVED_PARTIES.length).map(createPartyLayer),
  {
    id: PIN_LAYER_ID,
    source,
    type: 'symbol',
    filter: ['!', IS_CLUSTER],
    layout: createIconLayout(['concat', 'pin-', ['to-string', SEVERITY]], { 'icon-anchor': 'bottom' }),
  },
];
