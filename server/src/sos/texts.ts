import { randomUUID } from 'node:crypto';
import type { PositionReport } from '@safety/core/emergencies/position-report';
import { getCauseProgress, type EmergencyProgress } from '@safety/core/emergencies/sources';
import type { Translate } from '@safety/core/i18n';
import type { Sos } from '@safety/core/sos/records';
import { invariant } from 'es-toolkit';
import type { MessageComposer } from '../channels/message-composer';
import { enqueueMessages } from '../channels/personal-channel';
import { findOpenEmergencies } from '../emergencies/open-emergencies';
import { observeRecords } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';
import { messages } from './messages';
import { findOpenSos, raiseSos } from './raise-sos';

const PROGRESS_KIND = 'sos_progress';

/** It follows the SOS's own cause alone, so it cannot give duress away. */
export function formatSosReply(
  { isOpen, closedByName, acknowledgedByName, alertedUserIds }: EmergencyProgress,
  t: Translate,
): string {
  if (!isOpen) return closedByName ? t(messages.closed, { name: closedByName }) : t(messages.resolved);
  if (acknowledgedByName) return t(messages.acknowledged, { name: acknowledgedByName });
  return t(alertedUserIds.length > 0 ? messages.received : messages.nobodyAlerted);
}

/**
 * Joins the user's open SOS if there is one, so a repeated text raises one alarm.
 * A new one takes `preferredId`, unless an SOS with that id has already ended.
 */
export async function raiseTextedSos(
  tx: Transaction,
  userId: string,
  input: PositionReport,
  preferredId: string = randomUUID(),
): Promise<{ progress: EmergencyProgress; isNew: boolean }> {
  const openSos = await findOpenSos(tx, userId);
  const id = openSos?.id ?? ((await tx.get('sos', preferredId)) ? randomUUID() : preferredId);
  const { phoneLostAt, isNumberLost } = await tx.require('user', userId);
  const isFromLostPhone = phoneLostAt !== null || isNumberLost;
  await raiseSos(tx, { id, userId, input, issuedAt: tx.timestamp, isFromLostPhone });
  tx.update('sos', { ...(await tx.require('sos', id)), isTexted: true });

  const emergency = (await findOpenEmergencies(tx, [userId])).find(({ drill }) => !drill);
  const cause = emergency?.causes.find(({ kind, refId }) => kind === 'sos' && refId === id);
  invariant(emergency && cause, `SOS ${id} has no cause`);
  return { progress: getCauseProgress(emergency, cause), isNew: !openSos };
}

const getHandlerName = (sos: Sos | undefined): string | null | undefined =>
  sos?.progress?.isOpen ? sos.progress.acknowledgedByName : sos?.progress?.closedByName;

/** Someone who texted their SOS has no screen that shows who took it or closed it. */
export const textSosProgress = observeRecords('sos', (tx, changes) =>
  enqueueMessages(
    tx,
    changes.flatMap(({ id, previous, current }) =>
      current?.isTexted && getHandlerName(current) && current.state !== previous?.state
        ? [{ channel: 'sms', urgency: 'high', kind: PROGRESS_KIND, recipientId: current.userId, id }]
        : [],
    ),
  ),
);

export const sosProgressComposer: MessageComposer = {
  kinds: [PROGRESS_KIND],
  textsDeactivatedUsers: true,
  async compose({ loadRecords, t }, sosIds) {
    const [sos] = await loadRecords('sos', sosIds.slice(-1));
    if (!sos?.progress || !getHandlerName(sos)) return null;
    const text = formatSosReply(sos.progress, t);
    return {
      title: text,
      text,
      push: { kind: PROGRESS_KIND, refId: sos.id, urgency: 'high', text, count: 1 },
    };
  },
};
