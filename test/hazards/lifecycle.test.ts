import { isUnreadAlert } from '@safety/client/alerts/selectors';
import { HOUR_MS, MINUTE_MS, toTimestamp } from '@safety/core/time';
import { describe, expect, test } from 'vitest';
import { NAIROBI } from '../emergencies/support';
import { START_TIME } from '../support/scenario';
import { startFeedScenario } from './feed-scenario';
import {
  buildEarthquake,
  formatCapAlert,
  formatCapCancellation,
  formatCapUpdate,
  formatRss,
  formatUsgs,
  getPastTimestamp,
  listIncidents,
} from './fixtures';

const CODED_AREA = { areaDesc: 'Coast', geocode: { valueName: 'ISO 3166-2', value: 'KE-28' } };

/** Subscribes to `documents`, with the worker in Nairobi. */
async function startSubscribed(documents, settings = undefined) {
  const context = await startFeedScenario(documents);
  const { scenario, worker, manager } = context;
  await worker.put('/me/location', { ...NAIROBI, accuracyM: 10 });
  await context.subscribeAndPoll(settings);
  return {
    ...context,
    expectAlertsOfKind: (kind) => scenario.expectAlerts([worker, kind], [manager, kind]),
    publishFeed(document) {
      documents['/feed'] = document;
      return context.pollAgain();
    },
    advanceMinutes: (minutes) => scenario.advance(minutes * MINUTE_MS).then(context.waitForPoll),
    findOwnAlert: async (kind = 'nearby_incident') =>
      (await worker.sync()).list('alert').find((alert) => alert.kind === kind),
  };
}

/** The worker has been alerted about the feed's hazard, and has read the alert. */
async function startAlerted(documents) {
  const context = await startSubscribed(documents);
  await context.expectAlertsOfKind('nearby_incident');
  await context.worker.patch(`/alerts/${(await context.findOwnAlert()).id}`, { action: 'acknowledge' });
  return context;
}

test.each([
  ['warning', formatCapAlert({ severity: 'Minor' }), formatCapUpdate({ severity: 'Extreme' })],
  [
    'earthquake',
    formatUsgs(buildEarthquake({ mag: 3.9 })),
    formatUsgs(buildEarthquake({ mag: 7.1, updated: START_TIME })),
  ],
])('a minor %s that becomes critical sounds again', async (_name, original, revision) => {
  const { scenario, publishFeed, findOwnAlert } = await startAlerted({ '/feed': original });
  await publishFeed(revision);
  expect(await findOwnAlert()).toMatchObject({ ackAt: null, details: { severity: 5 } });
  await scenario.expectAlertKindsAmong('nearby_incident');
});

describe('a warning that a manager has judged', () => {
  const extremeUpdate = formatCapUpdate({ severity: 'Extreme' });

  async function startJudged(severity, pathSuffix, body) {
    const context = await startAlerted({ '/feed': formatCapAlert({ severity }) });
    const [{ id }] = await listIncidents(context.manager);
    await context.manager.patch(`/incidents/${id}${pathSuffix}`, body);
    await context.scenario.expectAlertKindsAmong('incident_retracted');
    return context;
  }
  const startCorrected = (severity) => startJudged(severity, '/details', { severity: 2 });
  const startRetracted = (severity) => startJudged(severity, '', { status: 'retracted' });

  test('sounds again if it becomes critical after its severity was corrected', async () => {
    const { publishFeed, findOwnAlert } = await startCorrected('Minor');
    await publishFeed(extremeUpdate);
    expect(await findOwnAlert()).toMatchObject({ ackAt: null, details: { severity: 5 } });
  });

  test("keeps its corrected severity while the source's stays the same", async () => {
    const { manager, publishFeed } = await startCorrected('Extreme');
    await publishFeed(extremeUpdate);
    expect(await listIncidents(manager)).toMatchObject([{ severity: 2 }]);
  });

  test.each([
    ['an update', extremeUpdate],
    [
      'a reissue',
      formatCapAlert({ severity: 'Extreme' }, { identifier: 'reissue', sent: getPastTimestamp(1) }),
    ],
  ])('alerts afresh, once, if %s makes it critical after its retraction', async (_name, message) => {
    const { publishFeed, expectAlertsOfKind } = await startRetracted('Minor');
    await publishFeed(message);
    await publishFeed(message);
    await expectAlertsOfKind('nearby_incident');
  });

  test("stays retracted while the source's severity stays the same", async () => {
    const { manager, publishFeed } = await startRetracted('Extreme');
    await publishFeed(extremeUpdate);
    expect(await listIncidents(manager)).toMatchObject([{ status: 'retracted' }]);
  });

  test('goes to review again if it becomes critical after its rejection', async () => {
    const documents = { '/feed': formatUsgs(buildEarthquake({ mag: 3.9 })) };
    const { scenario, manager, publishFeed } = await startSubscribed(documents, { autoVerify: false });
    const [{ id }] = await listIncidents(manager);
    await manager.patch(`/incidents/${id}`, { status: 'rejected', reason: 'Too weak to matter' });
    await publishFeed(formatUsgs(buildEarthquake({ mag: 7.1, updated: START_TIME })));
    await scenario.expectAlerts([manager, 'report_review']);
  });
});

