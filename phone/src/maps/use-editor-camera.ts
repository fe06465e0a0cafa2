import type { Point } from '@safety/core/geography/position';
import { createFittingCamera, createPointCamera, type MapCamera } from '@safety/core/maps/camera';
import { useEffect, useState } from 'react';
import { useDevice } from '../shell/hooks';

export function createEditorCamera(points: Point[], pointZoom?: number): MapCamera {
  const [point] = points;
  return point && points.length === 1 ? createPointCamera(point, pointZoom) : createFittingCamera(points);
}

/** A camera that starts on `initialPoints` or, without any, on the phone's last known position. */
export function useEditorCamera(
  initialPoints: Point[],
  pointZoom?: number,
): [MapCamera, (camera: MapCamera) => void] {
  const device = useDevice();
  const [startedEmpty] = useState(initialPoints.length === 0);
  const [initialCamera] = useState(() => createEditorCamera(initialPoints, pointZoom));
  const [camera, setCamera] = useState<MapCamera>();

  useEffect(() => {
    if (!startedEmpty) return;
    device.location.getLastKnownFix().then((fix) => {
      if (fix) setCamera((movedCamera) => movedCamera ?? createPointCamera(fix, pointZoom));
    }, device.reportError);
  }, [device, startedEmpty, pointZoom]);

  return [camera ?? initialCamera, setCamera];
}
