import { ALERT_KINDS, findAlertDefinition } from '@safety/core/alert-kinds';
import { formatAlert } from '@safety/core/alerts/wording';
import { formatTimelineEntry } from '@safety/core/emergencies/wording';
import { getTranslator, LANGUAGES } from '@safety/core/i18n';
import { expect, test } from 'vitest';

const t = getTranslator('en');

const DETAILS = {
  personName: 'Wes',
  subject: 'Depot',
  requestKind: 'muster',
  geofenceEventKind: 'exit',
  severity: 4,
  outcome: 'safe',
  closedByName: 'Ray',
};

test.each(LANGUAGES)('every kind of alert has its own title in "%s"', (language) => {
  const titles = ALERT_KINDS.map(findAlertDefinition).map(({ details, formatTitle }) =>
    formatTitle({ ...DETAILS, reason: details.shape.reason?.options?.[0] }, getTranslator(language)),
  );

  expect(new Set(titles).size).toBe(ALERT_KINDS.length);
});

test('a drill says so at the start of its title', () => {
  expect(formatAlert({ kind: 'sos', details: { personName: 'Wes', drill: true } }, t).title).toBe(
    'Drill: SOS from Wes',
  );
});

test('a nearby alert names the nearest people and counts the rest', () => {
  const details = {
    subject: 'Flood',
    severity: 4,
    people: [{ name: 'Wes', distanceKm: 9.96 }],
    peopleCount: 3,
  };
  expect(formatAlert({ kind: 'nearby_incident', details }, t).text).toBe(
    'Severity 4 · Near Wes (10 km) and 2 more',
  );
});

test('a delivery entry names its channel, recipient, attempt and result', () => {
  const entry = {
    event: 'delivery',
    people: [{ name: 'Ray' }],
    delivery: { channel: 'sms', attemptNumber: 2, result: 'retrying' },
  };
  expect(formatTimelineEntry(entry, t)).toBe('SMS to Ray, attempt 2: failed, will retry');
});
