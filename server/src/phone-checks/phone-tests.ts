import { getTranslator } from '@safety/core/i18n';
import { phoneCheckPushKinds } from '@safety/core/phone-checks/alert-kinds';
import {
  PHONE_TEST_DELAY_MS,
  PHONE_TEST_TIMEOUT_MS,
  type PhoneTestResult,
} from '@safety/core/phone-checks/endpoints';
import { Problem } from '@safety/core/problem';
import type { Viewer } from '@safety/core/viewer';
import { randomUUID } from 'node:crypto';
import { VERBATIM_KIND } from '../channels/message-composer';
import type { PushDelivery } from '../channels/push';
import type { ReadTransaction, Transaction } from '../engine/writes/transaction';
import { refusals } from './refusals';
import { savePhoneCheck } from './save-phone-check';

async function findLatestTest(
  tx: ReadTransaction,
  { orgId, sessionId }: Viewer,
): Promise<{ id: string; startedAt: string; ageMs: number } | undefined> {
  const row = await tx.readSql(({ db }) =>
    db
      .selectFrom('phoneChecks')
      .select(['testId', 'testStartedAt'])
      .where('orgId', '=', orgId)
      .where('sessionId', '=', sessionId)
      .executeTakeFirst(),
  );
  if (!row?.testId || !row.testStartedAt) return undefined;
  return { id: row.testId, startedAt: row.testStartedAt, ageMs: tx.now - Date.parse(row.testStartedAt) };
}

/** The push takes an emergency's queue and channel, and goes to this session's phone only. */
export async function startPhoneTest(tx: Transaction, viewer: Viewer): Promise<void> {
  if (!tx.hasChannel('push')) throw new Problem('conflict', refusals.noPushSender);
  const user = await tx.require('user', viewer.userId);
  const registration = user.pushRegistrations.find(({ sessionId }) => sessionId === viewer.sessionId);
  if (!registration) throw new Problem('conflict', refusals.notRegistered);
  const latestTest = await findLatestTest(tx, viewer);
  if (latestTest && latestTest.ageMs < PHONE_TEST_DELAY_MS) return;

  const testId = randomUUID();
  await tx.writeSql((connection) =>
    savePhoneCheck(connection, viewer, { testId, testStartedAt: tx.timestamp }),
  );
  const { urgency, lockScreenText } = phoneCheckPushKinds.phone_test;
  const { pushId, platform } = registration;
  const delivery: PushDelivery = {
    pushId,
    payload: { kind: 'phone_test', refId: testId },
    hints: { platform, urgency, text: getTranslator(user.language)(lockScreenText), count: 1 },
  };
  tx.enqueueDelivery({
    channel: 'push',
    targetId: user.id,
    kind: VERBATIM_KIND,
    urgency,
    delayMs: PHONE_TEST_DELAY_MS,
    payload: delivery,
  });
}

export async function passPhoneTest(
  tx: Transaction,
  viewer: Viewer,
  testId: string,
): Promise<PhoneTestResult> {
  const test = await findLatestTest(tx, viewer);
  if (test?.id !== testId || test.ageMs > PHONE_TEST_TIMEOUT_MS)
    throw new Problem('conflict', refusals.expired);
  return tx.writeSql((connection) =>
    savePhoneCheck(connection, viewer, { testPassedAt: test.startedAt, hasFailedTest: false }),
  );
}
