import type { SessionGrant } from '@safety/core/accounts/endpoints';
import { orgSchema, userSchema } from '@safety/core/accounts/records';
import type { Vault } from './ports';

/** What a relaunch needs in order to resume a session offline. */
export interface Credentials extends SessionGrant {
  serverUrl: string;
  /** The server's clock minus the device's, as last measured. */
  clockOffsetMs: number;
  /** When `token` was issued, on the server's clock. */
  issueTime: number;
}

export async function readCredentials(vault: Vault): Promise<Credentials | null> {
  const text = await vault.read();
  if (text === null) return null;
  const { user, org, ...credentials } = JSON.parse(text) as Credentials;
  // An earlier version stored these without the fields that were added since.
  return {
    ...credentials,
    user: userSchema.safeParse(user).data ?? user,
    org: orgSchema.safeParse(org).data ?? org,
  };
}

export function writeCredentials(vault: Vault, credentials: Credentials | null): Promise<void> {
  return vault.write(credentials && JSON.stringify(credentials));
}
