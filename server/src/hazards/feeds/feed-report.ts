import type { FeedReport, FeedSettings } from '@safety/core/hazards/endpoints';
import { sumBy, uniq } from 'es-toolkit';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { HazardItem } from '../chains/plan-hazards';
import type { HazardEntry } from '../hazard';
import { matchesFeedFilter } from './feed-filter';

const MAX_REJECTION_REASONS = 3;

export interface FilteredEntries {
  items: HazardItem[];
  /** Includes those that a faulty update references, since their warning is evidently not over. */
  messageIds: string[];
  report: FeedReport;
}

export function mergeReports(reports: FeedReport[]): FeedReport {
  return {
    entryCount: sumBy(reports, (report) => report.entryCount),
    matchedCount: sumBy(reports, (report) => report.matchedCount),
    rejectedCount: sumBy(reports, (report) => report.rejectedCount),
    rejectionReasons: uniq(reports.flatMap((report) => report.rejectionReasons)).slice(
      0,
      MAX_REJECTION_REASONS,
    ),
  };
}

/** A message outside the filter is kept too: it may downgrade, move or cancel a known hazard. Links are ignored. */
export async function filterEntries(entries: HazardEntry[], feed: FeedSettings): Promise<FilteredEntries> {
  const matchedStatus = feed.autoVerify ? 'verified' : 'submitted';
  const items: HazardItem[] = [];
  for (const { message } of entries.filter((entry) => 'message' in entry)) {
    const isMatch = message.hazard !== null && matchesFeedFilter(message.hazard, feed);
    items.push({ message, initialStatus: isMatch ? matchedStatus : null });
    await yieldToEventLoop();
  }
  const rejections = entries.filter((entry) => 'reason' in entry);
  const reasons = rejections.map(({ reason }) => reason);
  const messageIds = [
    ...items.map(({ message }) => message.id),
    ...rejections.flatMap((rejection) => rejection.messageIds ?? []),
  ];
  const report = {
    entryCount: items.length + reasons.length,
    matchedCount: items.filter(({ initialStatus }) => initialStatus).length,
    rejectedCount: reasons.length,
    rejectionReasons: reasons,
  };
  return { items, messageIds, report: mergeReports([report]) };
}
