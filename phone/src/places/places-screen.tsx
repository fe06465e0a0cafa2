import { compareNames, createNameMatcher, toSearchKey } from '@safety/core/musters/board';
import type { PlaceType } from '@safety/core/places/commands';
import { FlashList } from '@shopify/flash-list';
import { pick } from 'es-toolkit';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecords, useSessionState } from '../app/hooks';
import { Button } from '../ui/button';
import { useFormatter, useTranslate } from '../ui/locale';
import { Screen } from '../ui/screen';
import { SectionHeader } from '../ui/section';
import { EmptyState, LoadingState } from '../ui/states';
import { Text } from '../ui/text';
import { SearchField } from '../ui/text-field';
import { SPACING } from '../ui/theme';
import { AddPlaceSheet } from './add-place-sheet';
import { messages } from './messages';
import { PlaceRow, type Place } from './place-row';
import { PLACE_TYPE_DETAILS, PLACE_TYPES } from './place-types';

interface HeaderItem {
  type: PlaceType;
  placeCount: number;
}
type ListItem = HeaderItem | { type: PlaceType; place: Place };

function buildListItems(placesByType: Record<PlaceType, readonly Place[]>, query: string): ListItem[] {
  const matchesQuery = createNameMatcher(query);
  return PLACE_TYPES.flatMap((type): ListItem[] => {
    const places = placesByType[type]
      .filter(({ name }) => matchesQuery(toSearchKey(name)))
      .sort((first, second) => compareNames(first.name, second.name));
    if (places.length === 0) return [];
    return [{ type, placeCount: places.length }, ...places.map((place) => ({ type, place }))];
  });
}

export function PlacesScreen(): ReactNode {
  const t = useTranslate();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Screen
      layout="fill"
      footer={<Button icon={Plus} label={t(messages.addPlace)} onPress={() => setIsAdding(true)} />}
    >
      <PlaceList />
      <AddPlaceSheet isOpen={isAdding} onClose={() => setIsAdding(false)} />
    </Screen>
  );
}

function PlaceList(): ReactNode {
  const t = useTranslate();
  const geofences = useRecords('geofence');
  const assemblyPoints = useRecords('assemblyPoint');
  const pois = useRecords('poi');
  const [query, setQuery] = useState('');
  const items = useMemo(
    () => buildListItems({ geofence: geofences, assemblyPoint: assemblyPoints, poi: pois }, query),
    [geofences, assemblyPoints, pois, query],
  );
  if (items.length === 0 && query === '') return <NoPlaces />;
  return (
    <>
      <View style={styles.search}>
        <SearchField label={t(messages.searchPlaces)} value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        data={items}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        keyExtractor={(item) => ('place' in item ? `${item.type}/${item.place.id}` : item.type)}
        getItemType={(item) => ('place' in item ? 'place' : 'header')}
        renderItem={({ item }) => ('place' in item ? <PlaceRow {...item} /> : <ListHeader {...item} />)}
        ListEmptyComponent={<EmptyState icon={SearchX} title={t(messages.noMatches)} />}
      />
    </>
  );
}

function NoPlaces(): ReactNode {
  const t = useTranslate();
  const { isCacheComplete, connection } = useSessionState((state) =>
    pick(state, ['isCacheComplete', 'connection']),
  );
  if (isCacheComplete)
    return <EmptyState icon={MapPinned} title={t(messages.noPlaces)} message={t(messages.noPlacesHint)} />;
  return connection === 'offline' ? (
    <EmptyState icon={CloudOff} title={t(messages.placesNotLoaded)} />
  ) : (
    <LoadingState />
  );
}

function ListHeader({ type, placeCount }: HeaderItem): ReactNode {
  const t = useTranslate();
  const { formatNumber } = useFormatter();
  return (
    <View style={styles.header}>
      <SectionHeader
        title={t(PLACE_TYPE_DETAILS[type].pluralName)}
        trailing={
          <Text variant="caption" color="secondary">
            {formatNumber(placeCount)}
          </Text>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  search: { padding: SPACING.lg, paddingBottom: SPACING.xs },
  header: { padding: SPACING.lg, paddingBottom: SPACING.sm },
});
