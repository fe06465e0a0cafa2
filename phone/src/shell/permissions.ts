import type { Message } from '@safety/core/i18n';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { PermissionName, PermissionStatus } from '../device/device';
import { requestConfirmation } from '../ui/confirmation';
import { useTranslate } from '../ui/locale';
import { commonMessages } from '../ui/messages';
import type { DeviceStatus } from './device-status';
import { useRuntime } from './hooks';
import { messages } from './messages';
import type { Runtime } from './runtime';

export const PERMISSION_REQUEST_TITLES: Record<PermissionName, Message> = {
  location: messages.allowLocation,
  backgroundLocation: messages.allowBackgroundLocation,
  notifications: messages.allowNotifications,
  camera: messages.allowCamera,
  photoLibrary: messages.allowPhotoLibrary,
};

/** Null until it has first been read, shortly after launch. */
export function useDeviceStatus(): DeviceStatus | null {
  return useStore(useRuntime().deviceStatus);
}

export function usePermission(name: PermissionName): PermissionStatus | undefined {
  return useStore(useRuntime().deviceStatus, (status) => status?.permissions[name]);
}

export type RequestPermission = (name: PermissionName, reason: string) => Promise<boolean>;

/**
 * Returns a function that resolves to whether the permission is granted. If it is not yet, the user
 * reads `reason` and continues to the system's prompt or, after a denial, to the system's settings.
 */
export function useRequestPermission(): RequestPermission {
  const runtime = useRuntime();
  const t = useTranslate();
  return useCallback(
    async (name, reason) => {
      await runtime.refreshDeviceStatus();
      const status = runtime.deviceStatus.getState()?.permissions[name];
      if (status === 'granted') return true;
      const isConfirmed = await requestConfirmation({
        title: t(PERMISSION_REQUEST_TITLES[name]),
        message: reason,
        confirmLabel: t(status === 'denied' ? commonMessages.enableInSettings : messages.continue),
        cancelLabel: t(messages.notNow),
      });
      if (!isConfirmed) return false;
      try {
        if (status !== 'denied') return await showSystemPrompt(runtime, name);
        await runtime.device.permissions.openSettings();
      } catch (error) {
        runtime.device.reportError(error);
      }
      return false;
    },
    [runtime, t],
  );
}

async function showSystemPrompt(runtime: Runtime, name: PermissionName): Promise<boolean> {
  // Both systems grant background location only on top of foreground location.
  if (name === 'backgroundLocation' && !(await showSystemPrompt(runtime, 'location'))) return false;
  return (await runtime.requestPermission(name)) === 'granted';
}
