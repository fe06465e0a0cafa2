import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { Notice } from '../../shell/notices';
import { usePermission, useRequestPermission } from '../../shell/permissions';
import { useTranslate } from '../../ui/locale';
import { messages } from './messages';

export function NotificationsNotice(): ReactNode {
  const t = useTranslate();
  const status = usePermission('notifications');
  const requestPermission = useRequestPermission();
  if (status === undefined || status === 'granted') return null;
  return (
    <Notice
      tone="caution"
      icon={BellOff}
      title={t(messages.notificationsNotice)}
      onPress={() => void requestPermission('notifications', t(messages.notificationsProblem))}
    />
  );
}
