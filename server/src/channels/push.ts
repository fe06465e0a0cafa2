import type { User } from '@safety/core/accounts/records';
import type { Urgency } from '@safety/core/alert-definition';
import type { PushPayload } from '@safety/core/alert-kinds';
import { releasePushId } from '../accounts/push-registration';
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

export function createPushTransport(engine: Engine, sender: PushSender): PersonalTransport<PushDelivery> {
  return {
    name: 'push',
    buildPayload: (pushId, { push: { kind, refId, ...hints } }, { pushPlatform: platform }) => ({
      pushId,
      payload: { kind, refId },
      hints: { platform, ...hints },
    }),
    async send({ pushId, payload, hints }) {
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
