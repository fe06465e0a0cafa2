import { randomUUID } from 'node:crypto';

const buildTracker = ({ worker }) => ({ name: 'Spare', identifier: randomUUID(), userId: worker.id });

async function createParams(fixture) {
  const { id } = await fixture.admin.put(`/trackers/${randomUUID()}`, buildTracker(fixture));
  return { id };
}

export const ROUTES = [
  {
    route: 'PUT /trackers/{id}',
    build: (fixture) => ({ params: { id: randomUUID() }, body: buildTracker(fixture) }),
  },
  {
    route: 'PATCH /trackers/{id}',
    build: async (fixture) => ({ params: await createParams(fixture), body: buildTracker(fixture) }),
  },
  { route: 'DELETE /trackers/{id}', build: async (fixture) => ({ params: await createParams(fixture) }) },
].map((row) => ({ ...row, allowed: ['admin'] }));
