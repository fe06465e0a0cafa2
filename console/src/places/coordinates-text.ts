import { formatCoordinates } from '@safety/core/formatting';
import { parseCoordinates } from '@safety/core/geography/coordinates';
import { toPoint } from '@safety/core/geography/geometry';
import { pointSchema, type Ring } from '@safety/core/geography/position';
import { polygonSchema } from '@safety/core/places/polygon';
import { z } from 'zod';

const FORMAT_HINT = 'latitude, then longitude, such as -1.67920, 29.22280';

/** Reads one vertex from each line that is not blank. */
export function parseOutline(text: string): {
  ring: Ring;
  unreadableLines: { number: number; text: string }[];
} {
  const lines = text
    .split('\n')
    .map((line, index) => ({ number: index + 1, text: line, point: parseCoordinates(line) }))
    .filter((line) => line.text.trim() !== '');
  return {
    ring: lines.flatMap(({ point }): Ring => (point ? [[point.lat, point.lng]] : [])),
    unreadableLines: lines.filter(({ point }) => !point),
  };
}

export function formatOutline(ring: Ring): string {
  return ring.map((vertex) => formatCoordinates(toPoint(vertex))).join('\n');
}

export const pointTextSchema = z.preprocess(
  parseCoordinates,
  z.object(pointSchema.shape, { error: `Click the map, or enter ${FORMAT_HINT}` }),
);

export const outlineTextSchema = z
  .string()
  .transform((text, context) => {
    const { ring, unreadableLines } = parseOutline(text);
    for (const { number } of unreadableLines) context.addIssue(`Line ${number} needs ${FORMAT_HINT}`);
    return ring;
  })
  .pipe(polygonSchema);
