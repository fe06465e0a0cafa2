import { Anchor } from '@mantine/core';
import { useEndpoint } from '@safety/client/react/use-endpoint';
import { historyEndpoints } from '@safety/core/history/endpoints';
import type { MusterReport } from '@safety/core/history/reports';
import type { ReactNode } from 'react';
import { Link, useParams } from 'react-router';
import { ExportMenu } from '../../exports/export-menu';
import { TypedText } from '../../lists/cells';
import { FactList } from '../../lists/fact-list';
import { formatExactDateTime, formatExactDuration } from '../../lists/format';
import { QueryPage } from '../../lists/query-page';
import { formatter, summarizeNames } from '../../ui/format';
import { Panel } from '../../ui/panel';
import { formatAccountedCount, formatMusterKind, MusterAnnunciator } from './muster-labels';
import { AssemblyPointsPanel, MembersPanel, VisitorsPanel } from './muster-panels';
import { ReportPage } from './report-page';

const PARENT = { label: 'Musters and check-ins', path: '/reports/musters' };

function MusterReportView({ report }: { report: MusterReport & { readAt: string } }): ReactNode {
  const { summary, request, readAt } = report;
  const { id, message, createdAt, closedAt, incidentId } = request;
  const facts = {
    Sent: formatExactDateTime(createdAt),
    'Sent by': request.createdByName,
    Team: summarizeNames(summary.teamNames),
    Closed: closedAt && formatExactDateTime(closedAt),
    'Accounted for': formatAccountedCount(summary),
    'Time to account for all': formatExactDuration(summary.timeToAccountMs),
    Message: message && <TypedText>{message}</TypedText>,
    'Sent to people near': incidentId && (
      <Anchor component={Link} to={`/incidents/${incidentId}`}>
        An incident
      </Anchor>
    ),
  };
  return (
    <ReportPage
      title={`${formatMusterKind(summary)} · ${formatter.formatDate(createdAt)}`}
      parent={PARENT}
      status={<MusterAnnunciator summary={summary} />}
      actions={<ExportMenu kind="musters" query={{ requestId: id }} />}
      recordId={id}
      readAt={readAt}
    >
      <Panel title="Summary">
        <FactList facts={facts} />
      </Panel>
      {report.pointCounts.length > 0 && <AssemblyPointsPanel {...report} />}
      <MembersPanel {...report} />
      {report.visitors.length > 0 && <VisitorsPanel {...report} />}
    </ReportPage>
  );
}

export function MusterReportPage(): ReactNode {
  const { id = '' } = useParams();
  const query = useEndpoint(historyEndpoints.getMusterReport, { params: { id } });
  return (
    <QueryPage title="Muster report" parent={PARENT} query={query}>
      {(report) => <MusterReportView report={report} />}
    </QueryPage>
  );
}
