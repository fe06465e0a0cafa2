import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import sharp from 'sharp';
import { glob } from 'tinyglobby';

export const GOMA = { lat: -1.6585, lng: 29.2205 };
export const KAMPALA = { lat: 0.3476, lng: 32.5825 };
export const INDIAN_OCEAN = { lat: -15, lng: 80 };

export function submitReport({ org, worker }, fields = {}, reporter = worker) {
  return reporter.put(`/incidents/${randomUUID()}`, org.buildReport(fields));
}

export async function addVerifiedIncident(context, fields = {}) {
  const { id } = await submitReport(context, fields);
  return context.manager.patch(`/incidents/${id}`, { status: 'verified' });
}

export function createImage(width = 64, height = 48, background = 'steelblue') {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function createJpeg(background = undefined) {
  return createImage(64, 48, background).jpeg().toBuffer();
}

export function uploadPhoto(actor, incidentId, bytes, photoId = randomUUID()) {
  return actor.request('PUT', `/incidents/${incidentId}/photos/${photoId}`, bytes, {
    'content-type': 'image/jpeg',
  });
}

export function listServerPhotoFiles(scenario) {
  return glob('**', { cwd: join(scenario.dataDirectory, 'photos') });
}
