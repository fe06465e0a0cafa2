import type { ReactNode } from 'react';
import { PERMISSION_REQUEST_TITLES, usePermission, useRequestPermission } from '../shell/permissions';
import { messages } from '../settings/readiness/messages';
import { Banner } from '../ui/banner';
import { useTranslate } from '../ui/locale';

/** Says what a timer will lack on this phone, and offers to fix it. */
export function PermissionWarnings(): ReactNode {
  return (
    <>
      <PermissionWarning name="notifications" />
      <PermissionWarning name="backgroundLocation" />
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
