import { MultiSelect, type MultiSelectProps } from '@mantine/core';
import { usePresence } from '@safety/client/presence/hooks';
import type { User } from '@safety/core/accounts/records';
import { getDistanceM } from '@safety/core/geography/geometry';
import { MAX_ASSEMBLY_POINTS } from '@safety/core/musters/commands';
import { boardMessages } from '@safety/core/musters/messages';
import type { AssemblyPoint } from '@safety/core/places/records';
import { compact, medianBy, sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { t } from '../ui/format';
import { getPickerProps } from '../ui/picker-props';

interface AssemblyPointsSelectProps extends MultiSelectProps {
  points: readonly AssemblyPoint[];
  members: User[];
}

/** Lists the points nearest to `members` first, or by name if none of them shares a position. */
export function AssemblyPointsSelect({
  points,
  members,
  ...inputProps
}: AssemblyPointsSelectProps): ReactNode {
  const { byUserId } = usePresence();
  const positions = compact(members.map(({ id }) => byUserId[id]?.lastLocation));
  const pickerProps = getPickerProps(points, ({ name }) => name);

  function listNearestFirst(): MultiSelectProps['data'] {
    // The median ignores the few members who are travelling.
    const center = { lat: medianBy(positions, ({ lat }) => lat), lng: medianBy(positions, ({ lng }) => lng) };
    const sortedPoints = sortBy(points, [(point) => getDistanceM(center, point)]);
    return sortedPoints.map(({ id, name }) => ({ value: id, label: name }));
  }

  return (
    <MultiSelect
      label={t(boardMessages.assemblyPoints)}
      maxValues={MAX_ASSEMBLY_POINTS}
      {...pickerProps}
      data={positions.length > 0 ? listNearestFirst() : pickerProps.data}
      {...inputProps}
    />
  );
}
