import { POLL_INTERVAL_MS } from '@safety/core/hazards/endpoints';
import { toTimestamp } from '@safety/core/time';
import { FETCH_TIMEOUT_MS, fetchDocument } from '@safety/server/hazards/feeds/fetch-document';
import { MAX_LINKS_PER_POLL } from '@safety/server/hazards/feeds/follow-links';
import { LEASE_MS } from '@safety/server/hazards/feeds/leases';
import { MAX_DOCUMENT_BYTES } from '@safety/server/hazards/formats/read-document';
import { OutboundHttp } from '@safety/server/outbound/outbound-http';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createFrozenClock } from '../../dev/movable-clock';
import { NAIROBI } from '../emergencies/support';
import { KAMPALA } from '../incidents/fixtures';
import { ALLOW_LOOPBACK, startHttpReceiver } from '../support/http-receiver';
import { START_TIME, startStandardScenario } from '../support/scenario';
import { FEED_SETTINGS, startFeedScenario } from './feed-scenario';
import {
  buildEarthquake,
  formatCapAlert,
  formatCapCancellation,
  formatRss,
  formatUsgs,
  listIncidents,
} from './fixtures';

const startEarthquakeFeed = () => startFeedScenario({ '/feed': formatUsgs(buildEarthquake()) });
const reportLocation = (actor) => actor.put('/me/location', { ...NAIROBI, accuracyM: 10 });

