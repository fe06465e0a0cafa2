import { EXPORT_FORMATS } from '@safety/core/exports/formats';
import { omit } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { formatCapAlert, listIncidents } from '../hazards/fixtures';
import { addVerifiedIncident, GOMA, INDIAN_OCEAN, submitReport } from '../incidents/fixtures';
import { startStandardScenario } from '../support/scenario';

async function addVariedIncidents(context) {
  const { admin, manager } = context;
  const category = await admin.put(`/categories/${randomUUID()}`, {
    name: '+Piracy',
    definition: 'At sea.',
    active: true,
  });
  await addVerifiedIncident(context, {
    ...INDIAN_OCEAN,
    categoryId: category.id,
    title: '=1+1',
    notes: "'@quoted",
  });
  await addVerifiedIncident(context, {
    title: 'نقطة تفتيش à Béni 🚧',
    notes: 'He said "stop", twice;\tthen:\n- left\n=end',
    parties: ['security_forces', 'armed_group'],
    impact: 'affected',
    injuredCount: 2,
    lat: 0.0000001,
    lng: 9.123456789012,
    occurredAt: '1999-12-31T23:59:59.123Z',
  });
  await submitReport(context, { title: '007' });
  await manager.patch(`/incidents/${(await submitReport(context)).id}`, {
    status: 'rejected',
    reason: 'Duplicate',
  });
  await context.scenario.expectAlerts([context.worker, 'report_rejected']);

  const path = `/incidents/${(await addVerifiedIncident(context, GOMA)).id}`;
  await manager.patch(`${path}/details`, { countryCode: 'RW' });
  await manager.put(`${path}/updates/${randomUUID()}`, { text: 'Road "open", for now' });
  await manager.patch(path, { status: 'retracted', reason: '-wrong' });
  await admin.post('/imports/hazards?fileName=flood.xml', Buffer.from(formatCapAlert()));
}

/** Leaves out what belongs to one organization: its ids, its people and their review, and the source that an import gives a field report. */
async function listPortableIncidents({ manager }) {
  const replica = await manager.sync();
  return (await listIncidents(manager)).map((incident) => ({
    ...omit(incident, [
      'orgId',
      'categoryId',
      'reporterId',
      'reporterName',
      'decidedAt',
      'decisions',
      'versions',
    ]),
    updates: incident.updates.map((update) => omit(update, ['author'])),
    category: omit(replica.get('category', incident.categoryId), ['id', 'orgId']),
    source: incident.area && incident.source,
  }));
}

test.for(EXPORT_FORMATS.incidents)(
  'a %s export gives another organization the same incidents',
  async (format) => {
    const origin = await startStandardScenario();
    const destination = await origin.scenario.createStandardOrg('Other Org');
    await addVariedIncidents(origin);
    const headers = { authorization: `Bearer ${origin.manager.token}` };
    const response = await fetch(`${origin.scenario.url}/exports/incidents.${format}`, { headers });
    const file = Buffer.from(await response.arrayBuffer());

    expect(
      await destination.admin.post(`/imports/incidents?fileName=incidents.${format}`, file),
    ).toMatchObject({ created: 6, rejected: [] });
    expect(await listPortableIncidents(destination)).toEqual(await listPortableIncidents(origin));
  },
);
