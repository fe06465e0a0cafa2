import type { LocalValue } from '@safety/client/local-values';
import { usePresence } from '@safety/client/presence/hooks';
import { useLocalValue } from '@safety/client/react/session-hooks';
import { useServerTime } from '@safety/client/react/use-server-time';
import { useManagedTeams, useMemberStatuses, useTeamMembers } from '@safety/client/team/hooks';
import type { Team } from '@safety/core/accounts/records';
import { boardMessages } from '@safety/core/musters/messages';
import { createNameMatcher, toSearchKey } from '@safety/core/names';
import type { MemberStatus } from '@safety/core/team/member-status';
import { SECOND_MS } from '@safety/core/time';
import { partition } from 'es-toolkit';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { TeamMovements } from '../journeys/team-movements';
import { RequestsInProgress, SendNoticeRow } from '../musters/team-requests';
import { NoPeopleState } from '../people/no-people-state';
import { useValueWhileFocused } from '../shell/focus-hooks';
import { useOpenRoute } from '../shell/navigation';
import { SyncedEmptyState } from '../shell/synced-empty-state';
import { Button } from '../ui/button';
import { ButtonRow } from '../ui/button-row';
import { Chip } from '../ui/chip';
import { GroupedList, MIN_SEARCHABLE_COUNT, type ListGroup } from '../ui/grouped-list';
import { useTranslate } from '../ui/locale';
import { Screen } from '../ui/screen';
import { Text } from '../ui/text';
import { SearchField } from '../ui/text-field';
import { SPACING } from '../ui/theme';
import { MemberRow } from './member-row';
import { messages } from './messages';

const REFRESH_INTERVAL_MS = 15 * SECOND_MS;
const SELECTED_TEAM_ID: LocalValue<string | null> = { key: 'selectedTeamId', defaultValue: null };

export function TeamScreen(): ReactNode {
  const t = useTranslate();
  const teams = useManagedTeams();
  const [selectedId, setSelectedId] = useLocalValue(SELECTED_TEAM_ID);
  const team = teams.find(({ id }) => id === selectedId) ?? teams[0];
  if (!team) {
    return (
      <Screen>
        <SyncedEmptyState icon={Users} title={t(messages.noTeams)} message={t(messages.noTeamsHint)} />
      </Screen>
    );
  }
  return (
    <TeamOverview team={team}>
      {teams.length === 1 ? (
        <Text variant="title">{team.name}</Text>
      ) : (
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label={t(messages.team)}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.teamChips}
        >
          {teams.map(({ id, name }) => (
            <Chip
              key={id}
              role="radio"
              label={name}
              isSelected={id === team.id}
              onPress={() => setSelectedId(id)}
            />
          ))}
        </ScrollView>
      )}
    </TeamOverview>
  );
}

function TeamOverview({ team, children }: { team: Team; children: ReactNode }): ReactNode {
  const t = useTranslate();
  const now = useValueWhileFocused(useServerTime(REFRESH_INTERVAL_MS));
  const presence = usePresence();
  const statuses = useMemberStatuses(useTeamMembers(team.id), presence, now);
  const [query, setQuery] = useState('');

  const groups = useMemo((): ListGroup<MemberStatus>[] => {
    const isMatch = createNameMatcher(query);
    const matches = query ? statuses.filter(({ user }) => isMatch(toSearchKey(user.displayName))) : statuses;
    const [withConcerns, others] = partition(matches, ({ concerns }) => concerns.length > 0);
    return [
      { title: t(messages.needsAttention), color: 'caution', items: withConcerns },
      { title: t(withConcerns.length > 0 ? messages.otherMembers : messages.members), items: others },
    ];
  }, [statuses, query, t]);

  return (
    <Screen layout="fill" footer={statuses.length > 0 && <TeamActions teamId={team.id} />}>
      <GroupedList
        groups={groups}
        getKey={({ user }) => user.id}
        renderItem={(status) => (
          <MemberRow status={status} now={now} isPresenceLoaded={presence.lastFetchTime !== null} />
        )}
        emptyState={<NoPeopleState isSearching={statuses.length > 0} />}
      >
        {children}
        {query === '' && <RequestsInProgress teamId={team.id} />}
        {query === '' && <TeamMovements teamId={team.id} />}
        {query === '' && <SendNoticeRow teamId={team.id} />}
        {(statuses.length >= MIN_SEARCHABLE_COUNT || query !== '') && (
          <SearchField label={t(boardMessages.search)} value={query} onChangeText={setQuery} />
        )}
      </GroupedList>
    </Screen>
  );
}

function TeamActions({ teamId }: { teamId: string }): ReactNode {
  const t = useTranslate();
  const openRoute = useOpenRoute();
  return (
    <ButtonRow>
      <Button
        label={t(boardMessages.sendCheckIn)}
        variant="outline"

        onPress={() => openRoute({ screen: 'SendRequest', params: { kind: 'checkin', teamId } })}
      />
      <Button
        label={t(boardMessages.startMuster)}

        onPress={() => openRoute({ screen: 'SendRequest', params: { kind: 'muster', teamId } })}
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  teamChips: { gap: SPACING.sm },
});
