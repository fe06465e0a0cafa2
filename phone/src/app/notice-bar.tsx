import { useRoute } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactNode } from 'react';
import { useReadableNotices } from '../app-lock/hooks';
import { Banner } from '../ui/banner';
import { useHeightClass } from '../ui/height-class';
import { useTranslate } from '../ui/locale';
import { Sheet } from '../ui/sheet';
import { Stack } from '../ui/stack';
import { messages } from '../shell/messages';
import { isSameScreen, useOpenRoute } from '../shell/navigation';
import type { ActiveNotice } from '../shell/notices';

const MAX_ROW_COUNTS = { compact: 2, regular: 3 };

export function TabNoticeBar(): ReactNode {
  return <NoticeBar notices={useReadableNotices()} />;
}

/** Shows only alarms, so that none goes unseen behind a form or a board. */
export function ScreenNoticeBar(): ReactNode {
  const currentRoute = useRoute();
  const alarms = useReadableNotices().filter(
    ({ tone, route }) => tone === 'alarm' && !(route && isSameScreen(route, currentRoute)),
  );
  return <NoticeBar notices={alarms} />;
}

/** Notices that do not fit are counted in the last row, so that they never push SOS off the screen. */
function NoticeBar({ notices }: { notices: ActiveNotice[] }): ReactNode {
  const t = useTranslate();
  const openRoute = useOpenRoute();
  const maxRowCount = MAX_ROW_COUNTS[useHeightClass()];
  const [isListOpen, setIsListOpen] = useState(false);
  const visibleCount = notices.length > maxRowCount ? maxRowCount - 1 : notices.length;
  const firstHiddenNotice = notices[visibleCount];

  function handlePress({ route, onPress }: ActiveNotice): void {
    onPress?.();
    if (!route) return;
    setIsListOpen(false);
    openRoute(route);
  }

  function renderNotice(notice: ActiveNotice, isFullWidth: boolean): ReactNode {
    const { id, title, message, tone, icon, route, onPress } = notice;
    return (
      <Banner
        key={id}
        isSilent
        isFullWidth={isFullWidth}
        title={title}
        message={message}
        tone={tone}
        icon={icon}
        onPress={route || onPress ? () => handlePress(notice) : undefined}
      />
    );
  }

  return (
    <>
      {notices.slice(0, visibleCount).map((notice) => renderNotice(notice, true))}
      {firstHiddenNotice && (
        <Banner
          isSilent
          isFullWidth
          tone={firstHiddenNotice.tone}
          icon={ListChecks}
          title={t(messages.moreNotices, { count: notices.length - visibleCount })}
          onPress={() => setIsListOpen(true)}
        />
      )}
      <Sheet isOpen={isListOpen} title={t(messages.notices)} onClose={() => setIsListOpen(false)}>
        <Stack gap="sm">{notices.map((notice) => renderNotice(notice, false))}</Stack>
      </Sheet>
    </>
  );
}
