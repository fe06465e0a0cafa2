import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import type { PhotoViewProps } from './device';
import { resolveUri } from './files';

export function PhotoView({ uri, headers, fit, ...imageProps }: PhotoViewProps): ReactNode {
  return (
    <Image
      {...imageProps}
      accessible
      source={{ uri: resolveUri(uri), headers }}
      contentFit={fit}
      // On disk, a photo would outlive a sign-out or the incident's retraction.
      cachePolicy="memory"
      recyclingKey={uri}
    />
  );
}
