import type { Point } from '@safety/core/geography/position';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { CoordinatesField } from '../maps/coordinates-field';
import { Button } from '../ui/button';
import { useTranslate } from '../ui/locale';
import { Stack } from '../ui/stack';
import { messages } from './messages';

interface VertexInput {
  point: Point | null;
  typedText: string;
  error?: string;
}

const EMPTY_INPUT: VertexInput = { point: null, typedText: '' };

/** Adds a vertex to an outline by its coordinates. */
export function VertexForm({ onAdd }: { onAdd: (point: Point) => void }): ReactNode {
  const t = useTranslate();
  const [input, setInput] = useState(EMPTY_INPUT);

  function addVertex(): void {
    if (!input.point) {
      setInput({ ...input, error: t(messages.vertexMissing) });
      return;
    }
    onAdd(input.point);
    setInput(EMPTY_INPUT);
  }

  return (
    <Stack gap="sm">
      <CoordinatesField {...input} onChange={(point, typedText) => setInput({ point, typedText })} />
      <Button variant="outline" icon={Plus} label={t(messages.addVertex)} onPress={addVertex} />
    </Stack>
  );
}
