import type { Alert } from '@safety/core/alerts/records';
import { NO_POSITION, type Emergency, type Person } from '@safety/core/emergencies/records';
import { EMERGENCY_SOURCE_TYPES } from '@safety/core/emergency-sources';
import { sql } from 'kysely';
import { defineErasureStep, ERASED_NAME, ERASED_TEXT } from '../engine/personal-data';
import type { Transaction } from '../engine/writes/transaction';

function anonymizeParticipant(emergency: Emergency, userId: string): Emergency {
  const anonymize = <Value extends Person>(person: Value): Value =>
    person.userId === userId ? { ...person, name: ERASED_NAME } : person;
  return {
    ...emergency,
    recipients: emergency.recipients.map(anonymize),
    acknowledgement: emergency.acknowledgement && anonymize(emergency.acknowledgement),
    closedBy: emergency.closedBy && anonymize(emergency.closedBy),
    timeline: emergency.timeline.map((entry) => ({ ...entry, people: entry.people.map(anonymize) })),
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
    timeline: emergency.timeline.map((entry) => (entry.note ? { ...entry, note: ERASED_TEXT } : entry)),
  };
}

async function updateAlerts(
  tx: Transaction,
  { id, refId, subjectName, task, closedBy }: Emergency,
): Promise<void> {
  const alerts = await tx.find('alert', (query) =>
    query.where('refId', '=', refId).where('emergencyId', '=', id),
  );
  for (const alert of alerts) {
    const details: Alert['details'] = { ...alert.details, personName: subjectName };
    if (details.subject && task) details.subject = task;
    if (details.closedByName && closedBy) details.closedByName = closedBy.name;
    tx.update('alert', { ...alert, details });
  }
}

async function updateSourceProgress(
  tx: Transaction,
  { id, subjectId, acknowledgement, closedBy }: Emergency,
): Promise<void> {
  for (const type of EMERGENCY_SOURCE_TYPES) {
    const [source] = await tx.find(type, (query) =>
      query.where(sql<boolean>`user_id = ${subjectId} AND progress ->> 'emergencyId' = ${id}`),
    );
    if (!source?.progress) continue;
    const progress = { ...source.progress };
    progress.acknowledgedByName &&= acknowledgement?.name ?? null;
    progress.closedByName &&= closedBy?.name ?? null;
    tx.update(type, { ...source, progress });
  }
}

/** Covers the emergencies of the user, those that they took part in, and the records that copy from them. */
export const emergencyErasureStep = defineErasureStep({
  type: 'emergency',
  buildCondition: (userId) => sql`subject_id = ${userId}
    OR recipients @> ${JSON.stringify([{ userId }])}
    OR timeline::jsonb @> ${JSON.stringify([{ people: [{ userId }] }])}`,
  async erase(tx, emergencies, userId) {
    for (const emergency of emergencies) {
      const anonymized = anonymizeParticipant(
        emergency.subjectId === userId ? anonymizeSubject(emergency) : emergency,
        userId,
      );
      tx.update('emergency', anonymized);
      await updateAlerts(tx, anonymized);
      await updateSourceProgress(tx, anonymized);
    }
  },
});
