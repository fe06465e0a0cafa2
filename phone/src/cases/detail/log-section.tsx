import { formatCasePhotoUrl } from '@safety/core/cases/commands';
import { formatEntry } from '@safety/core/cases/wording';
import { joinParts } from '@safety/core/formatting';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { useFormatter, useTranslate } from '../../ui/locale';
import { Section } from '../../ui/section';
import { EntryPanel } from '../entry-panel';
import { messages } from '../messages';
import { QueuedEntries } from '../queued-entries';
import { LogPhoto } from './log-photo';
import type { CaseSectionProps } from './section-props';

const PAGE_SIZE = 25;

export function LogSection({ details, writes }: CaseSectionProps): ReactNode {
  const t = useTranslate();
  const { formatDateTime } = useFormatter();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const shownEntries = details.entries.slice(-shownCount).reverse();
  return (
    <Section title={t(messages.log)} footnote={t(messages.consoleHint)}>
      <QueuedEntries writes={[...writes].reverse()} loadedEntries={details.entries} />
      {shownEntries.map((entry) => {
        const { authorName, ...wording } = formatEntry(entry, t, formatDateTime);
        return (
          <EntryPanel key={entry.id} byline={joinParts([authorName, formatDateTime(entry.at)])} {...wording}>
            {entry.event.type === 'photo' && !entry.redaction && (
              <LogPhoto url={formatCasePhotoUrl(details.id, entry.id)} />
            )}
          </EntryPanel>
        );
      })}
      {details.entries.length > shownCount && (
        <Button
          variant="outline"
          label={t(messages.showEarlier)}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
