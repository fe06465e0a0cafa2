import { MARKER_IMAGES } from '@safety/core/maps/marker-images';
import type { OverlaySource } from '@safety/core/maps/overlay-source';
import { Layer, Source, useMap, type LayerProps } from '@vis.gl/react-maplibre';
import { once } from 'es-toolkit';
import { useEffect, useState, type ReactNode } from 'react';

interface DecodedImage {
  name: string;
  element: HTMLImageElement;
  pixelRatio: number;
}

const decodeMarkerImages = once(() =>
  Promise.all(
    Object.entries(MARKER_IMAGES).map(async ([name, { uri, scale }]): Promise<DecodedImage> => {
      const element = new Image();
      element.src = uri;
      await element.decode();
      return { name, element, pixelRatio: scale };
    }),
  ),
);

export function GlOverlay({ sources }: { sources: OverlaySource[] }): ReactNode {
  const { current: map } = useMap();
  const [images, setImages] = useState<DecodedImage[]>();
  useEffect(() => void decodeMarkerImages().then(setImages), []);

  // Images are added on demand, because a change of style discards them.
  useEffect(() => {
    const subscription = map?.on('styleimagemissing', ({ id, target }) => {
      const image = images?.find(({ name }) => name === id);
      if (image) target.addImage(id, image.element, { pixelRatio: image.pixelRatio });
    });
    return () => subscription?.unsubscribe();
  }, [map, images]);

  if (!images) return null;
  return sources.map(({ id, data, options, layers }) => (
    <Source key={id} id={id} type="geojson" data={data} {...options}>
      {layers.map((layer) => (
        <Layer key={layer.id} {...(layer as LayerProps)} />
      ))}
    </Source>
  ));
}
