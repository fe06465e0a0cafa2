import { isEqual } from 'es-toolkit';
import { isSelfIntersecting } from '../geography/geometry';
import { ringSchema, type Ring } from '../geography/position';
import { defineMessages } from '../i18n';

export const MIN_POLYGON_VERTICES = 3;
export const MAX_POLYGON_VERTICES = 50;

export const polygonErrorMessages = defineMessages({
  tooFewVertices: {
    en: `A geofence needs at least ${MIN_POLYGON_VERTICES} corners.`,
    fr: `Une zone surveillée doit avoir au moins ${MIN_POLYGON_VERTICES} sommets.`,
    es: `Una geocerca necesita al menos ${MIN_POLYGON_VERTICES} vértices.`,
    ar: `يحتاج النطاق الجغرافي إلى ${MIN_POLYGON_VERTICES} زوايا على الأقل.`,
  },
  tooManyVertices: {
    en: `A geofence can have at most ${MAX_POLYGON_VERTICES} corners.`,
    fr: `Une zone surveillée peut avoir au plus ${MAX_POLYGON_VERTICES} sommets.`,
    es: `Una geocerca puede tener como máximo ${MAX_POLYGON_VERTICES} vértices.`,
    ar: `لا يمكن أن يتجاوز النطاق الجغرافي ${MAX_POLYGON_VERTICES} زاوية.`,
  },
  selfIntersecting: {
    en: 'The outline crosses or touches itself, so it has no clear inside. Move or remove a corner.',
    fr: 'Le contour se croise ou se touche : l’intérieur est ambigu. Déplacez ou supprimez un sommet.',
    es: 'El contorno se cruza o se toca, así que su interior no está claro. Mueva o quite un vértice.',
    ar: 'الحدود تتقاطع أو تتلامس، فلا يتضح داخلها. حرّك إحدى الزوايا أو احذفها.',
  },
});
export type PolygonError = keyof typeof polygonErrorMessages;

/** Ignores repeated vertices, which `polygonSchema` removes. */
export function findPolygonError(ring: Ring): PolygonError | null {
  const polygon = removeRepeatedVertices(ring);
  if (polygon.length < MIN_POLYGON_VERTICES) return 'tooFewVertices';
  if (polygon.length > MAX_POLYGON_VERTICES) return 'tooManyVertices';
  return isSelfIntersecting(polygon) ? 'selfIntersecting' : null;
}

/** Drops consecutive duplicates, and the closing vertex that GeoJSON and KML repeat. */
export function removeRepeatedVertices(ring: Ring): Ring {
  const vertices = ring.filter((vertex, index) => !isEqual(vertex, ring[index - 1]));
  return isEqual(vertices[0], vertices.at(-1)) ? vertices.slice(0, -1) : vertices;
}

export const polygonSchema = ringSchema.overwrite(removeRepeatedVertices).superRefine((polygon, context) => {
  const error = findPolygonError(polygon);
  if (error) context.addIssue({ code: 'custom', message: polygonErrorMessages[error].en });
});
