import { randomUUID } from 'node:crypto';
import { createJpeg, submitReport } from '../../incidents/fixtures';
import { MANAGERS, MEMBERS } from '../callers';

const OPTIONAL_REPORT_FIELDS = {
  notes: 'Two cars',
  parties: ['unknown'],
  impact: 'affected',
  injuredCount: 1,
  occurredAt: '2030-03-04T07:00:00Z',
};

/** Who may read each incident of the fixture, and its photo. */
const AUDIENCES = {
  verifiedIncident: MEMBERS,
  submittedReport: ['worker', ...MANAGERS],
  rejectedReport: ['worker', ...MANAGERS],
};

async function createReportParams(fixture) {
  return { id: (await submitReport(fixture)).id };
}

export const ROUTES = [
  ...Object.entries(AUDIENCES).flatMap(([variant, allowed]) => [
    {
      route: 'GET /incidents/{id}',
      variant,
      allowed,
      build: (fixture) => ({ params: { id: fixture[variant].id } }),
    },
    {
      route: 'GET /incidents/{id}/photos/{photoId}',
      variant,
      allowed,
      build(fixture) {
        const { id, photoUrls } = fixture[variant];
        return { params: { id, photoId: photoUrls[0].split('/').at(-1) }, query: { size: 'thumbnail' } };
      },
    },
  ]),
  { route: 'GET /incidents', variant: 'unfiltered', allowed: MEMBERS },
  {
    route: 'GET /incidents',
    variant: 'filtered',
    allowed: MEMBERS,
    build: ({ category }) => ({
      query: {
        country: 'KE,UG',
        since: '2030-01-01T00:00:00Z',
        until: '2031-01-01T00:00:00Z',
        status: 'submitted,rejected',
        severity: '2',
        category: category.id,
        party: '',
        text: 'o',
        limit: 50,
        cursor: '',
      },
    }),
  },
  {
    route: 'PUT /incidents/{id}',
    variant: 'new',
    allowed: MEMBERS,
    build: ({ org }) => ({
      params: { id: randomUUID() },
      body: org.buildReport({ ...OPTIONAL_REPORT_FIELDS, hideReporter: true }),
    }),
  },
  {
    route: 'PUT /incidents/{id}',
    variant: 'existing',
    allowed: ['worker'],
    build: ({ org, submittedReport }) => ({ params: { id: submittedReport.id }, body: org.buildReport() }),
  },
  {
    route: 'PUT /incidents/{id}/photos/{photoId}',
    allowed: ['worker'],
    build: async (fixture) => ({
      params: { ...(await createReportParams(fixture)), photoId: randomUUID() },
      body: await createJpeg(),
    }),
  },
  {
    route: 'PATCH /incidents/{id}',
    allowed: MANAGERS,
    build: async (fixture) => ({
      params: await createReportParams(fixture),
      body: { status: 'rejected', reason: 'A duplicate' },
    }),
  },
  {
    route: 'PATCH /incidents/{id}/details',
    allowed: MANAGERS,
    build: ({ org, anonymousIncident }) => ({
      params: { id: anonymousIncident.id },
      body: org.buildReport({ ...OPTIONAL_REPORT_FIELDS, countryCode: 'UG' }),
    }),
  },
  {
    route: 'PUT /incidents/{id}/updates/{updateId}',
    allowed: MANAGERS,
    build: ({ verifiedIncident }) => ({
      params: { id: verifiedIncident.id, updateId: randomUUID() },
      body: { text: 'The road is open again' },
    }),
  },
  {
    route: 'DELETE /incidents/{id}/versions/{index}',
    allowed: ['worker'],
    async build(fixture) {
      const { id } = await submitReport(fixture);
      await fixture.manager.patch(`/incidents/${id}/details`, { title: 'Corrected' });
      return { params: { id, index: '0' } };
    },
  },
  {
    route: 'GET /history/figures/board',
    allowed: [...MANAGERS, 'admin'],
    build: () => ({ query: { period: '2030-Q1' } }),
  },
  {
    route: 'DELETE /incidents/{id}',
    allowed: ['worker'],
    build: async (fixture) => ({ params: await createReportParams(fixture) }),
  },
  {
    route: 'PUT /categories/{id}',
    allowed: ['admin'],
    build: ({ category }) => ({
      params: { id: category.id },
      body: {
        name: 'Roadblock',
        definition: 'A blocked road',
        active: true,
        translations: { fr: { name: 'Barrage', definition: '' } },
      },
    }),
  },
];
