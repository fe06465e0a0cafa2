import { noop } from 'es-toolkit';

/**
 * Holds a Web Lock until the returned function is called. Chrome and Edge freeze an idle background tab,
 * which would silence it, unless it holds one. The API needs HTTPS.
 */
export function preventTabFreezing(): () => void {
  let releaseLock = noop;
  const release = new Promise<void>((resolve) => (releaseLock = resolve));
  if (isSecureContext)
    navigator.locks.request('safety.console.alarm', { mode: 'shared' }, () => release).catch(reportError);
  return releaseLock;
}
