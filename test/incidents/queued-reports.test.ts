import { createEmptyDraft, REPORT_DRAFTS, saveDraft } from '@safety/client/incidents/drafts';
import { persistPhoto, watchPhotoFiles } from '@safety/client/incidents/photo-storage';
import { deleteReport, submitDraft, watchQueuedReports } from '@safety/client/incidents/queued-reports';
import { toReportInput } from '@safety/client/incidents/report-values';
import { incidentCommands } from '@safety/core/incidents/commands';
import { MAX_PHOTO_BYTES } from '@safety/core/incidents/photos';
import { incidentRefusals } from '@safety/core/incidents/refusals';
import { sosCommands } from '@safety/core/sos/commands';
import { MINUTE_MS, toTimestamp } from '@safety/core/time';
import { noop, range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { cp, mkdir, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { glob } from 'tinyglobby';
import { expect, test } from 'vitest';
import { startHeadlessPhone } from '../support/headless-phone';
import { START_TIME, startStandardScenario } from '../support/scenario';
import { createJpeg, listServerPhotoFiles } from './fixtures';

const isPhotoUpload = (request) => request.fileUri !== undefined;

async function hangUntilAborted({ signal }) {
  await once(signal, 'abort');
  throw signal.reason;
}

function createFiles(rootDirectory) {
  return {
    async persist(temporaryUri, directory) {
      const uri = join(rootDirectory, directory, basename(temporaryUri));
      await cp(temporaryUri, uri);
      return uri;
    },
    list: (directory = '') => glob('**', { cwd: join(rootDirectory, directory), absolute: true }),
    remove: (uri) => rm(uri, { force: true }),
  };
}

/** A worker's headless phone that also runs the app's report services. */
async function startReportingPhone() {
  const context = await startStandardScenario();
  const { scenario, org, worker } = context;
  const phone = await startHeadlessPhone(scenario, worker);
  const files = createFiles(join(scenario.dataDirectory, 'phone-documents'));
  const temporaryDirectory = join(scenario.dataDirectory, 'phone-temporary');
  await mkdir(temporaryDirectory);

  const startServices = () => [
    watchQueuedReports(phone.session, noop),
    watchPhotoFiles(phone.session, files),
  ];
  let subscriptions = startServices();

  async function relaunch() {
    for (const unsubscribe of subscriptions) unsubscribe();
    await phone.launch();
    subscriptions = startServices();
  }

  async function takePhoto(bytes) {
    const temporaryUri = join(temporaryDirectory, `${randomUUID()}.jpg`);
    await writeFile(temporaryUri, bytes);
    return persistPhoto(phone.session, files, temporaryUri);
  }

  async function writeDraft(photoContents, fields = {}) {
    const { lat, lng, ...report } = org.buildReport(fields);
    const emptyDraft = createEmptyDraft(randomUUID(), toTimestamp(START_TIME));
    const values = { ...emptyDraft.values, ...report, point: { lat, lng } };
    const draft = { ...emptyDraft, values, photos: await Promise.all(photoContents.map(takePhoto)) };
    await saveDraft(phone.session, draft);
    return draft;
  }

  const listDrafts = () => phone.session.localValues.get(REPORT_DRAFTS);
  const listServerIncidents = async () => (await worker.get('/incidents')).items;
  return {
    ...context,
    phone,
    files,
    temporaryDirectory,
    relaunch,
    takePhoto,
    writeDraft,
    listDrafts,
    listServerIncidents,
  };
}

const jpeg = await createJpeg();

test('an SOS overtakes 500 queued writes and 6 photos, and does not wait for the upload in flight', async () => {
  const { scenario, org, responder, phone, writeDraft } = await startReportingPhone();
  const draft = await writeDraft(Array(6).fill(jpeg));
  phone.interceptRequest = (request, forward) =>
    request.url.endsWith(draft.id) || request.url.includes('/sos/')
      ? forward(request)
      : hangUntilAborted(request);
  await submitDraft(phone.session, draft);
  await expect.poll(() => phone.requests.some(isPhotoUpload)).toBe(true);
  await Promise.all(
    range(500).map(() =>
      phone.enqueue(incidentCommands.reportIncident, { id: randomUUID() }, org.buildReport()),
    ),
  );

  await phone.enqueue(sosCommands.raiseSos, { id: randomUUID() }, {});
  await expect.poll(() => phone.listEntries('pending')).toHaveLength(506);
  await scenario.expectAlerts([responder, 'sos']);
});

test('four kills in mid-upload give one incident with each photo once', async () => {
  const { scenario, phone, relaunch, writeDraft, listServerIncidents } = await startReportingPhone();
  let interruptedCount = 0;
  phone.interceptRequest = async (request, forward) => {
    if (!isPhotoUpload(request) || interruptedCount === 4) return forward(request);
    const reachesServer = interruptedCount % 2 === 0;
    if (reachesServer) await forward(request);
    interruptedCount += 1;
    return hangUntilAborted(request);
  };
  await submitDraft(phone.session, await writeDraft([jpeg, jpeg, jpeg]));
  for (const killCount of [1, 2, 3, 4]) {
    await expect.poll(() => interruptedCount).toBe(killCount);
    await relaunch();
  }
  await phone.waitUntilSynced();
  expect((await listServerIncidents()).map(({ photoUrls }) => photoUrls.length)).toEqual([3]);
  expect(await listServerPhotoFiles(scenario)).toHaveLength(6);
});

test('photos queued offline arrive after the temporary directory is cleared and the app restarts', async () => {
  const { phone, temporaryDirectory, relaunch, writeDraft, listServerIncidents } =
    await startReportingPhone();
  phone.cutNetwork();
  await submitDraft(phone.session, await writeDraft([jpeg, jpeg]));
  await rm(temporaryDirectory, { recursive: true });
  await relaunch();
  await phone.goOnline();
  await phone.waitUntilSynced();
  expect((await listServerIncidents())[0].photoUrls).toHaveLength(2);
});

test('a photo refused with 413 is set aside with its file, and the others arrive', async () => {
  const { phone, files, writeDraft, listServerIncidents } = await startReportingPhone();
  const draft = await writeDraft([Buffer.alloc(MAX_PHOTO_BYTES + 1), jpeg]);
  await submitDraft(phone.session, draft);
  await phone.waitUntilSynced();
  expect(phone.listEntries('refused')).toMatchObject([{ problem: { status: 413 } }]);
  expect((await listServerIncidents())[0].photoUrls).toHaveLength(1);
  await expect.poll(() => files.list()).toEqual([draft.photos[0].uri]);
});

test('a refused report returns to drafts with its text and photos, beside another draft', async () => {
  const { phone, files, writeDraft, listDrafts } = await startReportingPhone();
  phone.cutNetwork();
  const refusedDraft = await writeDraft([jpeg, jpeg], { categoryId: randomUUID(), notes: 'Two vehicles' });
  await submitDraft(phone.session, refusedDraft);
  const otherDraft = await writeDraft([]);
  await phone.goOnline();
  await expect.poll(() => phone.session.outbox.state.getState().entries).toEqual([]);
  expect(listDrafts()).toEqual([
    { ...refusedDraft, refusal: expect.objectContaining({ userMessage: incidentRefusals.unknownCategory }) },
    otherDraft,
  ]);
  expect(await files.list()).toHaveLength(2);
});

test('a submission that a kill interrupted is finished at the next launch', async () => {
  const { phone, relaunch, writeDraft, listDrafts, listServerIncidents } = await startReportingPhone();
  phone.cutNetwork();
  const { id, values } = await writeDraft([jpeg]);
  await phone.enqueue(incidentCommands.reportIncident, { id }, toReportInput(values));
  await relaunch();
  await expect.poll(listDrafts).toEqual([]);
  await phone.goOnline();
  await phone.waitUntilSynced();
  expect(await listServerIncidents()).toMatchObject([{ id, photoUrls: [expect.any(String)] }]);
});

test('deleting an unsent report sends none of it and leaves nothing behind', async () => {
  const { phone, files, writeDraft, listServerIncidents } = await startReportingPhone();
  phone.cutNetwork();
  const draft = await writeDraft([jpeg], { severity: 5 });
  await submitDraft(phone.session, draft);
  await deleteReport(phone.session, draft.id);
  await phone.goOnline();
  await expect.poll(() => phone.session.outbox.state.getState().entries).toEqual([]);
  await expect.poll(() => files.list()).toEqual([]);
  expect(await listServerIncidents()).toEqual([]);
});

/** The server has the report but not its photo, and the phone is offline. */
async function startWithQueuedPhoto() {
  const context = await startReportingPhone();
  const { phone } = context;
  phone.interceptRequest = (request, forward) =>
    isPhotoUpload(request) ? Promise.reject(new Error('Link lost')) : forward(request);
  const draft = await context.writeDraft([jpeg]);
  await submitDraft(phone.session, draft);
  await expect.poll(() => phone.requests.some(isPhotoUpload)).toBe(true);
  phone.cutNetwork();
  phone.interceptRequest = (request, forward) => forward(request);
  return { ...context, id: draft.id };
}

test('a deletion that was queued before a manager verified the report is carried out', async () => {
  const { scenario, phone, manager, files, id, listServerIncidents } = await startWithQueuedPhoto();
  await deleteReport(phone.session, id);
  await scenario.advance(MINUTE_MS);
  await manager.patch(`/incidents/${id}`, { status: 'verified' });
  await phone.goOnline();
  await phone.waitUntilSynced();
  expect(await listServerIncidents()).toEqual([]);
  await expect.poll(() => files.list()).toEqual([]);
});

test('a deletion that comes too late is refused, and the queued photo is kept', async () => {
  const { scenario, phone, manager, id, listServerIncidents } = await startWithQueuedPhoto();
  await manager.patch(`/incidents/${id}`, { status: 'verified' });
  await scenario.advance(MINUTE_MS);
  await deleteReport(phone.session, id);
  await phone.goOnline();
  await phone.waitUntilSynced();
  expect(await listServerIncidents()).toMatchObject([{ photoUrls: [expect.any(String)] }]);
});

test('a file that nothing refers to is removed at a later launch', async () => {
  const { files, relaunch, takePhoto, writeDraft } = await startReportingPhone();
  await takePhoto(jpeg);
  const { photos } = await writeDraft([jpeg]);
  await expect.poll(() => relaunch().then(() => files.list())).toEqual([photos[0].uri]);
});
