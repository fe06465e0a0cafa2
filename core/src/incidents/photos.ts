import { z } from 'zod';
import { idSchema } from '../fields';

export const MAX_PHOTO_COUNT = 6;
export const MAX_PHOTO_SIDE_PX = 1600;
export const MAX_PHOTO_MEGABYTES = 5;
export const MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024;

export const PHOTO_SIZES = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export const photoParamsSchema = z.object({ id: idSchema, photoId: idSchema });
export type PhotoParams = z.infer<typeof photoParamsSchema>;

/** The photo's entry in `Incident.photoUrls`. */
export function formatPhotoUrl({ id, photoId }: PhotoParams): string {
  return `/incidents/${id}/photos/${photoId}`;
}

export function formatThumbnailUrl(photoUrl: string): string {
  return `${photoUrl}?size=thumbnail`;
}
