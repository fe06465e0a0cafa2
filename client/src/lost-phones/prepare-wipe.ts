import { getCommand } from '@safety/core/commands';
import { pinCommands } from '@safety/core/emergencies/pins/commands';
import { Problem } from '@safety/core/problem';
import { ownSafetyEndpoint } from '@safety/core/protocol/sync';
import { attemptAsync } from 'es-toolkit';
import { listUnsentPins } from '../emergencies/unsent-pins';
import type { Outbox } from '../outbox/outbox';
import { isPending, type OutboxEntry } from '../outbox/outbox-entry';
import type { Session } from '../session';
import { COUNTING_SOS_ID } from '../sos/countdown';

const raisesAlarm = ({ command, body }: OutboxEntry): boolean =>
  getCommand(command).raisesAlarm?.(body) === true;

/** The server refuses every other write from a lost phone, which would hold up the alarms in its lane. */
async function keepOnlyAlarms(outbox: Outbox): Promise<void> {
  const otherEntries = outbox.state.getState().entries.filter((entry) => !raisesAlarm(entry));
  // A check-in that is dropped may carry the duress PIN.
  const pinReports = listUnsentPins(otherEntries).map(({ id, at: issuedAt, ...body }) =>
    outbox.enqueue(pinCommands.enterPin, { params: { id }, body, issuedAt }),
  );
  await Promise.all([...pinReports, outbox.removeEntries((entry) => otherEntries.includes(entry))]);
}

/**
 * Call it when the server has answered `phone_lost`. Sends the queued alarms, and resolves to whether the
 * phone must now be wiped: one of them may have opened an emergency, which it then goes on tracking.
 */
export async function prepareWipe({ api, outbox, localValues }: Session): Promise<boolean> {
  await keepOnlyAlarms(outbox);
  await outbox.flushUrgentLanes();
  const listAlarms = (): OutboxEntry[] => outbox.state.getState().entries.filter(raisesAlarm);
  const answeredCount = listAlarms().filter((entry) => !isPending(entry)).length;
  const [error] = await attemptAsync(() => api.callEndpoint(ownSafetyEndpoint));
  const isRevoked = error instanceof Problem && error.code === 'phone_lost';
  // That answer says nothing about an alarm that is unsent, or was sent meanwhile.
  return isRevoked && listAlarms().length === answeredCount && !localValues.get(COUNTING_SOS_ID);
}
