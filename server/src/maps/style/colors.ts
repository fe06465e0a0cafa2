import { PALETTES, type ColorScheme } from '@safety/core/palette';

export type BasemapColors = Record<
  | 'land'
  | 'water'
  | 'border'
  | 'park'
  | 'building'
  | 'minorRoad'
  | 'majorRoad'
  | 'casing'
  | 'label'
  | 'minorLabel',
  string
>;

/** Muted, so that the only saturated colors on a map are those of its markers. */
export const BASEMAP_COLORS: Record<ColorScheme, BasemapColors> = {
  light: {
    land: '#F1F3F4',
    water: '#C2D5DE',
    border: '#8C99A5',
    park: '#DFE9E0',
    building: '#D3DAE0',
    minorRoad: '#FFFFFF',
    majorRoad: '#FFFFFF',
    casing: PALETTES.light.divider,
    label: '#26323D',
    minorLabel: PALETTES.light.secondaryText,
  },
  dark: {
    land: '#222D38',
    water: '#08131B',
    border: '#667685',
    park: '#213531',
    building: '#32404C',
    minorRoad: '#3A4956',
    majorRoad: '#4F6070',
    casing: PALETTES.dark.panel,
    label: '#CBD5DD',
    minorLabel: PALETTES.dark.secondaryText,
  },
};
