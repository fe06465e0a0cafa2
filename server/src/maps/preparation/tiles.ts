import { GeoJSONVT, type GeoJSONVTFeature } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { mapValues, pickBy, range } from 'es-toolkit';
import type { GeoJSON } from 'geojson';
import { writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { formatTileFileName, SEA_TILE_FILE, WORLD_MAX_ZOOM, type WorldLayer } from '../basemap-schema';

type TileLayer = { features: GeoJSONVTFeature[] };

const EXTENT = 8192;

/** The sea is drawn from the tiles, so that an area whose tile failed looks blank instead of flooded. */
const SEA_LAYER: TileLayer = {
  features: [
    {
      type: 3,
      tags: {},
      geometry: [
        [
          [0, 0],
          [EXTENT, 0],
          [EXTENT, EXTENT],
          [0, EXTENT],
          [0, 0],
        ],
      ],
    },
  ],
};

function writeTile(fileName: string, layers: Partial<Record<WorldLayer, TileLayer>>): void {
  writeFileSync(
    fileName,
    gzipSync(fromGeojsonVt({ sea: SEA_LAYER, ...layers }, { version: 2, extent: EXTENT })),
  );
}

function cutLayer(index: GeoJSONVT, z: number, x: number, y: number): TileLayer {
  const features: GeoJSONVTFeature[] = index.getTile(z, x, y)?.features ?? [];
  return { features: features.filter(({ tags }) => z === WORLD_MAX_ZOOM || Number(tags?.minZoom ?? 0) <= z) };
}

export function writeTiles(layers: Record<Exclude<WorldLayer, 'sea'>, GeoJSON>): void {
  // geojson-vt does not simplify the tiles of its maxZoom, hence one more than is written.
  const options = { maxZoom: WORLD_MAX_ZOOM + 1, extent: EXTENT, tolerance: 5 };
  const indexes = mapValues(layers, (data) => new GeoJSONVT(data, options));
  writeTile(SEA_TILE_FILE, {});
  for (const z of range(WORLD_MAX_ZOOM + 1)) {
    for (const x of range(2 ** z)) {
      for (const y of range(2 ** z)) {
        const tileLayers = mapValues(indexes, (index) => cutLayer(index, z, x, y));
        const nonEmptyLayers = pickBy(tileLayers, ({ features }) => features.length > 0);
        if (Object.keys(nonEmptyLayers).length > 0) writeTile(formatTileFileName(z, x, y), nonEmptyLayers);
      }
    }
  }
}
