import { toPoint } from '@safety/core/geography/geometry';
import type { Point, Ring } from '@safety/core/geography/position';
import { findPolygonError, MAX_POLYGON_VERTICES, polygonErrorMessages } from '@safety/core/places/polygon';
import Eraser from 'lucide-react-native/icons/eraser';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { PolygonEditor } from '../maps/polygon-editor';
import { createEditorCamera, useEditorCamera } from '../maps/use-editor-camera';
import { announceText } from '../ui/announcements';
import { Button } from '../ui/button';
import { Field } from '../ui/field';
import { useTranslate } from '../ui/locale';
import { Inline, Stack } from '../ui/stack';
import { Text } from '../ui/text';
import { messages } from './messages';
import { VertexForm } from './vertex-form';

/** Leaves Undo and the error in view on a small phone. */
const MAP_HEIGHT_FRACTION = 0.4;

interface OutlineFieldProps {
  value: Ring;
  error: string | undefined;
  onChange: (ring: Ring) => void;
}

export function OutlineField({ value, error, onChange }: OutlineFieldProps): ReactNode {
  const t = useTranslate();
  const { height: windowHeight } = useWindowDimensions();
  const [camera, setCamera] = useEditorCamera(value.map(toPoint));
  const [undoStack, setUndoStack] = useState<Ring[]>([]);
  const isSelfIntersecting = useMemo(() => findPolygonError(value) === 'selfIntersecting', [value]);

  function changeRing(ring: Ring): void {
    setUndoStack([...undoStack, value]);
    onChange(ring);
  }

  /** With no edit left to undo, it takes back the vertices of a saved outline, last first. */
  function undoChange(): void {
    onChange(undoStack.at(-1) ?? value.slice(0, -1));
    setUndoStack(undoStack.slice(0, -1));
  }

  function addTypedVertex({ lat, lng }: Point): void {
    const ring: Ring = [...value, [lat, lng]];
    changeRing(ring);
    setCamera(createEditorCamera(ring.map(toPoint)));
    announceText(t(messages.vertexCount, { count: ring.length }));
  }

  return (
    <Stack>
      <Field
        label={t(messages.outline)}
        hint={t(
          value.length < MAX_POLYGON_VERTICES ? messages.outlineHint : polygonErrorMessages.tooManyVertices,
        )}
        error={isSelfIntersecting ? t(polygonErrorMessages.selfIntersecting) : error}
      >
        <PolygonEditor
          camera={camera}
          onCameraChange={setCamera}
          value={value}
          onChange={changeRing}
          height={windowHeight * MAP_HEIGHT_FRACTION}
        />
        <Inline>
          <Text variant="smallStrong" style={styles.vertexCount}>
            {t(messages.vertexCount, { count: value.length })}
          </Text>
          <Inline style={styles.buttons}>
            <Button
              variant="outline"
              icon={Undo2}
              label={t(messages.undo)}
              isDisabled={undoStack.length === 0 && value.length === 0}
              onPress={undoChange}
            />
            <Button
              variant="outline"
              tone="neutral"
              icon={Eraser}
              label={t(messages.clear)}
              isDisabled={value.length === 0}
              onPress={() => changeRing([])}
            />
          </Inline>
        </Inline>
      </Field>
      {value.length < MAX_POLYGON_VERTICES && <VertexForm onAdd={addTypedVertex} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ vertexCount: { flexGrow: 1 }, buttons: { maxWidth: '100%' } });
