import { isAccessDenied, useCase, useUnconfirmedWrites } from '@safety/client/cases/hooks';
import { selectWrites } from '@safety/client/cases/queued-writes';
import { caseCommands } from '@safety/core/cases/commands';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../shell/routes';
import { ButtonRow } from '../../ui/button-row';
import { useTranslate } from '../../ui/locale';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { EntryButton } from '../entry-button';
import { LoadState } from '../load-state';
import { messages } from '../messages';
import { QueuedEntries, QueuedEntryPanel } from '../queued-entries';
import { ActionsSection } from './actions-section';
import { AddPhotosButton } from './add-photos-button';
import { CaseHeading } from './case-heading';
import { LogSection } from './log-section';
import { PeopleSection } from './people-section';

/** Notes and photos can be queued even while the case itself cannot be loaded. */
export function CaseScreen({ route }: ScreenProps<'Case'>): ReactNode {
  const { caseId } = route.params;
  const t = useTranslate();
  const query = useCase(caseId);
  const writes = useUnconfirmedWrites(query).filter(({ params }) => params.id === caseId);
  const [opening] = selectWrites(writes, caseCommands.openCase);
  const details = query.data;

  if (isAccessDenied(query) && !opening) {
    return (
      <Screen>
        <EmptyState icon={Lock} title={t(messages.noAccess)} message={t(messages.noAccessHint)} />
        <QueuedEntries writes={writes} />
      </Screen>
    );
  }

  const footer = (
    <ButtonRow>
      <AddPhotosButton caseId={caseId} />
      <EntryButton caseId={caseId} type="note" label={t(messages.addNote)} />
    </ButtonRow>
  );
  if (!details) {
    return (
      <Screen footer={footer}>
        {opening ? (
          <QueuedEntryPanel entry={opening.entry} text={opening.body.title} />
        ) : (
          <LoadState query={query} />
        )}
        <QueuedEntries writes={writes} />
      </Screen>
    );
  }
  return (
    <Screen footer={footer}>
      <LoadState query={query} />
      <CaseHeading details={details} />
      {details.reporter && (
        <EntryButton caseId={caseId} type="message" variant="outline" label={t(messages.messageReporter)} />
      )}
      <PeopleSection details={details} writes={writes} />
      <ActionsSection details={details} writes={writes} />
      <LogSection details={details} writes={writes} />
    </Screen>
  );
}
