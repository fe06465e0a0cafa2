import { useOutboxEntries } from '@safety/client/react/session-hooks';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useOpenRoute } from '../shell/navigation';
import { useTranslate } from '../ui/locale';
import { Row } from '../ui/row';
import { useSetAsideEntries } from './hooks';
import { messages } from './messages';

/** The row in Settings that opens "Waiting to send". */
export function OutboxRow(): ReactNode {
  const t = useTranslate();
  const openRoute = useOpenRoute();
  const count =
    useOutboxEntries().filter(({ state }) => state !== 'accepted').length + useSetAsideEntries().length;
  return (
    <Row
      icon={CloudUpload}
      iconColor={count > 0 ? 'caution' : 'secondary'}
      title={t(messages.waitingToSend)}
      subtitle={count > 0 ? t(messages.unsentCount, { count }) : t(messages.nothingWaiting)}
      onPress={() => openRoute({ screen: 'Outbox' })}
    />
  );
}
