import { findEmergencyNumber } from '@safety/client/emergencies/alarm-status';
import { IS_TRACKING_REFUSED } from '@safety/client/presence/background-tracker';
import { ALARM_SETTINGS, type AlarmSetting } from '@safety/core/phone-checks/problems';
import { getPushDestination, registerPhone } from '../../accounts/registration';
import type { DeviceStatus } from '../../shell/device-status';
import type { FeatureContext, ReadinessCheck } from '../../shell/feature';
import type { RequestPermission } from '../../shell/permissions';
import { describeError } from '../../shell/requests';
import { trackingProblemMessages } from '../../privacy/messages';
import { commonMessages } from '../../ui/messages';
import { showToast } from '../../ui/toast';
import { messages } from './messages';

export function getConnectionCheck({ session, t }: FeatureContext): ReadinessCheck {
  const { connection, isExpired } = session.state.getState();
  const title = t(messages.connection);
  if (isExpired) return { title, status: t(messages.expired), problem: t(messages.expiredProblem) };
  const problem = connection === 'online' ? undefined : t(messages.connectionProblem);
  return { title, status: t(messages[connection]), problem };
}

export function getEmergencyNumberCheck({ session, t }: FeatureContext): ReadinessCheck {
  const title = t(messages.emergencyNumber);
  if (findEmergencyNumber(session.getUser(), session.view.list('team'), session.getOrg()))
    return { title, status: t(messages.configured) };
  return { title, status: t(messages.undetermined), problem: t(messages.emergencyNumberProblem) };
}

export function getDeviceChecks(
  context: FeatureContext,
  { permissions, isLocationEnabled, isLocationPrecise, isEmergencyChannelMuted, alarmSettings }: DeviceStatus,
  requestPermission: RequestPermission,
): ReadinessCheck[] {
  const { session, device, t } = context;
  const settingsAction = {
    label: t(commonMessages.enableInSettings),
    onPress: () => void device.permissions.openSettings().catch(device.reportError),
  };

  function getPermissionCheck(name: 'notifications' | 'location' | 'backgroundLocation'): ReadinessCheck {
    const status = permissions[name];
    const check = { title: t(messages[name]), status: t(messages[status]) };
    if (status === 'granted') return check;
    const problem = t(messages[`${name}Problem`]);
    const requestAction = { label: t(messages.allow), onPress: () => void requestPermission(name, problem) };
    return { ...check, problem, action: status === 'denied' ? settingsAction : requestAction };
  }

  function getSoundCheck(): ReadinessCheck {
    const title = t(messages.emergencySound);
    if (!isEmergencyChannelMuted) return { title, status: t(messages.on) };
    return {
      title,
      status: t(messages.off),
      problem: t(messages.emergencySoundProblem),
      action: settingsAction,
    };
  }

  function getAlarmSettingCheck(name: AlarmSetting): ReadinessCheck {
    const title = t(messages[name]);
    if (alarmSettings[name]) return { title, status: t(messages.granted) };
    return {
      title,
      status: t(messages.off),
      problem: t(messages[`${name}Problem`]),
      action: {
        label: t(commonMessages.enableInSettings),
        onPress: () => void device.alarmSettings.openSetting(name).catch(device.reportError),
      },
    };
  }

  function getLocationCheck(): ReadinessCheck {
    const title = t(messages.location);
    if (!isLocationEnabled)
      return { title, status: t(messages.off), problem: t(messages.locationDisabledProblem) };
    if (permissions.location !== 'granted' || isLocationPrecise) return getPermissionCheck('location');
    return {
      title,
      status: t(messages.approximate),
      problem: t(messages.approximateProblem),
      action: settingsAction,
    };
  }

  function getBackgroundLocationCheck(): ReadinessCheck {
    const check = getPermissionCheck('backgroundLocation');
    if (check.problem !== undefined || !session.localValues.get(IS_TRACKING_REFUSED)) return check;
    return {
      ...check,
      status: t(messages.off),
      problem: t(trackingProblemMessages.trackingRefused),
      action: settingsAction,
    };
  }

  return [
    getPermissionCheck('notifications'),
    ...(permissions.notifications === 'granted' ? [getSoundCheck(), getPushCheck(context)] : []),
    ...ALARM_SETTINGS.filter((name) => name in alarmSettings).map(getAlarmSettingCheck),
    getLocationCheck(),
    getBackgroundLocationCheck(),
  ];
}

function getPushCheck(context: FeatureContext): ReadinessCheck {
  const { session, t } = context;
  const title = t(messages.push);
  if (!session.state.getState().hasPushSender)
    return { title, status: t(messages.off), problem: t(messages.pushUnconfiguredProblem) };
  if (getPushDestination(session) === 'thisPhone') return { title, status: t(messages.on) };
  return {
    title,
    status: t(messages.off),
    problem: t(messages.pushUnregisteredProblem),
    action: { label: t(messages.registerPhone), onPress: () => void retryRegistration(context) },
  };
}

async function retryRegistration(context: FeatureContext): Promise<void> {
  const { device, t } = context;
  try {
    const pushToken = await device.notifications.getPushToken();
    if (pushToken === null) showToast(t(messages.pushServiceUnreachable), 'danger');
    else await registerPhone(context, pushToken);
  } catch (error) {
    showToast(describeError(error, t), 'danger');
  }
}
