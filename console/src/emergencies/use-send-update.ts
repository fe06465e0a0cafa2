import { useSession } from '@safety/client/react/session-hooks';
import { emergencyCommands, type EmergencyUpdate } from '@safety/core/emergencies/commands';

export function useSendUpdate(id: string): (update: EmergencyUpdate) => Promise<unknown> {
  const session = useSession();
  return (body) => session.executeCommand(emergencyCommands.updateEmergency, { params: { id }, body });
}
