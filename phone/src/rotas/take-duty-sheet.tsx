import { useUser } from '@safety/client/react/record-hooks';
import { useSession } from '@safety/client/react/session-hooks';
import { rotaCommands } from '@safety/core/rotas/commands';
import type { Schedule } from '@safety/core/rotas/records';
import { HOUR_MS, toTimestamp } from '@safety/core/time';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { v4 as createUuid } from 'uuid';
import { describeError } from '../shell/requests';
import { RadioRow } from '../ui/choice-rows';
import { useFormatter, useTranslate } from '../ui/locale';
import { RowGroup } from '../ui/row';
import { Sheet } from '../ui/sheet';
import { SubmitFooter } from '../ui/submit-footer';
import { Text } from '../ui/text';
import { messages } from './messages';

const DURATIONS_MS = [HOUR_MS, 4 * HOUR_MS, 12 * HOUR_MS];

type Extent = number | 'restOfShift';

interface TakeDutySheetProps {
  schedule: Schedule;
  now: number;
  onClose: () => void;
}

/** The write is never queued: arriving later, it would take duty from someone without anyone expecting it. */
export function TakeDutySheet({ schedule, now, onClose }: TakeDutySheetProps): ReactNode {
  const t = useTranslate();
  const { formatDuration, formatRecentTime } = useFormatter();
  const session = useSession();
  const { id: userId } = useUser();
  const [overrideId] = useState(() => createUuid());
  const [extent, setExtent] = useState<Extent>(HOUR_MS);
  // A hand-off while the sheet is open must not lengthen what the user has chosen.
  const [shiftEndTime] = useState(() => Date.parse(schedule.onDuty?.endsAt ?? ''));
  const extents: Extent[] = shiftEndTime > now ? [...DURATIONS_MS, 'restOfShift'] : DURATIONS_MS;
  const getEndTime = (choice: Extent, startTime: number): number =>
    choice === 'restOfShift' ? shiftEndTime : startTime + choice;

  const takeDuty = useMutation({
    networkMode: 'always',
    mutationFn() {
      const startTime = session.getServerTime();
      return session.executeCommand(rotaCommands.saveOverride, {
        params: { id: schedule.id, overrideId },
        body: {
          userId,
          startsAt: toTimestamp(startTime),
          endsAt: toTimestamp(getEndTime(extent, startTime)),
        },
      });
    },
    onSuccess: onClose,
  });

  const footer = (
    <SubmitFooter
      label={t(messages.confirmTakeDuty)}
      error={takeDuty.isError ? describeError(takeDuty.error, t) : undefined}
      isBusy={takeDuty.isPending}
      onPress={() => takeDuty.mutate()}
    />
  );
  return (
    <Sheet isOpen title={t(messages.takeDuty)} onClose={onClose} footer={footer}>
      <Text color="secondary">{t(messages.takeDutyHint)}</Text>
      <RowGroup role="radiogroup" aria-label={t(messages.howLong)}>
        {extents.map((choice) => (
          <RadioRow
            key={choice}
            title={choice === 'restOfShift' ? t(messages.restOfShift) : formatDuration(choice)}
            subtitle={t(messages.until, { time: formatRecentTime(getEndTime(choice, now), now) })}
            isChecked={choice === extent}
            onSelect={() => setExtent(choice)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
