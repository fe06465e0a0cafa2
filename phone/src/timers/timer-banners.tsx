import { listUnconfirmedTimers, type TimerStatus } from '@safety/client/timers/timer-status';
import type { SafetyTimer } from '@safety/core/timers/records';
import { compact, uniq } from 'es-toolkit';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useOutboxEntries, useRecords } from '../app/hooks';
import { useOpenRoute } from '../app/navigation';
import { useClosureNotice } from '../emergencies/use-closure-notice';
import { Banner } from '../ui/banner';
import { useLatestTimer, useTimerStatus } from './hooks';

const QUIET_STATUSES: TimerStatus[] = ['running', 'checkedIn', 'cancelled'];

/** An earlier timer whose check-in is unsent keeps its banner after the user has started another. */
export function TimerBanners(): ReactNode {
  const unconfirmedTimers = listUnconfirmedTimers(useRecords('safetyTimer'), useOutboxEntries());
  const timers = uniq(compact([...unconfirmedTimers, useLatestTimer()]));
  return timers.map((timer) => <TimerBanner key={timer.id} timer={timer} />);
}

function TimerBanner({ timer }: { timer: SafetyTimer }): ReactNode {
  const openRoute = useOpenRoute();
  const { status, description } = useTimerStatus(timer);
  const { isUnseen, markSeen } = useClosureNotice(timer.progress);
  if (QUIET_STATUSES.includes(status) || (status === 'closedByOther' && !isUnseen)) return null;

  function openTimer(): void {
    markSeen();
    openRoute({ screen: 'SafetyTimer' });
  }

  return <Banner isFullWidth icon={Timer} {...description} onPress={openTimer} />;
}
