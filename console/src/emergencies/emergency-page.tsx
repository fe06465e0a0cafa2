import { Button, Group, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useEmergencyDetails, useIsUnderDuress } from '@safety/client/emergencies/hooks';
import { useBriefing } from '@safety/client/procedures/hooks';
import { useRecord } from '@safety/client/react/record-hooks';
import { useHasSynced } from '@safety/client/react/session-hooks';
import { useServerTime } from '@safety/client/react/use-server-time';
import { emergencyAlertMessages } from '@safety/core/emergencies/alert-messages';
import { handlingMessages } from '@safety/core/emergencies/handling-messages';
import { formatSubjectClock } from '@safety/core/emergencies/local-time';
import { KIND_NAMES } from '@safety/core/emergencies/messages';
import type { Emergency } from '@safety/core/emergencies/records';
import { getStatusTone } from '@safety/core/emergencies/status';
import { formatEmergencyStatus } from '@safety/core/emergencies/wording';
import { joinParts } from '@safety/core/formatting';
import { SearchX } from 'lucide-react';
import { useContext, type ReactNode } from 'react';
import { Link, useParams } from 'react-router';
import { FeaturesContext } from '../shell/features-context';
import { OPERATIONS_PATH } from '../shell/paths';
import { Columns } from '../ui/columns';
import { formatDateTime, formatNames, formatter, t } from '../ui/format';
import { Notice } from '../ui/notice';
import { Page } from '../ui/page';
import { Panel } from '../ui/panel';
import { RunningTime } from '../ui/running-time';
import { EmptyState, LoadingState } from '../ui/states';
import { AcknowledgeButton } from './acknowledge-button';
import { CallButton } from './call-link';
import { CausesPanel } from './causes-panel';
import { ChecklistPanel } from './checklist-panel';
import { CloseDialog } from './close-dialog';
import { KindAnnunciator } from './emergency-labels';
import { HolderBar } from './holder-bar';
import { PositionPanel } from './position-panel';
import { RecipientsPanel } from './recipients-panel';
import { TimelinePanel } from './timeline-panel';

const PARENT = { label: 'Operations', path: OPERATIONS_PATH };

function DuressNotice(): ReactNode {
  return (
    <Notice tone="danger">
      <Text size="lg" fw={700}>
        {t(KIND_NAMES.duress)}
      </Text>
      {t(emergencyAlertMessages.duressText)}
    </Notice>
  );
}

interface FeaturePanelsProps {
  slot: 'leadingEmergencyPanels' | 'emergencyPanels';
  emergency: Emergency;
}

function FeaturePanels({ slot, emergency }: FeaturePanelsProps): ReactNode {
  const panels = useContext(FeaturesContext).flatMap((feature) => feature[slot] ?? []);
  return panels.map((FeaturePanel, index) => <FeaturePanel key={index} emergency={emergency} />);
}

function EmergencyDetail({ emergency }: { emergency: Emergency }): ReactNode {
  const { id, subjectName, subjectPhone, task, openedAt } = emergency;
  const duress = useIsUnderDuress(emergency);
  const { details } = useEmergencyDetails(emergency);
  const briefing = useBriefing(emergency);
  const now = useServerTime();
  const [isClosing, closeDialog] = useDisclosure();
  const isOpen = emergency.state !== 'closed';
  const actions = (
    <>
      <Button component={Link} to={`/reports/emergencies/${id}`} variant="subtle">
        Printable report
      </Button>
      {subjectPhone && !duress && <CallButton phoneNumber={subjectPhone} />}
      {isOpen && (
        <Button variant="default" onClick={closeDialog.open}>
          {t(handlingMessages.close)}
        </Button>
      )}
      <AcknowledgeButton emergency={emergency} />
    </>
  );
  return (
    <Page
      title={subjectName}
      status={<KindAnnunciator emergency={emergency} />}
      description={joinParts([
        task,
        formatNames(briefing.teamNames),
        `Began ${formatDateTime(openedAt)}`,
        formatSubjectClock(now, details.timeZone, { t, formatter }),
      ])}
      parent={PARENT}
      actions={actions}
      width="full"
    >
      {duress && <DuressNotice />}
      <Notice tone={getStatusTone(emergency)}>
        <Group justify="space-between" gap="xs">
          <Text size="lg" fw={700}>
            {formatEmergencyStatus(emergency, t)}
          </Text>
          {isOpen && (
            <span>
              Open for <RunningTime timestamp={openedAt} size="lg" />
            </span>
          )}
        </Group>
      </Notice>
      <HolderBar emergency={details} now={now} />
      <Columns>
        {isOpen && (
          <Stack>
            <PositionPanel emergency={details} />
          </Stack>
        )}
        <Stack>
          <FeaturePanels slot="leadingEmergencyPanels" emergency={emergency} />
          {isOpen && <ChecklistPanel emergency={emergency} briefing={briefing} />}
          <CausesPanel causes={emergency.causes} />
          <FeaturePanels slot="emergencyPanels" emergency={emergency} />
          <RecipientsPanel emergency={details} colleagues={briefing.colleagues} />
          <TimelinePanel emergency={details} />
        </Stack>
      </Columns>
      {isClosing && <CloseDialog emergency={emergency} onClose={closeDialog.close} />}
    </Page>
  );
}

export function EmergencyPage(): ReactNode {
  const { emergencyId = '' } = useParams();
  const emergency = useRecord('emergency', emergencyId);
  const hasSynced = useHasSynced('essentials');
  if (emergency) return <EmergencyDetail key={emergency.id} emergency={emergency} />;
  return (
    <Page title="Emergency" parent={PARENT}>
      <Panel>
        {hasSynced ? (
          <EmptyState icon={SearchX} title="This emergency is not available here">
            Only the people who were alerted can open it. Older emergencies are under Reports.
          </EmptyState>
        ) : (
          <LoadingState />
        )}
      </Panel>
    </Page>
  );
}
