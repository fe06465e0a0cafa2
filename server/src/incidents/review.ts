import { incidentCommands } from '@safety/core/incidents/commands';
import {
  appendUpdate,
  applyCorrection,
  applyDecision,
  canApplyDecision,
  MAX_UPDATE_COUNT,
} from '@safety/core/incidents/review';
import { Problem } from '@safety/core/problem';
import { handleCommand } from '../engine/writes/handlers';
import { findCountryCode, findLocality } from '../geography/geography';
import { markCorrectedFields } from './imported/corrections';
import { assertCategoryExists } from './categories';

export const reviewIncident = handleCommand(incidentCommands.reviewIncident, {
  async run(tx, { params, body }) {
    const incident = await tx.require('incident', params.id);
    if (incident.status === body.status) return;
    if (!canApplyDecision(incident, body.status)) {
      throw new Problem(
        'conflict',
        incident.status === 'submitted'
          ? 'Only a verified incident can be retracted. Reject this report instead.'
          : `This report has already been ${incident.status}.`,
      );
    }
    tx.update('incident', applyDecision(incident, body));
  },
});

export const correctIncident = handleCommand(incidentCommands.correctIncident, {
  async run(tx, { params, body, issuedAt }) {
    const incident = await tx.require('incident', params.id);
    if (body.categoryId) await assertCategoryExists(tx, body.categoryId);
    const point = { lat: body.lat ?? incident.lat, lng: body.lng ?? incident.lng };
    const hasMoved = point.lat !== incident.lat || point.lng !== incident.lng;
    const located = hasMoved
      ? { ...incident, countryCode: findCountryCode(point), locality: findLocality(point) }
      : incident;
    // Applied last, so that an explicit `countryCode` overrides the look-up.
    tx.update('incident', markCorrectedFields(incident, applyCorrection(located, body, issuedAt)));
  },
});

export const addUpdate = handleCommand(incidentCommands.addUpdate, {
  async run(tx, { params, body, issuedAt }) {
    const incident = await tx.require('incident', params.id);
    const updated = appendUpdate(incident, { id: params.updateId, text: body.text, at: issuedAt });
    if (updated.updates.length > MAX_UPDATE_COUNT)
      throw new Problem('conflict', `An incident can have at most ${MAX_UPDATE_COUNT} updates.`);
    tx.update('incident', updated);
  },
});
