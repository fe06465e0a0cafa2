import { incidentCommands } from '@safety/core/incidents/commands';
import type { Incident } from '@safety/core/incidents/records';
import { incidentRefusals } from '@safety/core/incidents/refusals';
import { incidentMessages } from '@safety/core/incidents/messages';
import {
  appendUpdate,
  applyDecision,
  canApplyDecision,
  MAX_DECISION_COUNT,
  MAX_UPDATE_COUNT,
  type Decision,
} from '@safety/core/incidents/review';
import { isUnplaced } from '@safety/core/incidents/unplaced';
import { Problem } from '@safety/core/problem';
import { handleCommand } from '../engine/writes/handlers';
import { toAuthor } from './authors';
import { assertCanReview } from './reviewers';

function assertCanDecide(incident: Incident, status: Decision['status']): void {
  if (status === 'verified' && isUnplaced(incident)) throw new Problem('conflict', incidentMessages.unplaced);
  if (incident.status === status || canApplyDecision(incident, status)) return;
  throw new Problem(
    'conflict',
    incident.status === 'submitted' || incident.status === 'pending_upload'
      ? 'Only a verified incident can be retracted. Reject this report instead.'
      : incidentRefusals[incident.status],
  );
}

/** A manager who repeats their own decision adds nothing. */
function appendDecision(incident: Incident, decision: Incident['decisions'][number]): Incident {
  const isRepeat = incident.decisions.some(
    ({ author, reason }) =>
      author.userId === decision.author.userId && (decision.reason ?? reason) === reason,
  );
  if (isRepeat) return incident;
  if (incident.decisions.length >= MAX_DECISION_COUNT)
    throw new Problem('conflict', `An incident can have at most ${MAX_DECISION_COUNT} reasons.`);
  return { ...incident, decisions: [...incident.decisions, decision] };
}

export const reviewIncident = handleCommand(incidentCommands.reviewIncident, {
  async run(tx, { viewer, params, body, issuedAt }) {
    assertCanReview(viewer);
    const { status, reason = '' } = body;
    const incident = await tx.require('incident', params.id);
    assertCanDecide(incident, status);
    const decided = incident.status === status ? incident : applyDecision(incident, body, tx.timestamp);
    const decision = { at: issuedAt, author: toAuthor(viewer), reason: reason || null };
    tx.update('incident', status === 'verified' ? decided : appendDecision(decided, decision));
  },
});

export const addUpdate = handleCommand(incidentCommands.addUpdate, {
  async run(tx, { viewer, params, body, issuedAt }) {
    assertCanReview(viewer);
    const incident = await tx.require('incident', params.id);
    const update = { id: params.updateId, text: body.text, at: issuedAt, author: toAuthor(viewer) };
    const updated = appendUpdate(incident, update);
    if (updated.updates.length > MAX_UPDATE_COUNT)
      throw new Problem('conflict', `An incident can have at most ${MAX_UPDATE_COUNT} updates.`);
    tx.update('incident', updated);
  },
});
