import { useEndpoint } from '@safety/client/react/use-endpoint';
import { hazardEndpoints, POLL_INTERVAL_MS } from '@safety/core/hazards/endpoints';
import { MINUTE_MS, SECOND_MS } from '@safety/core/time';
import { Rss } from 'lucide-react';
import type { ReactNode } from 'react';
import { AddButton } from '../ui/buttons';
import { Page } from '../ui/page';
import { Panel } from '../ui/panel';
import { EmptyState, QueryResult } from '../ui/states';
import { useEditor } from '../ui/use-editor';
import { FeedDialog } from './feed-dialog';
import { FeedPanel } from './feed-panel';

export function HazardFeedsPage(): ReactNode {
  const editor = useEditor();
  const feeds = useEndpoint(
    hazardEndpoints.listFeeds,
    {},
    {
      refetchInterval: ({ state }) =>
        (state.data?.items.some(({ isPolling }) => isPolling) ? 1 : 30) * SECOND_MS,
    },
  );

  return (
    <Page
      title="Hazard feeds"
      description={`Earthquakes, storms and official warnings become incidents, and alert the people near them. Each feed is checked every ${POLL_INTERVAL_MS / MINUTE_MS} minutes.`}
      actions={<AddButton onClick={editor.openNew}>Add feed</AddButton>}
      width="narrow"
    >
      <QueryResult query={feeds}>
        {({ items }) =>
          items.length === 0 ? (
            <Panel>
              <EmptyState icon={Rss} title="No hazard feeds">
                Add USGS earthquakes, GDACS disasters or your countries’ weather warnings. The server contacts
                no feed until you do.
              </EmptyState>
            </Panel>
          ) : (
            items.map((feed) => (
              <FeedPanel key={feed.id} feed={feed} onEdit={() => editor.openExisting(feed.id)} />
            ))
          )
        }
      </QueryResult>
      {editor.props && (
        <FeedDialog {...editor.props} feed={feeds.data?.items.find(({ id }) => id === editor.props?.id)} />
      )}
    </Page>
  );
}
