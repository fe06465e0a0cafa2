import { incidentCommands } from '@safety/core/incidents/commands';
import { createReport } from '@safety/core/incidents/reports';
import { Problem } from '@safety/core/problem';
import type { FeatureFactory } from '../engine/feature';
import { handleCommand } from '../engine/writes/handlers';
import { findCountryCode } from '../geography/geography';
import { createDefaultCategories, saveCategory } from './categories';

const reportIncident = handleCommand(incidentCommands.reportIncident, {
  preload: (tx, inputs) =>
    tx.getMany(
      'category',
      inputs.map(({ body }) => body.categoryId),
    ),
  async run(tx, { viewer, params, body, issuedAt }) {
    const existing = await tx.get('incident', params.id);
    if (existing?.reporterId === viewer.userId) return;
    if (existing) throw new Problem('forbidden', 'This report belongs to someone else.');
    // An inactive category is accepted: it may have been retired while the report was queued.
    if (!(await tx.get('category', body.categoryId)))
      throw new Problem('invalid', 'categoryId: This category does not exist.');
    const report = createReport(params.id, { ...viewer, id: viewer.userId }, body, issuedAt);
    tx.save('incident', { ...report, status: 'submitted', countryCode: findCountryCode(body) });
  },
});

const reviewIncident = handleCommand(incidentCommands.reviewIncident, {
  async run(tx, { params, body }) {
    const incident = await tx.require('incident', params.id);
    if (incident.status === body.status) return;
    if (incident.status !== 'submitted')
      throw new Problem('conflict', `This report has already been ${incident.status}.`);
    tx.save('incident', { ...incident, status: body.status });
  },
});

const deleteIncident = handleCommand(incidentCommands.deleteIncident, {
  async run(tx, { viewer, params }) {
    const incident = await tx.requireVisible(viewer, 'incident', params.id);
    if (incident.reporterId !== viewer.userId || incident.status === 'verified') {
      throw new Problem(
        'forbidden',
        'You can delete only your own reports, and only until they are verified.',
      );
    }
    tx.remove('incident', incident);
  },
});

export const createIncidentsFeature: FeatureFactory = () => ({
  commands: [saveCategory, reportIncident, reviewIncident, deleteIncident],
  observers: [createDefaultCategories],
});
