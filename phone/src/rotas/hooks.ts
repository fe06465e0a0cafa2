import { useRecords, useUser } from '@safety/client/react/record-hooks';
import { selectOwnSchedules } from '@safety/client/rotas/duty-status';
import type { Schedule } from '@safety/core/rotas/records';
import { useMemo } from 'react';

export function useOwnSchedules(): Schedule[] {
  const schedules = useRecords('schedule');
  const { id } = useUser();
  return useMemo(() => selectOwnSchedules(schedules, id), [schedules, id]);
}
