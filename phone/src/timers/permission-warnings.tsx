import type { ReactNode } from 'react';
import { useDevice } from '../shell/hooks';
import {
  PERMISSION_REQUEST_TITLES,
  useDeviceStatus,
  usePermission,
  useRequestPermission,
} from '../shell/permissions';
import { messages } from '../settings/readiness/messages';
import { Banner } from '../ui/banner';
import { useTranslate } from '../ui/locale';

/** Says what a timer will lack on this phone, and offers to fix it. */
export function PermissionWarnings(): ReactNode {
  return (
    <>
      <PermissionWarning name="notifications" />
      <PermissionWarning name="backgroundLocation" />
      <ExactAlarmsWarning />
    </>
  );
}

function PermissionWarning({ name }: { name: 'notifications' | 'backgroundLocation' }): ReactNode {
  const t = useTranslate();
  const status = usePermission(name);
  const requestPermission = useRequestPermission();
  if (status === undefined || status === 'granted') return null;

  const problem = t(messages[`${name}Problem`]);
  return (
    <Banner
      tone="caution"
      title={t(PERMISSION_REQUEST_TITLES[name])}
      message={problem}
      onPress={() => void requestPermission(name, problem)}
    />
  );
}

function ExactAlarmsWarning(): ReactNode {
  const t = useTranslate();
  const { alarmSettings, reportError } = useDevice();
  if (useDeviceStatus()?.alarmSettings.exactAlarms !== false) return null;
  return (
    <Banner
      tone="caution"
      title={t(messages.exactAlarms)}
      message={t(messages.exactAlarmsProblem)}
      onPress={() => void alarmSettings.openSetting('exactAlarms').catch(reportError)}
    />
  );
}
