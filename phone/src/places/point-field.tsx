import { formatCoordinates } from '@safety/core/formatting';
import type { Point } from '@safety/core/geography/position';
import { MAX_COORDINATES_LENGTH, parseCoordinates } from '@safety/core/incidents/coordinates';
import { useState, type ReactNode } from 'react';
import { LocationPicker } from '../maps/location-picker';
import { Field } from '../ui/field';
import { useTranslate } from '../ui/locale';
import { Stack } from '../ui/stack';
import { TextField } from '../ui/text-field';
import { messages } from './messages';

interface PointFieldProps {
  value: Point | null;
  error: string | undefined;
  /** Receives null while the typed coordinates are unreadable. */
  onChange: (point: Point | null) => void;
}

/** Typing coordinates is the way in for a screen reader, and where the map has no tiles. */
export function PointField({ value, error, onChange }: PointFieldProps): ReactNode {
  const t = useTranslate();
  const [typedText, setTypedText] = useState<string | null>(null);

  function pickPoint(point: Point): void {
    setTypedText(null);
    onChange(point);
  }

  function changeText(text: string): void {
    setTypedText(text);
    onChange(parseCoordinates(text));
  }

  return (
    <Stack>
      <Field label={t(messages.location)} hint={t(messages.locationHint)}>
        <LocationPicker value={value} onChange={pickPoint} />
      </Field>
      <TextField
        label={t(messages.coordinates)}
        placeholder={t(messages.coordinatesPlaceholder)}
        value={typedText ?? (value ? formatCoordinates(value) : '')}
        onChangeText={changeText}
        error={error}
        maxLength={MAX_COORDINATES_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Stack>
  );
}
