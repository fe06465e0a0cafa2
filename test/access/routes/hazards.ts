import { expect } from 'vitest';

const FEED_ID = '00000000-0000-4000-8000-000000000002';

const buildFeedInput = ({ receiver }) => ({
  name: 'Weather warnings',
  url: `${receiver.url}/feed`,
  minSeverity: 3,
  countryCodes: ['KE'],
  autoVerify: true,
});

/** Waits for the feed's first poll, which would otherwise change its row in the background. */
async function createFeed(fixture) {
  const { admin } = fixture;
  await admin.put(`/hazard-feeds/${FEED_ID}`, buildFeedInput(fixture));
  await expect.poll(() => admin.get('/hazard-feeds')).toMatchObject({ items: [{ isPolling: false }] });
  return { params: { id: FEED_ID } };
}

export const ROUTES = [
  { route: 'GET /hazard-feeds' },
  {
    route: 'PUT /hazard-feeds/{id}',
    build: async (fixture) => ({ ...(await createFeed(fixture)), body: buildFeedInput(fixture) }),
  },
  { route: 'POST /hazard-feeds/{id}/poll', build: createFeed },
  { route: 'DELETE /hazard-feeds/{id}', build: createFeed },
].map((row) => ({ ...row, allowed: ['admin'] }));
