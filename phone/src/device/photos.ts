import ImagePicker, { type Image, type PickerErrorCode } from 'react-native-image-crop-picker';
import type { Photos } from './device';

/** Below 1, Android re-encodes even a small photo, which drops its EXIF data. `forceJpg` does that on iOS. */
const JPEG_QUALITY = 0.8;

async function openPicker(
  ...[source, { maxCount, maxSidePx }]: Parameters<Photos['pick']>
): Promise<Image[]> {
  const options = {
    mediaType: 'photo',
    forceJpg: true,
    compressImageQuality: JPEG_QUALITY,
    compressImageMaxWidth: maxSidePx,
    compressImageMaxHeight: maxSidePx,
  } as const;
  if (source === 'camera') return [await ImagePicker.openCamera(options)];
  if (maxCount === 1) return [await ImagePicker.openPicker(options)];
  // Where Android has no system photo picker, its fallback ignores `maxFiles`.
  return (await ImagePicker.openPicker({ ...options, multiple: true, maxFiles: maxCount })).slice(
    0,
    maxCount,
  );
}

export const photos: Photos = {
  async pick(source, limits) {
    try {
      const images = await openPicker(source, limits);
      // iOS returns a bare path and Android a URI.
      return images.map(({ path, size }) => ({
        uri: path.startsWith('/') ? `file://${path}` : path,
        sizeBytes: size,
      }));
    } catch (error) {
      const { code } = error as { code?: PickerErrorCode };
      if (code === 'E_PICKER_CANCELLED') return [];
      if (code === 'E_NO_CAMERA_PERMISSION' || code === 'E_NO_LIBRARY_PERMISSION') return 'denied';
      throw error;
    }
  },
};
