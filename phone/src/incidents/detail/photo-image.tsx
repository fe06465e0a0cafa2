import { useSessionState } from '@safety/client/react/session-hooks';
import type { PhotoSize } from '@safety/core/incidents/photos';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../shell/hooks';
import { Icon } from '../../ui/icon';
import { useTranslate } from '../../ui/locale';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { detailMessages } from './messages';
import type { IncidentPhoto } from './use-incident-photos';

interface PhotoImageProps {
  photo: IncidentPhoto;
  size: PhotoSize;
  label: string;
}

/** Fills its parent. A photo that failed to load is tried again when the connection returns. */
export function PhotoImage({ photo, size, label }: PhotoImageProps): ReactNode {
  const t = useTranslate();
  const { PhotoView } = useDevice();
  const socketOpenCount = useSessionState((state) => state.socketOpenCount);
  const [socketOpenCountAtFailure, setSocketOpenCountAtFailure] = useState<number | null>(null);
  if (socketOpenCountAtFailure === socketOpenCount) {
    return (
      <Stack gap="xs" style={styles.placeholder}>
        <Icon icon={ImageOff} color="secondary" />
        <Text variant="small" color="secondary" isCentered>
          {t(detailMessages.photoNotLoaded)}
        </Text>
      </Stack>
    );
  }
  return (
    <PhotoView
      uri={photo.uris[size]}
      headers={photo.headers}
      fit={size === 'full' ? 'contain' : 'cover'}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      onError={() => setSocketOpenCountAtFailure(socketOpenCount)}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
