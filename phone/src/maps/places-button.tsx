import { PLACE_EDITOR_ROLES } from '@safety/core/places/commands';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import type { ReactNode } from 'react';
import { useUser } from '../app/hooks';
import { useOpenRoute } from '../app/navigation';
import { Button } from '../ui/button';
import { useTranslate } from '../ui/locale';
import { messages } from './messages';

export function PlacesButton(): ReactNode {
  const t = useTranslate();
  const openRoute = useOpenRoute();
  const user = useUser();
  if (!PLACE_EDITOR_ROLES.some((role) => role === user.role)) return null;
  return (
    <Button
      variant="plain"
      icon={MapPinned}
      label={t(messages.places)}
      onPress={() => openRoute({ screen: 'Places' })}
    />
  );
}
