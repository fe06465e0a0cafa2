import { useSession } from '@safety/client/react/session-hooks';
import { eventNames } from '@safety/core/cases/messages';
import { formatThumbnailUrl } from '@safety/core/incidents/photos';
import { noop } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { PhotoImage } from '../../incidents/detail/photo-image';
import { PhotoViewer } from '../../incidents/detail/photo-viewer';
import { PhotoCell, PhotoGrid } from '../../incidents/photo-grid';
import { useTranslate } from '../../ui/locale';
import { PRESSED_STYLE } from '../../ui/theme';

export function LogPhoto({ url }: { url: string }): ReactNode {
  const label = useTranslate()(eventNames.photo);
  const { api } = useSession();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const photo = {
    uris: { full: api.serverUrl + url, thumbnail: api.serverUrl + formatThumbnailUrl(url) },
    headers: api.getAuthorizationHeaders(),
  };
  return (
    <PhotoGrid>
      <PhotoCell>
        <Pressable
          role="button"
          aria-label={label}
          onPress={() => setIsEnlarged(true)}
          style={({ pressed }) => [StyleSheet.absoluteFill, pressed && PRESSED_STYLE]}
        >
          <PhotoImage photo={photo} size="thumbnail" label={label} />
        </Pressable>
      </PhotoCell>
      {isEnlarged && (
        <PhotoViewer photos={[photo]} index={0} onIndexChange={noop} onClose={() => setIsEnlarged(false)} />
      )}
    </PhotoGrid>
  );
}
