import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import ImagePicker, { type Image, type PickerErrorCode } from 'react-native-image-crop-picker';
import { v4 as createUuid } from 'uuid';
import type { Photos, PickedPhoto } from './device';
import { systemServices } from './system-services';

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

async function copyToPrivateCache({ path, size }: Image): Promise<PickedPhoto> {
  // iOS returns a bare path and Android a URI.
  const source = new File(path.startsWith('/') ? `file://${path}` : path);
  const copy = new File(Paths.cache, createUuid() + source.extension);
  await source.copy(copy);
  return { uri: copy.uri, sizeBytes: size };
}

/** They include the camera's original, with its EXIF data, and on Android they are in external storage. */
function deletePickerFiles(): Promise<void> {
  return Platform.OS === 'android' ? systemServices.deletePickerFiles() : ImagePicker.clean();
}

export const photos: Photos = {
  async pick(source, limits) {
    try {
      const images = await openPicker(source, limits);
      return await Promise.all(images.map(copyToPrivateCache));
    } catch (error) {
      const { code } = error as { code?: PickerErrorCode };
      if (code === 'E_PICKER_CANCELLED') return [];
      if (code === 'E_NO_CAMERA_PERMISSION' || code === 'E_NO_LIBRARY_PERMISSION') return 'denied';
      throw error;
    } finally {
      await deletePickerFiles();
    }
  },
};
