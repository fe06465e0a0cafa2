import type { OutboxEntry } from '@safety/client/outbox/outbox-entry';
import type { CaseDetails } from '@safety/core/cases/views';

export interface CaseSectionProps {
  details: CaseDetails;
  /** This phone's writes to the case that `details` may not reflect yet. */
  writes: OutboxEntry[];
}
