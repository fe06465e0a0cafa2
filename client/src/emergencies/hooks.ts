import { listOpenEmergencies } from '@safety/core/emergencies/order';
import type { Emergency } from '@safety/core/emergencies/records';
import { useMemo } from 'react';
import { useRecords } from '../react/record-hooks';

/** The open emergencies that the user was alerted to, most pressing first. */
export function useOpenEmergencies(): Emergency[] {
  const emergencies = useRecords('emergency');
  return useMemo(() => listOpenEmergencies(emergencies), [emergencies]);
}
