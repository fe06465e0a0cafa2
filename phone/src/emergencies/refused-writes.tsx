import type { OutboxEntry } from '@safety/client/outbox/outbox-entry';
import type { RecordType } from '@safety/core/records';
import type { ReactNode } from 'react';
import type { PhoneFeature } from '../app/feature';
import { useFeatureContext, useOutboxEntries } from '../app/hooks';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { useTranslate } from '../ui/locale';
import { messages } from './messages';

interface RefusedWritesProps {
  recordType: RecordType;
  /** Defaults to every record of the type. */
  recordId?: string;
  describeWrite: NonNullable<PhoneFeature['describeWrite']>;
}

/** A refusal silently undoes its write's prediction, so it stays on screen until dismissed. */
export function RefusedWrites({ recordType, recordId, describeWrite }: RefusedWritesProps): ReactNode {
  const t = useTranslate();
  const context = useFeatureContext();
  const { outbox, ports } = context.session;
  const refusedEntries = useOutboxEntries()
    .filter((entry) => entry.state === 'refused')
    .filter((entry) => entry.recordType === recordType && (!recordId || entry.recordId === recordId));
  const dismissEntry = (dismissed: OutboxEntry): void =>
    void outbox.removeEntries((entry) => entry === dismissed).catch(ports.reportError);
  return refusedEntries.map((entry) => (
    <Banner
      key={entry.idempotencyKey}
      tone="danger"
      title={t(messages.refusedWrite, { name: describeWrite(entry, context) ?? '' })}
      message={entry.problem.detail}
    >
      <Button
        label={t(messages.dismiss)}
        variant="outline"
        tone="neutral"
        onPress={() => dismissEntry(entry)}
      />
    </Banner>
  ));
}
