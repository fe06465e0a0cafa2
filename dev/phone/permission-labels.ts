import type { PermissionName } from '@safety/phone/device/device';

export const PERMISSION_LABELS: Record<PermissionName, string> = {
  location: 'Location',
  backgroundLocation: 'Background location',
  notifications: 'Notifications',
  camera: 'Camera',
  photoLibrary: 'Photos',
};

export const PERMISSION_NAMES = Object.keys(PERMISSION_LABELS) as PermissionName[];
