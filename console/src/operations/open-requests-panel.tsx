import { useManagedRequests } from '@safety/client/musters/hooks';
import { isOpenRollCall } from '@safety/core/musters/records';
import type { ReactNode } from 'react';
import { Headcount, RequestLink } from '../musters/request-labels';
import { ChecklistRow } from '../ui/checklist';
import { Panel } from '../ui/panel';
import { ShortList } from '../ui/short-list';

/** Renders nothing unless a check-in or muster is open. */
export function OpenRequestsPanel(): ReactNode {
  const requests = useManagedRequests().filter(isOpenRollCall);
  if (requests.length === 0) return null;
  return (
    <Panel title="Open check-ins and musters" isFlush>
      <ShortList
        items={requests}
        renderItem={(request) => (
          <ChecklistRow
            key={request.id}
            label={<RequestLink request={request} />}
            description={request.message}
          >
            <Headcount request={request} />
          </ChecklistRow>
        )}
      />
    </Panel>
  );
}
