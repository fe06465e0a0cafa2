import type { PlaceType } from '@safety/core/places/commands';
import { placeTypeNames } from '@safety/core/places/messages';
import type { ReactNode } from 'react';
import { useStackNavigation } from '../shell/navigation';
import { useTranslate } from '../ui/locale';
import { Row, RowGroup } from '../ui/row';
import { Sheet } from '../ui/sheet';
import { messages } from './messages';
import { PLACE_TYPE_DETAILS, PLACE_TYPES } from './place-types';

export function AddPlaceSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }): ReactNode {
  const t = useTranslate();
  const navigation = useStackNavigation();

  function openEditor(type: PlaceType): void {
    onClose();
    navigation.navigate(PLACE_TYPE_DETAILS[type].editor);
  }

  return (
    <Sheet isOpen={isOpen} title={t(messages.addPlace)} onClose={onClose}>
      <RowGroup>
        {PLACE_TYPES.map((type) => (
          <Row
            key={type}
            icon={PLACE_TYPE_DETAILS[type].icon}
            iconColor="accent"
            title={t(placeTypeNames[type])}
            subtitle={t(PLACE_TYPE_DETAILS[type].purpose)}
            onPress={() => openEditor(type)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
