import { getDefaultCategoryId } from '@safety/server/incidents/categories';
import { planIncident } from '@safety/server/incidents/imported/plan-incident';
import { expect, test } from 'vitest';
import { importFile, listIncidents, startImportScenario } from './support';

/** Each file, and the one incident that release 1 made of it. It imported `zoned` as Africa/Nairobi. */
const RELEASE_1_IMPORTS = {
  ships: {
    csv: 'Date,Lat,Lon,Ship\n2025-03-04,1.2,103.8,Albatross\n2025-03-04,1.2,103.8,Petrel',
    externalId: '6de711c56671ef41d81b57ec',
    incident: {
      id: '9ec32405-f7fb-4fa0-9750-b84d74a2b6ee',
      title: 'Incident',
      lat: 1.2,
      lng: 103.8,
      occurredAt: '2025-03-04T00:00:00.000Z',
    },
  },
  floods: {
    csv: 'year,lat,lon,incident_name,incident_start_date\n2024,1.5,30,Bridge washed away,2024-06-02',
    externalId: '63100d04dc5edf05ec2f9753',
    incident: {
      id: 'df29e0b6-e56c-440a-a113-f1cf0d72e91f',
      title: 'Incident',
      lat: 1.5,
      lng: 30,
      occurredAt: '2024-01-01T00:00:00.000Z',
    },
  },
  injuries: {
    csv: 'ID,Year,Lat,Lon,Event,Event title,Began on\n1,2024,2.5,31,77,Fall from a ladder,2024-06-02',
    externalId: '1',
    incident: {
      id: 'd81cd2be-3d23-43b2-8887-6bb62d59ebee',
      title: 'Incident 77',
      lat: 2.5,
      lng: 31,
      occurredAt: '2024-01-01T00:00:00.000Z',
    },
  },
  zoned: {
    csv: 'Date,Lat,Lon,Title\n2025-03-04 10:00,-1.3,36.8,Phone stolen',
    externalId: '992139075af4c91103f714ca',
    incident: {
      id: '16399305-97e9-4072-875c-eea74897c532',
      title: 'Phone stolen',
      lat: -1.3,
      lng: 36.8,
      occurredAt: '2025-03-04T07:00:00.000Z',
    },
  },
};

async function startAfterRelease1Import(name) {
  const { scenario, org, admin } = await startImportScenario();
  const { csv, externalId, incident } = RELEASE_1_IMPORTS[name];
  const defaults = {
    status: 'verified',
    categoryId: getDefaultCategoryId(org.id, 'other'),
    severity: 3,
    notes: '',
    parties: [],
  };
  const imported = { ...defaults, ...incident, source: { name, externalId, url: null } };
  await scenario.engine.writer.runTask(org.id, 'bulk', {
    run: (tx) => tx.insert('incident', planIncident(tx, undefined, imported).incident),
  });
  const importAgain = (options = {}) =>
    importFile(admin, 'incidents', csv, { fileName: `${name}.csv`, ...options });
  return { admin, importAgain };
}

test('a row that release 1 dropped as a duplicate is added', async () => {
  const { importAgain } = await startAfterRelease1Import('ships');
  expect(await importAgain()).toMatchObject({ created: 1, updated: 0, unchanged: 1 });
});

test.each([
  ['floods', 'Bridge washed away'],
  ['injuries', 'Fall from a ladder'],
])('what release 1 misread in %s is corrected in place', async (name, title) => {
  const { admin, importAgain } = await startAfterRelease1Import(name);
  await importAgain();
  await importAgain();
  expect(await listIncidents(admin)).toMatchObject([{ title, occurredAt: '2024-06-02T00:00:00.000Z' }]);
});

test('a time zone that release 1 did not record is asked for', async () => {
  const { importAgain } = await startAfterRelease1Import('zoned');
  await expect(importAgain()).rejects.toThrow('with their times read as UTC+3');
  expect(await importAgain({ timeZone: 'Africa/Nairobi' })).toMatchObject({ created: 0, unchanged: 1 });
});
