import markerImages from './marker-images.generated.json';

export type MarkerImageName = keyof typeof markerImages;

export interface MarkerImage {
  /** A PNG as a data URI. */
  uri: string;
  /** In points. */
  width: number;
  height: number;
  /** Pixels per point. */
  scale: number;
}

/** Bundled, so that markers draw without a connection. `dev/maps/draw-marker-images.ts` generates them. */
export const MARKER_IMAGES: Record<MarkerImageName, MarkerImage> = markerImages;
