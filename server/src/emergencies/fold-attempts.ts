import type { TimelineEntry } from '@safety/core/emergencies/timeline';
import { compact, groupBy } from 'es-toolkit';

type Attempt = NonNullable<TimelineEntry['delivery']>;

/** Each repeat starts again from attempt 1, and a call that was dialled adds a second row for how it ended. */
function countAttempts(attempts: Attempt[]): number {
  return attempts.filter(
    ({ channel, result }, index) =>
      channel !== 'voice' || result === 'sent' || attempts[index - 1]?.result !== 'sent',
  ).length;
}

/** One entry for each person, dated at their first attempt. Webhooks, which have no person, share one. */
export function foldAttempts(attempts: TimelineEntry[]): TimelineEntry[] {
  return Object.values(groupBy(attempts, ({ people }) => people[0]?.userId ?? '')).flatMap((entries) => {
    const attemptsByChannel = groupBy(
      compact(entries.map(({ delivery }) => delivery)),
      ({ channel }) => channel,
    );
    const deliveries = Object.values(attemptsByChannel).flatMap((channelAttempts) =>
      channelAttempts
        .slice(-1)
        .map((latest) => ({ ...latest, attemptNumber: countAttempts(channelAttempts) })),
    );
    return entries.slice(0, 1).map(({ at, receivedAt, people }) => ({
      event: 'deliveries' as const,
      at,
      receivedAt,
      people,
      deliveries,
    }));
  });
}
