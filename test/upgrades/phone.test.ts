import { openDraft } from '@safety/client/incidents/drafts';
import { createEmptyValues } from '@safety/client/incidents/report-values';
import { STORE_FORMAT } from '@safety/phone/storage/watermelon-store';
import { expect, test } from 'vitest';
import { launchUpgradedPhone, manifest, startUpgradedScenario } from './release-1';

test('offline, the phone is still signed in and shows every record that it had', async () => {
  const { scenario, manager } = await startUpgradedScenario();

  const phone = await launchUpgradedPhone(scenario);

  expect(phone.session.getUser().id).toBe(manager.id);
  await expect
    .poll(() => manifest.syncedKeys.manager.filter((key) => !phone.view.get(...key.split('/'))))
    .toEqual([]);
  expect(phone.reportedErrors).toEqual([]);
});

test('the draft is still there', async () => {
  const { scenario } = await startUpgradedScenario();

  const phone = await launchUpgradedPhone(scenario);

  expect(openDraft(phone.session).values).toEqual({
    ...createEmptyValues(manifest.recordedAt),
    title: 'Half-written report',
  });
});

test('the queued write of each lane goes out', async () => {
  const { scenario, manager, responder, admin } = await startUpgradedScenario();
  const phone = await launchUpgradedPhone(scenario);

  await phone.goOnline();
  await phone.waitUntilSynced();

  const { sosId, timerId, reportId } = manifest.queued;
  const replica = await manager.sync();
  expect(phone.listEntries('refused')).toEqual([]);
  expect(replica.get('sos', sosId)).toMatchObject({ state: 'active' });
  expect(replica.get('safetyTimer', timerId)).toMatchObject({ state: 'checked_in', extensions: 1 });
  expect(replica.get('incident', reportId).photoUrls).toHaveLength(1);
  // With an SOS of her own, the manager no longer holds up the duress emergency's ladder.
  await scenario.expectAlerts([responder, 'sos'], [admin, 'duress']);
});

test('every version of the store’s schema has a migration', () => {
  expect(STORE_FORMAT.migrations).toMatchObject({ minVersion: 1, maxVersion: STORE_FORMAT.schema.version });
});
