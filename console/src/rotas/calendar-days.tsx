import { Text } from '@mantine/core';
import type { Calendar } from '@safety/core/rotas/endpoints';
import { sortBy, windowed } from 'es-toolkit';
import type { ReactNode } from 'react';
import { getToneStyle } from '../ui/colors';
import { formatter } from '../ui/format';
import classes from './calendar-days.module.css';

const dayFormat = new Intl.DateTimeFormat('en-GB', { weekday: 'short', day: 'numeric', month: 'short' });

interface Segment {
  /** Null for a gap. */
  name: string | null;
  start: number;
  end: number;
}

interface DayProps {
  start: number;
  end: number;
  segments: Segment[];
  now: number;
}

function Day({ start, end, segments, now }: DayProps): ReactNode {
  const toPercentage = (durationMs: number): string => `${(100 * durationMs) / (end - start)}%`;
  const isToday = start <= now && now < end;
  const ownSegments = segments
    .map((segment) => ({
      ...segment,
      start: Math.max(segment.start, start),
      end: Math.min(segment.end, end),
    }))
    .filter((segment) => segment.start < segment.end);
  return (
    <li className={classes.day}>
      <Text size="sm" fw={isToday ? 700 : undefined} className={classes.date}>
        {dayFormat.format(start)}
      </Text>
      <div className={classes.track}>
        {ownSegments.map((segment) => {
          const label = segment.name ?? 'Gap: nobody';
          const times = `${formatter.formatTime(segment.start)}–${formatter.formatTime(segment.end)}`;
          return (
            <div
              key={segment.start}
              title={`${label}, ${times}`}
              className={classes.segment}
              data-gap={segment.name === null}
              style={{
                ...getToneStyle(segment.name === null ? 'caution' : 'accent'),
                insetInlineStart: toPercentage(segment.start - start),
                width: toPercentage(segment.end - segment.start),
              }}
            >
              <Text size="sm" fw={700} truncate>
                {label}
              </Text>
              <Text size="sm" truncate>
                {segment.end - segment.start === end - start ? 'All day' : times}
              </Text>
            </div>
          );
        })}
        {isToday && <div className={classes.now} style={{ insetInlineStart: toPercentage(now - start) }} />}
      </div>
    </li>
  );
}

interface CalendarDaysProps {
  calendar: Calendar;
  /** The start of each day, and the end of the last. */
  midnights: number[];
  now: number;
}

export function CalendarDays({ calendar: { items, gaps }, midnights, now }: CalendarDaysProps): ReactNode {
  const segments = [...items, ...gaps.map((gap) => ({ name: null, ...gap }))].map(
    ({ name, startsAt, endsAt }) => ({
      name,
      start: Date.parse(startsAt),
      end: Date.parse(endsAt),
    }),
  );
  const orderedSegments = sortBy(segments, ['start']);
  return (
    <ol aria-label="Days" className={classes.days}>
      {windowed(midnights, 2).map(([start = 0, end = 0]) => (
        <Day key={start} start={start} end={end} segments={orderedSegments} now={now} />
      ))}
    </ol>
  );
}
