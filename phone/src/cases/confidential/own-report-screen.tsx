import { useOwnConfidentialReports, useUnconfirmedWrites } from '@safety/client/cases/hooks';
import { selectWrites } from '@safety/client/cases/queued-writes';
import { caseCommands } from '@safety/core/cases/commands';
import type { CaseLogEntry, OwnReport } from '@safety/core/cases/views';
import { formatEntry } from '@safety/core/cases/wording';
import { joinParts } from '@safety/core/formatting';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../shell/routes';
import { Banner } from '../../ui/banner';
import { useFormatter, useTranslate } from '../../ui/locale';
import { commonMessages } from '../../ui/messages';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { EmptyState } from '../../ui/states';
import { EntryButton } from '../entry-button';
import { EntryPanel } from '../entry-panel';
import { LoadState } from '../load-state';
import { QueuedEntries, QueuedEntryPanel } from '../queued-entries';
import { AddressForm } from './address-form';
import { confidentialMessages as messages, reportStateNames } from './messages';
import { REPORT_STATE_TONES } from './state-tones';

export function OwnReportScreen({ route }: ScreenProps<'OwnConfidentialReport'>): ReactNode {
  const { reportId } = route.params;
  const t = useTranslate();
  const query = useOwnConfidentialReports();
  const writes = useUnconfirmedWrites(query).filter(({ params }) => params.id === reportId);
  const report = query.data?.items.find(({ id }) => id === reportId);
  const [queuedReport] = selectWrites(writes, caseCommands.sendReport);

  if (!report && queuedReport) {
    const { entry, body } = queuedReport;
    return (
      <Screen>
        {entry.state === 'pending' && (
          <Banner
            tone="caution"
            icon={CloudUpload}
            title={t(commonMessages.notSent)}
            message={t(messages.queuedHint)}
          />
        )}
        <QueuedEntryPanel entry={entry} text={body.notes} />
      </Screen>
    );
  }
  if (!report) {
    return (
      <Screen>
        <LoadState query={query} />
        {query.isSuccess && !query.isFetching && (
          <EmptyState icon={FileX} title={t(messages.missing)} message={t(messages.missingHint)} />
        )}
      </Screen>
    );
  }

  const hasHandler = report.handlers.length > 0;
  return (
    <Screen
      footer={hasHandler && <EntryButton caseId={reportId} type="message" label={t(messages.writeMessage)} />}
    >
      <LoadState query={query} />
      <StateBanner report={report} />
      {!hasHandler && <AddressForm report={report} />}
      <Section title={t(messages.messages)} footnote={t(messages.whereToFind)}>
        {report.messages.map((message) => (
          <MessagePanel key={message.id} message={message} />
        ))}
        <QueuedEntries writes={writes} loadedEntries={report.messages} />
      </Section>
    </Screen>
  );
}

function StateBanner({ report: { state, handlers } }: { report: OwnReport }): ReactNode {
  const t = useTranslate();
  const names = useFormatter().formatList(handlers.map(({ name }) => name));
  return (
    <Banner
      tone={REPORT_STATE_TONES[state]}
      title={t(reportStateNames[state])}
      message={handlers.length > 0 ? t(messages.handlers, { names }) : t(messages.heldHint)}
    />
  );
}

function MessagePanel({ message }: { message: CaseLogEntry }): ReactNode {
  const { formatDateTime } = useFormatter();
  const { authorName, text, warnings } = formatEntry(message, useTranslate(), formatDateTime);
  return (
    <EntryPanel
      byline={joinParts([authorName, formatDateTime(message.at)])}
      text={text}
      warnings={warnings}
    />
  );
}
