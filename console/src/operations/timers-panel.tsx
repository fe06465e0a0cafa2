import { useServerTime } from '@safety/client/react/use-server-time';
import { joinParts } from '@safety/core/formatting';
import type { MemberStatus } from '@safety/core/team/member-status';
import { SECOND_MS } from '@safety/core/time';
import { formatTimerTask, type SafetyTimer } from '@safety/core/timers/records';
import { sortBy } from 'es-toolkit';
import { useMemo, type ReactNode } from 'react';
import { Annunciator } from '../ui/annunciator';
import { ChecklistRow } from '../ui/checklist';
import { formatter } from '../ui/format';
import { ListPanel } from '../ui/list-panel';
import { RunningTime } from '../ui/running-time';

function TimerRow({ timer }: { timer: SafetyTimer }): ReactNode {
  const { userName, dueAt } = timer;
  const now = useServerTime(SECOND_MS);
  const isOverdue = Date.parse(dueAt) <= now;
  return (
    <ChecklistRow
      label={userName}
      description={joinParts([`Due ${formatter.formatRecentTime(dueAt, now)}`, formatTimerTask(timer)])}
    >
      {isOverdue && <Annunciator tone="caution" label="Overdue" isSolid />}
      <RunningTime timestamp={dueAt} size="xl" c={isOverdue ? 'caution' : undefined} />
    </ChecklistRow>
  );
}

export function TimersPanel({ statuses }: { statuses: MemberStatus[] }): ReactNode {
  const timers = useMemo(() => {
    const runningTimers = statuses.flatMap(({ activeTimer }) =>
      activeTimer?.state === 'running' ? activeTimer : [],
    );
    return sortBy(runningTimers, ['dueAt']);
  }, [statuses]);
  return (
    <ListPanel
      title="Running timers"
      items={timers}
      renderItem={(timer) => <TimerRow key={timer.id} timer={timer} />}
      syncStage="people"
      emptyText="Nobody in your teams has a timer running."
    />
  );
}
