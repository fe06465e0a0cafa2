import { IS_TRACKING_REFUSED } from '@safety/client/presence/background-tracker';
import type { StatusReport } from '@safety/core/presence/endpoints';
import { readDeviceStatus, type DeviceStatus } from '../shell/device-status';
import type { FeatureContext } from '../shell/feature';

export type TrackingProblem =
  'locationDisabled' | 'permissionMissing' | 'trackingRefused' | 'locationApproximate';

/** Why the phone cannot get a precise position in the background, or null if it can. */
export function findTrackingProblem(
  { isLocationEnabled, isLocationPrecise, permissions }: DeviceStatus,
  isTrackingRefused: boolean,
): TrackingProblem | null {
  if (!isLocationEnabled) return 'locationDisabled';
  if (permissions.backgroundLocation !== 'granted') return 'permissionMissing';
  if (isTrackingRefused) return 'trackingRefused';
  return isLocationPrecise ? null : 'locationApproximate';
}

export async function readStatusReport({
  session,
  device,
  deviceStatus,
}: FeatureContext): Promise<StatusReport> {
  const status = deviceStatus.getState() ?? (await readDeviceStatus(device));
  const batteryLevel = await device.getBatteryLevel().catch(() => null);
  return {
    batteryLevel: batteryLevel ?? undefined,
    hasBackgroundLocation: !findTrackingProblem(status, session.localValues.get(IS_TRACKING_REFUSED)),
    // A push that makes no sound wakes nobody, so it must not count toward cover.
    hasNotifications: status.permissions.notifications === 'granted' && !status.isEmergencyChannelMuted,
  };
}
