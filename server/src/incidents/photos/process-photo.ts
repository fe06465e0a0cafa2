import { MAX_PHOTO_SIDE_PX, type PhotoSize } from '@safety/core/incidents/photos';
import { incidentRefusals } from '@safety/core/incidents/refusals';
import { Problem } from '@safety/core/problem';
import { once, Semaphore } from 'es-toolkit';
import type { Sharp } from 'sharp';

const MAX_PHOTO_MEGAPIXELS = 50;
const THUMBNAIL_SIDE_PX = 320;
const JPEG_QUALITY = 80;
const MAX_CONCURRENT_CONVERSIONS = 2;
const READABLE_TYPES = ['jpg', 'png', 'apng', 'webp'];

export type PhotoImages = Record<PhotoSize, Buffer>;

const conversionSlots = new Semaphore(MAX_CONCURRENT_CONVERSIONS);

/** libvips costs tens of megabytes, so a process loads it only when it receives a photo. */
const loadSharp = once(async () => {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.concurrency(1);
  return sharp;
});

async function assertReadableType(upload: Buffer): Promise<void> {
  const { fileTypeFromBuffer } = await import('file-type');
  const type = await fileTypeFromBuffer(upload);
  if (type && READABLE_TYPES.includes(type.ext)) return;
  const fault = type ? `${type.ext.toUpperCase()} files cannot be read.` : 'This file is not a photo.';
  throw new Problem('unsupported_media', `${fault} Send a JPEG, PNG or WebP image.`);
}

function rejectDamagedPhoto(): never {
  throw new Problem('invalid', incidentRefusals.damagedPhoto);
}

/** sharp writes no metadata unless asked to, so this also removes EXIF, GPS, XMP and ICC data. */
function encodeJpeg(image: Sharp, maxSidePx: number): Promise<Buffer> {
  return image
    .autoOrient()
    .resize(maxSidePx, maxSidePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

export async function processPhoto(upload: Buffer): Promise<PhotoImages> {
  await assertReadableType(upload);
  const sharp = await loadSharp();
  // Reads the header only. Its pixel count is checked here, where the refusal can name the limit.
  const { width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(rejectDamagedPhoto);
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1_000_000)
    throw new Problem('too_large', `This photo has more than ${MAX_PHOTO_MEGAPIXELS} megapixels.`);

  await conversionSlots.acquire();
  try {
    // Some phone cameras write JPEGs that decode with a warning, which the default `failOn` refuses.
    const full = await encodeJpeg(sharp(upload, { failOn: 'error' }), MAX_PHOTO_SIDE_PX).catch(
      rejectDamagedPhoto,
    );
    return { full, thumbnail: await encodeJpeg(sharp(full), THUMBNAIL_SIDE_PX) };
  } finally {
    conversionSlots.release();
  }
}
