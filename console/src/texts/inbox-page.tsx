import { Button } from '@mantine/core';
import { useHasSynced } from '@safety/client/react/session-hooks';
import { useTextThreads } from '@safety/client/texts/hooks';
import { listPressingThreads } from '@safety/core/texts/conversations';
import { orderBy, uniqBy } from 'es-toolkit';
import { MessageSquareText } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { Link } from 'react-router';
import { Page } from '../ui/page';
import { Panel } from '../ui/panel';
import { EmptyState, LoadingState } from '../ui/states';
import { POCKET_CARD_PATH } from '../shell/paths';
import { ThreadPanel } from './thread-panel';

const THREADS_PER_PAGE = 20;

export function InboxPage(): ReactNode {
  const allThreads = useTextThreads();
  const hasSynced = useHasSynced('people');
  const [shownCount, setShownCount] = useState(THREADS_PER_PAGE);
  // A sender's latest thread shows their earlier texts too.
  const threads = uniqBy(
    [...listPressingThreads(allThreads), ...orderBy(allThreads, ['lastTextAt'], ['desc'])],
    ({ number }) => number,
  );

  const cardButton = (
    <Button component={Link} to={POCKET_CARD_PATH} variant="default">
      Pocket card
    </Button>
  );
  return (
    <Page
      title="Texts"
      description="Texts that alerted you, and those from unknown numbers. A text about an emergency is on that emergency."
      actions={cardButton}
      width="narrow"
    >
      {threads.slice(0, shownCount).map((thread) => (
        <ThreadPanel key={thread.number} thread={thread} />
      ))}
      {threads.length > shownCount && (
        <Button variant="light" onClick={() => setShownCount(shownCount + THREADS_PER_PAGE)}>
          Show more
        </Button>
      )}
      {threads.length === 0 && (
        <Panel>
          {hasSynced ? (
            <EmptyState icon={MessageSquareText} title="No texts to read">
              Texts arrive here once an admin has set up SMS in, under Channels.
            </EmptyState>
          ) : (
            <LoadingState />
          )}
        </Panel>
      )}
    </Page>
  );
}
