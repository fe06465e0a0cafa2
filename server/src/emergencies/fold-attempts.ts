import type { TimelineEntry } from '@safety/core/emergencies/timeline';
import { compact, groupBy } from 'es-toolkit';

/** One entry for each person, dated at their first attempt. Webhooks, which have no person, share one. */
export function foldAttempts(attempts: TimelineEntry[]): TimelineEntry[] {
  return Object.values(groupBy(attempts, ({ people }) => people[0]?.userId ?? '')).flatMap((entries) => {
    const attemptsByChannel = groupBy(
      compact(entries.map(({ delivery }) => delivery)),
      ({ channel }) => channel,
    );
    const deliveries = Object.values(attemptsByChannel).flatMap((channelAttempts) =>
      channelAttempts.slice(-1).map((latest) => ({ ...latest, attemptNumber: channelAttempts.length })),
    );
    return entries
      .slice(0, 1)
      .map(({ at, receivedAt, people }) => ({
        event: 'deliveries' as const,
        at,
        receivedAt,
        people,
        deliveries,
      }));
  });
}
