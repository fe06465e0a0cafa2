import { incidentCommands } from '@safety/core/incidents/commands';
import { incidentRefusals } from '@safety/core/incidents/refusals';
import { isFutureTime } from '@safety/core/incidents/reports';
import { applyCorrection } from '@safety/core/incidents/review';
import {
  appendVersion,
  canRedactVersion,
  MAX_VERSION_COUNT,
  redactVersion,
} from '@safety/core/incidents/versions';
import { createFieldProblem, Problem } from '@safety/core/problem';
import { redactRecord } from '@safety/core/records';
import { handleCommand } from '../engine/writes/handlers';
import { findCountryCode, findLocality } from '../geography/geography';
import { toAuthor } from './authors';
import { assertCategoryExists } from './categories';
import { markCorrectedFields } from './imported/corrections';
import { assertCanReview } from './reviewers';

export const correctIncident = handleCommand(incidentCommands.correctIncident, {
  async run(tx, { viewer, params, body, issuedAt }) {
    assertCanReview(viewer);
    const incident = await tx.require('incident', params.id);
    if (body.categoryId) await assertCategoryExists(tx, body.categoryId);
    if (body.occurredAt && isFutureTime(body.occurredAt, tx.now))
      throw createFieldProblem('occurredAt', incidentRefusals.futureTime);
    const point = { lat: body.lat ?? incident.lat, lng: body.lng ?? incident.lng };
    const hasMoved = point.lat !== incident.lat || point.lng !== incident.lng;
    const located = hasMoved
      ? { ...incident, countryCode: findCountryCode(point), locality: findLocality(point) }
      : incident;
    // Applied last, so that an explicit `countryCode` overrides the look-up.
    const corrected = markCorrectedFields(incident, applyCorrection(located, body, tx.timestamp));
    const versioned = appendVersion(incident, corrected, { at: issuedAt, author: toAuthor(viewer) });
    if (versioned.versions.length > MAX_VERSION_COUNT)
      throw new Problem(
        'conflict',
        `An incident can have at most ${MAX_VERSION_COUNT} versions. Add an update instead.`,
      );
    tx.update('incident', versioned);
  },
});

export const redactIncidentVersion = handleCommand(incidentCommands.redactVersion, {
  async run(tx, { viewer, params, issuedAt }) {
    const index = Number(params.index);
    const incident = await tx.requireVisible(viewer, 'incident', params.id);
    if (!canRedactVersion(redactRecord(viewer, 'incident', incident), index, viewer)) {
      throw new Problem(
        'forbidden',
        'An earlier version can be redacted only by its author, or by an admin who manages a team.',
      );
    }
    tx.update('incident', redactVersion(incident, index, { at: issuedAt, author: toAuthor(viewer) }));
  },
});
