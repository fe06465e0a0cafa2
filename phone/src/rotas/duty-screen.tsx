import { useUser } from '@safety/client/react/record-hooks';
import { useIsOffline, useSession } from '@safety/client/react/session-hooks';
import { useServerTime } from '@safety/client/react/use-server-time';
import { findActiveOverride, getDutyStatus, listFutureShifts } from '@safety/client/rotas/duty-status';
import { rotaCommands } from '@safety/core/rotas/commands';
import type { Schedule } from '@safety/core/rotas/records';
import { useMutation } from '@tanstack/react-query';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactNode } from 'react';
import { describeError } from '../shell/requests';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { requestConfirmation } from '../ui/confirmation';
import { useFormatter, useTranslate } from '../ui/locale';
import { Panel } from '../ui/panel';
import { Row, RowGroup } from '../ui/row';
import { Screen } from '../ui/screen';
import { Section } from '../ui/section';
import { Stack } from '../ui/stack';
import { EmptyState } from '../ui/states';
import { Text } from '../ui/text';
import { useOwnSchedules } from './hooks';
import { messages } from './messages';
import { TakeDutySheet } from './take-duty-sheet';
import { formatDutyStatus } from './wording';

export function DutyScreen(): ReactNode {
  const t = useTranslate();
  const isOffline = useIsOffline();
  const schedules = useOwnSchedules();
  const now = useServerTime();
  return (
    <Screen>
      {isOffline && <Banner tone="caution" title={t(messages.offline)} />}
      {schedules.length === 0 && <EmptyState icon={CalendarClock} title={t(messages.noRota)} />}
      {schedules.map((schedule) => (
        <Stack key={schedule.id}>
          <StatusPanel schedule={schedule} now={now} />
          <NextShifts schedule={schedule} now={now} />
        </Stack>
      ))}
    </Screen>
  );
}

interface ScheduleProps {
  schedule: Schedule;
  now: number;
}

function StatusPanel({ schedule, now }: ScheduleProps): ReactNode {
  const t = useTranslate();
  const { formatRecentTime } = useFormatter();
  const { id: userId } = useUser();
  const [isTakingDuty, setIsTakingDuty] = useState(false);
  const status = getDutyStatus(schedule, userId, now);
  const override = findActiveOverride(schedule, now);
  return (
    <Panel tone={status.kind === 'own' ? 'accent' : undefined}>
      <Text variant="caption" color="secondary">
        {schedule.name}
      </Text>
      <Text role="heading" variant="title">
        {formatDutyStatus(status, t, (at) => formatRecentTime(at, now))}
      </Text>
      {status.kind !== 'own' && schedule.userIds.includes(userId) && (
        <Button label={t(messages.takeDuty)} onPress={() => setIsTakingDuty(true)} />
      )}
      {override?.userId === userId && <HandBackButton id={schedule.id} overrideId={override.id} />}
      {isTakingDuty && <TakeDutySheet schedule={schedule} now={now} onClose={() => setIsTakingDuty(false)} />}
    </Panel>
  );
}

function HandBackButton(params: { id: string; overrideId: string }): ReactNode {
  const t = useTranslate();
  const session = useSession();
  const handBack = useMutation({
    networkMode: 'always',
    mutationFn: () => session.executeCommand(rotaCommands.deleteOverride, { params, body: undefined }),
  });

  async function confirmHandBack(): Promise<void> {
    const label = t(messages.handBack);
    if (await requestConfirmation({ title: label, message: t(messages.handBackHint), confirmLabel: label }))
      handBack.mutate();
  }

  return (
    <>
      {handBack.isError && <Banner tone="danger" title={describeError(handBack.error, t)} />}
      <Button
        label={t(messages.handBack)}
        variant="outline"
        isBusy={handBack.isPending}
        onPress={() => void confirmHandBack()}
      />
    </>
  );
}

function NextShifts({ schedule, now }: ScheduleProps): ReactNode {
  const t = useTranslate();
  const { formatDateTime } = useFormatter();
  const shifts = listFutureShifts(schedule, now);
  if (shifts.length === 0) return null;
  return (
    <Section title={t(messages.nextShifts)} footnote={t(messages.localTimes)}>
      <RowGroup>
        {shifts.map(({ startsAt, endsAt }) => (
          <Row
            key={startsAt}
            title={formatDateTime(startsAt)}
            subtitle={endsAt ? t(messages.until, { time: formatDateTime(endsAt) }) : undefined}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
