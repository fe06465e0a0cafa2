import { useNearbyCheckIn, useProximityGroups } from '@safety/client/nearby/hooks';
import { useIsPresenceLoaded, usePresence } from '@safety/client/presence/hooks';
import { useIsOffline } from '@safety/client/react/session-hooks';
import { useServerTime } from '@safety/client/react/use-server-time';
import type { Incident } from '@safety/core/incidents/records';
import { musterCommands } from '@safety/core/musters/commands';
import { nearbyMessages, proximityLabels } from '@safety/core/nearby/messages';
import { PROXIMITIES, type Proximity } from '@safety/core/nearby/proximity';
import type { Tone } from '@safety/core/palette';
import { SECOND_MS } from '@safety/core/time';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { StatusNotice } from '../incidents/detail/status-notice';
import { IncidentLoader } from '../incidents/incident-loader';
import { IncidentRow } from '../incidents/incident-row';
import { BoardLinkRow } from '../musters/team-requests';
import { NoPeopleState } from '../people/no-people-state';
import { useStackNavigation } from '../shell/navigation';
import { useSend } from '../shell/requests';
import type { ScreenProps } from '../shell/routes';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { CheckboxRow } from '../ui/choice-rows';
import { GroupedList } from '../ui/grouped-list';
import { useFormatter, useTranslate } from '../ui/locale';
import { Readout } from '../ui/readout';
import { RowGroup } from '../ui/row';
import { Screen } from '../ui/screen';
import { Section } from '../ui/section';
import { Inline } from '../ui/stack';
import { LoadingState } from '../ui/states';
import { SPACING } from '../ui/theme';
import { messages } from './messages';
import { PersonRow } from './person-row';

const PROXIMITY_TONES: Record<Proximity, Tone> = { near: 'danger', unknown: 'caution', clear: 'neutral' };

export function NearbyPeopleScreen({ route }: ScreenProps<'NearbyPeople'>): ReactNode {
  const isOffline = useIsOffline();
  const { lastFetchTime, hasFetchFailed } = usePresence();
  const isLoading = lastFetchTime === null && !hasFetchFailed && !isOffline;

  function renderIncident(incident: Incident): ReactNode {
    if (incident.status !== 'verified') return <WithdrawnIncident incident={incident} />;
    return isLoading ? <LoadingState /> : <NearbyPeople key={incident.id} incident={incident} />;
  }

  return <IncidentLoader incidentId={route.params.incidentId}>{renderIncident}</IncidentLoader>;
}

function WithdrawnIncident({ incident }: { incident: Incident }): ReactNode {
  return (
    <Screen>
      <StatusNotice incident={incident} />
      <RowGroup>
        <IncidentRow incident={incident} />
      </RowGroup>
    </Screen>
  );
}

function PositionsWarning(): ReactNode {
  const t = useTranslate();
  const isOffline = useIsOffline();
  const { lastFetchTime, hasFetchFailed } = usePresence();
  if (!isOffline && !hasFetchFailed) return null;
  const title = isOffline && lastFetchTime !== null ? messages.offline : messages.positionsNotLoaded;
  return <Banner isFullWidth tone="caution" icon={WifiOff} title={t(title)} />;
}

function NearbyPeople({ incident }: { incident: Incident }): ReactNode {
  const t = useTranslate();
  const send = useSend();
  const navigation = useStackNavigation();
  const { formatNumber } = useFormatter();
  const isPresenceLoaded = useIsPresenceLoaded();
  const now = useServerTime(30 * SECOND_MS);
  const people = useProximityGroups(incident, now);
  const [includesUnknown, setIncludesUnknown] = useState(false);
  // Fixed for the screen's lifetime, so that a double tap sends one check-in.
  const [newRequestId] = useState(() => createUuid());
  const { running, listUnaskedIds } = useNearbyCheckIn(incident.id);
  const requestId = running?.id ?? newRequestId;
  const userIds = listUnaskedIds(includesUnknown ? [...people.near, ...people.unknown] : people.near);
  const unknownCount = listUnaskedIds(people.unknown).length;

  async function sendCheckIn(): Promise<void> {
    const params = { id: incident.id, requestId };
    const message = t(nearbyMessages.checkInMessage, { title: incident.title });
    const body = { message, userIds };
    if (await send(musterCommands.sendIncidentCheckIn, { params, body }))
      navigation.replace('MusterBoard', { requestId });
  }

  // Without positions, a count of zero would claim that nobody is near.
  const formatCount = (count: number): string => (count > 0 || isPresenceLoaded ? formatNumber(count) : '–');
  const sendLabel = t(running ? nearbyMessages.addToCheckIn : nearbyMessages.sendCheckIn, {
    count: userIds.length,
  });
  return (
    <Screen
      layout="fill"
      footer={
        <Button label={sendLabel} isDisabled={userIds.length === 0} onPress={() => void sendCheckIn()} />
      }
    >
      <PositionsWarning />
      <GroupedList
        groups={PROXIMITIES.map((proximity) => ({
          title: t(proximityLabels[proximity]),
          color: PROXIMITY_TONES[proximity],
          items: people[proximity],
        }))}
        getKey={({ user }) => user.id}
        renderItem={(person) => <PersonRow {...person} hasArea={incident.area !== null} now={now} />}
        emptyState={<NoPeopleState />}
      >
        <RowGroup>
          <IncidentRow incident={incident} />
        </RowGroup>
        {running && (
          <Section title={t(nearbyMessages.checkInRunning)}>
            <RowGroup>
              <BoardLinkRow request={running} />
            </RowGroup>
          </Section>
        )}
        <Inline>
          {PROXIMITIES.map((proximity) => (
            <Readout
              key={proximity}
              size="medium"
              caption={t(messages[proximity])}
              value={formatCount(people[proximity].length)}
              tone={people[proximity].length > 0 ? PROXIMITY_TONES[proximity] : undefined}
              style={styles.count}
            />
          ))}
        </Inline>
        {unknownCount > 0 && (
          <RowGroup>
            <CheckboxRow
              title={t(nearbyMessages.includeUnknown, { count: unknownCount })}
              isChecked={includesUnknown}
              onChange={setIncludesUnknown}
            />
          </RowGroup>
        )}
      </GroupedList>
    </Screen>
  );
}

const styles = StyleSheet.create({ count: { flexGrow: 1, minWidth: '28%', paddingHorizontal: SPACING.xs } });
