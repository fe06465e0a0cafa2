import MapPinned from 'lucide-react-native/icons/map-pinned';
import type { ReactNode } from 'react';
import { useOpenRoute } from '../shell/navigation';
import { Button } from '../ui/button';
import { useTranslate } from '../ui/locale';
import { messages } from './messages';

export function PlacesButton(): ReactNode {
  const t = useTranslate();
  const openRoute = useOpenRoute();
  return (
    <Button
      variant="plain"
      icon={MapPinned}
      label={t(messages.places)}
      onPress={() => openRoute({ screen: 'Places' })}
    />
  );
}
