import { createReport } from '@safety/core/incidents/reports';
import { MIN_COLUMNAR_RECORD_COUNT } from '@safety/server/database/record-encodings';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startStandardScenario } from '../support/scenario';

const SPECIAL_TEXTS = ['', 'NULL', 'null', ' a, b ', '{"x"}', 'back\\slash\nline', 'غوما 🚧'];

function buildIncident(org, reporter, index) {
  const text = SPECIAL_TEXTS[index % SPECIAL_TEXTS.length];
  const input = org.buildReport({ notes: text, parties: [], hideReporter: false, lat: index / 7 });
  const incident = createReport(randomUUID(), reporter, input, '2030-03-04T07:59:59.123Z');
  const optionalFields = {
    parties: ['civilians', 'other'],
    photoUrls: [text],
    hideReporter: true,
    reporterId: null,
    reason: text,
    locality: { town: text, distanceKm: 1.5, direction: 'N' },
    inForceUntil: '2030-03-05T00:00:00.000Z',
  };
  return { ...incident, status: 'submitted', ...(index % 2 === 0 && optionalFields) };
}

test.each([MIN_COLUMNAR_RECORD_COUNT - 1, MIN_COLUMNAR_RECORD_COUNT])(
  '%i records in one statement are read back unchanged',
  async (recordCount) => {
    const { scenario, org, worker } = await startStandardScenario();
    const incidents = range(recordCount).map((index) => buildIncident(org, worker.user, index));
    await scenario.engine.writer.runTask(org.id, 'bulk', {
      run: (tx) => incidents.forEach((incident) => tx.save('incident', incident)),
    });
    const ids = incidents.map(({ id }) => id);
    expect(await scenario.engine.loadRecords(org.id, 'incident', ids)).toEqual(incidents);
  },
);
