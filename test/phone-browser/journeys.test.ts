import { randomUUID } from 'node:crypto';
import { MINUTE_MS, SECOND_MS } from '@safety/core/time';
import { test } from 'vitest';
import { WORKER_NUMBER } from '../channels/sms-scenario';
import { SAFE_PIN, setPins } from '../emergencies/support';
import { GILGIL, NAIROBI, NAIVASHA, planJourney, readJourney, verifyIncident } from '../journeys/support';
import { startTextsScenario } from '../texts/support';
import { SHARED_IMEI, startTrackersScenario } from '../trackers/support';
import { openTab, typePin } from './alarm-steps';
import { expect } from './support/expect';
import { expectText, getButton } from './support/locators';

async function addWaypoint(page, buttonName, text, resultName) {
  await getButton(page, buttonName).click();
  await page.getByLabel('Place or town').fill(text);
  await getButton(page.getByRole('dialog'), resultName).first().click();
}

async function choose(page, fieldName, names) {
  await getButton(page, fieldName).click();
  for (const name of names) await page.getByRole('checkbox', { name }).click();
  await getButton(page, 'Done').click();
}

test('a convoy loses signal, is checked in by radio, is warned of an incident, goes overdue and is found by its tracker', async () => {
  const context = await startTrackersScenario();
  const { scenario, org, team, worker, manager, sendEvent } = context;
  const teammates = await Promise.all(
    ['Tom Teammate', 'Una Nurse', 'Val Driver'].map((name) =>
      org.addUser(name, 'worker', { teamIds: [team.id] }),
    ),
  );
  await manager.put(`/pois/${randomUUID()}`, { type: 'site', ...NAIROBI, name: 'Head office' });
  const phone = await openTab(scenario, worker, 'Safety', { position: NAIROBI, width: 320, height: 640 });
  const { page } = phone;

  await getButton(page, /^Journeys/).click();
  await getButton(page, 'Plan a journey').click();
  await addWaypoint(page, 'Choose the start', 'head', /^Head office/);
  await addWaypoint(page, 'Add a waypoint', 'naiv', /^Naivasha/);
  await addWaypoint(page, 'Add a waypoint', 'nakuru', /^Nakuru/);
  await choose(
    page,
    /^Travellers/,
    teammates.map(({ name }) => name),
  );
  await page.getByLabel('Visitors').fill('Dr Visitor');
  await page.getByLabel('Vehicle').fill('KDA 123X');
  await choose(page, /^Trackers/, ['Land Cruiser']);
  await phone.expectAccessible();
  await getButton(page, 'Depart now').click();
  await expectText(page, 'The server is watching this journey');
  await scenario.expectAlerts(...teammates.map((teammate) => [teammate, 'journey_started']));
  await phone.expectAccessible();

  await phone.goOffline();
  await scenario.advance(130 * MINUTE_MS);
  const base = await openTab(scenario, manager, 'Team');
  await getButton(base.page, /^Head office – Nakuru.*Next: Naivasha.*On the road/i).click();
  await getButton(base.page, 'Check in at Naivasha').click();
  await getButton(base.page.getByRole('dialog'), 'Check in at Naivasha').click();
  await expectText(base.page, 'Mia Manager, for the travellers');
  await expectText(base.page, 'Next: Nakuru');

  await expect(base.page.getByText('Journey report not sent yet')).toBeHidden();
  await verifyIncident(context, GILGIL);
  await scenario.expectAlerts(
    ...[worker, ...teammates, manager].map((person) => [person, 'nearby_incident']),
  );
  await expectText(base.page, 'Roadblock');
  await phone.goOnline();
  await expectText(page, 'Roadblock');
  await phone.goOffline();

  const [{ alertAt }] = (await manager.sync()).list('journey');
  await scenario.advance(Date.parse(alertAt) - scenario.clock.getTime());
  await scenario.expectAlerts([manager, 'journey_overdue']);
  await expectText(page, 'Your journey is overdue');
  await sendEvent(SHARED_IMEI, 'position', { point: GILGIL });
  await getButton(base.page, /^Journey overdue: Head office – Nakuru/)
    .first()
    .click();
  for (const text of ['-0.49890, 36.31760', 'Val Driver', 'Dr Visitor', 'KDA 123X'])
    await expectText(base.page, text);
});

test('a journey reversed offline in two taps says that nobody is watching until it is sent, and is checked in from the Safety tab', async () => {
  const { scenario, worker } = await startTextsScenario();
  const { path } = await planJourney(scenario, worker, [worker]);
  await worker.patch(path, { action: 'finish' });
  const phone = await openTab(scenario, worker, 'Safety');
  await getButton(phone.page, /^Journeys/).click();
  await expectText(phone.page, 'Clinic run');
  await phone.goOffline();

  await getButton(phone.page, 'Reverse: Clinic run').click();
  await getButton(phone.page, 'Depart now').click();
  await expectText(phone.page, 'Journey not sent: nobody is watching yet');
  await expectText(phone.page, 'Nakuru – Nairobi');
  await phone.goOnline();
  await expectText(phone.page, 'The server is watching this journey');
  expect((await phone.getState()).backgroundTracking).toMatchObject({ mode: 'standard' });

  await phone.relaunch();
  await phone.page.getByRole('tab', { name: 'Safety' }).click();
  await scenario.advance(60 * MINUTE_MS);
  await getButton(phone.page, 'Check in at Naivasha').click();
  await expectText(phone.page, 'Next: Nairobi');
});

test("nearing a waypoint only prompts, and the check-in goes as a text with a fellow traveller's PIN", async () => {
  const { scenario, org, team, admin, worker, sendText } = await startTextsScenario();
  await admin.patch('/org', { emergencyNumber: '4444' });
  const teammate = await org.addUser('Tom Teammate', 'worker', { teamIds: [team.id] });
  await setPins(teammate);
  const { path, journey } = await planJourney(scenario, worker, [worker, teammate]);
  await worker.patch(path, { action: 'depart' });
  await scenario.expectAlerts([teammate, 'journey_started']);
  const phone = await openTab(scenario, worker, 'Safety', { position: NAIROBI });
  const { page } = phone;
  await expectText(page, 'The server is watching this journey');

  await scenario.advance(50 * MINUTE_MS + SECOND_MS);
  await phone.moveTo(NAIVASHA);
  await getButton(page, /^You are near Naivasha/).click();
  expect((await readJourney(worker, journey)).log).toHaveLength(1);

  await phone.goOffline();
  await getButton(page, 'Check in at Naivasha').click();
  await getButton(page.getByRole('dialog'), 'Tom Teammate').click();
  await typePin(page, SAFE_PIN);
  await expectText(page, 'Your team will still be alerted at');
  await getButton(page, 'Send SMS').click();
  const [{ text }] = (await phone.getState()).openedApps;
  expect(await sendText(WORKER_NUMBER, text)).toContain('Next: Nakuru');
  await scenario.advance(20 * MINUTE_MS);
  await scenario.expectAlerts();
});
