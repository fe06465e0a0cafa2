import { usePendingWrites } from '@safety/client/react/session-hooks';
import { emergencyCommands, type EmergencyUpdate } from '@safety/core/emergencies/commands';
import { compact } from 'es-toolkit';
import { useSend } from '../shell/requests';
import { parseEmergencyUpdate } from './describe-write';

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
