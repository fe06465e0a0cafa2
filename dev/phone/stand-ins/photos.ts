import type { Permissions, Photos } from '@safety/phone/device/device';
import type { BrowserFiles } from './files';

const JPEG_QUALITY = 0.8;

function chooseFiles(allowsMultiple: boolean): Promise<File[]> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept: 'image/*', multiple: allowsMultiple });
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });
}

async function scaleToJpeg(file: File, maxSidePx: number): Promise<Blob> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, maxSidePx / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(Math.round(bitmap.width * scale), Math.round(bitmap.height * scale));
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

/** The camera and the library both open the browser's file chooser. */
export function createPhotos(permissions: Permissions, files: BrowserFiles): Photos {
  return {
    async pick(source, { maxCount, maxSidePx }) {
      if ((await permissions.request(source)) !== 'granted') return 'denied';
      const chosenFiles = await chooseFiles(source === 'photoLibrary' && maxCount > 1);
      const photos = await Promise.all(
        chosenFiles.slice(0, maxCount).map((file) => scaleToJpeg(file, maxSidePx)),
      );
      return photos.map((photo) => ({ uri: files.writeTemporaryFile(photo), sizeBytes: photo.size }));
    },
  };
}
