import type { Vault } from '@safety/client/ports';
import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';

const KEY = 'session';
/** With the default, a location task cannot read the session while an iPhone is locked. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS keychain outlives an uninstall and this file does not, so a fresh install starts signed out. */
const installMarker = new File(Paths.document, 'install-marker');

export const vault: Vault = {
  async read() {
    const value = await SecureStore.getItemAsync(KEY, OPTIONS);
    return installMarker.exists ? value : null;
  },
  async write(value) {
    if (value === null) return SecureStore.deleteItemAsync(KEY, OPTIONS);
    await SecureStore.setItemAsync(KEY, value, OPTIONS);
    if (!installMarker.exists) installMarker.create();
  },
};
