import type { Point } from '@safety/core/geography/position';
import { createFittingCamera, createPointCamera, type MapCamera } from '@safety/core/maps/camera';
import { useEffect, useState } from 'react';
import { useDevice } from '../app/hooks';

/** About 1 km. */
const MIN_SPAN_DEGREES = 0.008;

/** A camera that starts on `initialPoints` or, without any, on the phone's last known position. */
export function useEditorCamera(initialPoints: Point[]): [MapCamera, (camera: MapCamera) => void] {
  const device = useDevice();
  const [startedEmpty] = useState(initialPoints.length === 0);
  const [initialCamera] = useState(() => createFittingCamera(initialPoints, MIN_SPAN_DEGREES));
  const [camera, setCamera] = useState<MapCamera>();

  useEffect(() => {
    if (!startedEmpty) return;
    device.location.getLastKnownFix().then((fix) => {
      if (fix) setCamera((movedCamera) => movedCamera ?? createPointCamera(fix));
    }, device.reportError);
  }, [device, startedEmpty]);

  return [camera ?? initialCamera, setCamera];
}
