import { Anchor, Stack } from '@mantine/core';
import { useMovements } from '@safety/client/journeys/hooks';
import { usePresence } from '@safety/client/presence/hooks';
import { useCanReview } from '@safety/client/incidents/hooks';
import { useUser } from '@safety/client/react/record-hooks';
import { useServerTime } from '@safety/client/react/use-server-time';
import { useManagedMembers, useManagedTeams, useMemberStatuses } from '@safety/client/team/hooks';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { OpenEmergencyButton } from '../emergencies/open-emergency-button';
import { MovementsPanel } from '../journeys/movements-panel';
import { RequestButtons } from '../musters/request-buttons';
import { Columns } from '../ui/columns';
import { Notice } from '../ui/notice';
import { Page } from '../ui/page';
import { AlertsPanel } from './alerts-panel';
import { AttentionPanel } from './attention-panel';
import { EmergenciesPanel } from './emergencies-panel';
import { MapPanel } from './map-panel';
import { OpenRequestsPanel } from './open-requests-panel';
import { ReviewPanel } from './review-panel';
import { TeamPanel } from './team-panel';
import { TimersPanel } from './timers-panel';
import { useWatchedEmergencies } from './use-watched-emergencies';

function OversightHint(): ReactNode {
  const { id, role, oversees } = useUser();
  if (role !== 'admin' || oversees === 'all') return null;
  return (
    <Notice tone="accent">
      As an admin you see an emergency only once it escalates to you.{' '}
      <Anchor component={Link} to={`/people/${id}`}>
        Oversee teams
      </Anchor>{' '}
      to watch them from the start, without being alerted.
    </Notice>
  );
}

export function OperationsPage(): ReactNode {
  const canReview = useCanReview();
  const now = useServerTime();
  const statuses = useMemberStatuses(useManagedMembers(), usePresence(), now);
  const movements = useMovements(now);
  const teams = useManagedTeams();
  const watched = useWatchedEmergencies(statuses);
  const managesTeams = teams.length > 0;
  const actions = (
    <>
      <OpenEmergencyButton />
      <RequestButtons />
    </>
  );
  return (
    <Page title="Operations" actions={actions} width="full">
      {managesTeams ? (
        <AttentionPanel
          teams={teams}
          statuses={statuses}
          teamlessCount={watched.items.filter(({ isInTeam }) => !isInTeam).length}
        />
      ) : (
        <OversightHint />
      )}
      <Columns>
        <Stack>
          <EmergenciesPanel watched={watched} now={now} />
          <OpenRequestsPanel />
          <MovementsPanel {...movements} now={now} />
          {managesTeams && <TimersPanel statuses={statuses} />}
          <AlertsPanel now={now} />
        </Stack>
        <Stack>
          <MapPanel statuses={statuses} movements={movements} now={now} />
          {managesTeams && <TeamPanel statuses={statuses} now={now} />}
          {canReview && <ReviewPanel now={now} />}
        </Stack>
      </Columns>
    </Page>
  );
}
