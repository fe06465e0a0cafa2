import { useIsFocused } from '@react-navigation/native';
import type { LocalValue } from '@safety/client/local-values';
import { isEmergencyReason } from '@safety/client/presence/tracking-plan';
import { useUser } from '@safety/client/react/record-hooks';
import { useLocalValue } from '@safety/client/react/session-hooks';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useEffect, type ReactNode } from 'react';
import type { TrackingProblem } from '../presence/status-report';
import { useTrackingProblem } from '../presence/use-tracking-problem';
import { useDevice, useIsForeground } from '../shell/hooks';
import { Notice } from '../shell/notices';
import { usePermission, useRequestPermission } from '../shell/permissions';
import { useTranslate } from '../ui/locale';
import { useTrackingReason, useWatchingGeofences } from './hooks';
import { messages, trackingProblemMessages } from './messages';

const HAS_ASKED_FOR_PERMISSION: LocalValue<boolean> = {
  key: 'hasAskedForBackgroundLocation',
  defaultValue: false,
};

/** Shown while a geofence watches the user and the phone cannot get its position in the background. */
export function GeofenceOffNotice(): ReactNode {
  const { offDuty } = useUser();
  const [geofence] = useWatchingGeofences();
  const problem = useTrackingProblem();
  return geofence && problem && !offDuty ? (
    <ProblemNotice geofenceName={geofence.name} problem={problem} />
  ) : null;
}

function ProblemNotice({
  geofenceName,
  problem,
}: {
  geofenceName: string;
  problem: TrackingProblem;
}): ReactNode {
  const t = useTranslate();
  const device = useDevice();
  const requestPermission = useRequestPermission();
  const reason = t(messages.permissionReason, { name: geofenceName });
  useAutomaticPermissionRequest(reason);

  const openSettings = (): void => void device.permissions.openSettings().catch(device.reportError);
  const pressHandlers: Partial<Record<TrackingProblem, () => void>> = {
    permissionMissing: () => void requestPermission('backgroundLocation', reason),
    trackingRefused: openSettings,
    locationApproximate: openSettings,
  };
  return (
    <Notice
      tone="caution"
      icon={MapPinOff}
      title={t(messages.geofenceOff)}
      message={t(trackingProblemMessages[problem])}
      onPress={pressHandlers[problem]}
    />
  );
}

/** Asks once, and never over a form, an emergency or the request for notifications. */
function useAutomaticPermissionRequest(reason: string): void {
  const requestPermission = useRequestPermission();
  const [hasAsked, setHasAsked] = useLocalValue(HAS_ASKED_FOR_PERMISSION);
  const shouldAsk = [
    !hasAsked,
    useIsFocused(),
    useIsForeground(),
    !isEmergencyReason(useTrackingReason()),
    usePermission('notifications') !== 'undetermined',
    usePermission('backgroundLocation') === 'undetermined',
  ].every(Boolean);
  useEffect(() => {
    if (!shouldAsk) return;
    setHasAsked(true);
    void requestPermission('backgroundLocation', reason);
  }, [shouldAsk, setHasAsked, requestPermission, reason]);
}
