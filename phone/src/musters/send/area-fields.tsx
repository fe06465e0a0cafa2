import { toPoint } from '@safety/core/geography/geometry';
import type { Point } from '@safety/core/geography/position';
import { createFittingCamera } from '@safety/core/maps/camera';
import { createAreaRing } from '@safety/core/musters/audience';
import { sendMessages } from '@safety/core/musters/send-messages';
import { compact } from 'es-toolkit';
import { useMemo, useState, type ReactNode } from 'react';
import { CoordinatesField } from '../../maps/coordinates-field';
import { MyPositionButton } from '../../maps/my-position-button';
import { SafetyMap } from '../../maps/safety-map';
import { useEditorCamera } from '../../maps/use-editor-camera';
import { Chip } from '../../ui/chip';
import { SwitchRow } from '../../ui/choice-rows';
import { Field } from '../../ui/field';
import { useFormatter, useTranslate } from '../../ui/locale';
import { RowGroup } from '../../ui/row';
import { Inline } from '../../ui/stack';
import { messages } from '../messages';
import type { DraftFieldProps } from './draft-props';

const RADII_KM = [1, 5, 25, 100];
/** Shows a city and its surroundings. */
const INITIAL_ZOOM = 8;

export function AreaFields({ draft, errors, onChange }: DraftFieldProps): ReactNode {
  const t = useTranslate();
  const { formatDistance } = useFormatter();
  const { center, radiusKm } = draft;
  const handles = compact([center]);
  const [camera, setCamera] = useEditorCamera(handles, INITIAL_ZOOM);
  const [typedText, setTypedText] = useState<string | null>(null);
  const annotations = useMemo(
    () => (center ? { draftRing: createAreaRing({ ...center, radiusKm }) } : {}),
    [center, radiusKm],
  );

  function changeArea(point: Point | null, newRadiusKm: number): void {
    onChange({ center: point, radiusKm: newRadiusKm });
    if (point)
      setCamera(createFittingCamera(createAreaRing({ ...point, radiusKm: newRadiusKm }).map(toPoint)));
  }

  function changeCenter(point: Point | null, text: string | null = null): void {
    setTypedText(text);
    changeArea(point, radiusKm);
  }

  return (
    <>
      <SafetyMap
        accessibilityLabel={t(messages.areaMap)}
        height={220}
        camera={camera}
        annotations={annotations}
        handles={handles}
        onPress={(point) => changeCenter(point)}
        onHandleMove={(_index, point) => changeCenter(point)}
        controls={<MyPositionButton onFix={(fix) => changeCenter(fix)} />}
      />
      <CoordinatesField
        point={center}
        typedText={typedText}
        error={errors.audienceType}
        onChange={changeCenter}
      />
      <Field label={t(sendMessages.radius)}>
        <Inline role="radiogroup" aria-label={t(sendMessages.radius)}>
          {RADII_KM.map((value) => (
            <Chip
              key={value}
              role="radio"
              label={formatDistance(value * 1000)}
              isSelected={value === radiusKm}
              onPress={() => changeArea(center, value)}
            />
          ))}
        </Inline>
      </Field>
      <RowGroup>
        <SwitchRow
          title={t(sendMessages.includeUnknown)}
          subtitle={t(sendMessages.includeUnknownHint)}
          isChecked={draft.includeUnknown}
          onChange={(includeUnknown) => onChange({ includeUnknown })}
        />
      </RowGroup>
    </>
  );
}
