import { incidentCommands } from '@safety/core/incidents/commands';
import { canDeleteReport, createReport } from '@safety/core/incidents/reports';
import { Problem } from '@safety/core/problem';
import { observeRenames } from '../accounts/renames';
import { handleCommand } from '../engine/writes/handlers';
import { findCountryCode, findLocality } from '../geography/geography';
import { assertCategoryExists } from './categories';

declare module '../database/tables' {
  interface Tables {
    /** The deleted reports whose reporter the audit log may still name. */
    deletedNamedReports: { orgId: string; id: string; reporterId: string };
  }
}

export const reportIncident = handleCommand(incidentCommands.reportIncident, {
  preload: (tx, inputs) =>
    tx.getMany(
      'category',
      inputs.map(({ body }) => body.categoryId),
    ),
  async run(tx, { viewer, params, body, issuedAt }) {
    const existing = await tx.get('incident', params.id);
    // A repeat must not undo a manager's correction or decision.
    if (existing?.reporterId === viewer.userId) return;
    if (existing) throw new Problem('forbidden', 'This report belongs to someone else.');
    await assertCategoryExists(tx, body.categoryId);
    tx.insert('incident', {
      ...createReport(params.id, { id: viewer.userId, ...viewer }, body, issuedAt),
      reporterName: body.hideReporter ? null : viewer.displayName,
      status: 'submitted',
      countryCode: findCountryCode(body),
      locality: findLocality(body),
    });
  },
});

export const deleteIncident = handleCommand(incidentCommands.deleteIncident, {
  async run(tx, { viewer, params, issuedAt }) {
    const incident = await tx.requireVisible(viewer, 'incident', params.id);
    // A deletion that was queued before the manager's decision outranks it.
    const status = incident.decidedAt && issuedAt < incident.decidedAt ? 'submitted' : incident.status;
    if (!canDeleteReport({ ...incident, status }, viewer.userId))
      throw new Problem(
        'forbidden',
        'You can delete only your own reports, and only until they are verified.',
      );
    tx.remove('incident', incident);
    if (incident.hideReporter) return;
    const row = { orgId: tx.orgId, id: incident.id, reporterId: viewer.userId };
    await tx.writeSql(({ db }) =>
      db
        .insertInto('deletedNamedReports')
        .values(row)
        .onConflict((conflict) => conflict.doNothing())
        .execute(),
    );
  },
});

export const followReporterName = observeRenames(async (tx, names) => {
  for (const [reporterId, reporterName] of names) {
    for (const report of await tx.find('incident', (query) => query.where('reporterId', '=', reporterId)))
      if (!report.hideReporter) tx.update('incident', { ...report, reporterName });
  }
});
