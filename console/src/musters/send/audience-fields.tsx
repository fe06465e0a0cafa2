import {
  Button,
  Checkbox,
  Group,
  MultiSelect,
  NativeSelect,
  NumberInput,
  SegmentedControl,
  Stack,
  TextInput,
} from '@mantine/core';
import type { Team } from '@safety/core/accounts/records';
import { formatCoordinates } from '@safety/core/formatting';
import { MAX_COORDINATES_LENGTH } from '@safety/core/geography/coordinates';
import { toPoint } from '@safety/core/geography/geometry';
import type { Point } from '@safety/core/geography/position';
import { createFittingCamera, createOverviewCamera, type MapCamera } from '@safety/core/maps/camera';
import { createAreaRing } from '@safety/core/musters/audience';
import { MAX_AREA_RADIUS_KM } from '@safety/core/musters/records';
import { sendMessages } from '@safety/core/musters/send-messages';
import { usePlaces } from '@safety/client/places/hooks';
import { compact } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { LazySafetyMap } from '../../maps/lazy-safety-map';
import { useCamera } from '../../maps/use-camera';
import { t } from '../../ui/format';
import { getPickerProps, listOptions } from '../../ui/picker-props';
import type { DraftFieldProps } from './draft-form';

const AUDIENCE_OPTIONS = (['teams', 'area'] as const).map((value) => ({
  value,
  label: t(sendMessages[value]),
}));

function AreaFields({ fields, draft: { center, radiusKm } }: DraftFieldProps): ReactNode {
  const places = usePlaces();
  const ring = center ? createAreaRing({ ...center, radiusKm }) : undefined;
  const createCamera = (): MapCamera =>
    ring ? createFittingCamera(ring.map(toPoint)) : createOverviewCamera([], places);
  const [camera, setCamera] = useCamera(createCamera, `${fields.values.area} ${radiusKm}`);
  const setCenter = (point: Point): void => fields.setFieldValue('area', formatCoordinates(point));
  return (
    <>
      <LazySafetyMap
        accessibilityLabel="Area map"
        height={240}
        camera={camera}
        annotations={{ ...places, draftRing: ring }}
        handles={compact([center])}
        onPress={setCenter}
        onHandleMove={(_index, point) => setCenter(point)}
        onRecenter={() => setCamera(createCamera())}
      />
      <Group align="flex-start">
        <TextInput
          label="Centre"
          placeholder="Click the map, or type coordinates"
          flex={1}
          maxLength={MAX_COORDINATES_LENGTH}
          autoComplete="off"
          {...fields.getInputProps('area')}
        />
        <NumberInput
          label="Radius (km)"
          w={120}
          max={MAX_AREA_RADIUS_KM}
          allowNegative={false}
          hideControls
          {...fields.getInputProps('radiusKm')}
        />
      </Group>
      <Checkbox
        label={t(sendMessages.includeUnknown)}
        description={t(sendMessages.includeUnknownHint)}
        {...fields.getInputProps('includeUnknown', { type: 'checkbox' })}
      />
    </>
  );
}

/** One team, the usual case, takes a single choice. */
function TeamsField({ fields, teams }: Pick<DraftFieldProps, 'fields'> & { teams: Team[] }): ReactNode {
  const { teamIds } = fields.values;
  const [isChoosingSeveral, setIsChoosingSeveral] = useState(teamIds.length !== 1);
  if (isChoosingSeveral)
    return (
      <Group align="flex-end">
        <MultiSelect
          label={t(sendMessages.teams)}
          flex={1}
          {...getPickerProps(teams, ({ name }) => name)}
          {...fields.getInputProps('teamIds')}
        />
        <Button
          variant="subtle"
          onClick={() =>
            fields.setFieldValue(
              'teamIds',
              teams.map(({ id }) => id),
            )
          }
        >
          {t(sendMessages.allTeams)}
        </Button>
      </Group>
    );
  return (
    <Group align="flex-end">
      <NativeSelect
        label="Team"
        flex={1}
        data={listOptions(teams, ({ name }) => name)}
        value={teamIds[0]}
        error={fields.errors.teamIds}
        onChange={(event) => fields.setFieldValue('teamIds', [event.currentTarget.value])}
      />
      {teams.length > 1 && (
        <Button variant="subtle" onClick={() => setIsChoosingSeveral(true)}>
          Add teams
        </Button>
      )}
    </Group>
  );
}

export function AudienceFields({ fields, draft, teams }: DraftFieldProps & { teams: Team[] }): ReactNode {
  return (
    <Stack gap="xs">
      <SegmentedControl
        aria-label={t(sendMessages.audience)}
        data={AUDIENCE_OPTIONS}
        {...fields.getInputProps('audienceType')}
      />
      {draft.audienceType === 'area' ? (
        <AreaFields fields={fields} draft={draft} />
      ) : (
        <TeamsField fields={fields} teams={teams} />
      )}
    </Stack>
  );
}
