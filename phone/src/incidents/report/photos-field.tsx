import type { DraftPhoto } from '@safety/client/incidents/drafts';
import { persistPhoto } from '@safety/client/incidents/photo-storage';
import { useSession } from '@safety/client/react/session-hooks';
import {
  MAX_PHOTO_BYTES,
  MAX_PHOTO_COUNT,
  MAX_PHOTO_MEGABYTES,
  MAX_PHOTO_SIDE_PX,
} from '@safety/core/incidents/photos';
import { without } from 'es-toolkit';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import { useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { useRuntime } from '../../shell/hooks';
import { useDeviceStatus } from '../../shell/permissions';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { Field } from '../../ui/field';
import { useTranslate } from '../../ui/locale';
import { commonMessages } from '../../ui/messages';
import { messages } from '../messages';
import { DraftPhotoGrid } from './draft-photo-grid';
import { reportMessages } from './messages';

const SOURCES = [
  { name: 'camera', icon: Camera, label: reportMessages.takePhoto, deniedTitle: reportMessages.cameraDenied },
  {
    name: 'photoLibrary',
    icon: Images,
    label: reportMessages.choosePhotos,
    deniedTitle: reportMessages.libraryDenied,
  },
] as const;
type PhotoSource = (typeof SOURCES)[number]['name'];

interface PhotosFieldProps {
  photos: DraftPhoto[];
  onChange: Dispatch<SetStateAction<DraftPhoto[]>>;
}

export function PhotosField({ photos, onChange }: PhotosFieldProps): ReactNode {
  const t = useTranslate();
  const session = useSession();
  const runtime = useRuntime();
  const { device } = runtime;
  const permissions = useDeviceStatus()?.permissions;
  const [error, setError] = useState<string>();
  const [isPicking, setIsPicking] = useState(false);
  const remainingCount = MAX_PHOTO_COUNT - photos.length;
  const allowedSources = SOURCES.filter(({ name }) => permissions?.[name] !== 'denied');
  const deniedSource = SOURCES.find(({ name }) => permissions?.[name] === 'denied');

  async function addPhotos(source: PhotoSource): Promise<void> {
    const picked = await device.photos.pick(source, {
      maxCount: remainingCount,
      maxSidePx: MAX_PHOTO_SIDE_PX,
    });
    if (picked === 'denied') return runtime.refreshDeviceStatus();
    for (const { uri, sizeBytes } of picked.slice(0, remainingCount)) {
      if (sizeBytes > MAX_PHOTO_BYTES) {
        setError(t(reportMessages.photoTooLarge, { megabytes: MAX_PHOTO_MEGABYTES }));
        continue;
      }
      const photo = await persistPhoto(session, device.files, uri);
      onChange((currentPhotos) => [...currentPhotos, photo]);
    }
  }

  function startPicking(source: PhotoSource): void {
    setError(undefined);
    setIsPicking(true);
    addPhotos(source)
      .finally(() => setIsPicking(false))
      .catch((cause: unknown) => {
        device.reportError(cause);
        setError(t(reportMessages.photoFailed));
      });
  }

  return (
    <Field
      label={t(messages.photos)}
      hint={t(reportMessages.photosHint, { count: photos.length, max: MAX_PHOTO_COUNT })}
      error={error}
    >
      {photos.length > 0 && (
        <DraftPhotoGrid photos={photos} onRemove={(photo) => onChange(without(photos, photo))} />
      )}
      {remainingCount > 0 && (
        <ButtonRow>
          {allowedSources.map(({ name, icon, label }) => (
            <Button
              key={name}
              variant="outline"
              icon={icon}
              label={t(label)}
              isDisabled={isPicking}

              onPress={() => startPicking(name)}
            />
          ))}
        </ButtonRow>
      )}
      {deniedSource && (
        <Banner
          tone="neutral"
          icon={CameraOff}
          title={t(allowedSources.length > 0 ? deniedSource.deniedTitle : reportMessages.photosDenied)}
        >
          <Button
            variant="outline"
            label={t(commonMessages.enableInSettings)}
            onPress={() => void device.permissions.openSettings().catch(device.reportError)}
          />
        </Banner>
      )}
    </Field>
  );
}
