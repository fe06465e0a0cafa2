import { isSamePhoneNumber } from '@safety/core/accounts/phone-numbers';
import { lostPhoneRefusals } from '@safety/core/lost-phones/messages';
import { Problem } from '@safety/core/problem';
import { inboxCommands, type TextTarget } from '@safety/core/texts/commands';
import { findAddresseeId, isDialable, listEmergencyTexts } from '@safety/core/texts/conversations';
import { createText, type Correspondent, type TextMessage } from '@safety/core/texts/records';
import type { Viewer } from '@safety/core/viewer';
import { pick } from 'es-toolkit';
import { sql } from 'kysely';
import { isChannelSetUp } from '../channels/personal-channel';
import type { DirectTextComposer } from '../channels/sms';
import { isFrozen } from '../emergencies/duress';
import { toPerson } from '../emergencies/timeline';
import type { Engine } from '../engine/engine';
import { handleCommand } from '../engine/writes/handlers';
import type { ReadTransaction, Transaction } from '../engine/writes/transaction';
import { isLostNumber } from '../lost-phones/lost-numbers';
import { getEmergencyFields } from './emergency-texts';
import { countTextsInLastHour, OUTGOING_TEXTS_PER_HOUR } from './limits';
import { messages } from './messages';
import { markThreadRead } from './read-threads';

const OUTGOING_KIND = 'outgoing_text';

/** Also true if a colleague who shares the phone is. */
async function isUnderDuress(tx: ReadTransaction, { userId, number }: Correspondent): Promise<boolean> {
  const users = await tx.find('user', (query) =>
    query.where(sql<boolean>`id IN (SELECT id FROM duress_warnings)`),
  );
  return users.some(({ id, phone }) => id === userId || (phone && isSamePhoneNumber(phone, number)));
}

function isLostPhone(tx: ReadTransaction, { number }: Correspondent): Promise<boolean> {
  return tx.readSql((connection) => isLostNumber(connection, tx.orgId, number));
}

/** Whom the text goes to, and who may read it. */
async function resolveTarget(
  tx: ReadTransaction,
  viewer: Viewer,
  { emergencyId, threadId }: TextTarget,
): Promise<Correspondent & Partial<TextMessage>> {
  if (threadId && !emergencyId) {
    const thread = await tx.requireVisible(viewer, 'textThread', threadId);
    return { ...pick(thread, ['number', 'userId', 'userName']), threadId, readerIds: thread.recipientIds };
  }
  if (threadId || !emergencyId) throw new Problem('invalid', 'Give either emergencyId or threadId.');
  const emergency = await tx.requireVisible(viewer, 'emergency', emergencyId);
  const texts = listEmergencyTexts(
    await tx.find('text', (query) => query.where('emergencyId', '=', emergencyId)),
    emergency,
  );
  const addresseeId = findAddresseeId(emergency, texts);
  if (!addresseeId) throw new Problem('conflict', messages.noNumber);
  const subject = await tx.require('user', addresseeId);
  // They may be on a borrowed phone. A tracker's message has no number to answer.
  const latest = texts.findLast((text) => text.userId === subject.id && isDialable(text.number));
  const number = latest?.number ?? subject.phone ?? '';
  return { number, userId: subject.id, userName: subject.displayName, ...getEmergencyFields(emergency) };
}

export const sendText = handleCommand(inboxCommands.sendText, {
  async run(tx, { viewer, params: { id }, body, issuedAt: at }) {
    const target = await resolveTarget(tx, viewer, body);
    const existing = await tx.get('text', id);
    if (existing?.author?.userId === viewer.userId) return;
    if (existing) throw new Problem('conflict', 'This id belongs to another text.');
    if (!(await isChannelSetUp(tx, 'sms'))) throw new Problem('conflict', messages.noGateway);
    if (!isDialable(target.number)) throw new Problem('conflict', messages.noNumber);

    const author = toPerson(viewer);
    const text = createText({
      id,
      orgId: tx.orgId,
      kind: 'outgoing',
      text: body.text,
      at: tx.timestamp,
      author,
      deliveryState: 'queued',
      ...target,
    });
    // A captor must not lure a colleague, and must not learn that it failed.
    if (await isFrozen(tx, viewer.userId)) {
      tx.insert('text', { ...text, deliveryState: 'failed', isCoerced: true });
      return;
    }
    if (await isUnderDuress(tx, target)) throw new Problem('conflict', messages.underDuress);
    if (await isLostPhone(tx, target)) throw new Problem('conflict', lostPhoneRefusals.cannotText);
    if (
      (await countTextsInLastHour(tx, { number: target.number, kind: 'outgoing' })) >= OUTGOING_TEXTS_PER_HOUR
    )
      throw new Problem('conflict', messages.tooManyTexts);

    tx.insert('text', text);
    // Its number may be a stranger's, so the result is attributed to no member.
    tx.enqueueDelivery({
      channel: 'sms',
      urgency: 'high',
      targetId: tx.orgId,
      kind: OUTGOING_KIND,
      payload: id,
    });
    if (text.threadId)
      await markThreadRead(tx, await tx.require('textThread', text.threadId), { by: author, at });
  },
});

async function saveDeliveryState(
  tx: Transaction,
  id: string,
  deliveryState: TextMessage['deliveryState'],
): Promise<void> {
  const text = await tx.get('text', id);
  if (text) tx.update('text', { ...text, deliveryState });
}

/** Duress can begin, or the phone be marked as lost, while a text waits for its gateway. */
async function findSendableText(tx: Transaction, id: string): Promise<TextMessage | undefined> {
  const text = await tx.get('text', id);
  if (!text || !((await isUnderDuress(tx, text)) || (await isLostPhone(tx, text)))) return text;
  await saveDeliveryState(tx, id, 'failed');
  return undefined;
}

export function createOutgoingComposer({ writer }: Engine): DirectTextComposer<string> {
  return {
    kind: OUTGOING_KIND,
    async compose(orgId, id) {
      const text = await writer.runTask(orgId, 'safety', { run: (tx) => findSendableText(tx, id) });
      if (!text) return null;
      return {
        payload: { to: text.number, text: text.text },
        recordAttempt: ({ result }) =>
          writer.runTask(orgId, 'safety', {
            run: (tx) => saveDeliveryState(tx, id, result === 'retrying' ? 'queued' : result),
          }),
      };
    },
  };
}
