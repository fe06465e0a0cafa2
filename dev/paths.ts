import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
export const PHONE_DIRECTORY = join(ROOT_DIRECTORY, 'phone');
export const BROWSER_PHONE_DIRECTORY = join(ROOT_DIRECTORY, 'dev/phone');
