import NetInfo from '@react-native-community/netinfo';
import { isEqual } from 'es-toolkit';
import type { Unsubscribe } from './device';

// By default NetInfo probes a Google address. The client finds out for itself whether the server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

/**
 * Each call makes the client abandon its requests in flight, so NetInfo's initial event
 * and its reports of signal strength are left out.
 */
export function subscribeToNetwork(listener: () => void): Unsubscribe {
  let previousLink: object | undefined;
  return NetInfo.addEventListener(({ type, isConnected, isInternetReachable }) => {
    // On Android, `isInternetReachable` turns true when the user gets past a Wi-Fi login page.
    const link = { type, isConnected: isConnected !== false, isValidated: isInternetReachable === true };
    if (previousLink && !isEqual(link, previousLink)) listener();
    previousLink = link;
  });
}

export async function isConnectionMetered(): Promise<boolean> {
  const { details } = await NetInfo.fetch();
  return details?.isConnectionExpensive ?? true;
}
