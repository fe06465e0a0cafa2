import { openAuthSessionAsync } from 'expo-web-browser';
import type { SignInBrowser } from './device';

export const signInBrowser: SignInBrowser = {
  async open(url, returnUrl) {
    const result = await openAuthSessionAsync(url, returnUrl).catch(() => null);
    if (!result) return 'unavailable';
    return result.type === 'success' ? { returnUrl: result.url } : 'cancelled';
  },
};