describe('hazards from a feed', () => {
  test('an earthquake near staff becomes a nearby alert, and then a roll-call', async () => {
    const { scenario, worker, manager, subscribeAndPoll } = await startEarthquakeFeed();
    await reportLocation(worker);
    await subscribeAndPoll();
    const alerts = await scenario.expectAlerts([worker, 'nearby_incident'], [manager, 'nearby_incident']);
    const { refId, details } = alerts.find(({ recipientId }) => recipientId === manager.id);
    const userIds = details.people.map(({ userId }) => userId);
    await manager.put(`/incidents/${refId}/check-ins/${randomUUID()}`, { message: 'Are you safe?', userIds });
    await scenario.expectAlerts([worker, 'request']);
  });

  test('a hazard that goes to review alerts people nearby only once it is verified', async () => {
    const { scenario, worker, manager, subscribeAndPoll } = await startEarthquakeFeed();
    await reportLocation(worker);
    await subscribeAndPoll({ autoVerify: false });
    await scenario.expectAlerts();
    const [{ id }] = await listIncidents(manager);
    await manager.patch(`/incidents/${id}`, { status: 'verified' });
    await scenario.expectAlerts([worker, 'nearby_incident'], [manager, 'nearby_incident']);
  });

  test('only hazards of the least severity in the chosen countries become incidents', async () => {
    const features = [
      buildEarthquake(),
      buildEarthquake({ id: 'weak', mag: 3 }),
      buildEarthquake({ id: 'abroad', ...KAMPALA }),
    ];
    const { manager, subscribeAndPoll } = await startFeedScenario({ '/feed': formatUsgs(...features) });
    const { report } = await subscribeAndPoll({ minSeverity: 3, countryCodes: ['KE'] });
    expect(report).toMatchObject({ entryCount: 3, matchedCount: 1 });
    expect(await listIncidents(manager)).toMatchObject([
      { source: { externalId: 'us1' }, countryCode: 'KE' },
    ]);
  });

  test('a downgrade below the least severity still updates the incident', async () => {
    const { manager, documents, subscribeAndPoll, pollAgain } = await startEarthquakeFeed();
    await subscribeAndPoll({ minSeverity: 3 });
    documents['/feed'] = formatUsgs(buildEarthquake({ mag: 4.2, updated: START_TIME }));
    await pollAgain();
    expect(await listIncidents(manager)).toMatchObject([{ severity: 2 }]);
  });

  test('widening the filter brings in what it left out', async () => {
    const { manager, subscribeAndPoll } = await startEarthquakeFeed();
    await subscribeAndPoll({ minSeverity: 5 });
    await subscribeAndPoll({ minSeverity: 1, url: undefined });
    expect(await listIncidents(manager)).toHaveLength(1);
  });

  test('a feed whose every entry is unusable is failing', async () => {
    const { subscribeAndPoll } = await startFeedScenario({ '/feed': formatCapAlert({ area: null }) });
    expect(await subscribeAndPoll()).toMatchObject({
      error: expect.stringMatching(/^None of the feed's entries could be used.*no geometry/),
      lastSuccessAt: null,
      report: { rejectedCount: 1 },
    });
  });
});

describe('polling', () => {
  test('an unchanged feed is asked for conditionally and counts as a success', async () => {
    const { scenario, receiver, subscribeAndPoll, waitForPoll } = await startFeedScenario();
    const validators = { etag: '"v1"', 'last-modified': 'Mon, 04 Mar 2030 07:55:00 GMT' };
    receiver.respond = (response, { headers }) =>
      response.writeHead(headers['if-none-match'] ? 304 : 200, validators).end(formatUsgs(buildEarthquake()));
    await subscribeAndPoll();
    await scenario.advance(POLL_INTERVAL_MS);
    expect(await waitForPoll()).toMatchObject({
      lastSuccessAt: toTimestamp(START_TIME + POLL_INTERVAL_MS),
      report: { entryCount: 1 },
    });
    expect(receiver.requests[1].headers).toMatchObject({
      'if-none-match': '"v1"',
      'if-modified-since': validators['last-modified'],
    });
  });

  test('two servers poll a feed once per interval between them', async () => {
    const { scenario, receiver, subscribeAndPoll, waitForPoll } = await startEarthquakeFeed();
    await scenario.startServer();
    await subscribeAndPoll();
    await scenario.advance(POLL_INTERVAL_MS);
    await waitForPoll();
    expect(receiver.requests).toHaveLength(2);
  });

  test('the feed of a crashed process is polled when its lease ends', async () => {
    const { scenario, subscribeAndPoll, waitForPoll } = await startEarthquakeFeed();
    await subscribeAndPoll();
    const leaseEnd = toTimestamp(START_TIME + LEASE_MS);
    await scenario.querySql('UPDATE hazard_feeds SET lease_id = gen_random_uuid(), due_at = $1', [leaseEnd]);
    await scenario.advance(LEASE_MS);
    expect(await waitForPoll()).toMatchObject({ lastSuccessAt: leaseEnd });
  });

  test('a failure is shown beside the last success', async () => {
    const { scenario, documents, subscribeAndPoll, waitForPoll } = await startEarthquakeFeed();
    await subscribeAndPoll();
    delete documents['/feed'];
    await scenario.advance(POLL_INTERVAL_MS);
    expect(await waitForPoll()).toMatchObject({
      error: 'The answer was HTTP 404.',
      lastSuccessAt: toTimestamp(START_TIME),
    });
  });

  test('a feed that stalls mid-answer times out', async () => {
    const { scenario, receiver, saveFeed, waitForPoll } = await startFeedScenario();
    receiver.respond = (response) => response.write('<rss>');
    await saveFeed();
    await expect.poll(() => receiver.requests).toHaveLength(1);
    await scenario.advance(FETCH_TIMEOUT_MS);
    expect(await waitForPoll()).toMatchObject({ error: 'No answer within 20 s.' });
  });

  test('a poll that a shutdown interrupts is repeated at the next start', async () => {
    const { scenario, receiver, saveFeed, waitForPoll } = await startEarthquakeFeed();
    const { respond } = receiver;
    receiver.respond = () => undefined;
    await saveFeed();
    await expect.poll(() => receiver.requests).toHaveLength(1);
    await scenario.stopServers();
    receiver.respond = respond;
    await scenario.startServer();
    expect(await waitForPoll()).toMatchObject({ error: null, report: { entryCount: 1 } });
  });

  test('an oversized answer is refused', async () => {
    const { subscribeAndPoll } = await startFeedScenario({ '/feed': ' '.repeat(MAX_DOCUMENT_BYTES + 1) });
    expect(await subscribeAndPoll()).toMatchObject({ error: 'The answer is larger than 5 MB.' });
  });

  test('a redirect loop ends in an error', async () => {
    const { receiver, subscribeAndPoll } = await startFeedScenario();
    receiver.respond = (response) => response.writeHead(302, { location: '/feed' }).end();
    expect(await subscribeAndPoll()).toMatchObject({ error: 'The address redirects more than 3 times.' });
  });
});

describe('an index', () => {
  test('each linked alert is fetched once', async () => {
    const context = await startFeedScenario({
      '/feed': formatRss({ link: '/original' }),
      '/original': formatCapAlert(),
      '/cancellation': formatCapCancellation(),
    });
    await context.subscribeAndPoll();
    context.documents['/feed'] = formatRss({ link: '/cancellation' }, { link: '/original' });
    await context.pollAgain();
    expect(context.listRequestedPaths()).toEqual(['/feed', '/original', '/feed', '/cancellation']);
    expect(await listIncidents(context.manager)).toMatchObject([{ status: 'retracted' }]);
  });

  test('a link that fails is reported and retried', async () => {
    const { documents, subscribeAndPoll, pollAgain } = await startFeedScenario({
      '/feed': formatRss({ link: '/late' }),
    });
    expect((await subscribeAndPoll()).error).toBe(
      '1 of 1 linked alerts could not be read. The answer was HTTP 404.',
    );
    documents['/late'] = formatCapAlert();
    expect(await pollAgain()).toMatchObject({ error: null, report: { matchedCount: 1 } });
  });

  test('failing links do not starve those beyond the limit of one poll', async () => {
    const deadLinks = range(MAX_LINKS_PER_POLL).map((index) => ({ link: `/missing/${index}` }));
    const context = await startFeedScenario({
      '/feed': formatRss(...deadLinks, { link: '/last' }),
      '/last': formatCapAlert(),
    });
    await context.saveFeed();
    await expect
      .poll(() => context.admin.get('/hazard-feeds'))
      .toMatchObject({ items: [{ report: { entryCount: 0 } }] });
    expect(await context.pollAgain()).toMatchObject({ report: { matchedCount: 1 } });
  });
});

describe('addresses', () => {
  test('a private address is refused unless the operator allows it', async () => {
    const { admin } = await startStandardScenario();
    const { url } = await startHttpReceiver();
    const { body } = await admin.request('PUT', `/hazard-feeds/${randomUUID()}`, { ...FEED_SETTINGS, url });
    expect(body).toMatchObject({ status: 400, detail: expect.stringContaining('private network') });
  });

  test("a redirect's target passes through the address guard", async () => {
    const [origin, target] = [await startHttpReceiver(), await startHttpReceiver()];
    origin.respond = (response) => response.writeHead(301, { location: target.url }).end();
    const [permissive, strict] = [
      new OutboundHttp(ALLOW_LOOPBACK.ALLOWED_PRIVATE_RANGES),
      new OutboundHttp(),
    ];
    onTestFinished(() => Promise.all([permissive.close(), strict.close()]));
    const http = {
      sendRequest: (request) => (request.url === origin.url ? permissive : strict).sendRequest(request),
    };
    await expect(fetchDocument({ http, clock: createFrozenClock(START_TIME) }, origin.url)).rejects.toThrow(
      'private network',
    );
    expect(target.requests).toEqual([]);
  });

  test('credentials in an address are never shown again', async () => {
    const { receiver, subscribeAndPoll } = await startEarthquakeFeed();
    const feed = await subscribeAndPoll({
      url: `${receiver.url.replace('//', '//user:secret@')}/feed?key=secret`,
    });
    expect(feed).toMatchObject({ displayUrl: `${receiver.url}/feed`, error: null });
    expect(JSON.stringify(feed)).not.toContain('secret');
  });
});
