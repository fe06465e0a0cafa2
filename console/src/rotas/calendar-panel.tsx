import { Button } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import { rotaEndpoints, WARNING_DAYS } from '@safety/core/rotas/endpoints';
import type { Schedule } from '@safety/core/rotas/records';
import { toTimestamp } from '@safety/core/time';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { range } from 'es-toolkit';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { Annunciator } from '../ui/annunciator';
import { IconButton } from '../ui/buttons';
import { ChecklistRow } from '../ui/checklist';
import { Panel } from '../ui/panel';
import { ShortList } from '../ui/short-list';
import { QueryResult } from '../ui/states';
import { CalendarDays } from './calendar-days';
import type { Period } from './override-dialog';
import { formatPeriod, getBrowserTimeZone } from './wording';

function getMidnight(now: number, dayOffset: number): number {
  const today = new Date(now);
  return new Date(today.getFullYear(), today.getMonth(), today.getDate() + dayOffset).getTime();
}

interface CalendarPanelProps {
  schedule: Schedule;
  now: number;
  /** Absent if the user cannot add an override. */
  onFillGap?: (gap: Period) => void;
}

export function CalendarPanel({ schedule, now, onFillGap }: CalendarPanelProps): ReactNode {
  const { api } = useSession();
  const [dayOffset, setDayOffset] = useState(0);
  const midnights = range(WARNING_DAYS + 1).map((index) => getMidnight(now, dayOffset + index));
  const query = { since: toTimestamp(Math.min(...midnights)), until: toTimestamp(Math.max(...midnights)) };
  const calendar = useQuery({
    // The synced record is in the key, so that any change to the rota reads the shifts again.
    queryKey: [rotaEndpoints.listShifts.path, schedule, query],
    queryFn: ({ signal }) =>
      api.callEndpoint(rotaEndpoints.listShifts, { params: { id: schedule.id }, query, signal }),
    placeholderData: keepPreviousData,
  });
  const gaps = calendar.data?.gaps.filter(({ endsAt }) => Date.parse(endsAt) > now) ?? [];
  const navigation = (
    <>
      {dayOffset > 0 && (
        <IconButton
          icon={ChevronLeft}
          label="Earlier"
          onClick={() => setDayOffset(dayOffset - WARNING_DAYS)}
        />
      )}
      <IconButton icon={ChevronRight} label="Later" onClick={() => setDayOffset(dayOffset + WARNING_DAYS)} />
    </>
  );
  const renderGap = (gap: Period): ReactNode => (
    <ChecklistRow
      key={gap.startsAt}
      label={formatPeriod(gap)}
      marker={<Annunciator tone="caution" label="Gap" />}
    >
      {onFillGap && (
        <Button variant="default" aria-label={`Fill ${formatPeriod(gap)}`} onClick={() => onFillGap(gap)}>
          Fill
        </Button>
      )}
    </ChecklistRow>
  );
  return (
    <>
      {gaps.length > 0 && (
        <Panel title="Gaps" description="Nobody is on duty, so an alarm skips to its next step." isFlush>
          <ShortList items={gaps} renderItem={renderGap} />
        </Panel>
      )}
      <Panel
        title="Calendar"
        description={`In your time zone, ${getBrowserTimeZone()}.`}
        actions={navigation}
        isFlush
      >
        <QueryResult query={calendar}>
          {(data) => <CalendarDays calendar={data} midnights={midnights} now={now} />}
        </QueryResult>
      </Panel>
    </>
  );
}
