import { useIsForeground } from '../shell/hooks';
import { useNotices, type ActiveNotice } from '../shell/notices';
import { useTranslate } from '../ui/locale';
import { useLockStatus } from './lock-state';
import { leadsToColleague, needsUnlock } from './locked-routes';
import { messages } from './messages';

/** Also true in the background, so that no frame of the screen shows when the app returns locked. */
export function useIsRouteHidden(routeName: string): boolean {
  const status = useLockStatus();
  const isForeground = useIsForeground();
  return needsUnlock(routeName) && (status === 'locked' || (status === 'unlocked' && !isForeground));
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
