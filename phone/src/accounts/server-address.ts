import type { Store } from '@safety/client/ports';
import type { Message } from '@safety/core/i18n';
import { messages } from './messages';

export const MAX_SERVER_ADDRESS_LENGTH = 300;
const COLLECTION = 'lastServerUrl';

/** Accepts an address as people type or paste it: without a scheme, or copied from the console's page. */
export function parseServerAddress(
  text: string,
  requiresHttps: boolean,
): { serverUrl: string } | { error: Message } {
  const address = text.trim();
  let url: URL;
  try {
    url = new URL(address.includes('://') ? address : `https://${address}`);
  } catch {
    return { error: messages.serverAddressInvalid };
  }
  // A username means that an email address was entered, whose domain must not receive the password.
  if (!['https:', 'http:'].includes(url.protocol) || url.username !== '' || /\s/.test(address))
    return { error: messages.serverAddressInvalid };
  if (requiresHttps && url.protocol !== 'https:') return { error: messages.serverAddressInsecure };
  return { serverUrl: url.origin + url.pathname.replace(/\/console(\/.*)?$|\/+$/, '') };
}

export async function readLastServerUrl(store: Store): Promise<string | undefined> {
  const [serverUrl] = (await store.readCollection(COLLECTION)) as string[];
  return serverUrl;
}

export function writeLastServerUrl(store: Store, serverUrl: string): Promise<void> {
  return store.write([{ collection: COLLECTION, key: COLLECTION, value: serverUrl }]);
}
