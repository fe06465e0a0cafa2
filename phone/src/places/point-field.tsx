import type { Point } from '@safety/core/geography/position';
import { useState, type ReactNode } from 'react';
import { CoordinatesField } from '../maps/coordinates-field';
import { LocationPicker } from '../maps/location-picker';
import { Field } from '../ui/field';
import { useTranslate } from '../ui/locale';
import { Stack } from '../ui/stack';
import { messages } from './messages';

interface PointFieldProps {
  value: Point | null;
  error: string | undefined;
  /** Receives null while the typed coordinates are unreadable. */
  onChange: (point: Point | null) => void;
}

export function PointField({ value, error, onChange }: PointFieldProps): ReactNode {
  const t = useTranslate();
  const [typedText, setTypedText] = useState<string | null>(null);

  function changePoint(point: Point | null, text: string | null): void {
    setTypedText(text);
    onChange(point);
  }

  return (
    <Stack>
      <Field label={t(messages.location)} hint={t(messages.locationHint)}>
        <LocationPicker value={value} onChange={(point) => changePoint(point, null)} />
      </Field>
      <CoordinatesField point={value} typedText={typedText} error={error} onChange={changePoint} />
    </Stack>
  );
}
