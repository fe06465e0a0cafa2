import { Button, Grid, Stack, Text } from '@mantine/core';
import { useDidUpdate, useDisclosure } from '@mantine/hooks';
import { useCanReview } from '@safety/client/incidents/hooks';
import { useRecord } from '@safety/client/react/record-hooks';
import { useEndpoint } from '@safety/client/react/use-endpoint';
import { incidentEndpoints } from '@safety/core/incidents/endpoints';
import { statusLabels } from '@safety/core/incidents/messages';
import type { Incident } from '@safety/core/incidents/records';
import { listDecisionLines } from '@safety/core/incidents/review';
import { use, type ReactNode } from 'react';
import { useParams } from 'react-router';
import { TypedText } from '../lists/cells';
import { QueryPage } from '../lists/query-page';
import { FeaturesContext } from '../shell/features-context';
import { t } from '../ui/format';
import { Notice } from '../ui/notice';
import { Page } from '../ui/page';
import { Panel } from '../ui/panel';
import { CorrectionDialog } from './correction-dialog';
import { DetailsPanel } from './details-panel';
import { DuplicatesPanel } from './duplicates-panel';
import { formatIncidentLocation, StatusAnnunciator } from './incident-labels';
import { LocationPanel } from './location-panel';
import { PhotoGallery } from './photo-gallery';
import { ReviewActions } from './review-actions';
import { UpdatesPanel } from './updates-panel';
import { VersionsPanel } from './versions-panel';

const PARENT = { label: 'Incidents', path: '/incidents' };

function IncidentView({ incident }: { incident: Incident }): ReactNode {
  const { title, status, notes, photoUrls, versions } = incident;
  const canReview = useCanReview();
  const [isCorrecting, correction] = useDisclosure();
  const featureActions = use(FeaturesContext).flatMap(({ incidentActions = [] }) => incidentActions);
  const actions = (
    <>
      {featureActions.map((Action, index) => (
        <Action key={index} incident={incident} />
      ))}
      {canReview && (
        <>
          <Button variant="default" onClick={correction.open}>
            Correct
          </Button>
          <ReviewActions incident={incident} />
        </>
      )}
    </>
  );

  return (
    <Page
      title={title}
      parent={PARENT}
      description={formatIncidentLocation(incident)}
      status={<StatusAnnunciator status={status} />}
      actions={actions}
    >
      {status !== 'verified' && (
        <Notice tone="neutral">
          {listDecisionLines(incident).map((line) => (
            <Text key={line} fw={700}>{`${t(statusLabels[status])}: ${line}`}</Text>
          ))}
          Only managers and the reporter can see this report.
        </Notice>
      )}
      {canReview && status === 'submitted' && <DuplicatesPanel report={incident} />}
      <Grid>
        <Grid.Col span={{ base: 12, lg: 7 }}>
          <Stack>
            <DetailsPanel incident={incident} />
            {notes && (
              <Panel title="Notes">
                <TypedText>{notes}</TypedText>
              </Panel>
            )}
            <UpdatesPanel incident={incident} canAdd={canReview} />
            {versions.length > 0 && <VersionsPanel incident={incident} />}
          </Stack>
        </Grid.Col>
        <Grid.Col span={{ base: 12, lg: 5 }}>
          <Stack>
            <LocationPanel incident={incident} />
            {photoUrls.length > 0 && (
              <Panel title="Photos">
                <PhotoGallery photoUrls={photoUrls} />
              </Panel>
            )}
          </Stack>
        </Grid.Col>
      </Grid>
      {isCorrecting && <CorrectionDialog incident={incident} onClose={correction.close} />}
    </Page>
  );
}

export function IncidentPage(): ReactNode {
  const { id = '' } = useParams();
  const query = useEndpoint(incidentEndpoints.getIncident, { params: { id } });
  // Only recent incidents are synced, so the synced record serves just as a signal of someone else's change.
  const syncedIncident = useRecord('incident', id);
  useDidUpdate(() => void query.refetch(), [syncedIncident]);
  return (
    <QueryPage title="Incident" parent={PARENT} query={query}>
      {(incident) => <IncidentView key={incident.id} incident={incident} />}
    </QueryPage>
  );
}
