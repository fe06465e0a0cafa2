import type { User } from '@safety/core/accounts/records';
import type { Urgency } from '@safety/core/alert-definition';
import type { PushPayload } from '@safety/core/alert-kinds';
import { releasePushId } from '../accounts/push-registration';
import { prepareStatement } from '../database/connection';
import { PermanentDeliveryError } from '../engine/deliveries/channel';
import type { Engine } from '../engine/engine';
import type { PersonalTransport } from './personal-channel';

/** A sender rejects with an error that has this `code` when the push service no longer knows the token. */
export const DEAD_TOKEN_CODE = 'DEAD_TOKEN';

export interface PushHints {
  platform: User['pushPlatform'];
  urgency: Urgency;
  /** In the recipient's language, and safe on a lock screen. */
  text: string;
  /** How many alerts of this kind the push stands for. `refId` names the first. */
  count: number;
  /** The recipient has an SOS open and may be hiding, so the phone should only vibrate. */
  isSilent?: true;
}

export interface PushSender {
  /** Rejects on failure. */
  send(pushId: string, payload: PushPayload, hints: PushHints): Promise<void>;
}

export interface PushDelivery {
  pushId: string;
  payload: PushPayload;
  hints: PushHints;
}

// Only an SOS counts: silence under duress would give it away.
const FIND_OWNERS_OPEN_SOS = prepareStatement<object>(`
  SELECT FROM sessions JOIN sos USING (org_id, user_id)
  WHERE sessions.push_id = $1 AND sos.state <> 'resolved' AND NOT sos.drill LIMIT 1`);

async function hasOwnerOpenSos({ database }: Engine, pushId: string): Promise<boolean> {
  const rows = await database.runInSystemScope((connection) => connection.execute(FIND_OWNERS_OPEN_SOS, [pushId]), 'alarms');
  return rows.length > 0;
}

/** One for each phone on which `user` is signed in. */
export function buildPushDeliveries(
  { pushRegistrations }: User,
  { kind, refId, ...hints }: PushPayload & Omit<PushHints, 'platform'>,
): PushDelivery[] {
  return pushRegistrations.map(({ pushId, platform }) => ({
    pushId,
    payload: { kind, refId },
    hints: { platform, ...hints },
  }));
}

export function createPushTransport(engine: Engine, sender: PushSender): PersonalTransport<PushDelivery | PushDelivery[]> {
  async function sendToPhone({ pushId, payload, hints }: PushDelivery): Promise<void> {
    const isSilent = await hasOwnerOpenSos(engine, pushId);
    try {
      await sender.send(pushId, payload, isSilent ? { isSilent, ...hints } : hints);
    } catch (error) {
      const { code, message = String(error) } = Object(error) as { code?: unknown; message?: string };
      // Admins read this message, and must not learn another person's token.
      if (code !== DEAD_TOKEN_CODE) throw new Error(message.replaceAll(pushId, '[token]'), { cause: error });
      await releasePushId(engine, pushId);
      throw new PermanentDeliveryError('The push service no longer knows this phone', { cause: error });
    }
  }

  return {
    name: 'push',
    buildPayload: (_newestPushId, { push }, recipient) => buildPushDeliveries(recipient, push),
    async send(deliveries) {
      const results = await Promise.allSettled([deliveries].flat().map(sendToPhone));
      // One phone is enough: a retry would sound again on those that have the push.
      if (results.some(({ status }) => status === 'fulfilled')) return;
      const errors = results.flatMap((result) => (result.status === 'rejected' ? (result.reason as Error) : []));
      const error = errors.find((candidate) => !(candidate instanceof PermanentDeliveryError)) ?? errors[0];
      if (error) throw error;
    },
  };
}
