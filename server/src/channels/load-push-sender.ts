import { pathToFileURL } from 'node:url';
import { StartupError } from '../startup-error';
import type { PushSender } from './push';

/** Loads the operator's module, or returns null if `modulePath` is not set. */
export async function loadPushSender(modulePath: string | undefined): Promise<PushSender | null> {
  if (!modulePath) return null;
  const senderModule = (await import(pathToFileURL(modulePath).href).catch((error: unknown) => {
    throw new StartupError(
      `PUSH_SENDER cannot be loaded (${String(error).split('\n', 1).join()}). Fix the module or its path.`,
    );
  })) as { default?: Partial<PushSender> };
  if (typeof senderModule.default?.send !== 'function') {
    throw new StartupError(
      'PUSH_SENDER must name a module whose default export has send(pushId, payload, hints).',
    );
  }
  return senderModule.default as PushSender;
}
