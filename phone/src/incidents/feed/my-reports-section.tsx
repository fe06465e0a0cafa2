import { REPORT_DRAFTS, type ReportDraft } from '@safety/client/incidents/drafts';
import { listQueuedPhotos } from '@safety/client/incidents/queued-reports';
import { filterOwnReports, INCIDENT_FILTERS } from '@safety/client/incidents/selectors';
import { useLocalValue, usePendingWrites } from '@safety/client/react/session-hooks';
import { useServerTime } from '@safety/client/react/use-server-time';
import { hasSearchText } from '@safety/core/incidents/filters';
import type { Incident } from '@safety/core/incidents/records';
import { MINUTE_MS } from '@safety/core/time';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useOpenRoute } from '../../shell/navigation';
import { Annunciator } from '../../ui/annunciator';
import { useHeightClass } from '../../ui/height-class';
import { useFormatter, useTranslate } from '../../ui/locale';
import { Row, RowGroup } from '../../ui/row';
import { Section } from '../../ui/section';
import { Inline } from '../../ui/stack';
import { Text } from '../../ui/text';
import { messages } from '../messages';
import { StatusAnnunciator } from '../status-annunciator';
import { useSearchLabels } from '../use-categories';
import { feedMessages } from './messages';
import { useOwnReports } from './use-own-reports';

const PREVIEW_COUNTS = { compact: 1, regular: 2 };

/** Every draft and the latest reports. During a search it shows matches only, which keeps results above the keyboard. */
export function MyReportsSection(): ReactNode {
  const t = useTranslate();
  const openRoute = useOpenRoute();
  const now = useServerTime(MINUTE_MS);
  const [allDrafts] = useLocalValue(REPORT_DRAFTS);
  const [filters] = useLocalValue(INCIDENT_FILTERS);
  const ownReports = useOwnReports();
  const labels = useSearchLabels();
  const previewCount = PREVIEW_COUNTS[useHeightClass()];
  const isSearching = hasSearchText(filters);
  const drafts = isSearching ? [] : allDrafts;
  const previewedReports = filterOwnReports(ownReports, filters, now, labels).slice(0, previewCount);
  if (drafts.length + (isSearching ? previewedReports : ownReports).length === 0) return null;
  return (
    <Section title={t(messages.myReports)}>
      <RowGroup role="group" aria-label={t(messages.myReports)}>
        {drafts.map((draft) => (
          <DraftRow key={draft.id} draft={draft} />
        ))}
        {previewedReports.map((report) => (
          <ReportRow key={report.id} report={report} now={now} />
        ))}
        {ownReports.length > previewedReports.length && (
          <Row
            title={t(feedMessages.allMyReports, { count: ownReports.length })}
            onPress={() => openRoute({ screen: 'MyReports' })}
          />
        )}
      </RowGroup>
    </Section>
  );
}

function DraftRow({ draft }: { draft: ReportDraft }): ReactNode {
  const t = useTranslate();
  const openRoute = useOpenRoute();
  return (
    <Row
      title={draft.values.title.trim() || t(feedMessages.untitled)}
      onPress={() => openRoute({ screen: 'ReportIncident', params: { draftId: draft.id } })}
    >
      <Inline>
        <Annunciator tone="neutral" icon={Pencil} label={t(feedMessages.draft)} />
        {draft.refusal !== null && <Annunciator tone="danger" label={t(messages.notAccepted)} />}
      </Inline>
    </Row>
  );
}

function ReportRow({ report, now }: { report: Incident; now: number }): ReactNode {
  const t = useTranslate();
  const { formatAge } = useFormatter();
  const openRoute = useOpenRoute();
  const count = listQueuedPhotos(usePendingWrites(report.id), report.id).length;
  return (
    <Row
      title={report.title}
      onPress={() => openRoute({ screen: 'IncidentDetail', params: { incidentId: report.id } })}
    >
      <Inline>
        <StatusAnnunciator status={report.status} />
        <Text variant="small" color="secondary">
          {count > 0 ? t(feedMessages.photosToSend, { count }) : formatAge(report.reportedAt, now)}
        </Text>
      </Inline>
    </Row>
  );
}
