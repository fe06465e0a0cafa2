import type { PhotoViewProps } from '@safety/phone/device/device';
import { useEffect, useEffectEvent, useState, type ComponentType } from 'react';
import { Image, View } from 'react-native';
import type { Handset } from '../handset';
import type { BrowserFiles } from './files';

/** An `<img>` cannot send headers or read the stand-in's files, so photos are shown through object URLs. */
export function createPhotoView(handset: Handset, files: BrowserFiles): ComponentType<PhotoViewProps> {
  const objectUrlsByUri = new Map<string, string>();

  async function readPhoto(uri: string, headers: PhotoViewProps['headers']): Promise<Blob> {
    if (uri.startsWith('file:')) return files.readFile(uri);
    if (!handset.state.isOnline) throw new Error('The handset is offline');
    const response = await fetch(uri, { headers });
    if (!response.ok) throw new Error(`GET ${uri} returned ${response.status}`);
    return response.blob();
  }

  return function PhotoView({ uri, headers, fit, accessibilityLabel, style, onError }) {
    const [, setLoadedUri] = useState<string>();
    const loadPhoto = useEffectEvent((photoUri: string) =>
      readPhoto(photoUri, headers).then(
        (photo) => {
          objectUrlsByUri.set(photoUri, URL.createObjectURL(photo));
          setLoadedUri(photoUri);
        },
        () => onError?.(),
      ),
    );
    useEffect(() => {
      if (!objectUrlsByUri.has(uri)) void loadPhoto(uri);
    }, [uri]);

    const objectUrl = objectUrlsByUri.get(uri);
    if (!objectUrl) return <View style={style} />;
    return (
      <Image source={{ uri: objectUrl }} resizeMode={fit} aria-label={accessibilityLabel} style={style} />
    );
  };
}
