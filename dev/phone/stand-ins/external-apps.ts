import type { ExternalApps } from '@safety/phone/device/device';
import type { Handset } from '../handset';
import type { OpenedApp } from '../handset-state';

export function openApp(handset: Handset, openedApp: OpenedApp): Promise<boolean> {
  const isAvailable = handset.state.hasTelephony || !('phoneNumber' in openedApp);
  if (isAvailable) handset.update({ openedApps: [...handset.state.openedApps, openedApp] });
  return Promise.resolve(isAvailable);
}

export function createExternalApps(handset: Handset): ExternalApps {
  return {
    composeSms: (phoneNumber, text) => openApp(handset, { app: 'sms', phoneNumber, text }),
    startCall: (phoneNumber) => openApp(handset, { app: 'call', phoneNumber }),
    openDirections: ({ lat, lng }) => openApp(handset, { app: 'directions', destination: { lat, lng } }),
    openUrl: (url) => openApp(handset, { app: 'browser', url }),
  };
}
