import { useOutboxEntries } from '@safety/client/react/session-hooks';
import { formatRefusal } from '@safety/core/problem';
import type { RecordType } from '@safety/core/records';
import type { ReactNode } from 'react';
import type { PhoneFeature } from '../shell/feature';
import { useFeatureContext } from '../shell/hooks';
import { Banner } from '../ui/banner';
import { useTranslate } from '../ui/locale';
import { DismissButton } from './dismiss-button';
import { messages } from './messages';

interface RefusedWritesProps {
  recordType: RecordType;
  /** Defaults to every record of the type. */
  recordId?: string;
  /** Narrows them to the writes whose route starts with this id, such as the answers to one request. */
  parentId?: string;
  describeWrite: NonNullable<PhoneFeature['describeWrite']>;
}

/** A refusal silently undoes its write's prediction, so it stays on screen until dismissed. */
export function RefusedWrites({
  recordType,
  recordId,
  parentId,
  describeWrite,
}: RefusedWritesProps): ReactNode {
  const t = useTranslate();
  const context = useFeatureContext();
  const refusedEntries = useOutboxEntries()
    .filter((entry) => entry.state === 'refused')
    .filter((entry) => entry.recordType === recordType && (!recordId || entry.recordId === recordId))
    .filter((entry) => !parentId || entry.params.id === parentId);

  return refusedEntries.map((entry) => (
    <Banner
      key={entry.idempotencyKey}
      tone="danger"
      title={t(messages.refusedWrite, { name: describeWrite(entry, context) ?? '' })}
      message={formatRefusal(entry.problem, t)}
    >
      <DismissButton entry={entry} />
    </Banner>
  ));
}
