import { Button, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useJourneyRights, useJourneyTrail } from '@safety/client/journeys/hooks';
import { useRecord } from '@safety/client/react/record-hooks';
import { useHasSynced, useSession } from '@safety/client/react/session-hooks';
import { useServerTime } from '@safety/client/react/use-server-time';
import { awaitsApproval } from '@safety/core/journeys/access';
import { journeyCommands } from '@safety/core/journeys/commands';
import type { Journey } from '@safety/core/journeys/records';
import { describeLogEntry, formatMovement } from '@safety/core/journeys/wording';
import { useMutation } from '@tanstack/react-query';
import { RouteOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { OPERATIONS_PATH } from '../shell/paths';
import { ChecklistRow } from '../ui/checklist';
import { Columns } from '../ui/columns';
import { notifyError, notifySuccess } from '../ui/feedback';
import { formatter, t } from '../ui/format';
import { ListPanel } from '../ui/list-panel';
import { Page } from '../ui/page';
import { EmptyState, LoadingState } from '../ui/states';
import { LinkedEmergencies, TravellersPanel, WaypointsPanel } from './journey-lists';
import { StatusLabels } from './movements-panel';
import { ReportDialog } from './report-dialog';
import { RoutePanels } from './route-panels';

const PARENT = { label: 'Operations', path: OPERATIONS_PATH };

export function JourneyPage(): ReactNode {
  const journey = useRecord('journey', useParams().journeyId);
  const hasSynced = useHasSynced('people');
  if (journey) return <JourneyView journey={journey} />;
  return (
    <Page title="Journey" parent={PARENT}>
      {hasSynced ? (
        <EmptyState icon={RouteOff} title="This journey is not shared with you">
          Its travellers’ managers and the person on duty can see it.
        </EmptyState>
      ) : (
        <LoadingState />
      )}
    </Page>
  );
}

function ApproveButton({ journey: { id, revision } }: { journey: Journey }): ReactNode {
  const session = useSession();
  const approval = useMutation({
    mutationFn: () =>
      session.executeCommand(journeyCommands.updateJourney, {
        params: { id },
        body: { action: 'approve', revision },
      }),
    onSuccess: () => notifySuccess('Journey approved.'),
    onError: notifyError,
  });
  return (
    <Button loading={approval.isPending} onClick={() => approval.mutate()}>
      Approve
    </Button>
  );
}

function JourneyView({ journey }: { journey: Journey }): ReactNode {
  const now = useServerTime();
  const context = { t, formatter, now };
  const { isWatcher, canApprove } = useJourneyRights(journey);
  const trail = useJourneyTrail(journey);
  const [isReporting, reportDialog] = useDisclosure();
  const isApprovable = canApprove && awaitsApproval(journey);
  const logLines = journey.log.map((entry, index) => ({
    index,
    ...describeLogEntry(journey, entry, context),
  }));

  const actions = (
    <>
      {isWatcher && !journey.endedAt && (
        <Button variant={isApprovable ? 'default' : 'filled'} onClick={reportDialog.open}>
          Log a report
        </Button>
      )}
      {isApprovable && <ApproveButton journey={journey} />}
    </>
  );
  return (
    <Page
      title={journey.title}
      parent={PARENT}
      status={<StatusLabels journey={journey} now={now} />}
      description={formatMovement(journey, trail.at(-1)?.at, context)}
      actions={actions}
    >
      <LinkedEmergencies journey={journey} />
      <Columns>
        <Stack>
          <WaypointsPanel journey={journey} now={now} />
          <TravellersPanel journey={journey} />
          <ListPanel
            title="Log"
            items={logLines.toReversed()}
            renderItem={({ index, title, text }) => (
              <ChecklistRow key={index} label={title} description={text} />
            )}
            emptyText="Nothing has been reported yet."
            syncStage="people"
          />
        </Stack>
        <Stack>
          <RoutePanels journey={journey} trail={trail} now={now} />
        </Stack>
      </Columns>
      {isReporting && <ReportDialog journey={journey} onClose={reportDialog.close} />}
    </Page>
  );
}
