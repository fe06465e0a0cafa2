import type { Files } from '@safety/client/incidents/photo-storage';
import type { HttpRequest, HttpResponse } from '@safety/client/ports';
import { Directory, File, Paths } from 'expo-file-system';
import { v4 as createUuid } from 'uuid';
import { createMissingFileProblem } from './missing-file';

/** iOS moves the app's container on every update, so stored URIs are relative to the document directory. */
const DOCUMENT_SCHEME = 'document:';

const formatDocumentUri = (directory: string, name: string): string =>
  `${DOCUMENT_SCHEME}${directory}/${name}`;

/** Turns a URI from `files` into one that the platform can open. Any other URI is returned as it is. */
export function resolveUri(uri: string): string {
  return uri.startsWith(DOCUMENT_SCHEME)
    ? Paths.join(Paths.document, uri.slice(DOCUMENT_SCHEME.length))
    : uri;
}

export const files: Files = {
  async persist(temporaryUri, directory) {
    const source = new File(temporaryUri);
    const uri = formatDocumentUri(directory, createUuid() + source.extension);
    new Directory(Paths.document, directory).create({ intermediates: true, idempotent: true });
    await source.move(new File(resolveUri(uri)));
    return uri;
  },
  // The calls below are synchronous. The executor turns their exceptions into rejections.
  list: (directory) =>
    new Promise((resolve) => {
      const parent = new Directory(Paths.document, directory);
      resolve(parent.exists ? parent.list().map(({ name }) => formatDocumentUri(directory, name)) : []);
    }),
  remove: (uri) =>
    new Promise((resolve) => {
      const file = new File(resolveUri(uri));
      if (file.exists) file.delete();
      resolve();
    }),
  removeDirectories: (prefix) =>
    new Promise((resolve) => {
      for (const entry of Paths.document.list()) if (entry.name.startsWith(prefix)) entry.delete();
      resolve();
    }),
};

export async function uploadFile(request: HttpRequest, fileUri: string): Promise<HttpResponse> {
  const file = new File(resolveUri(fileUri));
  if (!file.exists) throw createMissingFileProblem();
  const { status, body, headers } = await file.upload(request.url, {
    httpMethod: request.method as 'PUT' | 'POST',
    headers: request.headers,
    signal: request.signal,
    // The outbox does the retrying. A background session would go on retrying behind its back.
    sessionType: 'foreground',
    onProgress: ({ bytesSent, totalBytes }) => request.onUploadProgress?.(bytesSent / totalBytes),
  });
  const responseHeaders = new Headers(headers);
  return { status, body, getHeader: (name) => responseHeaders.get(name) };
}