test('a warning that is reissued after its cancellation is no longer announced as withdrawn', async () => {
  const { publishFeed, expectAlertsOfKind, findOwnAlert } = await startAlerted({ '/feed': formatCapAlert() });
  await publishFeed(formatCapCancellation());
  await expectAlertsOfKind('incident_retracted');
  await publishFeed(formatCapAlert({}, { identifier: 'reissue', sent: getPastTimestamp(1) }));
  await expectAlertsOfKind('nearby_incident');
  expect(await findOwnAlert('incident_retracted')).toBeUndefined();
});

test('an unread alert stops calling for action after an all-clear', async () => {
  const { scenario, publishFeed, findOwnAlert } = await startSubscribed({ '/feed': formatCapAlert() });
  await publishFeed(formatCapUpdate({ responseType: 'AllClear' }));
  await scenario.expectAlertCounts({ nearby_incident: 2, hazard_ended: 2 });
  const alert = await findOwnAlert();
  expect(isUnreadAlert(alert)).toBe(false);
  expect(alert.wording.text).toBe('This warning is no longer in force.');
});

test('an unread alert stops calling for action when its warning expires', async () => {
  const warning = formatCapAlert({ expires: toTimestamp(START_TIME + HOUR_MS) });
  const { scenario, findOwnAlert } = await startSubscribed({ '/feed': warning });
  await scenario.expectAlertCounts({ nearby_incident: 2 });
  await scenario.advance(HOUR_MS + MINUTE_MS);
  expect(isUnreadAlert(await findOwnAlert())).toBe(false);
});

test('a warning that has already expired alerts nobody', async () => {
  const warning = formatCapAlert(
    { severity: 'Extreme', expires: getPastTimestamp(9 * 60) },
    { sent: getPastTimestamp(12 * 60) },
  );
  const { scenario, manager } = await startSubscribed({ '/feed': warning });
  expect(await listIncidents(manager)).toHaveLength(1);
  await scenario.expectAlerts();
});

test('a warning that is reissued without references stays one incident and one alert', async () => {
  const { manager, publishFeed } = await startAlerted({ '/feed': formatCapAlert() });
  const expires = toTimestamp(START_TIME + 18 * HOUR_MS);
  await publishFeed(formatCapAlert({ expires }, { identifier: 'reissue', sent: getPastTimestamp(1) }));
  expect(await listIncidents(manager)).toMatchObject([{ inForceUntil: expires }]);
});

describe('an earthquake that USGS deletes', () => {
  const deletion = formatUsgs(buildEarthquake({ status: 'deleted' }));

  test('is retracted', async () => {
    const { manager, publishFeed, expectAlertsOfKind } = await startAlerted({
      '/feed': formatUsgs(buildEarthquake()),
    });
    await publishFeed(deletion);
    expect(await listIncidents(manager)).toMatchObject([{ status: 'retracted' }]);
    await expectAlertsOfKind('incident_retracted');
  });

  test('alerts afresh if USGS restores it', async () => {
    const { publishFeed, expectAlertsOfKind } = await startAlerted({
      '/feed': formatUsgs(buildEarthquake()),
    });
    await publishFeed(deletion);
    await expectAlertsOfKind('incident_retracted');
    await publishFeed(formatUsgs(buildEarthquake({ updated: START_TIME })));
    await expectAlertsOfKind('nearby_incident');
  });
});

