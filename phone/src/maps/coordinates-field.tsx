import { formatCoordinates } from '@safety/core/formatting';
import { MAX_COORDINATES_LENGTH, parseCoordinates } from '@safety/core/geography/coordinates';
import type { Point } from '@safety/core/geography/position';
import type { ReactNode } from 'react';
import { isolateLeftToRight } from '../ui/bidi';
import { useTranslate } from '../ui/locale';
import { TextField } from '../ui/text-field';
import { messages } from './messages';

interface CoordinatesFieldProps {
  point: Point | null;
  /** Null if `point` was not typed. */
  typedText: string | null;
  /** If there is `typedText`, an example of readable coordinates is shown instead. */
  error?: string;
  /** `point` is null while `typedText` is unreadable. */
  onChange: (point: Point | null, typedText: string) => void;
}

/** The alternative to touching a map: for a screen reader, a GPS unit's reading, or a map without tiles. */
export function CoordinatesField({ point, typedText, error, onChange }: CoordinatesFieldProps): ReactNode {
  const t = useTranslate();
  const coordinates = point ? formatCoordinates(point) : '';
  return (
    <TextField
      label={t(messages.coordinates)}
      hint={
        typedText && point
          ? t(messages.readAs, { coordinates: isolateLeftToRight(coordinates) })
          : t(messages.coordinatesHint)
      }
      error={error && typedText ? t(messages.coordinatesError) : error}
      value={typedText ?? coordinates}
      onChangeText={(text) => onChange(parseCoordinates(text), text)}
      maxLength={MAX_COORDINATES_LENGTH}
      isLeftToRight
      keyboardType="numbers-and-punctuation"
      autoCapitalize="characters"
      autoCorrect={false}
      selectTextOnFocus
    />
  );
}
