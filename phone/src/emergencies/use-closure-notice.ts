import type { LocalValue } from '@safety/client/local-values';
import { useLocalValue } from '@safety/client/react/session-hooks';
import type { EmergencyProgress } from '@safety/core/emergencies/sources';

const MAX_REMEMBERED_COUNT = 20;
const SEEN_CAUSE_IDS: LocalValue<string[]> = {
  key: 'emergencies.seenClosures',
  defaultValue: [],
  survivesSignOut: true,
};

/** When someone else closes the user's emergency, a banner says so until the user has opened it. */
export function useClosureNotice(progress: EmergencyProgress | null | undefined): {
  isUnseen: boolean;
  markSeen: () => void;
} {
  const [seenIds, setSeenIds] = useLocalValue(SEEN_CAUSE_IDS);
  const unseenId = progress?.closedByName && !seenIds.includes(progress.causeId) ? progress.causeId : null;
  return {
    isUnseen: unseenId !== null,
    markSeen() {
      if (unseenId) setSeenIds([...seenIds, unseenId].slice(-MAX_REMEMBERED_COUNT));
    },
  };
}
