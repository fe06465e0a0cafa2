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
  const [hasImages, setHasImages] = useState(false);

  // Images go in before any source, also after a change of style, which discards them. One that is added while
  // maplibre-gl parses a tile can make it lose the tile's data, and the tile's pins then ignore every click.
  useEffect(() => {
    const target = map?.getMap();
    if (!target) return undefined;
    let images: DecodedImage[] = [];
    const addImages = (): void => {
      for (const { name, element, pixelRatio } of images)
        if (!target.hasImage(name)) target.addImage(name, element, { pixelRatio });
    };
    const subscription = target.on('style.load', addImages);
    let isMounted = true;
    void decodeMarkerImages().then((decodedImages) => {
      if (!isMounted) return;
      images = decodedImages;
      addImages();
      setHasImages(true);
    });
    return () => {
      isMounted = false;
      subscription.unsubscribe();
    };
  }, [map]);

  if (!hasImages) return null;
  return sources.map(({ id, data, options, layers }) => (
    <Source key={id} id={id} type="geojson" data={data} {...options}>
      {layers.map((layer) => (
        <Layer key={layer.id} {...(layer as LayerProps)} />
      ))}
    </Source>
  ));
}
