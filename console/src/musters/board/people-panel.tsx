import { Anchor, Button, Group, NativeSelect, Text } from '@mantine/core';
import { useRecord } from '@safety/client/react/record-hooks';
import { useHasSynced } from '@safety/client/react/session-hooks';
import { formatWelfareFlag } from '@safety/core/emergencies/welfare-flags';
import { joinParts } from '@safety/core/formatting';
import {
  BOARD_GROUPS,
  getBoardGroup,
  GROUP_TONES,
  type BoardEntry,
  type BoardMember,
} from '@safety/core/musters/board';
import { canUndoMark } from '@safety/core/musters/marks';
import { boardGroupLabels, boardMessages } from '@safety/core/musters/messages';
import type { Answer, TeamRequest, TeamResponse } from '@safety/core/musters/records';
import { formatAnswer, formatHelpProgress } from '@safety/core/musters/wording';
import { Users } from 'lucide-react';
import { useMemo, useState, type ReactNode } from 'react';
import { Link } from 'react-router';
import { CallIconButton } from '../../emergencies/call-link';
import { getEmergencyPath } from '../../shell/paths';
import { Annunciator } from '../../ui/annunciator';
import { formatter, t } from '../../ui/format';
import { Panel } from '../../ui/panel';
import { EmptyState } from '../../ui/states';
import { DataTable } from '../../ui/table/data-table';
import type { Column } from '../../ui/table/row-table';
import { useSearchParam } from '../../ui/use-search-param';
import type { BoardProps } from './board-props';
import { MarkSafeDialog } from './mark-safe-dialog';
import { UndoMarkButton } from './undo-mark-button';

const GROUP_OPTIONS = [
  { value: '', label: 'Everyone' },
  ...BOARD_GROUPS.map((group) => ({ value: group, label: t(boardGroupLabels[group]) })),
];

const getSearchText = ({ member }: BoardEntry): string => member.name;

interface AnswerTextProps {
  request: TeamRequest;
  response: TeamResponse | undefined;
  answer: Answer | undefined;
}

export function AnswerText({ request, response, answer }: AnswerTextProps): ReactNode {
  const progress = answer?.answer === 'help' ? response?.progress : null;
  const emergency = useRecord('emergency', progress?.emergencyId ?? '');
  if (!answer) return null;
  return (
    <Text size="sm" c="dimmed">
      {joinParts([
        formatter.formatTime(answer.at),
        formatAnswer(request, answer, t),
        progress && formatHelpProgress(progress, t),
      ])}{' '}
      {emergency && (
        <Anchor component={Link} to={getEmergencyPath(emergency.id)} inherit>
          Open emergency
        </Anchor>
      )}
    </Text>
  );
}

export function EntryAnnunciator({ answer, alarm }: Pick<BoardEntry, 'answer' | 'alarm'>): ReactNode {
  if (alarm) return <Annunciator tone="danger" label={formatWelfareFlag(alarm, t)} isSolid />;
  const group = getBoardGroup(answer);
  return (
    <Annunciator
      tone={GROUP_TONES[group]}
      label={t(boardGroupLabels[group])}
      isSolid={group === 'needsHelp'}
    />
  );
}

function createColumns(
  request: TeamRequest,
  onMarkSafe: (member: BoardMember) => void,
): Column<BoardEntry>[] {
  return [
    {
      header: 'Name',
      renderCell: ({ member, response, answer }) => (
        <>
          <b>{member.name}</b>
          <AnswerText request={request} response={response} answer={answer} />
        </>
      ),
    },
    {
      header: 'Status',
      width: 160,
      renderCell: ({ answer, alarm }) => <EntryAnnunciator answer={answer} alarm={alarm} />,
    },
    {
      header: 'Actions',
      isActions: true,
      renderCell: ({ member, response }) => (
        <Group gap="xs" wrap="nowrap" justify="flex-end">
          <CallIconButton userId={member.userId} />
          {response && canUndoMark(request, response) && (
            <UndoMarkButton response={response} name={member.name} />
          )}
          {response?.answer !== 'ok' && (
            <Button
              variant="default"
              aria-label={`${t(boardMessages.markSafe)}: ${member.name}`}
              onClick={() => onMarkSafe(member)}
            >
              {t(boardMessages.markSafe)}
            </Button>
          )}
        </Group>
      ),
    },
  ];
}

export function PeoplePanel({ request, board }: BoardProps): ReactNode {
  const hasSynced = useHasSynced('people');
  const [groupFilter, setGroupFilter] = useSearchParam('status');
  // Rows move under the pointer while answers arrive, so marking goes through a dialog that names the person.
  const [selectedMember, setSelectedMember] = useState<BoardMember | null>(null);
  const columns = useMemo(() => createColumns(request, setSelectedMember), [request]);
  const entries = useMemo(
    () =>
      BOARD_GROUPS.filter((group) => !groupFilter || group === groupFilter).flatMap(
        (group) => board.groups[group],
      ),
    [board, groupFilter],
  );
  const groupSelect = (
    <NativeSelect
      aria-label="Status"
      data={GROUP_OPTIONS}
      value={groupFilter}
      onChange={(event) => setGroupFilter(event.currentTarget.value)}
    />
  );
  return (
    <Panel isFlush>
      <DataTable
        label="People"
        columns={columns}
        rows={entries}
        getRowKey={({ member }) => member.userId}
        getSearchText={getSearchText}
        filters={groupSelect}
        isLoading={!hasSynced}
        emptyState={
          <EmptyState
            icon={Users}
            title={groupFilter ? 'Nobody has this status' : t(boardMessages.nobodyAsked)}
          />
        }
      />
      {selectedMember && (
        <MarkSafeDialog request={request} member={selectedMember} onClose={() => setSelectedMember(null)} />
      )}
    </Panel>
  );
}
