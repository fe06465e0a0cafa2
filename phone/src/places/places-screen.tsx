import { useRecords, useUser } from '@safety/client/react/record-hooks';
import { compareNames, createNameMatcher, toSearchKey } from '@safety/core/names';
import { PLACE_EDITOR_ROLES, type PlaceType } from '@safety/core/places/commands';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { PlaceSheet, type PlaceSelection } from '../overview/place-sheet';
import { useStackNavigation } from '../shell/navigation';
import { SyncedEmptyState } from '../shell/synced-empty-state';
import { Button } from '../ui/button';
import { GroupedList } from '../ui/grouped-list';
import { useTranslate } from '../ui/locale';
import { Screen } from '../ui/screen';
import { EmptyState } from '../ui/states';
import { SearchField } from '../ui/text-field';
import { AddPlaceSheet } from './add-place-sheet';
import { messages } from './messages';
import { PlaceRow, type Place } from './place-row';
import { PLACE_TYPE_DETAILS, PLACE_TYPES } from './place-types';

export function PlacesScreen(): ReactNode {
  const t = useTranslate();
  const navigation = useStackNavigation();
  const canEdit = PLACE_EDITOR_ROLES.includes(useUser().role);
  const [isAdding, setIsAdding] = useState(false);
  const [selection, setSelection] = useState<PlaceSelection | null>(null);

  function openPlace(type: PlaceType, id: string): void {
    if (canEdit) navigation.navigate(PLACE_TYPE_DETAILS[type].editor, { id });
    else setSelection({ type, ids: [id] });
  }

  return (
    <Screen
      layout="fill"
      footer={
        canEdit && <Button icon={Plus} label={t(messages.addPlace)} onPress={() => setIsAdding(true)} />
      }
    >
      <PlaceList
        emptyHint={t(canEdit ? messages.noPlacesHint : messages.noPlacesWorkerHint)}
        onOpen={openPlace}
      />
      <AddPlaceSheet isOpen={isAdding} onClose={() => setIsAdding(false)} />
      {selection && <PlaceSheet {...selection} onClose={() => setSelection(null)} />}
    </Screen>
  );
}

interface PlaceListProps {
  emptyHint: string;
  onOpen: (type: PlaceType, id: string) => void;
}

function PlaceList({ emptyHint, onOpen }: PlaceListProps): ReactNode {
  const t = useTranslate();
  const geofences = useRecords('geofence');
  const assemblyPoints = useRecords('assemblyPoint');
  const pois = useRecords('poi');
  const [query, setQuery] = useState('');

  const groups = useMemo(() => {
    const placesByType: Record<PlaceType, readonly Place[]> = {
      geofence: geofences,
      assemblyPoint: assemblyPoints,
      poi: pois,
    };
    const matchesQuery = createNameMatcher(query);
    return PLACE_TYPES.map((type) => ({
      title: t(PLACE_TYPE_DETAILS[type].pluralName),
      items: placesByType[type]
        .filter(({ name }) => matchesQuery(toSearchKey(name)))
        .sort((first, second) => compareNames(first.name, second.name))
        .map((place) => ({ type, place })),
    }));
  }, [geofences, assemblyPoints, pois, query, t]);

  if (geofences.length + assemblyPoints.length + pois.length === 0)
    return <SyncedEmptyState icon={MapPinned} title={t(messages.noPlaces)} message={emptyHint} />;
  return (
    <GroupedList
      groups={groups}
      getKey={({ place }) => place.id}
      renderItem={(item) => <PlaceRow {...item} onPress={() => onOpen(item.type, item.place.id)} />}
      emptyState={<EmptyState icon={SearchX} title={t(messages.noMatches)} />}
    >
      <SearchField label={t(messages.searchPlaces)} value={query} onChangeText={setQuery} />
    </GroupedList>
  );
}
