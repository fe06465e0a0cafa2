import { emergencyCommands, type EmergencyUpdate } from '@safety/core/emergencies/commands';
import { listOpenEmergencies } from '@safety/core/emergencies/order';
import type { Emergency } from '@safety/core/emergencies/records';
import { useMemo } from 'react';
import { useSession } from '../app/session-context';
import { useRecords } from '../app/use-records';

/** The open emergencies that the user was alerted to, most pressing first. */
export function useOpenEmergencies(): Emergency[] {
  const emergencies = useRecords('emergency');
  return useMemo(() => listOpenEmergencies(emergencies), [emergencies]);
}

export function useSendUpdate(id: string): (update: EmergencyUpdate) => Promise<unknown> {
  const session = useSession();
  return (body) => session.executeCommand(emergencyCommands.updateEmergency, { params: { id }, body });
}
