import { Anchor } from '@mantine/core';
import { useEndpoint } from '@safety/client/react/use-endpoint';
import { formatEmergencyKind } from '@safety/core/emergencies/wording';
import { formatLocality } from '@safety/core/geography/locality';
import { historyEndpoints } from '@safety/core/history/endpoints';
import type { EmergencyReport } from '@safety/core/history/reports';
import type { ReactNode } from 'react';
import { Link, useParams } from 'react-router';
import { FactList } from '../../lists/fact-list';
import { formatExactDateTime, formatExactDuration } from '../../lists/format';
import { QueryPage } from '../../lists/query-page';
import { t } from '../../ui/format';
import { Notice } from '../../ui/notice';
import { Panel } from '../../ui/panel';
import { PositionsPanel, RecipientsPanel, TimelinePanel } from './emergency-panels';
import { OutcomeAnnunciator } from './outcome-annunciator';
import { ReportPage } from './report-page';

const PARENT = { label: 'Emergencies', path: '/reports/emergencies' };

function EmergencyReportView({
  summary,
  emergency,
  alerts,
  travellerNames,
  readAt,
}: EmergencyReport & { readAt: string }): ReactNode {
  const { subjectName, openedAt, closedAt, closedBy, locality, supersededById } = emergency;
  const facts = {
    Began: formatExactDateTime(openedAt),
    'Time to acknowledge': formatExactDuration(summary.timeToAcknowledgeMs),
    'First acknowledged by': summary.acknowledgedByName ?? 'Nobody',
    [supersededById ? 'Taken over' : 'Closed']: closedAt && formatExactDateTime(closedAt),
    'Closed by': !supersededById && closedBy?.name,
    Duration: closedAt && formatExactDuration(Date.parse(closedAt) - Date.parse(openedAt)),
    Travellers: travellerNames.join(', '),
    'Task or message': emergency.task,
    'Last known location': locality && formatLocality(locality, 'en'),
  };
  return (
    <ReportPage
      title={`${formatEmergencyKind(summary, t)} · ${subjectName}`}
      parent={PARENT}
      status={<OutcomeAnnunciator summary={summary} />}
      recordId={emergency.id}
      readAt={readAt}
    >
      {supersededById && (
        <Notice tone="danger">
          {subjectName} ended this with the duress PIN, which does not mean that they are safe. See{' '}
          <Anchor component={Link} to={`${PARENT.path}/${supersededById}`}>
            the duress alarm’s report
          </Anchor>
          .
        </Notice>
      )}
      <Panel title="Summary">
        <FactList facts={facts} />
      </Panel>
      <RecipientsPanel emergency={emergency} alerts={alerts} />
      <TimelinePanel emergency={emergency} />
      <PositionsPanel emergency={emergency} />
    </ReportPage>
  );
}

export function EmergencyReportPage(): ReactNode {
  const { id = '' } = useParams();
  const query = useEndpoint(historyEndpoints.getEmergencyReport, { params: { id } });
  return (
    <QueryPage title="Emergency report" parent={PARENT} query={query}>
      {(report) => <EmergencyReportView {...report} />}
    </QueryPage>
  );
}
