import { MAX_PHOTO_BYTES } from '@safety/core/incidents/photos';
import { HOUR_MS } from '@safety/core/time';
import { PhotoFiles } from '@safety/server/incidents/photos/photo-files';
import { processPhoto } from '@safety/server/incidents/photos/process-photo';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { startStandardScenario } from '../support/scenario';
import { createImage, createJpeg, listServerPhotoFiles, submitReport, uploadPhoto } from './fixtures';

const HEIC_HEADER = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');
const JPEG_FRAME_MARKER = Buffer.from([0xff, 0xc0]);

async function startWithReport() {
  const context = await startStandardScenario();
  return { ...context, id: (await submitReport(context)).id };
}

async function createJpegWithDeclaredSide(sidePx) {
  const jpeg = await createJpeg();
  const frameOffset = jpeg.indexOf(JPEG_FRAME_MARKER);
  jpeg.writeUInt16BE(sidePx, frameOffset + 5);
  jpeg.writeUInt16BE(sidePx, frameOffset + 7);
  return jpeg;
}

test('a photo is served upright, at 1600 px and as a thumbnail', async () => {
  const { worker, id } = await startWithReport();
  const sidewaysJpeg = await createImage(2000, 1000).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const [url] = (await uploadPhoto(worker, id, sidewaysJpeg)).body.photoUrls;
  expect(await sharp(await worker.get(url)).metadata()).toMatchObject({ width: 800, height: 1600 });
  expect(await sharp(await worker.get(`${url}?size=thumbnail`)).metadata()).toMatchObject({
    width: 160,
    height: 320,
  });
});

test('processing strips all metadata', async () => {
  const upload = await createImage()
    .withMetadata()
    .withExif({ IFD0: { Artist: 'Wes Worker' } })
    .jpeg()
    .toBuffer();
  const { exif, icc, xmp } = await sharp((await processPhoto(upload)).full).metadata();
  expect([exif, icc, xmp]).toEqual([undefined, undefined, undefined]);
});

test.for([
  ['HEIC', () => HEIC_HEADER, 415, 'HEIC files cannot be read'],
  [
    'SVG',
    () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    415,
    'not a photo',
  ],
  ['an empty file', () => Buffer.alloc(0), 415, 'not a photo'],
  ['a truncated JPEG', async () => (await createJpeg()).subarray(0, -12), 400, 'damaged or incomplete'],
  ['400 megapixels', () => createJpegWithDeclaredSide(20_000), 413, 'more than 50 megapixels'],
])('%s is refused with its cause', async ([, createUpload, status, cause]) => {
  await expect(processPhoto(await createUpload())).rejects.toMatchObject({
    status,
    message: expect.stringContaining(cause),
  });
});

test('a photo over 5 MB is refused', async () => {
  const { worker, id } = await startWithReport();
  expect((await uploadPhoto(worker, id, Buffer.alloc(MAX_PHOTO_BYTES + 1))).status).toBe(413);
});

test('a photo is served only to those who may see its incident', async () => {
  const { scenario, worker, manager, responder, id } = await startWithReport();
  const [url] = (await uploadPhoto(worker, id, await createJpeg())).body.photoUrls;
  const getResponderStatus = async () => (await responder.request('GET', url)).status;
  expect(await getResponderStatus()).toBe(404);
  await manager.patch(`/incidents/${id}`, { status: 'verified' });
  expect(await getResponderStatus()).toBe(200);
  expect((await scenario.request('GET', url)).status).toBe(401);
  await manager.patch(`/incidents/${id}`, { status: 'retracted' });
  expect(await getResponderStatus()).toBe(404);
});

test('only the reporter can add a photo, also after verification', async () => {
  const { worker, manager, id } = await startWithReport();
  await manager.patch(`/incidents/${id}`, { status: 'verified' });
  expect((await uploadPhoto(manager, id, await createJpeg())).status).toBe(403);
  expect((await uploadPhoto(worker, id, await createJpeg())).status).toBe(200);
});

test('a repeated upload keeps the first photo', async () => {
  const { worker, id } = await startWithReport();
  const photoId = randomUUID();
  const { photoUrls } = (await uploadPhoto(worker, id, await createJpeg('red'), photoId)).body;
  const firstBytes = await worker.get(photoUrls[0]);
  expect((await uploadPhoto(worker, id, await createJpeg('green'), photoId)).body.photoUrls).toEqual(
    photoUrls,
  );
  expect(await worker.get(photoUrls[0])).toEqual(firstBytes);
});

test('of eight simultaneous photos six are kept, and no other files remain', async () => {
  const { scenario, worker, id } = await startWithReport();
  const jpeg = await createJpeg();
  await Promise.all(range(8).map(() => uploadPhoto(worker, id, jpeg)));
  await scenario.advance(HOUR_MS);
  expect((await worker.get(`/incidents/${id}`)).photoUrls).toHaveLength(6);
  expect(await listServerPhotoFiles(scenario)).toHaveLength(12);
});

test('deleting a report deletes its files', async () => {
  const { scenario, worker, id } = await startWithReport();
  await uploadPhoto(worker, id, await createJpeg());
  expect(await listServerPhotoFiles(scenario)).toHaveLength(2);
  await worker.delete(`/incidents/${id}`);
  await expect.poll(() => listServerPhotoFiles(scenario)).toEqual([]);
});

test('a disk without room refuses a photo with storage_full', async () => {
  const { scenario, org, id } = await startWithReport();
  const files = new PhotoFiles(join(scenario.dataDirectory, 'photos'), Number.MAX_SAFE_INTEGER);
  const writing = files.write(
    { orgId: org.id, incidentId: id, url: randomUUID() },
    await processPhoto(await createJpeg()),
  );
  await expect(writing).rejects.toMatchObject({ code: 'storage_full', status: 507 });
  expect(await listServerPhotoFiles(scenario)).toEqual([]);
});
