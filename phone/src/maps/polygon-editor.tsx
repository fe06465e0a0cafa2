import { usePlaces } from '@safety/client/places/hooks';
import type { Ring } from '@safety/core/geography/position';
import { createPointCamera, type MapCamera } from '@safety/core/maps/camera';
import { createRingEditingProps } from '@safety/core/maps/ring-editing';
import { useMemo, type ReactNode } from 'react';
import { useTranslate } from '../ui/locale';
import { messages } from './messages';
import { MyPositionButton } from './my-position-button';
import { SafetyMap } from './safety-map';
import { useOwnPosition } from './use-own-position';

interface PolygonEditorProps {
  value: Ring;
  onChange: (ring: Ring) => void;
  camera: MapCamera;
  onCameraChange: (camera: MapCamera) => void;
  height: number;
}

/** A map on which a press adds a vertex and a drag moves one. */
export function PolygonEditor({
  value,
  onChange,
  camera,
  onCameraChange,
  height,
}: PolygonEditorProps): ReactNode {
  const t = useTranslate();
  const { pois, assemblyPoints } = usePlaces();
  const position = useOwnPosition();
  const annotations = useMemo(
    () => ({ pois, assemblyPoints, position, draftRing: value }),
    [pois, assemblyPoints, position, value],
  );
  return (
    <SafetyMap
      accessibilityLabel={t(messages.polygonEditor)}
      height={height}
      camera={camera}
      annotations={annotations}
      {...createRingEditingProps(value, onChange)}
      controls={<MyPositionButton onFix={(fix) => onCameraChange(createPointCamera(fix))} />}
    />
  );
}
