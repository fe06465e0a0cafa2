import { listCurrentRecipients, type Emergency } from '@safety/core/emergencies/records';
import { CALL_DELAY_MS } from '@safety/core/channels/voice-settings';
import { difference, groupBy } from 'es-toolkit';
import { getChannelSettings } from '../channels/channel-settings';
import type { NewDelivery } from '../engine/deliveries/queue';
import { observeRecords } from '../engine/writes/handlers';
import { listAskedIds } from './awaiting-emergencies';
import { VOICE_CHANNEL } from './voice-service';

/** A call that is placed after `delayMs`, if one of `emergencyIds` then still awaits the recipient. */
export function createCallDelivery(
  recipientId: string,
  emergencyIds: string[],
  delayMs: number,
): NewDelivery {
  return {
    channel: VOICE_CHANNEL,
    urgency: 'emergency',
    targetId: recipientId,
    kind: 'emergency_call',
    isGroupable: true,
    payload: emergencyIds,
    delayMs,
  };
}

function listAwaitedIds(emergency: Emergency): string[] {
  if (emergency.state === 'closed') return [];
  return emergency.acknowledgement
    ? listAskedIds(emergency.acknowledgement)
    : listCurrentRecipients(emergency).map(({ userId }) => userId);
}

/** Those whose answer is newly awaited. After a new cause or a lapsed acknowledgement, that is everyone. */
function listNewlyAlertedIds(previous: Emergency | undefined, current: Emergency): string[] {
  return previous?.state === current.state && previous.causes.at(-1)?.id === current.causes.at(-1)?.id
    ? difference(listAwaitedIds(current), listAwaitedIds(previous))
    : listAwaitedIds(current);
}

export const scheduleCalls = observeRecords('emergency', async (tx, changes) => {
  if (!(await getChannelSettings(tx))?.voiceService) return;
  const alarms = changes.flatMap(({ id, previous, current }) =>
    current ? listNewlyAlertedIds(previous, current).map((userId) => ({ userId, emergencyId: id })) : [],
  );
  for (const [userId, ownAlarms] of Object.entries(groupBy(alarms, (alarm) => alarm.userId))) {
    const emergencyIds = ownAlarms.map(({ emergencyId }) => emergencyId);
    tx.enqueueDelivery(createCallDelivery(userId, emergencyIds, CALL_DELAY_MS));
  }
});
