import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';
import { ALLOW_LOOPBACK, startHttpReceiver } from '../support/http-receiver';
import { startStandardScenario } from '../support/scenario';

export const FEED_SETTINGS = { name: 'Warnings', minSeverity: 1, countryCodes: [], autoVerify: true };

/** A standard organization, and a receiver that serves `documents` by path. The feed is at `/feed`. */
export async function startFeedScenario(documents = {}) {
  const context = await startStandardScenario({ environment: ALLOW_LOOPBACK });
  const { admin } = context;
  const receiver = await startHttpReceiver();
  receiver.respond = (response, { url }) =>
    response.writeHead(url.pathname in documents ? 200 : 404).end(documents[url.pathname]);
  const feedPath = `/hazard-feeds/${randomUUID()}`;

  function waitForPoll() {
    const findIdleFeed = async () =>
      (await admin.get('/hazard-feeds')).items.find(({ isPolling }) => !isPolling);
    return vi.waitUntil(findIdleFeed, { timeout: 20_000, interval: 20 });
  }
  const saveFeed = (settings = {}) =>
    admin.put(feedPath, { ...FEED_SETTINGS, url: `${receiver.url}/feed`, ...settings });

  return {
    ...context,
    receiver,
    documents,
    feedPath,
    saveFeed,
    waitForPoll,
    subscribeAndPoll: (settings) => saveFeed(settings).then(waitForPoll),
    pollAgain: () => admin.post(`${feedPath}/poll`).then(waitForPoll),
    listRequestedPaths: () => receiver.requests.map(({ url }) => url.pathname),
  };
}
