import { IS_TRACKING_REFUSED } from '@safety/client/presence/background-tracker';
import { useLocalValue } from '@safety/client/react/session-hooks';
import { useDeviceStatus } from '../shell/permissions';
import { findTrackingProblem, type TrackingProblem } from './status-report';

export function useTrackingProblem(): TrackingProblem | null {
  const deviceStatus = useDeviceStatus();
  const [isTrackingRefused] = useLocalValue(IS_TRACKING_REFUSED);
  return deviceStatus && findTrackingProblem(deviceStatus, isTrackingRefused);
}
