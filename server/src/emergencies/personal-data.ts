import type { Alert } from '@safety/core/alerts/records';
import type { Person } from '@safety/core/emergencies/causes';
import { NO_POSITION, type Emergency } from '@safety/core/emergencies/records';
import { listSubjectUserIds } from '@safety/core/emergencies/subjects';
import { sql } from 'kysely';
import { defineErasureStep, ERASED_NAME, ERASED_TEXT } from '../engine/personal-data';
import type { Transaction } from '../engine/writes/transaction';
import { matchSubjectUsers } from './conditions';
import { deleteTrails } from './purge-positions';

function anonymizePerson<Value extends Person | null>(person: Value, userId: string): Value {
  return person?.userId === userId ? { ...person, name: ERASED_NAME } : person;
}

function anonymizeParticipant(emergency: Emergency, userId: string): Emergency {
  const { acknowledgement } = emergency;
  return {
    ...emergency,
    recipients: emergency.recipients.map((recipient) => anonymizePerson(recipient, userId)),
    acknowledgement: acknowledgement && {
      ...anonymizePerson(acknowledgement, userId),
      handover: acknowledgement.handover && anonymizePerson(acknowledgement.handover, userId),
    },
    lastHolder: anonymizePerson(emergency.lastHolder, userId),
    closedBy: anonymizePerson(emergency.closedBy, userId),
    causes: emergency.causes.map((cause) => ({
      ...cause,
      endedBy: anonymizePerson(cause.endedBy, userId),
      finding: cause.finding && { ...cause.finding, by: anonymizePerson(cause.finding.by, userId) },
      acknowledgedBy: anonymizePerson(cause.acknowledgedBy, userId),
    })),
    timeline: emergency.timeline.map((entry) => ({
      ...entry,
      people: entry.people.map((person) => anonymizePerson(person, userId)),
    })),
  };
}

/** The task and the responders' notes are about the subject, and often say where they were. */
function anonymizeSubject(emergency: Emergency): Emergency {
  return {
    ...emergency,
    ...NO_POSITION,
    subjectName: ERASED_NAME,
    subjectPhone: null,
    task: emergency.task && ERASED_TEXT,
    causes: emergency.causes.map((cause) => ({ ...cause, task: cause.task && ERASED_TEXT })),
    timeline: emergency.timeline.map((entry) => ({ ...entry, note: ERASED_TEXT })),
  };
}

async function updateAlerts(
  tx: Transaction,
  { id, refId, causes, subjectName, task, closedBy }: Emergency,
): Promise<void> {
  const refIds = [id, refId, ...causes.map((cause) => cause.refId)];
  const alerts = await tx.find('alert', (query) =>
    query.where('refId', 'in', refIds).where(sql<boolean>`${id} IN (emergency_id, ref_id)`),
  );
  for (const alert of alerts) {
    const details: Alert['details'] = { ...alert.details, personName: subjectName };
    if (details.subject && task === ERASED_TEXT) details.subject = task;
    if (details.closedByName && closedBy) details.closedByName = closedBy.name;
    tx.update('alert', { ...alert, details });
  }
}

/** Cover the emergencies of the user and those that they took part in. Sources follow through their observers. */
export const emergencyErasureSteps = [
  defineErasureStep({
    type: 'emergency',
    buildCondition: (
      userId,
    ) => sql`${matchSubjectUsers([userId])} OR recipients @> ${JSON.stringify([{ userId }])}
      OR causes @> ${JSON.stringify([{ endedBy: { userId } }])} OR timeline::jsonb @> ${JSON.stringify([{ people: [{ userId }] }])}`,
    async erase(tx, emergencies, userId) {
      await deleteTrails(
        tx,
        emergencies.filter((emergency) => listSubjectUserIds(emergency).includes(userId)).map(({ id }) => id),
      );
      for (const emergency of emergencies) {
        const anonymized = anonymizeParticipant(
          listSubjectUserIds(emergency).includes(userId) ? anonymizeSubject(emergency) : emergency,
          userId,
        );
        await updateAlerts(tx, tx.update('emergency', anonymized));
      }
    },
  }),
  defineErasureStep({
    type: 'timelineEntry',
    buildCondition: (userId) => sql`people @> ${JSON.stringify([{ userId }])}`,
    erase(tx, entries, userId) {
      for (const entry of entries)
        tx.update('timelineEntry', {
          ...entry,
          people: entry.people.map((person) => anonymizePerson(person, userId)),
        });
    },
  }),
  defineErasureStep({
    type: 'timelineEntry',
    buildCondition: (userId) =>
      sql`note IS NOT NULL AND emergency_id IN (SELECT id FROM emergencies WHERE ${matchSubjectUsers([userId])})`,
    erase(tx, entries) {
      for (const entry of entries) tx.update('timelineEntry', { ...entry, note: ERASED_TEXT });
    },
  }),
];
