import * as Sms from 'expo-sms';
import { toDialString } from '@safety/core/dial-string';
import { Linking, Platform } from 'react-native';
import type { ExternalApps } from './device';

/** `openURL` rejects if no app handles the URL. Unlike `canOpenURL`, it needs no schemes declared in the build. */
function openUrl(url: string): Promise<boolean> {
  return Linking.openURL(url).then(
    () => true,
    () => false,
  );
}

export const externalApps: ExternalApps = {
  async composeSms(phoneNumber, text) {
    if (!(await Sms.isAvailableAsync())) return false;
    return Sms.sendSMSAsync(toDialString(phoneNumber), text).then(
      () => true,
      () => false,
    );
  },
  startCall: (phoneNumber) => openUrl(`tel:${toDialString(phoneNumber)}`),
  openDirections({ lat, lng }) {
    const coordinates = `${lat.toFixed(6)},${lng.toFixed(6)}`;
    return openUrl(
      Platform.OS === 'ios' ? `maps://?daddr=${coordinates}` : `geo:${coordinates}?q=${coordinates}`,
    );
  },
  openUrl,
};
