import { compact, difference, intersection } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import type { LocalValue } from '../local-values';
import type { Session } from '../session';
import { REPORT_DRAFTS, type DraftPhoto } from './drafts';

/** The app's own durable storage. A file's URI must not change between launches. */
export interface Files {
  /** Copies a temporary file into `directory` and returns the copy's URI. */
  persist(temporaryUri: string, directory: string): Promise<string>;
  list(directory: string): Promise<string[]>;
  remove(uri: string): Promise<void>;
  /** Removes every directory whose name starts with `prefix`. */
  removeDirectories(prefix: string): Promise<void>;
}

const URIS_UNUSED_AT_LAST_LAUNCH: LocalValue<string[]> = {
  key: 'incidents.unusedPhotoUris',
  defaultValue: [],
};

const PHOTO_DIRECTORY_PREFIX = 'photos-';

const getPhotoDirectory = (session: Session): string => PHOTO_DIRECTORY_PREFIX + session.getUser().id;

/** Of everyone who has used this phone. */
export const removeAllPhotos = (files: Files): Promise<void> =>
  files.removeDirectories(PHOTO_DIRECTORY_PREFIX);

/** Copies a picked photo out of the temporary directory, which the system may clear at any time. */
export async function persistPhoto(
  session: Session,
  files: Files,
  temporaryUri: string,
): Promise<DraftPhoto> {
  return { id: createUuid(), uri: await files.persist(temporaryUri, getPhotoDirectory(session)) };
}

function listUsedUris({ localValues, outbox }: Session): string[] {
  return [
    ...localValues.get(REPORT_DRAFTS).flatMap(({ photos }) => photos.map(({ uri }) => uri)),
    ...compact(outbox.state.getState().entries.map(({ fileUri }) => fileUri)),
  ];
}

/**
 * Removes files that a kill left behind. A file must be unused at two launches in a row,
 * because every file looks unused at a launch on which the store failed to load.
 */
async function removeOrphanFiles(session: Session, files: Files): Promise<void> {
  const unusedUris = difference(await files.list(getPhotoDirectory(session)), listUsedUris(session));
  const orphanUris = intersection(unusedUris, session.localValues.get(URIS_UNUSED_AT_LAST_LAUNCH));
  await session.localValues.set(URIS_UNUSED_AT_LAST_LAUNCH, unusedUris);
  for (const uri of orphanUris) await files.remove(uri);
}

/** Removes each photo file once no draft or outbox entry refers to it, until unsubscribed. */
export function watchPhotoFiles(session: Session, files: Files): () => void {
  const { outbox, localValues, ports } = session;
  let usedUris = listUsedUris(session);

  function removeReleasedFiles(): void {
    const previousUris = usedUris;
    usedUris = listUsedUris(session);
    for (const uri of new Set(difference(previousUris, usedUris))) files.remove(uri).catch(ports.reportError);
  }

  removeOrphanFiles(session, files).catch(ports.reportError);
  const subscriptions = [
    outbox.state.subscribe(removeReleasedFiles),
    localValues.subscribe(removeReleasedFiles),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
