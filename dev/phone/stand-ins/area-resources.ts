import type { Bounds } from '@safety/core/maps/bounds';
import type { BasemapStyle } from '@safety/core/maps/endpoints';
import { FONT_STACK } from '@safety/core/maps/overlay-source';
import { getTileGrid, MAX_SAVED_ZOOM } from '@safety/core/maps/saved-areas';
import { range } from 'es-toolkit';

export type DownloadStyle = Pick<BasemapStyle, 'sources' | 'glyphs'> & { sprite: { url: string }[] };

/** MapLibre Native saves all 256. These hold the Latin and Arabic letters and the punctuation. */
const GLYPH_RANGES = ['0-255', '256-511', '1536-1791', '8192-8447'];
const SPRITE_SUFFIXES = ['.json', '.png', '@2x.json', '@2x.png'];

function listTileUrls(
  { tiles, minzoom = 0, maxzoom }: BasemapStyle['sources'][string],
  bounds: Bounds,
): string[] {
  const tilePaths = range(minzoom, Math.min(maxzoom, MAX_SAVED_ZOOM) + 1).flatMap((zoom) => {
    const { columns, rows } = getTileGrid(bounds, zoom);
    return columns.flatMap((column) => rows.map((row) => `${zoom}/${column}/${row}`));
  });
  return tiles.flatMap((template) => tilePaths.map((path) => template.replace('{z}/{x}/{y}', path)));
}

/** The address of everything that `style` needs in order to draw `bounds`. */
export function listAreaUrls({ sources, glyphs, sprite }: DownloadStyle, bounds: Bounds): string[] {
  return [
    ...sprite.flatMap(({ url }) => SPRITE_SUFFIXES.map((suffix) => url + suffix)),
    ...GLYPH_RANGES.map((name) => glyphs.replace('{fontstack}/{range}', `${FONT_STACK.join()}/${name}`)),
    ...Object.values(sources).flatMap((source) => listTileUrls(source, bounds)),
  ];
}
