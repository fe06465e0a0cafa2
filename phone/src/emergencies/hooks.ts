import { emergencyCommands, type EmergencyUpdate } from '@safety/core/emergencies/commands';
import { listOpenEmergencies } from '@safety/core/emergencies/order';
import type { Emergency } from '@safety/core/emergencies/records';
import { findOpenDuress } from '@safety/core/emergencies/status';
import { SECOND_MS } from '@safety/core/time';
import { compact } from 'es-toolkit';
import { useMemo } from 'react';
import { usePendingWrites, useRecords } from '../app/hooks';
import { useSend } from '../app/requests';
import { parseEmergencyUpdate } from './describe-write';

export const AGE_REFRESH_MS = 10 * SECOND_MS;

/** The open emergencies that the user was alerted to, most pressing first. */
export function useOpenEmergencies(): Emergency[] {
  const emergencies = useRecords('emergency');
  return useMemo(() => listOpenEmergencies(emergencies), [emergencies]);
}

/** While it is defined, no screen may offer to call the person or show their number. */
export function useOpenDuress(userId: string): Emergency | undefined {
  return findOpenDuress(useOpenEmergencies(), userId);
}

interface EmergencyUpdates {
  unsentUpdates: EmergencyUpdate[];
  isUnsent: (action: EmergencyUpdate['action']) => boolean;
  sendUpdate: (update: EmergencyUpdate) => Promise<boolean>;
}

export function useEmergencyUpdates(id: string): EmergencyUpdates {
  const send = useSend();
  const unsentUpdates = compact(usePendingWrites(id).map(parseEmergencyUpdate));
  return {
    unsentUpdates,
    isUnsent: (action) => unsentUpdates.some((update) => update.action === action),
    sendUpdate: (body) => send(emergencyCommands.updateEmergency, { params: { id }, body }),
  };
}
