import type { Point } from '@safety/core/geography/position';
import { clamp } from 'es-toolkit';
import { getPackedItem } from './packed-list';

/*
 * A polygon grid is a packed list with one item per Web Mercator tile at GRID_ZOOM, row by row. An item
 * holds the polygons clipped to its tile, in order of precedence, as little-endian 16-bit integers:
 * id, vertex count, then x and y of each vertex.
 */
export const GRID_ZOOM = 9;
export const GRID_SIZE = 2 ** GRID_ZOOM;
export const CELL_EXTENT = 0xffff;

const HEADER_BYTES = 4;
const VERTEX_BYTES = 4;
const MAX_MERCATOR_LATITUDE = 85;
/** Keeps a point on the antimeridian inside the polygons that end there. */
const MAX_LONGITUDE = 179.9999;

function projectToGrid({ lat, lng }: Point): { x: number; y: number } {
  const latitudeRadians = (clamp(lat, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE) * Math.PI) / 180;
  return {
    x: (0.5 + clamp(lng, -MAX_LONGITUDE, MAX_LONGITUDE) / 360) * GRID_SIZE,
    y: (0.5 - Math.asinh(Math.tan(latitudeRadians)) / (2 * Math.PI)) * GRID_SIZE,
  };
}

/** Ray casting with the even-odd rule. The last of `vertices` repeats the first. */
function containsPoint(vertices: DataView, x: number, y: number): boolean {
  let isInside = false;
  for (let offset = 0; offset + VERTEX_BYTES < vertices.byteLength; offset += VERTEX_BYTES) {
    const startY = vertices.getUint16(offset + 2, true);
    const endY = vertices.getUint16(offset + VERTEX_BYTES + 2, true);
    if (startY > y === endY > y) continue;
    const startX = vertices.getUint16(offset, true);
    const endX = vertices.getUint16(offset + VERTEX_BYTES, true);
    if (x < startX + ((y - startY) / (endY - startY)) * (endX - startX)) isInside = !isInside;
  }
  return isInside;
}

/** The id of the first polygon of `grid` that contains `point`, or null. */
export function findPolygonId(grid: Buffer, point: Point): number | null {
  const { x, y } = projectToGrid(point);
  const cell = getPackedItem(grid, Math.floor(y) * GRID_SIZE + Math.floor(x));
  let offset = 0;
  while (offset < cell.length) {
    const byteLength = cell.readUInt16LE(offset + 2) * VERTEX_BYTES;
    const vertices = new DataView(cell.buffer, cell.byteOffset + offset + HEADER_BYTES, byteLength);
    if (containsPoint(vertices, (x % 1) * CELL_EXTENT, (y % 1) * CELL_EXTENT)) {
      return cell.readUInt16LE(offset);
    }
    offset += HEADER_BYTES + byteLength;
  }
  return null;
}
