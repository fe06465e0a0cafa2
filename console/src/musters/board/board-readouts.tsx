import { useServerTime } from '@safety/client/react/use-server-time';
import { formatCountdown } from '@safety/core/formatting';
import { getBoardTone, GROUP_TONES } from '@safety/core/musters/board';
import { boardGroupLabels, boardMessages } from '@safety/core/musters/messages';
import type { TeamRequest } from '@safety/core/musters/records';
import { formatHeadcount } from '@safety/core/musters/wording';
import { SECOND_MS } from '@safety/core/time';
import type { ReactNode } from 'react';
import { t } from '../../ui/format';
import { Readout } from '../../ui/readout';
import { BoardProgress } from '../request-labels';
import classes from './board-page.module.css';
import type { BoardProps } from './board-props';

function DurationReadout({ request: { createdAt, closedAt } }: { request: TeamRequest }): ReactNode {
  const now = useServerTime(SECOND_MS);
  const endTime = closedAt ? Date.parse(closedAt) : now;
  return (
    <Readout
      caption={closedAt ? 'Ran for' : 'Running for'}
      value={formatCountdown(endTime - Date.parse(createdAt))}
    />
  );
}

export function BoardReadouts({ request, board }: BoardProps): ReactNode {
  return (
    <div className={classes.readouts}>
      <Readout
        caption={t(boardMessages.accountedFor)}
        value={formatHeadcount(board)}
        tone={getBoardTone(board)}
      />
      {(['needsHelp', 'noResponse'] as const).map((group) => (
        <Readout
          key={group}
          caption={t(boardGroupLabels[group])}
          value={String(board.groups[group].length)}
          tone={board.groups[group].length > 0 ? GROUP_TONES[group] : undefined}
        />
      ))}
      <DurationReadout request={request} />
      <BoardProgress board={board} size={12} />
    </div>
  );
}
