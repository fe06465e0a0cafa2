import type { User } from '@safety/core/accounts/records';
import { URGENCY_BY_KIND, type PushPayload, type Urgency } from '@safety/core/alerts/push';
import { compact, groupBy, keyBy } from 'es-toolkit';
import type { Channel } from '../engine/deliveries/channel';
import { observeRecords } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';

const PUSH_CHANNEL = 'push';

export interface PushHints {
  platform: User['pushPlatform'];
  urgency: Urgency;
  /** How many alerts of this kind the push stands for. `refId` names the first. */
  count: number;
}

export interface PushSender {
  /** Rejects on failure. */
  send(pushId: string, payload: PushPayload, hints: PushHints): Promise<void>;
}

export interface Push extends PushPayload {
  recipientId: string;
  emergencyId?: string | null;
}

interface PushDelivery {
  pushId: string;
  payload: PushPayload;
  hints: PushHints;
}

/** Pushes of one kind to one recipient are grouped, so recovering from an outage sends one instead of hundreds. */
export async function enqueuePushes(tx: Transaction, pushes: Push[]): Promise<void> {
  if (!tx.hasChannel(PUSH_CHANNEL)) return;
  const users = await tx.getMany(
    'user',
    pushes.map(({ recipientId }) => recipientId),
  );
  const usersById = keyBy(users, ({ id }) => id);
  for (const group of Object.values(groupBy(pushes, ({ recipientId, kind }) => recipientId + kind))) {
    const [first] = group;
    const user = first && usersById[first.recipientId];
    if (!first || !user?.pushId) continue;
    const urgency = URGENCY_BY_KIND[first.kind];
    tx.enqueueDelivery({
      channel: PUSH_CHANNEL,
      urgency,
      targetId: user.id,
      emergencyIds: compact(group.map(({ emergencyId }) => emergencyId)),
      payload: {
        pushId: user.pushId,
        payload: { kind: first.kind, refId: first.refId },
        hints: { platform: user.pushPlatform, urgency, count: group.length },
      } satisfies PushDelivery,
    });
  }
}

export const pushAlerts = observeRecords('alert', (tx, changes) => {
  const newOrRepeatedAlerts = changes.flatMap(({ previous, current }) =>
    current && current.notifiedAt !== previous?.notifiedAt ? [current] : [],
  );
  return enqueuePushes(tx, newOrRepeatedAlerts);
});

export function createPushChannel(sender: PushSender): Channel<PushDelivery> {
  return {
    name: PUSH_CHANNEL,
    send: ({ payload: { pushId, payload, hints } }) => sender.send(pushId, payload, hints),
  };
}
