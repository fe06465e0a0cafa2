import { REVIEW_QUEUE_QUERY } from '@safety/client/incidents/selectors';
import { useThrottledSelection } from '@safety/client/react/record-hooks';
import type { Incident } from '@safety/core/incidents/records';

export function useReviewQueue(): readonly Incident[] {
  return useThrottledSelection((view) => view.select(REVIEW_QUEUE_QUERY));
}
