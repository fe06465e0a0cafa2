import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useOutboxEntries } from '../app/hooks';
import { useOpenRoute } from '../app/navigation';
import { useTranslate } from '../ui/locale';
import { Row } from '../ui/row';
import { messages } from './messages';

/** The row in Settings that opens "Waiting to send". */
export function OutboxRow(): ReactNode {
  const t = useTranslate();
  const openRoute = useOpenRoute();
  const count = useOutboxEntries().filter(({ state }) => state !== 'accepted').length;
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
