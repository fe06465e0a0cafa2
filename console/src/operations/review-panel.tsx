import { selectReviewQueue } from '@safety/client/incidents/selectors';
import { ClipboardCheck } from 'lucide-react';
import { useMemo, type ReactNode } from 'react';
import { useRecords } from '../app/use-records';
import { Annunciator } from '../ui/annunciator';
import { ListPanel } from '../ui/list-panel';
import { IncidentRow } from './incident-row';

export function ReviewPanel({ now }: { now: number }): ReactNode {
  const incidents = useRecords('incident');
  const queue = useMemo(() => selectReviewQueue(incidents), [incidents]);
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
      emptyText="No report is waiting for review."
    />
  );
}
