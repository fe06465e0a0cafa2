import { useUser, useView } from '@safety/client/react/record-hooks';
import { useIsForeground } from '../shell/hooks';
import { useNotices, type ActiveNotice } from '../shell/notices';
import { useTranslate } from '../ui/locale';
import { useLockStatus } from './lock-state';
import { leadsToColleague, needsUnlock, type OpenRoute } from './locked-routes';
import { messages } from './messages';

/** Also true in the background, so that no frame of the screen shows when the app returns locked. */
export function useIsContentHidden(): boolean {
  const status = useLockStatus();
  const isForeground = useIsForeground();
  return status === 'locked' || (status === 'unlocked' && !isForeground);
}

export function useIsRouteHidden(route: OpenRoute): boolean {
  const { id: userId } = useUser();
  const isLockedRoute = useView(({ view }) => needsUnlock(route, view, userId));
  return useIsContentHidden() && isLockedRoute;
}

/** While the app is locked, an alarm still shows, but names nobody. */
export function useReadableNotices(): ActiveNotice[] {
  const t = useTranslate();
  const isLocked = useLockStatus() === 'locked';
  return useNotices().map((notice) =>
    isLocked && leadsToColleague(notice.route)
      ? { ...notice, title: t(messages.unlockToRead), message: undefined }
      : notice,
  );
}
