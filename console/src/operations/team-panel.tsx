import { Group, TextInput } from '@mantine/core';
import { useInputState } from '@mantine/hooks';
import { useIsPresenceLoaded } from '@safety/client/presence/hooks';
import { joinParts } from '@safety/core/formatting';
import { createNameMatcher, toSearchKey } from '@safety/core/names';
import { EMERGENCY_CONCERNS, type MemberStatus } from '@safety/core/team/member-status';
import { concernLabels, memberMessages } from '@safety/core/team/messages';
import { listMemberDetails } from '@safety/core/team/wording';
import { Moon, Search } from 'lucide-react';
import { useMemo, type ReactNode } from 'react';
import { CallIconButton } from '../emergencies/call-link';
import { LostPhoneButton } from '../lost-phones/lost-phone-controls';
import { Annunciator } from '../ui/annunciator';
import { ChecklistRow } from '../ui/checklist';
import { formatter, t } from '../ui/format';
import { ListPanel } from '../ui/list-panel';

export function MemberRow({ status, now }: { status: MemberStatus; now: number }): ReactNode {
  const { user, concerns } = status;
  const isPresenceLoaded = useIsPresenceLoaded();
  const label = (
    <Group gap="xs">
      {user.displayName}
      {concerns.map((concern) => (
        <Annunciator
          key={concern}
          tone={EMERGENCY_CONCERNS.includes(concern) ? 'danger' : 'caution'}
          label={t(concernLabels[concern])}
        />
      ))}
      {user.offDuty && <Annunciator tone="neutral" icon={Moon} label={t(memberMessages.offDuty)} />}
    </Group>
  );
  const details = listMemberDetails(status, { now, isPresenceLoaded }, t, formatter);
  return (
    <ChecklistRow label={label} description={joinParts(details.map(({ text }) => text))}>
      {!status.openDuress && <CallIconButton userId={user.id} />}
      <LostPhoneButton userId={user.id} name={user.displayName} isLost={user.phoneLostAt !== null} />
    </ChecklistRow>
  );
}

export function TeamPanel({ statuses, now }: { statuses: MemberStatus[]; now: number }): ReactNode {
  const [searchText, setSearchText] = useInputState('');
  const matchingStatuses = useMemo(() => {
    if (!searchText) return statuses;
    const isMatch = createNameMatcher(searchText);
    return statuses.filter(({ user }) => isMatch(toSearchKey(user.displayName)));
  }, [statuses, searchText]);
  const searchInput = (
    <TextInput
      type="search"
      aria-label="Search your teams"
      placeholder="Search"
      leftSection={<Search size={18} aria-hidden />}
      w={170}
      value={searchText}
      onChange={setSearchText}
    />
  );
  return (
    <ListPanel
      title="Team"
      actions={searchInput}
      items={matchingStatuses}
      renderItem={(status) => <MemberRow key={status.user.id} status={status} now={now} />}
      syncStage="people"
      emptyText={
        searchText ? 'Nobody matches this search.' : 'Your teams have no members. An admin adds them.'
      }
    />
  );
}
