import { Stack } from '@mantine/core';
import { usePresence } from '@safety/client/presence/hooks';
import { useCanReview } from '@safety/client/incidents/hooks';
import { useServerTime } from '@safety/client/react/use-server-time';
import { useManagedMembers, useManagedTeams, useMemberStatuses } from '@safety/client/team/hooks';
import type { ReactNode } from 'react';
import { AlarmControls } from '../emergencies/alarm/alarm-setup';
import { OpenEmergencyButton } from '../emergencies/open-emergency-button';
import { RequestButtons } from '../musters/request-buttons';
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
  const canReview = useCanReview();
  const now = useServerTime();
  const statuses = useMemberStatuses(useManagedMembers(), usePresence(), now);
  const managesTeams = useManagedTeams().length > 0;
  const actions = (
    <>
      <AlarmControls />
      <OpenEmergencyButton />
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
          {canReview && <ReviewPanel now={now} />}
        </Stack>
      </Columns>
    </Page>
  );
}
