import { Anchor, Progress, Stack, Text } from '@mantine/core';
import { useBoard } from '@safety/client/musters/hooks';
import { useRecords } from '@safety/client/react/record-hooks';
import { useHasSynced } from '@safety/client/react/session-hooks';
import { markDrill } from '@safety/core/emergencies/wording';
import { joinParts } from '@safety/core/formatting';
import { getBoardTone, GROUP_TONES, type Board } from '@safety/core/musters/board';
import { boardMessages, requestKindLabels } from '@safety/core/musters/messages';
import type { TeamRequest } from '@safety/core/musters/records';
import { formatBoardStatus, formatHeadcount } from '@safety/core/musters/wording';
import { Lock, Radio } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { getBoardPath } from '../shell/paths';
import { Annunciator } from '../ui/annunciator';
import { summarizeNames, t } from '../ui/format';

/** "Drill: Muster · Field team". */
export function useRequestTitle({ kind, drill, teamIds }: TeamRequest): string {
  const teams = useRecords('team').filter(({ id }) => teamIds.includes(id));
  return joinParts([
    markDrill(t(requestKindLabels[kind]), drill, t),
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
  if (request.closedAt) return <Annunciator tone="neutral" icon={Lock} label={t(boardMessages.closed)} />;
  return <Annunciator tone="accent" icon={Radio} label="Open" />;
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

export function Headcount({ request }: { request: TeamRequest }): ReactNode {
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
