import { useRecords } from '@safety/client/react/record-hooks';
import { useOutboxEntries, usePendingWrites } from '@safety/client/react/session-hooks';
import { listUnconfirmedTimers } from '@safety/client/timers/timer-status';
import type { SafetyTimer } from '@safety/core/timers/records';
import { compact, uniq } from 'es-toolkit';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useClosureNotice } from '../emergencies/use-closure-notice';
import { Notice } from '../shell/notices';
import { useLatestTimer, useTimerStatus } from './hooks';

/** An earlier timer whose check-in is unsent keeps its notice after the user has started another. */
export function TimerNotices(): ReactNode {
  const unconfirmedTimers = listUnconfirmedTimers(useRecords('safetyTimer'), useOutboxEntries());
  const timers = uniq(compact([...unconfirmedTimers, useLatestTimer()]));
  return timers.map((timer) => <TimerNotice key={timer.id} timer={timer} />);
}

function TimerNotice({ timer }: { timer: SafetyTimer }): ReactNode {
  const hasPendingWrites = usePendingWrites(timer.id).length > 0;
  const { isUnseen, markSeen } = useClosureNotice(timer.progress);
  if (timer.endedAt && !hasPendingWrites && !isUnseen) return null;

  return <StatusNotice timer={timer} onPress={markSeen} />;
}

function StatusNotice({ timer, onPress }: { timer: SafetyTimer; onPress: () => void }): ReactNode {
  const { status, description } = useTimerStatus(timer);
  return (
    status !== 'running' && (
      <Notice icon={Timer} {...description} route={{ screen: 'SafetyTimer' }} onPress={onPress} />
    )
  );
}
