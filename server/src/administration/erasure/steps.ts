import type { Answer } from '@safety/core/musters/records';
import { sql, type RawBuilder } from 'kysely';
import { emergencyErasureStep } from './emergency-step';
import { defineErasureStep, ERASED_NAME, ERASED_TEXT, type ErasureStep } from './erasure-step';

const buildOwnerCondition = (userId: string): RawBuilder<unknown> => sql`user_id = ${userId}`;

function eraseReason<Value extends Answer>(answer: Value): Value {
  return { ...answer, reason: answer.reason && ERASED_TEXT };
}

/** Names that follow a rename through an observer, such as `userName` and rosters, need no step. */
export const ERASURE_STEPS: ErasureStep[] = [
  emergencyErasureStep,
  defineErasureStep({
    type: 'sos',
    buildCondition: buildOwnerCondition,
    erase(tx, records) {
      for (const sos of records) tx.update('sos', { ...sos, lat: null, lng: null, accuracyM: null });
    },
  }),
  defineErasureStep({
    type: 'safetyTimer',
    buildCondition: buildOwnerCondition,
    erase(tx, timers) {
      for (const timer of timers) tx.update('safetyTimer', { ...timer, task: ERASED_TEXT });
    },
  }),
  defineErasureStep({
    type: 'response',
    buildCondition: buildOwnerCondition,
    erase(tx, responses) {
      for (const response of responses)
        tx.update('response', { ...eraseReason(response), history: response.history.map(eraseReason) });
    },
  }),
  defineErasureStep({
    type: 'geofenceEvent',
    buildCondition: buildOwnerCondition,
    async erase(tx, events) {
      const eventIds = events.map(({ id }) => id);
      const alerts = await tx.find('alert', (query) =>
        query.where('refId', 'in', eventIds).where('kind', '=', 'geofence'),
      );
      for (const alert of alerts) tx.remove('alert', alert);
      for (const event of events) tx.remove('geofenceEvent', event);
    },
  }),
  // A distance from an incident gives away a position.
  defineErasureStep({
    type: 'alert',
    buildCondition: (userId) => sql`kind = 'nearby_incident'
      AND (recipient_id = ${userId} OR details @> ${JSON.stringify({ people: [{ userId }] })})`,
    erase(tx, alerts, userId) {
      for (const alert of alerts) {
        const people = alert.details.people?.filter((person) => person.userId !== userId);
        if (alert.recipientId === userId) tx.remove('alert', alert);
        else tx.update('alert', { ...alert, details: { ...alert.details, people } });
      }
    },
  }),
  defineErasureStep({
    type: 'incident',
    buildCondition: (userId) => sql`reporter_id = ${userId}`,
    erase(tx, incidents) {
      for (const incident of incidents) tx.update('incident', { ...incident, reporterName: ERASED_NAME });
    },
  }),
];
