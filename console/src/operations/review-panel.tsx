import { REVIEW_QUEUE_QUERY } from '@safety/client/incidents/selectors';
import { useRecordQuery } from '@safety/client/react/record-hooks';
import { ClipboardCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { IncidentRow } from '../incidents/incident-row';
import { Annunciator } from '../ui/annunciator';
import { ListPanel } from '../ui/list-panel';

export function ReviewPanel({ now }: { now: number }): ReactNode {
  const queue = useRecordQuery(REVIEW_QUEUE_QUERY);
  return (
    <ListPanel
      title="Review queue"
      status={
        queue.length > 0 && (
          <Annunciator tone="accent" icon={ClipboardCheck} label={`${queue.length} waiting`} />
        )
      }
      items={queue}
      renderItem={(incident) => <IncidentRow key={incident.id} incident={incident} now={now} />}
      syncStage="reports"
      emptyText="No report is waiting for review."
    />
  );
}