test.each([
  ['with an area', {}, {}],
  ['without an area', { area: null }, {}],
  ["dated ahead of the server's clock", {}, { sent: getPastTimestamp(-2) }],
])(
  'an all-clear %s ends the warning and tells those who were alerted',
  async (_name, infoFields, alertFields) => {
    const { manager, publishFeed, expectAlertsOfKind } = await startAlerted({ '/feed': formatCapAlert() });
    await publishFeed(formatCapUpdate({ responseType: 'AllClear', ...infoFields }, alertFields));
    expect(await listIncidents(manager)).toMatchObject([
      { title: 'All clear: Flood warning', countryCode: 'KE' },
    ]);
    await expectAlertsOfKind('hazard_ended');
  },
);

describe('a warning that leaves its index', () => {
  const index = formatRss({ link: '/flood' });

  async function startUnlisted() {
    const context = await startAlerted({ '/feed': index, '/flood': formatCapAlert() });
    await context.publishFeed(formatRss());
    return context;
  }

  test('ends after 30 minutes', async () => {
    const { scenario, advanceMinutes, expectAlertsOfKind } = await startUnlisted();
    await advanceMinutes(28);
    await scenario.expectAlerts();
    await advanceMinutes(2);
    await expectAlertsOfKind('hazard_ended');
  });

  test('is no all-clear if a worse warning has replaced it', async () => {
    const { documents, publishFeed, advanceMinutes, expectAlertsOfKind, findOwnAlert } =
      await startUnlisted();
    documents['/worse'] = formatCapAlert(
      { severity: 'Extreme', expires: toTimestamp(START_TIME + 3 * HOUR_MS) },
      { identifier: 'worse', sent: getPastTimestamp(1) },
    );
    await publishFeed(formatRss({ link: '/worse' }));
    await expectAlertsOfKind('nearby_incident');
    await advanceMinutes(30);
    await expectAlertsOfKind('hazard_ended');
    expect((await findOwnAlert('hazard_ended')).wording.text).toMatch(/^Not an all-clear.*severity 5/);
  });

  test('does not end while the polls fail', async () => {
    const { scenario, publishFeed, advanceMinutes } = await startUnlisted();
    await publishFeed('Down for maintenance');
    await advanceMinutes(60);
    await publishFeed(formatRss());
    await scenario.expectAlerts();
  });

  test.each([
    ['its update', formatCapUpdate()],
    ['an update that cannot be read', formatCapUpdate({ expires: 'tonight' })],
  ])('does not end while %s is listed', async (_name, update) => {
    const { scenario, documents, publishFeed, advanceMinutes } = await startUnlisted();
    documents['/update'] = update;
    documents['/gale'] = formatCapAlert({ area: { circle: '50,0 10' } }, { identifier: 'gale' });
    await publishFeed(formatRss({ link: '/update' }, { link: '/gale' }));
    await advanceMinutes(30);
    await scenario.expectAlerts();
  });

  test('sounds again if it returns after it was ended', async () => {
    const { publishFeed, advanceMinutes, expectAlertsOfKind, findOwnAlert, scenario } = await startUnlisted();
    await advanceMinutes(30);
    await expectAlertsOfKind('hazard_ended');
    await publishFeed(index);
    expect(await findOwnAlert()).toMatchObject({
      ackAt: null,
      notifiedAt: toTimestamp(START_TIME + 30 * MINUTE_MS),
    });
    expect(isUnreadAlert(await findOwnAlert())).toBe(true);
    await scenario.expectAlertKindsAmong('nearby_incident');
  });
});

describe('an alert with area codes but no polygon', () => {
  const formatCodedAlert = (severity) => ({ '/feed': formatCapAlert({ severity, area: CODED_AREA }) });

  test('goes to review, and alerts the managers if it is Extreme', async () => {
    const { scenario, manager } = await startSubscribed(formatCodedAlert('Extreme'), {
      countryCodes: ['KE'],
    });
    expect(await listIncidents(manager)).toMatchObject([
      { status: 'submitted', countryCode: 'KE', notes: expect.stringContaining('KE-28') },
    ]);
    await scenario.expectAlerts([manager, 'report_review']);
  });

  test('otherwise alerts nobody until a manager has placed and verified it', async () => {
    const { scenario, manager, expectAlertsOfKind } = await startSubscribed(formatCodedAlert('Severe'));
    await scenario.expectAlerts();
    const [{ id }] = await listIncidents(manager);
    await expect(manager.patch(`/incidents/${id}`, { status: 'verified' })).rejects.toThrow('position');
    await manager.patch(`/incidents/${id}/details`, { lat: NAIROBI.lat, lng: NAIROBI.lng });
    await manager.patch(`/incidents/${id}`, { status: 'verified' });
    await expectAlertsOfKind('nearby_incident');
  });
});
