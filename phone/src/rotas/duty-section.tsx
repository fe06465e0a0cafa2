import { useUser } from '@safety/client/react/record-hooks';
import { useIsOffline } from '@safety/client/react/session-hooks';
import { useServerTime } from '@safety/client/react/use-server-time';
import { getDutyStatus, listFutureShifts } from '@safety/client/rotas/duty-status';
import { joinParts } from '@safety/core/formatting';
import type { Schedule } from '@safety/core/rotas/records';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useOpenRoute } from '../shell/navigation';
import { useFormatter, useTranslate } from '../ui/locale';
import { Row, RowGroup } from '../ui/row';
import { Section } from '../ui/section';
import { useOwnSchedules } from './hooks';
import { messages } from './messages';
import { formatDutyStatus } from './wording';

/** Renders nothing for someone who is on no rota. */
export function DutySection(): ReactNode {
  const t = useTranslate();
  const isOffline = useIsOffline();
  const schedules = useOwnSchedules();
  if (schedules.length === 0) return null;
  return (
    <Section title={t(messages.duty)} footnote={isOffline ? t(messages.offline) : undefined}>
      <RowGroup>
        {schedules.map((schedule) => (
          <DutyRow key={schedule.id} schedule={schedule} />
        ))}
      </RowGroup>
    </Section>
  );
}

function DutyRow({ schedule }: { schedule: Schedule }): ReactNode {
  const t = useTranslate();
  const { formatRecentTime } = useFormatter();
  const openRoute = useOpenRoute();
  const now = useServerTime();
  const formatTime = (at: string): string => formatRecentTime(at, now);
  const status = getDutyStatus(schedule, useUser().id, now);
  const nextShift = status.kind === 'own' ? undefined : listFutureShifts(schedule, now)[0];
  return (
    <Row
      icon={CalendarClock}
      iconColor={status.kind === 'own' ? 'accent' : 'secondary'}
      title={formatDutyStatus(status, t, formatTime)}
      subtitle={joinParts([
        schedule.name,
        nextShift && t(messages.nextShift, { time: formatTime(nextShift.startsAt) }),
      ])}
      onPress={() => openRoute({ screen: 'Duty' })}
    />
  );
}
