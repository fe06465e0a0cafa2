import { findLikelyDuplicates, MAX_DUPLICATE_INTERVAL_MS } from '@safety/core/incidents/duplicates';
import { incidentEndpoints, MAX_PAGE_SIZE } from '@safety/core/incidents/endpoints';
import type { Incident } from '@safety/core/incidents/records';
import { addToTimestamp } from '@safety/core/time';
import { useEffect, type ReactNode } from 'react';
import { getIncidentPath } from '../shell/paths';
import { LinkCell } from '../lists/cells';
import { usePagedEndpoint } from '../lists/paging/use-paged-endpoint';
import { Checklist, ChecklistRow } from '../ui/checklist';
import { describeError } from '../ui/feedback';
import { formatDateTime, formatter } from '../ui/format';
import { Notice } from '../ui/notice';
import { Panel } from '../ui/panel';
import { StatusAnnunciator } from './incident-labels';

/** Asks the server for candidates, because a report can be older than the synced incidents. */
export function DuplicatesPanel({ report }: { report: Incident }): ReactNode {
  const { data, error, fetchNextPage } = usePagedEndpoint(incidentEndpoints.listIncidents, [
    {
      since: addToTimestamp(report.occurredAt, -MAX_DUPLICATE_INTERVAL_MS),
      until: addToTimestamp(report.occurredAt, MAX_DUPLICATE_INTERVAL_MS + 1),
      limit: String(MAX_PAGE_SIZE),
    },
  ]);
  const cursor = data?.cursor;
  useEffect(() => {
    if (cursor) void fetchNextPage();
  }, [cursor, fetchNextPage]);

  if (error) return <Notice tone="caution">The check for duplicates failed. {describeError(error)}</Notice>;
  const duplicates = findLikelyDuplicates(report, data?.items ?? []);
  if (duplicates.length === 0) return null;
  return (
    <Panel title="Likely duplicates" description="Close to this report in place and time." isFlush>
      <Checklist>
        {duplicates.map(({ incident: { id, title, occurredAt, status }, distanceM }) => (
          <ChecklistRow
            key={id}
            label={
              <LinkCell
                path={getIncidentPath(id)}
                title={title}
                detail={`${formatter.formatDistance(distanceM)} away · ${formatDateTime(occurredAt)}`}
              />
            }
          >
            <StatusAnnunciator status={status} />
          </ChecklistRow>
        ))}
      </Checklist>
    </Panel>
  );
}
