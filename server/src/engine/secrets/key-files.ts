import { createSecretKey, hkdfSync, randomBytes, type KeyObject } from 'node:crypto';
import { mkdir, open, readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { hasErrorCode } from '../../error-code';
import { StartupError } from '../../startup-error';

const KEY_FILE_EXTENSION = '.key';

export interface DerivedKey {
  /** Safe to store in the database. */
  id: string;
  key: KeyObject;
}

/** `keyText` is the content of a key file, or the value of `SECRETS_KEY`. */
export function deriveKey(keyText: string): DerivedKey {
  const deriveBytes = (info: string, length: number): Buffer =>
    Buffer.from(hkdfSync('sha256', keyText.trim(), '', info, length));
  return { id: deriveBytes('key id', 8).toString('hex'), key: createSecretKey(deriveBytes('secrets', 32)) };
}

export function getKeyDirectory(dataDirectory: string): string {
  return join(dataDirectory, 'keys');
}

/** A file that cannot be read is passed to `onError` and skipped, because alarms must go on without it. */
export async function readKeyFiles(
  directory: string,
  onError: (error: unknown) => void,
): Promise<DerivedKey[]> {
  const fileNames = await readdir(directory).catch((error: unknown) => {
    if (!hasErrorCode(error, 'ENOENT')) onError(error);
    return [];
  });
  const keyTexts = await Promise.all(
    fileNames
      .filter((fileName) => fileName.endsWith(KEY_FILE_EXTENSION))
      .map((fileName) => readFile(join(directory, fileName), 'utf8').catch(onError)),
  );
  return keyTexts.flatMap((keyText) => (keyText ? [deriveKey(keyText)] : []));
}

/** Resolves once the key is on disk, so that no crash can leave a database whose key was never stored. */
export async function createKeyFile(directory: string): Promise<DerivedKey> {
  const keyText = `${randomBytes(32).toString('base64')}\n`;
  const derivedKey = deriveKey(keyText);
  try {
    await mkdir(directory, { recursive: true, mode: 0o700 });
    const file = await open(join(directory, derivedKey.id + KEY_FILE_EXTENSION), 'wx', 0o600);
    await file.writeFile(keyText);
    await file.sync().finally(() => file.close());
    const directoryHandle = await open(directory);
    await directoryHandle.sync().finally(() => directoryHandle.close());
  } catch (error) {
    throw new StartupError(
      `Cannot store the secrets key in ${directory} (${String(error)}). Make DATA_DIR writable, or set SECRETS_KEY.`,
    );
  }
  return derivedKey;
}
