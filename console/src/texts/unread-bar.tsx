import { Anchor } from '@mantine/core';
import { usePressingThreads } from '@safety/client/texts/hooks';
import { joinParts } from '@safety/core/formatting';
import { formatThreadTitle } from '@safety/core/texts/conversations';
import { textMessages } from '@safety/core/texts/messages';
import type { ReactNode } from 'react';
import { Link, useMatch } from 'react-router';
import { t } from '../ui/format';
import { Notice } from '../ui/notice';
import { TEXTS_PATH } from '../shell/paths';

export function UnreadTextsBar(): ReactNode {
  const threads = usePressingThreads();
  const isInboxOpen = useMatch(TEXTS_PATH) !== null;
  const [first] = threads;
  if (!first || isInboxOpen) return null;
  return (
    <section aria-label="Unread texts" className="screen-only">
      <Notice tone={first.isCallForHelp ? 'danger' : 'caution'}>
        <Anchor component={Link} to={TEXTS_PATH} fw={700}>
          {joinParts([
            formatThreadTitle(first, t),
            threads.length > 1 && t(textMessages.unreadCount, { count: threads.length }),
          ])}
        </Anchor>
      </Notice>
    </section>
  );
}
