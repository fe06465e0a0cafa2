import { GeoJSONVT, type GeoJSONVTFeatureNonPoint } from '@maplibre/geojson-vt';
import { range } from 'es-toolkit';
import type { Feature, Position } from 'geojson';
import { packList } from '../packed-list';
import { CELL_EXTENT, GRID_SIZE, GRID_ZOOM } from '../polygon-grid';

/**
 * Joins the rings into one path that returns to its first vertex after each ring. Every connecting edge
 * then occurs twice, so the even-odd rule ignores it.
 */
function encodePolygon({ id, geometry: rings }: GeoJSONVTFeatureNonPoint): Buffer {
  const origin = rings[0]?.slice(0, 1) ?? [];
  const vertices = rings.flatMap((ring) => ring.concat(origin));
  const values = [Number(id), vertices.length, ...vertices.flat()];
  const bytes = Buffer.allocUnsafe(values.length * Uint16Array.BYTES_PER_ELEMENT);
  values.forEach((value, index) => bytes.writeUInt16LE(value, index * Uint16Array.BYTES_PER_ELEMENT));
  return bytes;
}

/** Builds the buffer that `findPolygonId` reads. Earlier `areas` take precedence. */
export function packPolygonGrid(areas: { id: number; polygons: Position[][][] }[]): Buffer {
  const features = areas.map(({ id, polygons }): Feature => ({
    type: 'Feature',
    id,
    properties: null,
    geometry: { type: 'MultiPolygon', coordinates: polygons },
  }));
  const tileIndex = new GeoJSONVT(
    { type: 'FeatureCollection', features },
    // Tiles at maxZoom are never simplified, so the tolerance only shrinks the unused tiles above them.
    { maxZoom: GRID_ZOOM, extent: CELL_EXTENT, buffer: 0, tolerance: CELL_EXTENT },
  );
  const cells = range(GRID_SIZE ** 2).map((cellIndex) => {
    const tile = tileIndex.getTile(GRID_ZOOM, cellIndex % GRID_SIZE, Math.floor(cellIndex / GRID_SIZE));
    return Buffer.concat(((tile?.features ?? []) as GeoJSONVTFeatureNonPoint[]).map(encodePolygon));
  });
  return packList(cells);
}
