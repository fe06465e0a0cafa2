import { DAY_MS, MINUTE_MS } from '@safety/core/time';
import { isAllClear, type Hazard, type HazardMessage } from '../hazard';

/** A sender that renews a warning each time it expires is often a little late. */
const RENEWAL_GRACE_MS = 30 * MINUTE_MS;

const getEndTime = ({ inForceUntil }: Hazard, sentAt: string): number =>
  inForceUntil ? Date.parse(inForceUntil) : Date.parse(sentAt) + DAY_MS;

/** A milder, shorter or later warning may stand beside the earlier one, so it must not replace that. */
function isRenewal(earlier: HazardMessage, later: HazardMessage): boolean {
  if (!earlier.hazard || !later.hazard || isAllClear(earlier)) return false;
  const earlierEndTime = getEndTime(earlier.hazard, earlier.sentAt);
  if (Date.parse(later.sentAt) > earlierEndTime + RENEWAL_GRACE_MS) return false;
  if (isAllClear(later)) return true;
  const { occurredAt, severity } = later.hazard;
  return (
    severity >= earlier.hazard.severity &&
    getEndTime(later.hazard, later.sentAt) >= earlierEndTime &&
    (occurredAt <= later.sentAt || Date.parse(occurredAt) < earlierEndTime)
  );
}

/** Whether two messages that do not reference each other are still about one warning. */
export function areReissues(first: HazardMessage, second: HazardMessage): boolean {
  if (!first.seriesId || first.seriesId !== second.seriesId) return false;
  return first.sentAt <= second.sentAt ? isRenewal(first, second) : isRenewal(second, first);
}
