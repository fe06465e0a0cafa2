import { DAY_MS, MINUTE_MS, SECOND_MS } from '@safety/core/time';
import { NO_DATA_RULES, type FeatureFactory } from '../engine/feature';
import { OutboundHttp } from '../outbound/outbound-http';
import { purgeUnusedMessages } from './chains/purge-messages';
import { alertAboutEndedHazards } from './end-alerts';
import { endExpiredAlerts } from './expire-alerts';
import { createFeedEndpoints } from './feeds/endpoints';
import { FeedPoller } from './feeds/feed-poller';
import { findListedChainIds } from './feeds/listed-chains';

export const createHazardsFeature: FeatureFactory = (engine) => {
  const http = new OutboundHttp(engine.settings.ALLOWED_PRIVATE_RANGES);
  const poller = new FeedPoller(engine, http);
  return {
    ...NO_DATA_RULES,
    endpoints: createFeedEndpoints(engine, http, poller),
    observers: [alertAboutEndedHazards],
    findLinkedIds: findListedChainIds,
    importerLoaders: { hazards: async () => (await import('./importer')).hazardImporter },
    loops: [
      { name: 'hazard feeds', intervalMs: 10 * SECOND_MS, runPass: () => poller.startDuePolls() },
      { name: 'hazard expiry', intervalMs: MINUTE_MS, runPass: () => endExpiredAlerts(engine) },
      { name: 'hazard message purge', intervalMs: DAY_MS, runPass: () => purgeUnusedMessages(engine) },
    ],
    close: () => poller.close(),
  };
};
