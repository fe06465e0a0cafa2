import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import type { ReactNode } from 'react';
import { useOpenRoute } from '../shell/navigation';
import { messages as musterMessages } from '../musters/messages';
import { IconButton } from '../ui/button';
import { useTranslate } from '../ui/locale';
import { messages } from './messages';

export function TeamHeaderActions(): ReactNode {
  const t = useTranslate();
  const openRoute = useOpenRoute();
  return (
    <>
      <IconButton
        icon={ClipboardList}
        label={t(musterMessages.history)}
        onPress={() => openRoute({ screen: 'RequestHistory' })}
      />
      <IconButton
        icon={MapPinned}
        label={t(messages.places)}
        onPress={() => openRoute({ screen: 'Places' })}
      />
    </>
  );
}
