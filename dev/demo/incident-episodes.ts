import { incidentCommands } from '@safety/core/incidents/commands';
import { reportFields } from '@safety/core/incidents/reports';
import { MINUTE_MS, toTimestamp } from '@safety/core/time';
import {
  DEFAULT_CATEGORIES,
  getDefaultCategoryId,
  type DefaultCategoryKey,
} from '@safety/server/incidents/categories';
import { parse } from 'csv-parse/sync';
import { compact } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { MANAGER } from './accounts';
import { getDemoId } from './demo-api';
import type { Episode } from './episode';
import { SITES } from './sites';

const REPORT_DELAY_MS = 12 * MINUTE_MS;
const REVIEW_DELAY_MS = 9 * MINUTE_MS;
const REJECTION_REASON = 'The power company confirms a transformer fault. No security concern.';

const rowSchema = z.object({
  hoursAgo: z.number(),
  reporter: z.string(),
  status: z.enum(['submitted', 'verified', 'rejected']),
  category: z.enum(Object.keys(DEFAULT_CATEGORIES) as DefaultCategoryKey[]),
  severity: reportFields.severity,
  parties: z.preprocess((text: string) => compact(text.split(' ')), reportFields.parties),
  impact: reportFields.impact,
  injuredCount: reportFields.injuredCount,
  lat: z.number(),
  lng: z.number(),
  title: z.string(),
  notes: z.string(),
});

export function listIncidentEpisodes(orgId: string): Episode[] {
  const csv = readFileSync(new URL('incidents.csv', import.meta.url));
  const rows = z.array(rowSchema).parse(parse(csv, { columns: true, cast: true }));
  return rows.map(({ hoursAgo, reporter, status, category, ...fields }) => ({
    hoursAgo,
    async replay({ api, advanceClock, getTime }) {
      const params = { id: getDemoId(fields.title) };
      await api.sendCommand(reporter, incidentCommands.reportIncident, params, {
        ...fields,
        categoryId: getDefaultCategoryId(orgId, category),
        occurredAt: toTimestamp(getTime() - REPORT_DELAY_MS),
      });
      if (status === 'submitted') return;

      await advanceClock(REVIEW_DELAY_MS);
      const reviewer = SITES.find(({ workers }) => workers.includes(reporter))?.manager ?? MANAGER;
      const reason = status === 'rejected' ? REJECTION_REASON : undefined;
      await api.sendCommand(reviewer, incidentCommands.reviewIncident, params, { status, reason });
    },
  }));
}
