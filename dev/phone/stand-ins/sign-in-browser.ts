import type { SignInBrowser } from '@safety/phone/device/device';
import { APP_LINK_PATH } from '../app-links';

const POLL_INTERVAL_MS = 100;

/** Null while the popup shows another page. */
function findAppLink(popup: Window): string | null {
  try {
    const { pathname, hash } = popup.location;
    return pathname === APP_LINK_PATH ? decodeURIComponent(hash.slice(1)) : null;
  } catch {
    // The provider's pages are on another origin.
    return null;
  }
}

/** A popup in place of the system's browser. The gateway turns its redirect to the app into a page. */
export const signInBrowser: SignInBrowser = {
  open(url, returnUrl) {
    const popup = window.open(url, '_blank', 'popup,width=420,height=720');
    if (!popup) return Promise.resolve('unavailable');
    return new Promise((resolve) => {
      const interval = setInterval(() => {
        const appLink = findAppLink(popup);
        const hasReturned = appLink?.startsWith(returnUrl);
        if (!hasReturned && !popup.closed) return;
        clearInterval(interval);
        popup.close();
        resolve(appLink && hasReturned ? { returnUrl: appLink } : 'cancelled');
      }, POLL_INTERVAL_MS);
    });
  },
};
