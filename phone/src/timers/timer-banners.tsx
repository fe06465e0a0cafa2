import { listUnconfirmedTimers } from '@safety/client/timers/timer-status';
import type { SafetyTimer } from '@safety/core/timers/records';
import { compact, uniq } from 'es-toolkit';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useOutboxEntries, usePendingWrites, useRecords } from '../app/hooks';
import { useOpenRoute } from '../app/navigation';
import { useClosureNotice } from '../emergencies/use-closure-notice';
import { Banner } from '../ui/banner';
import { useLatestTimer, useTimerStatus } from './hooks';

/** An earlier timer whose check-in is unsent keeps its banner after the user has started another. */
export function TimerBanners(): ReactNode {
  const unconfirmedTimers = listUnconfirmedTimers(useRecords('safetyTimer'), useOutboxEntries());
  const timers = uniq(compact([...unconfirmedTimers, useLatestTimer()]));
  return timers.map((timer) => <TimerBanner key={timer.id} timer={timer} />);
}

function TimerBanner({ timer }: { timer: SafetyTimer }): ReactNode {
  const openRoute = useOpenRoute();
  const hasPendingWrites = usePendingWrites(timer.id).length > 0;
  const { isUnseen, markSeen } = useClosureNotice(timer.progress);
  if (timer.endedAt && !hasPendingWrites && !isUnseen) return null;

  function openTimer(): void {
    markSeen();
    openRoute({ screen: 'SafetyTimer' });
  }

  return <StatusBanner timer={timer} onPress={openTimer} />;
}

function StatusBanner({ timer, onPress }: { timer: SafetyTimer; onPress: () => void }): ReactNode {
  const { status, description } = useTimerStatus(timer);
  return status !== 'running' && <Banner isFullWidth icon={Timer} {...description} onPress={onPress} />;
}
