import type { Cause } from '@safety/core/emergencies/causes';
import { emergencyCommands } from '@safety/core/emergencies/commands';
import type { Emergency } from '@safety/core/emergencies/records';
import { emergencyRefusals } from '@safety/core/emergencies/refusals';
import { Problem } from '@safety/core/problem';
import { managesAnyTeam } from '@safety/core/viewer';
import { identity } from 'es-toolkit';
import { sql } from 'kysely';
import type { Engine } from '../engine/engine';
import { handleCommand, type CommandHandler } from '../engine/writes/handlers';
import { createNotFoundProblem, type ReadTransaction, type Transaction } from '../engine/writes/transaction';
import { applyCoercedAction } from './coerced-actions';
import { isFrozen } from './duress';
import { resumeEscalation } from './escalation';
import { acknowledgeEmergency, closeAsStaff, type Act } from './handling';
import { offerHandover, withdrawHandover } from './handover';
import { holdEmergency } from './hold';
import { openCauses } from './open-causes';
import { includeOpener } from './opener';
import { readPinEntry, recordPinEntry, requirePin } from './pins/verification';
import { reportPhoneState, toPhoneState } from './positions';
import { Routing } from './routing';
import { tickStep } from './ticks';
import { addTimelineEntry, assertCanAddNote, toPerson } from './timeline';

export const openEmergency = handleCommand(emergencyCommands.openEmergency, {
  async run(tx, { viewer, params: { id }, body: { subjectId, note }, issuedAt: openedAt }) {
    const subject = await tx.require('user', subjectId);
    if (subjectId === viewer.userId) throw new Problem('forbidden', 'Raise an SOS for yourself instead.');
    if (viewer.role === 'manager' && !managesAnyTeam(viewer, subject.teamIds))
      throw createNotFoundProblem('user');
    if (subject.departure) throw new Problem('conflict', 'This person has left the organization.');
    if (await findEmergencyWithCause(tx, subjectId, id)) return;
    if (await tx.get('emergency', id)) throw new Problem('conflict', 'This id belongs to another emergency.');

    const [emergencyId = id] = await openCauses(tx, [
      { id, kind: 'staff', refId: subjectId, subjectId, openedAt, task: note, requesterId: viewer.userId },
    ]);
    await includeOpener(tx, await tx.require('emergency', emergencyId), toPerson(viewer), id);
  },
  findAnswer: (tx, { params, body }) => findEmergencyWithCause(tx, body.subjectId, params.id),
});

async function findEmergencyWithCause(
  tx: ReadTransaction,
  subjectId: string,
  id: string,
  field: keyof Cause = 'id',
): Promise<Emergency | undefined> {
  const [emergency] = await tx.find('emergency', (query) =>
    query
      .where('subjectId', '=', subjectId)
      .where(sql<boolean>`causes @> ${JSON.stringify([{ [field]: id }])}`),
  );
  return emergency;
}

async function addNote(
  tx: Transaction,
  emergency: Emergency,
  { by, at, note }: Act & { note: string },
): Promise<void> {
  await assertCanAddNote(tx, emergency);
  if (await isFrozen(tx, by.userId)) await applyCoercedAction(tx, emergency, { by, at, note }, identity);
  else tx.update('emergency', addTimelineEntry(tx, emergency, { event: 'note', people: [by], at, note }));
}

async function escalateEmergency(tx: Transaction, emergency: Emergency, act: Act): Promise<void> {
  if (await isFrozen(tx, act.by.userId))
    return applyCoercedAction(tx, emergency, act, (copy) =>
      copy.closedAt ? copy : { ...copy, state: 'open', acknowledgement: null },
    );
  if (emergency.state === 'closed') throw new Problem('conflict', emergencyRefusals.alreadyClosed);

  const routing = await Routing.load(tx, [emergency], emergency.causes);
  const resumed = await resumeEscalation(
    tx,
    routing,
    addTimelineEntry(tx, emergency, { event: 'escalated', people: [act.by], at: act.at }),
  );
  tx.update('emergency', { ...resumed, deadlineAt: tx.timestamp });
}

export function createUpdateEmergencyHandler(engine: Engine): CommandHandler {
  return handleCommand(emergencyCommands.updateEmergency, {
    prepare: ({ viewer, params, body }) =>
      readPinEntry(engine, { viewer, params, body: body.action === 'close' ? body : {} }),
    async run(tx, { viewer, params, body, prepared: pinEntry, issuedAt: at }) {
      const recipient = (await tx.get('emergency', params.id))?.recipients.find(
        ({ userId }) => userId === viewer.userId,
      );
      if (!recipient) {
        // No refusal may lose a duress PIN.
        await recordPinEntry(tx, viewer, pinEntry, { at });
        throw createNotFoundProblem('emergency');
      }
      if (body.action === 'close') await requirePin(tx, viewer, pinEntry, { at });
      const emergency = await tx.require('emergency', params.id);

      const act = { by: toPerson(viewer), at };
      if (body.action === 'note') return addNote(tx, emergency, { ...act, ...body });
      if (body.action === 'tick') return tickStep(tx, emergency, { ...act, ...body });
      if (recipient.removedAt) {
        // What they wrote before they learned of it is kept.
        if (body.action === 'close' && body.note) await addNote(tx, emergency, { ...act, note: body.note });
        tx.keepWritesOnRefusal();
        throw new Problem('forbidden', emergencyRefusals.passedToOthers);
      }
      switch (body.action) {
        case 'acknowledge':
          return acknowledgeEmergency(tx, emergency, { ...act, ...body });
        case 'escalate':
          return escalateEmergency(tx, emergency, act);
        case 'hold':
          return holdEmergency(tx, emergency, { ...act, ...body });
        case 'hand_over':
          return offerHandover(tx, emergency, { ...act, ...body });
        case 'withdraw_handover':
          return withdrawHandover(tx, emergency, act);
        case 'close':
          return closeAsStaff(tx, emergency, { ...act, ...body });
      }
    },
  });
}

export const reportPosition = handleCommand(emergencyCommands.reportPosition, {
  async run(tx, { viewer: { userId }, params, body, issuedAt }) {
    if (!(await findEmergencyWithCause(tx, userId, params.id, 'episodeId')))
      throw createNotFoundProblem('emergency');
    await reportPhoneState(tx, userId, toPhoneState(body, issuedAt));
  },
});
