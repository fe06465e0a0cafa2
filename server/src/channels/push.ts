import type { User } from '@safety/core/accounts/records';
import type { Urgency } from '@safety/core/alert-definition';
import type { PushPayload } from '@safety/core/alert-kinds';
import { releasePushId } from '../accounts/push-registration';
import { prepareStatement } from '../database/connection';
import { createCoalescer } from '../engine/coalescer';
import { PermanentDeliveryError } from '../engine/deliveries/channel';
import type { Engine } from '../engine/engine';
import type { PersonalTransport } from './personal-channel';

/** A sender rejects with an error that has this `code` when the push service no longer knows the token. */
const DEAD_TOKEN_CODE = 'DEAD_TOKEN';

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
const LIST_SILENT_PHONES = prepareStatement<{ pushId: string }>(`
  SELECT push_id AS "pushId" FROM sessions WHERE push_id = ANY($2) AND org_id = $1
    AND EXISTS (SELECT FROM sos WHERE user_id = sessions.user_id AND org_id = $1 AND state <> 'resolved' AND NOT drill)`);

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

export function createPushTransport(
  engine: Engine,
  sender: PushSender,
): PersonalTransport<PushDelivery | PushDelivery[]> {
  // A muster's pushes share their queries.
  const listSilentPhones = createCoalescer((orgId, pushIds: string[]) =>
    engine.database.runInOrgScope(orgId, (connection) =>
      connection.execute(LIST_SILENT_PHONES, [orgId, pushIds]),
    ),
  );

  async function sendToPhone(orgId: string, { pushId, payload, hints }: PushDelivery): Promise<void> {
    const isSilent = (await listSilentPhones(orgId, pushId)).some((phone) => phone.pushId === pushId);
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
    async send(deliveries, { delivery: { orgId } }) {
      const results = await Promise.allSettled(
        [deliveries].flat().map((delivery) => sendToPhone(orgId, delivery)),
      );
      // One phone is enough: a retry would sound again on those that have the push.
      if (results.some(({ status }) => status === 'fulfilled')) return;
      const errors = results.flatMap((result) =>
        result.status === 'rejected' ? (result.reason as Error) : [],
      );
      const error = errors.find((candidate) => !(candidate instanceof PermanentDeliveryError)) ?? errors[0];
      if (error) throw error;
    },
  };
}
