import { Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useUser } from '../app/use-records';
import { useServerTime } from '../app/use-server-time';
import { AlarmControls } from '../emergencies/alarm/alarm-setup';
import { RequestButtons } from '../musters/request-buttons';
import { useManagedTeams, useMemberStatuses } from '../team/use-team';
import { Columns } from '../ui/columns';
import { Page } from '../ui/page';
import { AlertsPanel } from './alerts-panel';
import { EmergenciesPanel } from './emergencies-panel';
import { MapPanel } from './map-panel';
import { OpenRequestsPanel } from './open-requests-panel';
import { ReviewPanel } from './review-panel';
import { SummaryReadouts } from './summary-readouts';
import { TeamPanel } from './team-panel';
import { TimersPanel } from './timers-panel';

export function OperationsPage(): ReactNode {
  const { role } = useUser();
  const now = useServerTime();
  const statuses = useMemberStatuses(now);
  const managesTeams = useManagedTeams().length > 0;
  const actions = (
    <>
      <AlarmControls />
      <RequestButtons />
    </>
  );
  return (
    <Page title="Operations" actions={actions} width="full">
      <SummaryReadouts statuses={managesTeams ? statuses : null} now={now} />
      <Columns>
        <Stack>
          <EmergenciesPanel now={now} />
          <OpenRequestsPanel />
          {managesTeams && <TimersPanel statuses={statuses} />}
          <AlertsPanel now={now} />
        </Stack>
        <Stack>
          <MapPanel statuses={statuses} now={now} />
          {managesTeams && <TeamPanel statuses={statuses} now={now} />}
          {role === 'manager' && <ReviewPanel now={now} />}
        </Stack>
      </Columns>
    </Page>
  );
}
