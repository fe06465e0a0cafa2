import { REVIEW_QUEUE_QUERY } from '@safety/client/incidents/selectors';
import type { Incident } from '@safety/core/incidents/records';
import { useRecordsWhileFocused } from '../../app/focus-hooks';

export function useReviewQueue(): readonly Incident[] {
  return useRecordsWhileFocused((view) => view.select(REVIEW_QUEUE_QUERY));
}
