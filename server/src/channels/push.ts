import type { User } from '@safety/core/accounts/records';
import { URGENCY_BY_KIND, type PushPayload, type Urgency } from '@safety/core/alerts/push';
import type { Alert } from '@safety/core/alerts/records';
import { formatLockScreenText } from '@safety/core/alerts/wording';
import { getTranslator } from '@safety/core/i18n';
import { compact, groupBy } from 'es-toolkit';
import { releasePushId } from '../accounts/push-registration';
import { PermanentDeliveryError, type Channel } from '../engine/deliveries/channel';
import type { Engine } from '../engine/engine';
import type { Transaction } from '../engine/writes/transaction';

/** A sender rejects with an error that has this `code` when the push service no longer knows the token. */
export const DEAD_TOKEN_CODE = 'DEAD_TOKEN';

export interface PushHints {
  platform: User['pushPlatform'];
  urgency: Urgency;
  /** In the recipient's language, and safe on a lock screen. */
  text: string;
  /** How many alerts of this kind the push stands for. `refId` names the first. */
  count: number;
}

export interface PushSender {
  /** Rejects on failure. */
  send(pushId: string, payload: PushPayload, hints: PushHints): Promise<void>;
}

export interface Push extends PushPayload, Partial<Pick<Alert, 'emergencyId' | 'details'>> {
  recipientId: string;
}

export interface PushDelivery {
  pushId: string;
  payload: PushPayload;
  hints: PushHints;
}

export function buildPushDelivery(
  user: User,
  { kind, refId }: PushPayload,
  { count = 1, drill = false } = {},
): PushDelivery | null {
  if (!user.pushId) return null;
  const text = formatLockScreenText(kind, { count, drill }, getTranslator(user.language));
  return {
    pushId: user.pushId,
    payload: { kind, refId },
    hints: { platform: user.pushPlatform, urgency: URGENCY_BY_KIND[kind], text, count },
  };
}

/** Pushes of one kind to one recipient are grouped, so recovering from an outage sends one instead of hundreds. */
export async function enqueuePushes(tx: Transaction, pushes: Push[]): Promise<void> {
  if (!tx.hasChannel('push')) return;
  await tx.getMany(
    'user',
    pushes.map(({ recipientId }) => recipientId),
  );
  for (const group of Object.values(groupBy(pushes, ({ recipientId, kind }) => recipientId + kind))) {
    const [first] = group;
    const user = first && (await tx.get('user', first.recipientId));
    const drill = group.every(({ details }) => details?.drill);
    const payload = user && buildPushDelivery(user, first, { count: group.length, drill });
    if (!payload) continue;
    const emergencyIds = compact(group.map(({ emergencyId }) => emergencyId));
    tx.enqueueDelivery({
      channel: 'push',
      urgency: payload.hints.urgency,
      targetId: user.id,
      emergencyIds,
      payload,
    });
  }
}

export function createPushChannel(engine: Engine, sender: PushSender): Channel<PushDelivery> {
  return {
    name: 'push',
    async send({ payload: { pushId, payload, hints } }) {
      try {
        await sender.send(pushId, payload, hints);
      } catch (error) {
        const { code, message = String(error) } = Object(error) as { code?: unknown; message?: string };
        // Admins read this message, and must not learn another person's token.
        if (code !== DEAD_TOKEN_CODE)
          throw new Error(message.replaceAll(pushId, '[token]'), { cause: error });
        await releasePushId(engine, pushId);
        throw new PermanentDeliveryError('The push service no longer knows this phone', { cause: error });
      }
    },
  };
}
