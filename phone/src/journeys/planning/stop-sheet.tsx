import { usePlaces } from '@safety/client/places/hooks';
import { useIsOffline } from '@safety/client/react/session-hooks';
import { useEndpoint } from '@safety/client/react/use-endpoint';
import { formatCoordinates, joinParts } from '@safety/core/formatting';
import { getDistanceM } from '@safety/core/geography/geometry';
import type { Point } from '@safety/core/geography/position';
import { formatDefaultStopName, type Stop } from '@safety/core/journeys/draft';
import { journeyEndpoints, MIN_TOWN_QUERY_LENGTH } from '@safety/core/journeys/endpoints';
import { MAX_NAME_LENGTH } from '@safety/core/journeys/plan';
import { hasPosition } from '@safety/core/journeys/route';
import { createNameMatcher, toSearchKey } from '@safety/core/names';
import { sortBy, uniqBy } from 'es-toolkit';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { LocationPicker } from '../../maps/location-picker';
import { useOwnPosition } from '../../maps/use-own-position';
import { Button } from '../../ui/button';
import { useFormatter, useTranslate } from '../../ui/locale';
import { commonMessages } from '../../ui/messages';
import { Row, RowGroup } from '../../ui/row';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { SearchField, TextField } from '../../ui/text-field';
import { useOwnJourneys } from '../hooks';
import { messages } from './messages';

const MAX_PLACE_COUNT = 8;

interface StopSheetProps {
  title: string;
  /** The waypoint before this one. Nearer places come first. */
  near: Point | undefined;
  onPick: (stop: Stop) => void;
  onClose: () => void;
}

/** Picks a waypoint from the organization's places, from towns or on the map, or takes only its name. */
export function StopSheet({ title, near, onPick, onClose }: StopSheetProps): ReactNode {
  const t = useTranslate();
  const ownPosition = useOwnPosition();
  const [text, setText] = useState('');
  const [isOnMap, setIsOnMap] = useState(false);
  const [point, setPoint] = useState<Point | null>(null);
  const name = text.trim().slice(0, MAX_NAME_LENGTH);
  const origin = near ?? ownPosition;

  if (isOnMap) {
    const pickPoint = (): void => {
      if (point) onPick({ ...point, name: name || formatDefaultStopName(point) });
    };
    return (
      <Sheet
        isOpen
        title={title}
        onClose={onClose}
        footer={<Button label={t(commonMessages.done)} isDisabled={!point} onPress={pickPoint} />}
      >
        <LocationPicker value={point} onChange={setPoint} />
        <TextField
          label={t(messages.waypointName)}
          maxLength={MAX_NAME_LENGTH}
          value={text}
          onChangeText={setText}
        />
      </Sheet>
    );
  }
  return (
    <Sheet isOpen title={title} onClose={onClose}>
      <SearchField label={t(messages.searchPlaces)} value={text} onChangeText={setText} />
      <PlaceMatches name={name} origin={origin} onPick={onPick} />
      {name.length >= MIN_TOWN_QUERY_LENGTH && <TownMatches name={name} origin={origin} onPick={onPick} />}
      <RowGroup>
        <Row icon={MapPin} title={t(messages.pickOnMap)} onPress={() => setIsOnMap(true)} />
        {name !== '' && <Row title={t(messages.nameOnly, { name })} onPress={() => onPick({ name })} />}
      </RowGroup>
    </Sheet>
  );
}

interface MatchesProps extends Pick<StopSheetProps, 'onPick'> {
  name: string;
  origin: Point | null;
}

/** The waypoints of earlier journeys count as places, so that a town found once is there offline. */
function PlaceMatches({ name, origin, onPick }: MatchesProps): ReactNode {
  const t = useTranslate();
  const { pois, assemblyPoints } = usePlaces();
  const earlierStops = useOwnJourneys().flatMap(({ waypoints }) => waypoints.filter(hasPosition));
  const isMatch = createNameMatcher(name);
  const places = uniqBy(
    [...pois, ...assemblyPoints, ...earlierStops],
    (place) => place.name + formatCoordinates(place),
  );
  const matches = sortBy(
    places.filter((place) => isMatch(toSearchKey(place.name))),
    [(place) => (origin ? getDistanceM(origin, place) : place.name)],
  );
  return (
    <StopList
      title={t(messages.ourPlaces)}
      stops={matches.slice(0, MAX_PLACE_COUNT)}
      origin={origin}
      onPick={onPick}
    />
  );
}

function TownMatches({ name, origin, onPick }: MatchesProps): ReactNode {
  const t = useTranslate();
  const isOffline = useIsOffline();
  const body = { text: name, near: origin ? { lat: origin.lat, lng: origin.lng } : undefined };
  const { data, isError } = useEndpoint(journeyEndpoints.searchTowns, { body }, { enabled: !isOffline });
  if (isOffline || isError) return <Text color="secondary">{t(messages.townsOffline)}</Text>;
  return <StopList title={t(messages.towns)} stops={data?.items ?? []} origin={origin} onPick={onPick} />;
}

interface StopListProps extends Omit<MatchesProps, 'name'> {
  title: string;
  stops: (Point & { name: string; countryCode?: string | null })[];
}

function StopList({ title, stops, origin, onPick }: StopListProps): ReactNode {
  const { formatDistance } = useFormatter();
  if (stops.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {stops.map(({ name, lat, lng, countryCode }) => (
          <Row
            key={`${name} ${lat} ${lng}`}
            title={name}
            value={joinParts([countryCode, origin && formatDistance(getDistanceM(origin, { lat, lng }))])}
            onPress={() => onPick({ name, lat, lng })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
