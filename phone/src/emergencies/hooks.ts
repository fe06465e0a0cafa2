import { useOpenEmergencies } from '@safety/client/emergencies/hooks';
import { usePendingWrites } from '@safety/client/react/session-hooks';
import { emergencyCommands, type EmergencyUpdate } from '@safety/core/emergencies/commands';
import type { Emergency } from '@safety/core/emergencies/records';
import { findOpenDuress } from '@safety/core/emergencies/status';
import { compact } from 'es-toolkit';
import { useSend } from '../shell/requests';
import { parseEmergencyUpdate } from './describe-write';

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
