import { Anchor, Progress, Stack, Text } from '@mantine/core';
import { useArchivedSummary, useIsArchived } from '@safety/client/archive/hooks';
import { useBoard, useReadership } from '@safety/client/musters/hooks';
import { useRecords } from '@safety/client/react/record-hooks';
import { useHasSynced } from '@safety/client/react/session-hooks';
import { markDrill } from '@safety/core/emergencies/wording';
import { joinParts } from '@safety/core/formatting';
import { musterAlertMessages } from '@safety/core/musters/alert-messages';
import { getBoardTone, GROUP_TONES, type Board } from '@safety/core/musters/board';
import { answerLabels, requestKindLabels } from '@safety/core/musters/messages';
import { formatReadCount } from '@safety/core/musters/readership';
import type { TeamRequest } from '@safety/core/musters/records';
import { formatBoardStatus, formatClosedLabel, formatHeadcount } from '@safety/core/musters/wording';
import { Lock, Radio } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { getBoardPath } from '../shell/paths';
import { Annunciator } from '../ui/annunciator';
import { formatter, summarizeNames, t } from '../ui/format';

/** "Drill: Muster · Field team". */
export function useRequestTitle({ kind, drill, urgent, teamIds, area }: TeamRequest): string {
  const teams = useRecords('team').filter(({ id }) => teamIds.includes(id));
  return joinParts([
    markDrill(t(urgent ? musterAlertMessages.urgentNoticeTitle : requestKindLabels[kind]), drill, t),
    area && `Within ${formatter.formatNumber(area.radiusKm)} km`,
    summarizeNames(teams.map(({ name }) => name)),
  ]);
}

export function RequestLink({ request }: { request: TeamRequest }): ReactNode {
  return (
    <Anchor component={Link} to={getBoardPath(request.id)} underline="hover" fw={700}>
      {useRequestTitle(request)}
    </Anchor>
  );
}

export function RequestAnnunciator({ request }: { request: TeamRequest }): ReactNode {
  if (request.closedAt)
    return <Annunciator tone="neutral" icon={Lock} label={formatClosedLabel(request, t)} />;
  return <Annunciator tone="accent" icon={Radio} label={request.kind === 'notice' ? 'In force' : 'Open'} />;
}

/** Repeats the figures beside it, so screen readers skip it. The empty track stands for those yet to answer. */
export function BoardProgress({
  board: { groups, totalCount },
  size,
}: {
  board: Board;
  size: number;
}): ReactNode {
  return (
    <Progress.Root size={size} radius={0} w="100%" aria-hidden>
      {(['safe', 'needsHelp'] as const).map((group) => (
        <Progress.Section
          key={group}
          value={(100 * groups[group].length) / Math.max(totalCount, 1)}
          color={GROUP_TONES[group]}
          withAria={false}
        />
      ))}
    </Progress.Root>
  );
}

function ReadCount({ request }: { request: TeamRequest }): ReactNode {
  const readership = useReadership(request);
  if (!useHasSynced('people')) return null;
  return (
    <Stack gap="xxs" align="flex-end" miw={160}>
      <Text size="xl" fw={700}>
        {formatReadCount(readership)}
      </Text>
      <Text size="sm" c="dimmed">
        {t(answerLabels.read)}
      </Text>
    </Stack>
  );
}

function RollCallCount({ request }: { request: TeamRequest }): ReactNode {
  const board = useBoard(request);
  const hasSynced = useHasSynced('people');
  if (!hasSynced || board.totalCount === 0) return null;
  return (
    <Stack gap="xxs" align="flex-end" miw={160}>
      <Text size="xl" fw={700} c={getBoardTone(board)}>
        {formatHeadcount(board)}
      </Text>
      <BoardProgress board={board} size={4} />
      <Text size="sm" c="dimmed">
        {formatBoardStatus(board, t)}
      </Text>
    </Stack>
  );
}

function ArchivedCount({ request }: { request: TeamRequest }): ReactNode {
  const summary = useArchivedSummary(request);
  return (
    summary && (
      <Text size="xl" fw={700} ta="end">
        {formatHeadcount(summary)}
      </Text>
    )
  );
}

export function Headcount({ request }: { request: TeamRequest }): ReactNode {
  if (useIsArchived(request)) return <ArchivedCount request={request} />;
  return request.kind === 'notice' ? <ReadCount request={request} /> : <RollCallCount request={request} />;
}
