import type { MapCamera } from '@safety/core/maps/camera';
import { useState } from 'react';

/** A camera that is created again only when `resetKey` changes, so that live data never moves the map. */
export function useCamera(
  createCamera: () => MapCamera,
  resetKey: string | boolean,
): [MapCamera, (camera: MapCamera) => void] {
  const [state, setState] = useState(() => ({ camera: createCamera(), resetKey }));
  if (state.resetKey !== resetKey) setState({ camera: createCamera(), resetKey });
  return [state.camera, (camera) => setState({ camera, resetKey })];
}
