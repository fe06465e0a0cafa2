import { usePlaces } from '@safety/client/places/hooks';
import { getDistanceM } from '@safety/core/geography/geometry';
import type { Point } from '@safety/core/geography/position';
import { createPointCamera, TOWN_ZOOM } from '@safety/core/maps/camera';
import { useState, type ReactNode } from 'react';
import { useTranslate } from '../ui/locale';
import { messages } from './messages';
import { MyPositionButton } from './my-position-button';
import { SafetyMap } from './safety-map';
import { useEditorCamera } from './use-editor-camera';

interface LocationPickerProps {
  value: Point | null;
  onChange: (point: Point) => void;
}

const MAP_HEIGHT = 240;

/** A form may round the picked point before it comes back as `value`. */
const ROUNDING_TOLERANCE_M = 2;

const isSameSpot = (first: Point, second: Point | null): boolean =>
  second !== null && getDistanceM(first, second) < ROUNDING_TOLERANCE_M;

/** A map on which a press, a drag of the pin or the position button picks a point. */
export function LocationPicker({ value, onChange }: LocationPickerProps): ReactNode {
  const t = useTranslate();
  const places = usePlaces();
  const handles = value ? [value] : [];
  const [camera, setCamera] = useEditorCamera(handles, TOWN_ZOOM);
  const [previousValue, setPreviousValue] = useState(value);
  const [pickedPoint, setPickedPoint] = useState<Point | null>(null);

  // The camera follows a typed or located value, but stays still under the user's finger.
  if (value && !isSameSpot(value, previousValue)) {
    setPreviousValue(value);
    if (!isSameSpot(value, pickedPoint)) setCamera(createPointCamera(value, TOWN_ZOOM));
  }

  function pickPoint(point: Point): void {
    setPickedPoint(point);
    onChange(point);
  }

  function pickOwnPosition({ lat, lng }: Point): void {
    setCamera(createPointCamera({ lat, lng }, TOWN_ZOOM));
    pickPoint({ lat, lng });
  }

  return (
    <SafetyMap
      accessibilityLabel={t(messages.locationPicker)}
      height={MAP_HEIGHT}
      camera={camera}
      annotations={places}
      handles={handles}
      onPress={pickPoint}
      onHandleMove={(_index, point) => pickPoint(point)}
      controls={<MyPositionButton onFix={pickOwnPosition} />}
    />
  );
}
