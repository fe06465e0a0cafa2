import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useIsOffline } from '../app/hooks';
import { useOpenRoute } from '../app/navigation';
import { Banner } from '../ui/banner';
import { useTranslate } from '../ui/locale';
import { useDropForbiddenWrites, useRefusedEntries } from './hooks';
import { messages } from './messages';

export function OfflineBanner(): ReactNode {
  const t = useTranslate();
  const isOffline = useIsOffline();
  return isOffline && <Banner isFullWidth tone="caution" icon={CloudOff} title={t(messages.offline)} />;
}

export function RefusedWritesBanner(): ReactNode {
  const t = useTranslate();
  const openRoute = useOpenRoute();
  const count = useRefusedEntries().length;
  useDropForbiddenWrites();
  if (count === 0) return null;
  return (
    <Banner
      isFullWidth
      tone="caution"
      title={t(messages.refusedCount, { count })}
      onPress={() => openRoute({ screen: 'Outbox' })}
    />
  );
}
