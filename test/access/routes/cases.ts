import { randomUUID } from 'node:crypto';
import { addEntry, sendConfidentialReport } from '../../cases/support';
import { createJpeg } from '../../incidents/fixtures';
import { MANAGERS, MEMBERS, RESPONDERS } from '../callers';

const CASE_MEMBERS = ['manager', 'responder'];

const buildAction = ({ teammate }) => ({
  title: 'Call the family',
  ownerId: teammate.id,
  dueAt: '2030-04-01T12:00:00Z',
});
const buildAddressees = ({ manager, otherManager }) => ({
  handlerIds: [otherManager.id],
  excludedUserIds: [manager.id],
});

/** A route on the fixture's crisis case. `buildRest` leaves out the case's id. */
function defineMemberRoute(route, buildRest = () => ({}), allowed = CASE_MEMBERS) {
  return {
    route,
    allowed,
    async build(fixture) {
      const request = await buildRest(fixture);
      return { ...request, params: { id: fixture.crisisCase.id, ...request.params } };
    },
  };
}

export const ROUTES = [
  {
    route: 'PUT /report-handlers/{id}',
    allowed: ['admin'],
    build: ({ otherResponder }) => ({ params: { id: otherResponder.id }, body: {} }),
  },
  {
    route: 'DELETE /report-handlers/{id}',
    allowed: ['admin'],
    build: ({ otherResponder }) => ({ params: { id: otherResponder.id } }),
  },
  {
    route: 'PUT /incidents/{id}',
    variant: 'new confidential',
    allowed: MEMBERS,
    build: (fixture) => ({
      params: { id: randomUUID() },
      body: { confidential: true, notes: 'A bribe', ...buildAddressees(fixture) },
    }),
  },
  {
    route: 'PUT /incidents/{id}',
    variant: 'existing confidential',
    allowed: ['worker'],
    build: (fixture) => ({
      params: { id: fixture.confidentialCase.id },
      body: { confidential: true, notes: 'A bribe', ...buildAddressees(fixture) },
    }),
  },
  {
    route: 'PUT /confidential-reports/{id}/handlers',
    allowed: ['worker'],
    build: async (fixture) => ({
      params: { id: (await sendConfidentialReport(fixture.worker, [])).id },
      body: buildAddressees(fixture),
    }),
  },
  { route: 'GET /me/confidential-reports', allowed: MEMBERS },
  { route: 'GET /me/actions', allowed: MEMBERS },
  { route: 'GET /cases', allowed: MEMBERS },
  {
    route: 'GET /cases/{id}',
    variant: 'confidential',
    allowed: ['otherManager'],
    build: ({ confidentialCase }) => ({ params: { id: confidentialCase.id } }),
  },
  {
    route: 'PUT /cases/{id}/entries/{entryId}',
    variant: 'message',
    allowed: ['worker', 'otherManager'],
    build: ({ confidentialCase }) => ({
      params: { id: confidentialCase.id, entryId: randomUUID() },
      body: { type: 'message', text: 'Since when?' },
    }),
  },
  {
    route: 'PUT /cases/{id}',
    allowed: [...MANAGERS, ...RESPONDERS, 'admin'],
    build: ({ verifiedIncident }) => ({
      params: { id: randomUUID() },
      body: {
        kind: 'investigation',
        title: 'Collapse',
        incidentId: verifiedIncident.id,
        memberIds: [],
        emergencyIds: [],
      },
    }),
  },
  defineMemberRoute('GET /cases/{id}'),
  defineMemberRoute('GET /cases/{id}/candidates', () => ({ query: { text: 'wes' } })),
  defineMemberRoute('GET /cases/{id}/photos/{photoId}', ({ casePhoto }) => ({
    params: { photoId: casePhoto.id },
    query: { size: 'thumbnail' },
  })),
  defineMemberRoute('PATCH /cases/{id}', () => ({
    body: { action: 'close', cause: 'Fatigue', lessons: 'Rest' },
  })),
  defineMemberRoute('PUT /cases/{id}/members/{memberId}', ({ responder }) => ({
    params: { memberId: responder.id },
    body: {},
  })),
  defineMemberRoute('DELETE /cases/{id}/members/{memberId}', ({ worker }) => ({
    params: { memberId: worker.id },
  })),
  defineMemberRoute('PUT /cases/{id}/links/{linkId}', ({ closedEmergency }) => ({
    params: { linkId: closedEmergency.id },
    body: { type: 'emergency' },
  })),
  defineMemberRoute('DELETE /cases/{id}/links/{linkId}', ({ closedEmergency }) => ({
    params: { linkId: closedEmergency.id },
  })),
  defineMemberRoute('PUT /cases/{id}/people/{personId}', () => ({
    params: { personId: randomUUID() },
    body: { name: 'Dan Driver', status: 'injured' },
  })),
  defineMemberRoute('DELETE /cases/{id}/people/{personId}', ({ worker }) => ({
    params: { personId: worker.id },
  })),
  defineMemberRoute('PUT /cases/{id}/actions/{actionId}', (fixture) => ({
    params: { actionId: randomUUID() },
    body: buildAction(fixture),
  })),
  defineMemberRoute('PATCH /cases/{id}/actions/{actionId}', (fixture) => ({
    params: { actionId: fixture.caseAction.id },
    body: buildAction(fixture),
  })),
  defineMemberRoute(
    'PUT /cases/{id}/actions/{actionId}/completion',
    ({ caseAction }) => ({ params: { actionId: caseAction.id }, body: { isDone: true } }),
    [...CASE_MEMBERS, 'teammate'],
  ),
  defineMemberRoute('PUT /cases/{id}/entries/{entryId}', () => ({
    params: { entryId: randomUUID() },
    body: { type: 'note', text: 'Police informed' },
  })),
  defineMemberRoute('PUT /cases/{id}/photos/{photoId}', async () => ({
    params: { photoId: randomUUID() },
    body: await createJpeg(),
  })),
  defineMemberRoute('PUT /cases/{id}/entries/{entryId}/redaction', async ({ manager, crisisCase }) => ({
    params: { entryId: await addEntry(manager, crisisCase.path, 'A diagnosis') },
    body: {},
  })),
];
