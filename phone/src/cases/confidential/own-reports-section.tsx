import { useOwnConfidentialReports, useUnconfirmedWrites } from '@safety/client/cases/hooks';
import { selectWrites } from '@safety/client/cases/queued-writes';
import { caseCommands } from '@safety/core/cases/commands';
import { unionBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { UnsentAnnunciator } from '../../outbox/unsent-annunciator';
import { useOpenRoute } from '../../shell/navigation';
import { Annunciator } from '../../ui/annunciator';
import { useFormatter, useTranslate } from '../../ui/locale';
import { Row, RowGroup } from '../../ui/row';
import { Section } from '../../ui/section';
import { confidentialMessages as messages, reportStateNames } from './messages';
import { REPORT_STATE_TONES } from './state-tones';

/** Each row shows a time and a state, and none of the text. */
export function OwnReportsSection(): ReactNode {
  const t = useTranslate();
  const openRoute = useOpenRoute();
  const { formatDateTime } = useFormatter();
  const query = useOwnConfidentialReports();
  const sentRows = (query.data?.items ?? []).map(({ id, sentAt, state }) => ({
    id,
    sentAt,
    status: <Annunciator tone={REPORT_STATE_TONES[state]} label={t(reportStateNames[state])} />,
  }));
  const queuedRows = selectWrites(useUnconfirmedWrites(query), caseCommands.sendReport).map(
    ({ entry, params }) => ({
      id: params.id,
      sentAt: entry.issuedAt,
      status: <UnsentAnnunciator />,
    }),
  );
  const rows = unionBy(sentRows, queuedRows, ({ id }) => id);
  if (rows.length === 0) return null;

  return (
    <Section title={t(messages.ownReports)}>
      <RowGroup>
        {rows.map(({ id, sentAt, status }) => (
          <Row
            key={id}
            title={formatDateTime(sentAt)}
            onPress={() => openRoute({ screen: 'OwnConfidentialReport', params: { reportId: id } })}
          >
            {status}
          </Row>
        ))}
      </RowGroup>
    </Section>
  );
}
