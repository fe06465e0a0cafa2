import { getDefaultCategoryId } from '@safety/server/incidents/categories';
import { expect, test } from 'vitest';
import { createWorkbook, importFile, listIncidents, startImportScenario } from './support';

const UCDP_CSV = `id,year,type_of_violence,side_a,side_b,where_coordinates,latitude,longitude,date_start,date_end,best
1,2025,1,Government of Examplia,Northern Front,Mill town,14.5,-4.2,2025-01-07 00:00:00.000,2025-01-09 00:00:00.000,30
2,2025,2,River Cartel,XXX70,Port town,20.6,-103.3,2025-01-08 00:00:00.000,2025-01-08 00:00:00.000,0
3,2025,3,Northern Front,Civilians,Hill village,14.6,-4.1,2025-01-09 00:00:00.000,2025-01-09 00:00:00.000,5`;

const AID_WORKER_CSV = `Incident ID,Year,Month,Day,City,Total killed,Total wounded,Total kidnapped,Means of attack,Latitude,Longitude,Actor type,Details
#event+id,#date+year,#date+month,#date+day,,,,,,#geo+lat,#geo+lon,,
1,2019,5,,Mill town,1,2,0,Roadside IED,14.5,-4.2,Non-state armed group: National,A convoy was hit.
2,2020,6,7,Port town,0,0,3,Kidnapping,2.05,45.3,Host State,`;

test('UCDP events follow the documented mapping', async () => {
  const { admin, org } = await startImportScenario();
  await importFile(admin, 'incidents', UCDP_CSV);
  expect(await listIncidents(admin)).toMatchObject([
    {
      title: 'Armed clash in Mill town: 30 killed',
      categoryId: getDefaultCategoryId(org.id, 'armedClash'),
      severity: 5,
      parties: ['security_forces', 'armed_group'],
      occurredAt: '2025-01-07T00:00:00.000Z',
      countryCode: 'ML',
      source: { name: 'Uppsala Conflict Data Program (UCDP)', externalId: '1' },
    },
    { title: 'Armed clash in Port town', severity: 2, parties: ['criminal_group', 'unknown'] },
    {
      categoryId: getDefaultCategoryId(org.id, 'attackOnCivilians'),
      severity: 4,
      parties: ['armed_group', 'civilians'],
    },
  ]);
});

test('the Aid Worker Security Database follows the documented mapping', async () => {
  const { admin, org } = await startImportScenario();
  await importFile(admin, 'incidents', AID_WORKER_CSV);
  expect(await listIncidents(admin)).toMatchObject([
    {
      title: '1 aid worker killed, 2 wounded in Mill town',
      categoryId: getDefaultCategoryId(org.id, 'explosion'),
      severity: 5,
      parties: ['armed_group'],
      occurredAt: '2019-05-01T00:00:00.000Z',
      notes: expect.stringMatching(/^A convoy was hit\..*The source gives no day/s),
    },
    { categoryId: getDefaultCategoryId(org.id, 'abduction'), severity: 4, parties: ['security_forces'] },
  ]);
});

test('Insecurity Insight follows the documented mapping', async () => {
  const { admin, org } = await startImportScenario();
  const rows = [
    [
      'Date',
      'Event Description',
      'Admin 1',
      'Latitude',
      'Longitude',
      'Reported Perpetrator',
      'Aid Workers Killed',
      'Aid Workers Arrested',
      'SiND Event ID',
    ],
    [{ serial: 45500 }, 'None', 'Hill province', 13.6, 25.3, 'Police', 0, 2, 77],
  ];
  await importFile(admin, 'incidents', createWorkbook({ Sheet1: rows }));
  expect(await listIncidents(admin)).toMatchObject([
    {
      title: '2 aid workers detained in Hill province',
      categoryId: getDefaultCategoryId(org.id, 'abduction'),
      severity: 3,
      parties: ['security_forces'],
      occurredAt: '2024-07-27T00:00:00.000Z',
      source: { name: 'Insecurity Insight', externalId: '77' },
    },
  ]);
});
