import { IS_TRACKING_REFUSED } from '@safety/client/presence/background-tracker';
import { useLocalValue } from '../app/hooks';
import { useDeviceStatus } from '../app/permissions';
import { findTrackingProblem, type TrackingProblem } from './status-report';

export function useTrackingProblem(): TrackingProblem | null {
  const deviceStatus = useDeviceStatus();
  const [isTrackingRefused] = useLocalValue(IS_TRACKING_REFUSED);
  return deviceStatus && findTrackingProblem(deviceStatus, isTrackingRefused);
}
