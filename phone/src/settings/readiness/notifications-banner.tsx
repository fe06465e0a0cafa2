import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { usePermission, useRequestPermission } from '../../app/permissions';
import { Banner } from '../../ui/banner';
import { useTranslate } from '../../ui/locale';
import { messages } from './messages';

export function NotificationsBanner(): ReactNode {
  const t = useTranslate();
  const status = usePermission('notifications');
  const requestPermission = useRequestPermission();
  if (status === undefined || status === 'granted') return null;
  return (
    <Banner
      isFullWidth
      tone="caution"
      icon={BellOff}
      title={t(messages.notificationsBanner)}
      onPress={() => void requestPermission('notifications', t(messages.notificationsProblem))}
    />
  );
}
