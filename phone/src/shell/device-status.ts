import { ALARM_SETTINGS, type AlarmSetting } from '@safety/core/phone-checks/problems';
import type { Device, PermissionName, PermissionStatus } from '../device/device';

/** System settings that the user can change while the app is in the background. */
export interface DeviceStatus {
  permissions: Record<PermissionName, PermissionStatus>;
  isLocationEnabled: boolean;
  isLocationPrecise: boolean;
  isEmergencyChannelMuted: boolean;
  /** True for each that lets alarms through. Those that the platform lacks are left out. */
  alarmSettings: Partial<Record<AlarmSetting, boolean>>;
}

const BLOCKING_ALARM_SETTINGS = Object.fromEntries(ALARM_SETTINGS.map((name) => [name, false]));

/** A setting that cannot be read counts as unavailable, so that the app claims no protection that it may lack. */
export async function readDeviceStatus(device: Device): Promise<DeviceStatus> {
  const readOrDefault = <Value>(reading: Promise<Value>, defaultValue: Value): Promise<Value> =>
    reading.catch((error: unknown) => {
      device.reportError(error);
      return defaultValue;
    });
  const readPermission = (name: PermissionName): Promise<PermissionStatus> =>
    readOrDefault(device.permissions.getStatus(name), 'undetermined');

  const [
    location,
    backgroundLocation,
    notifications,
    camera,
    photoLibrary,
    isLocationEnabled,
    isLocationPrecise,
    isEmergencyChannelMuted,
    alarmSettings,
  ] = await Promise.all([
    readPermission('location'),
    readPermission('backgroundLocation'),
    readPermission('notifications'),
    readPermission('camera'),
    readPermission('photoLibrary'),
    readOrDefault(device.location.isEnabled(), false),
    readOrDefault(device.location.isPrecise(), false),
    readOrDefault(device.notifications.isEmergencyChannelMuted(), true),
    readOrDefault(device.alarmSettings.getStatuses(), BLOCKING_ALARM_SETTINGS),
  ]);
  return {
    permissions: { location, backgroundLocation, notifications, camera, photoLibrary },
    isLocationEnabled,
    isLocationPrecise,
    isEmergencyChannelMuted,
    alarmSettings,
  };
}

export function canLocate(status: DeviceStatus | null): boolean {
  return status?.permissions.location === 'granted' && status.isLocationEnabled;
}
