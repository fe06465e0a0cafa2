import { randomUUID } from 'node:crypto';
import { channelPushKinds } from '@safety/core/channels/alert-kinds';
import type { AttemptResult, ChannelTest } from '@safety/core/channels/endpoints';
import { getTranslator } from '@safety/core/i18n';
import { Problem } from '@safety/core/problem';
import { toTimestamp } from '@safety/core/time';
import type { Viewer } from '@safety/core/viewer';
import { invariant } from 'es-toolkit';
import type { Engine } from '../engine/engine';
import { createNotFoundProblem } from '../engine/writes/transaction';
import type { EmailPayload } from './email';
import { VERBATIM_KIND } from './message-composer';
import { buildPushDeliveries, type PushDelivery } from './push';
import type { SmsPayload } from './sms';
import type { WebhookPayload } from './webhooks';

interface TestMessage {
  targetId: string;
  payload: PushDelivery[] | EmailPayload | SmsPayload | WebhookPayload | null;
}

async function buildTestMessage(
  engine: Engine,
  { orgId, userId }: Viewer,
  test: ChannelTest,
): Promise<TestMessage> {
  const recipientId = ('userId' in test ? test.userId : undefined) ?? userId;
  const [user] = await engine.loadRecords(orgId, 'user', [recipientId]);
  if (!user) throw createNotFoundProblem('user');
  const { lockScreenText, urgency } = channelPushKinds.test;
  const text = getTranslator(user.language)(lockScreenText);
  switch (test.channel) {
    case 'push': {
      if (user.pushRegistrations.length === 0)
        throw new Problem(
          'conflict',
          `${user.displayName} has no phone registered for push. Sign in to the app first.`,
        );
      return {
        targetId: user.id,
        payload: buildPushDeliveries(user, { kind: 'test', refId: user.id, urgency, text, count: 1 }),
      };
    }
    case 'voice':
      // A call is worded when it is answered.
      return { targetId: user.id, payload: null };
    case 'email':
      invariant(user.email, 'An admin always has an email address');
      return { targetId: user.id, payload: { to: user.email, subject: text, text } };
    case 'sms':
      // The number need not be the admin's, so the result is not attributed to them.
      return { targetId: orgId, payload: { to: test.to, text } };
    case 'webhook':
      return {
        targetId: test.webhookId,
        payload: { type: 'test', timestamp: toTimestamp(engine.clock.getTime()), text, data: {} },
      };
  }
}

/** Makes one attempt through the channel's worker, so the result counts toward proof of cover. */
export async function sendTestMessage(
  engine: Engine,
  viewer: Viewer,
  test: ChannelTest,
): Promise<AttemptResult> {
  const worker = engine.getChannelWorker(test.channel);
  if (!worker)
    throw new Problem(
      'conflict',
      `The operator has not set ${test.channel === 'push' ? 'PUSH_SENDER' : 'SMTP_URL'}.`,
    );
  const { targetId, payload } = await buildTestMessage(engine, viewer, test);
  const result = await worker.attempt({
    orgId: viewer.orgId,
    ids: [randomUUID()],
    channel: test.channel,
    targetId,
    kind: VERBATIM_KIND,
    payloads: [payload],
    attemptCount: 1,
    leaseEnd: null,
  });
  invariant(result, 'A verbatim delivery is always attempted');
  return result;
}
