import { formatEmergencyTitle } from '@safety/core/emergencies/alert-kinds';
import { MAX_NOTE_LENGTH, type EmergencyUpdate } from '@safety/core/emergencies/commands';
import type { Emergency } from '@safety/core/emergencies/records';
import { formatEmergencyStatus } from '@safety/core/emergencies/wording';
import { Problem } from '@safety/core/problem';
import type { Viewer } from '@safety/core/viewer';
import { compact, orderBy } from 'es-toolkit';
import { getChannelSettings } from '../channels/channel-settings';
import { getReplyCode, type TextCommand } from '../channels/text-commands';
import { createUpdateEmergencyHandler } from '../emergencies/commands';
import { matchRecipient } from '../emergencies/conditions';
import { listExposedSubjectIds } from '../emergencies/shared-numbers';
import type { Engine } from '../engine/engine';
import type { ReadTransaction, Transaction } from '../engine/writes/transaction';
import { shortenText } from './excerpts';
import { messages } from './messages';

/** The open emergencies that have alerted the sender, as they may see them. The one that they have taken is first. */
async function listHeldEmergencies(tx: ReadTransaction, { userId, role }: Viewer): Promise<Emergency[]> {
  if (role === 'worker') return [];
  const stored = await tx.find('emergency', (query) =>
    query.where('deadlineAt', 'is not', null).where(matchRecipient(userId)),
  );
  const frozenView = await tx.get('frozenView', userId);
  const emergencies = frozenView?.frozenAt
    ? compact(stored.map(({ id }) => frozenView.records[id] as Emergency | undefined))
    : stored;
  const exposedIds = await listExposedSubjectIds(
    {
      channel: 'sms',
      recipient: await tx.require('user', userId),
      loadRecords: (type, ids) => tx.getMany(type, ids),
    },
    emergencies,
  );
  return orderBy(
    emergencies.filter(({ subjectId }) => !exposedIds.includes(subjectId)),
    [
      ({ drill }) => Number(!drill),
      ({ acknowledgement }) => Number(acknowledgement?.userId === userId),
      'openedAt',
    ],
    ['desc'],
  );
}

/** Runs the handler of `PATCH /emergencies/:id`. */
async function updateEmergency(
  engine: Engine,
  tx: Transaction,
  viewer: Viewer,
  id: string,
  body: EmergencyUpdate,
): Promise<void> {
  const call = { viewer, params: { id }, body, prepared: {}, recordId: id, issuedAt: tx.timestamp };
  await createUpdateEmergencyHandler(engine).run(tx, call);
}

/** Returns the emergency that got the note. Undefined if the sender holds none, or it takes no more notes. */
export async function addTextedNote(
  engine: Engine,
  tx: Transaction,
  sender: Viewer,
  text: string,
): Promise<Emergency | undefined> {
  const [emergency] = await listHeldEmergencies(tx, sender);
  if (!emergency || !text) return undefined;
  try {
    await updateEmergency(engine, tx, sender, emergency.id, {
      action: 'note',
      note: shortenText(text, MAX_NOTE_LENGTH),
    });
  } catch (error) {
    if (error instanceof Problem) return undefined;
    throw error;
  }
  return tx.require('emergency', emergency.id);
}

export function createAcknowledgeTextCommand(engine: Engine): TextCommand {
  return async (tx, { command: { verb, code }, sender, t }) => {
    const settings = await getChannelSettings(tx);
    if (verb !== 'ack' || !settings) return null;
    const countSeenCauses = ({ causes }: Emergency): number =>
      causes.findIndex(({ id }) => getReplyCode(settings, id, sender.userId) === code) + 1;
    const findEmergency = async (): Promise<Emergency | undefined> =>
      (await listHeldEmergencies(tx, sender)).find((emergency) => countSeenCauses(emergency) > 0);

    const emergency = await findEmergency();
    if (!emergency) return { reply: t(messages.unknownAcknowledgementCode), isApplied: false };
    await updateEmergency(engine, tx, sender, emergency.id, {
      action: 'acknowledge',
      causeCount: countSeenCauses(emergency),
    });
    // Someone else may have been first, so the reply says who holds it now.
    const updated = (await findEmergency()) ?? emergency;
    return {
      reply: `${formatEmergencyTitle(updated, t)}\n${formatEmergencyStatus(updated, t)}`,
      isApplied: true,
    };
  };
}
