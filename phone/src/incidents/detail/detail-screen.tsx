import { useCanReview } from '@safety/client/incidents/hooks';
import { useUser } from '@safety/client/react/record-hooks';
import { severityNames } from '@safety/core/incidents/messages';
import type { Incident } from '@safety/core/incidents/records';
import { canDeleteReport } from '@safety/core/incidents/reports';
import { canApplyDecision } from '@safety/core/incidents/review';
import { useState, type ReactNode } from 'react';
import { useRuntime } from '../../shell/hooks';
import type { ScreenProps } from '../../shell/routes';
import { useTranslate } from '../../ui/locale';
import { Screen } from '../../ui/screen';
import { Inline, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { IncidentLoader } from '../incident-loader';
import { DecisionButtons, RejectionPrompt } from '../review/decision-buttons';
import { DuplicatesSection } from '../review/duplicates-section';
import { ManagerActions } from '../review/manager-actions';
import { SeverityBadge } from '../severity-badge';
import { StatusAnnunciator } from '../status-annunciator';
import { DeleteReportButton } from './delete-report-button';
import { FactsSection } from './facts-section';
import { LocationSection } from './location-section';
import { PhotosSection } from './photos-section';
import { StatusNotice } from './status-notice';
import { UpdatesSection } from './updates-section';
import { VersionsSection } from './versions-section';

export function DetailScreen({ route }: ScreenProps<'IncidentDetail'>): ReactNode {
  return (
    <IncidentLoader incidentId={route.params.incidentId}>
      {(incident) => <IncidentDetail key={incident.id} incident={incident} />}
    </IncidentLoader>
  );
}

function IncidentDetail({ incident }: { incident: Incident }): ReactNode {
  const t = useTranslate();
  const user = useUser();
  const canReview = useCanReview();
  // Held here, so that a reason being typed survives another manager's decision.
  const [isRejecting, setIsRejecting] = useState(false);
  const canDecide = canReview && canApplyDecision(incident, 'verified');
  return (
    <Screen
      footer={canDecide && <DecisionButtons incident={incident} onReject={() => setIsRejecting(true)} />}
    >
      <Stack>
        <Inline>
          <SeverityBadge severity={incident.severity} />
          <Text aria-hidden variant="strong" style={{ flexGrow: 1 }}>
            {t(severityNames[incident.severity])}
          </Text>
          <StatusAnnunciator status={incident.status} />
        </Inline>
        <Text role="heading" variant="title" selectable>
          {incident.title}
        </Text>
        <StatusNotice incident={incident} />
        {incident.notes !== '' && <Text selectable>{incident.notes}</Text>}
        <FeatureActions incident={incident} />
      </Stack>
      {canDecide && <DuplicatesSection report={incident} />}
      <UpdatesSection updates={incident.updates} />
      <FactsSection incident={incident} />
      <PhotosSection incident={incident} />
      <LocationSection incident={incident} />
      <VersionsSection incident={incident} />
      {canReview && <ManagerActions incident={incident} />}
      {isRejecting && <RejectionPrompt incidentId={incident.id} onClose={() => setIsRejecting(false)} />}
      {canDeleteReport(incident, user.id) && <DeleteReportButton incidentId={incident.id} />}
    </Screen>
  );
}

function FeatureActions({ incident }: { incident: Incident }): ReactNode {
  const actions = useRuntime().features.flatMap(({ incidentActions = [] }) => incidentActions);
  return actions.map((Action, index) => <Action key={index} incident={incident} />);
}
