import type { User } from '@safety/core/accounts/records';
import { PERSONAL_CHANNELS, type PersonalChannel } from '@safety/core/alert-definition';
import { getTranslator } from '@safety/core/i18n';
import { groupBy, invariant, memoize, pick, uniq } from 'es-toolkit';
import type { AttemptHandling, Channel, PreparedDelivery } from '../engine/deliveries/channel';
import type { Delivery, NewDelivery } from '../engine/deliveries/queue';
import type { Engine } from '../engine/engine';
import type { ReadTransaction, Transaction } from '../engine/writes/transaction';
import { getChannelSettings } from './channel-settings';
import { VERBATIM_KIND, type MessageComposer, type PersonalMessage } from './message-composer';
import { PERSONAL_CHANNEL_RULES } from './personal-channel-rules';
import { createComposerRunner } from './run-composer';

const ADDRESS_FIELDS = { push: 'pushId', sms: 'phone', email: 'email' } as const satisfies Record<
  PersonalChannel,
  keyof User
>;

export type AddressedUser = Pick<
  User,
  (typeof ADDRESS_FIELDS)[PersonalChannel] | 'phoneLostAt' | 'isNumberLost'
>;

/** Whoever holds a lost phone can read its texts and mail. Its push tokens were dropped when it was marked. */
export function getAddress(user: AddressedUser, channel: PersonalChannel): string | null {
  if (channel === 'sms' && user.isNumberLost) return null;
  return user.phoneLostAt && channel !== 'push' ? null : user[ADDRESS_FIELDS[channel]];
}

export interface SendAttempt extends Pick<AttemptHandling, 'isDiscreet'> {
  delivery: Delivery;
  signal: AbortSignal;
}

export interface PersonalTransport<Payload> {
  name: PersonalChannel;
  buildPayload(address: string, message: PersonalMessage, recipient: User): Payload;
  send(payload: Payload, attempt: SendAttempt): Promise<void>;
  close?: () => Promise<void>;
}

export interface NewMessage extends Pick<
  NewDelivery,
  'kind' | 'urgency' | 'delayMs' | 'isCritical' | 'isRateLimited'
> {
  channel: PersonalChannel;
  recipientId: string;
  /** What the composer of `kind` receives, such as an alert's id. */
  id: string;
}

export async function isChannelSetUp(tx: ReadTransaction, channel: PersonalChannel): Promise<boolean> {
  return channel === 'sms'
    ? Boolean((await getChannelSettings(tx))?.sealedSmsGateway)
    : tx.hasChannel(channel);
}

/** Skips a channel that is not set up, and a recipient who has no address on it. */
export async function enqueueMessages(tx: Transaction, messages: NewMessage[]): Promise<void> {
  for (const channel of PERSONAL_CHANNELS) {
    const channelMessages = messages.filter((message) => message.channel === channel);
    if (channelMessages.length === 0 || !(await isChannelSetUp(tx, channel))) continue;
    await tx.getMany(
      'user',
      channelMessages.map(({ recipientId }) => recipientId),
    );

    for (const group of Object.values(
      groupBy(channelMessages, ({ recipientId, kind }) => recipientId + kind),
    )) {
      const [first] = group;
      const recipient = first && tx.getLoaded('user', first.recipientId);
      if (!recipient || !getAddress(recipient, channel)) continue;
      const { recipientId: targetId, kind, urgency, delayMs, isCritical, isRateLimited } = first;
      tx.enqueueDelivery({
        channel,
        targetId,
        kind,
        urgency,
        delayMs,
        isCritical,
        isRateLimited,
        isGroupable: true,
        payload: group.map(({ id }) => id),
      });
    }
  }
}

function findComposer({ features }: Engine, kind: string): MessageComposer {
  const composer = features
    .flatMap(({ messageComposers = [] }) => messageComposers)
    .findLast(({ kinds }) => kinds.includes(kind));
  invariant(composer, `No feature composes messages of kind "${kind}"`);
  return composer;
}

/** A channel that words each message when it sends it, from what is then true for its recipient. */
export function createPersonalChannel<Payload>(
  engine: Engine,
  transport: PersonalTransport<Payload>,
): Channel {
  const { name: channel } = transport;
  const runComposer = createComposerRunner(engine);
  const getComposer = memoize((kind: string) => findComposer(engine, kind));
  return {
    name: channel,
    ...PERSONAL_CHANNEL_RULES[channel],
    close: transport.close,
    async prepare(delivery) {
      const { targetId, kind, payloads } = delivery;
      if (kind === VERBATIM_KIND)
        return { send: (signal) => transport.send(payloads[0] as Payload, { delivery, signal }) };

      return runComposer(delivery, async (context): Promise<PreparedDelivery | null> => {
        const [recipient] = await context.loadRecords('user', [targetId]);
        const composer = getComposer(kind);
        const reachesDeactivated = channel === 'sms' && composer.textsDeactivatedUsers === true;
        const address =
          recipient && (recipient.active || reachesDeactivated) && getAddress(recipient, channel);
        if (!address) return null;
        const messageContext = { channel, recipient, t: getTranslator(recipient.language), ...context };
        const message = await composer.compose(messageContext, uniq(payloads.flat() as string[]));
        if (!message) return null;
        const payload = transport.buildPayload(address, message, recipient);
        return {
          ...pick(message, ['isDiscreet', 'recordAttempt']),
          // An unanswered emergency is pushed anew every minute, so old pushes need not pile up.
          isUnanswered: channel !== 'push' && message.isUnanswered,
          send: (signal) => transport.send(payload, { delivery, isDiscreet: message.isDiscreet, signal }),
        };
      });
    },
  };
}
