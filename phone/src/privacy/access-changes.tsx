import type { LocalValue } from '@safety/client/local-values';
import { IsVisibleContext } from '@safety/client/react/contexts';
import { useRecords } from '@safety/client/react/record-hooks';
import { useLocalValue } from '@safety/client/react/session-hooks';
import { formatNames } from '@safety/core/emergencies/wording';
import type { Translate } from '@safety/core/i18n';
import type { AccessNotice } from '@safety/core/privacy/records';
import { orderBy } from 'es-toolkit';
import Eye from 'lucide-react-native/icons/eye';
import KeyRound from 'lucide-react-native/icons/key-round';
import { use, useEffect, type ReactNode } from 'react';
import { Notice } from '../shell/notices';
import { useFormatter, useTranslate } from '../ui/locale';
import { Row, RowGroup } from '../ui/row';
import { Section } from '../ui/section';
import { accessMessages as messages, accountChangeMessages } from './access-messages';
import { formatReaderName } from './reader-name';

const SEEN_NOTICE_IDS: LocalValue<string[]> = {
  key: 'privacy.seenNoticeIds',
  defaultValue: [],
  survivesSignOut: true,
};

function formatNotice({ readers, accountChange, changedBy }: AccessNotice, t: Translate): string {
  const names = formatNames(
    readers.map((reader) => formatReaderName(reader, t)),
    t,
  );
  if (accountChange) return t(accountChangeMessages[accountChange], { names, admin: changedBy?.name ?? '' });
  return t(messages.gainedAccess, { names });
}

/** Stays until the user has opened "What is shared". */
export function AccessChangeNotice(): ReactNode {
  const t = useTranslate();
  const [seenIds] = useLocalValue(SEEN_NOTICE_IDS);
  if (useRecords('accessNotice').every(({ id }) => seenIds.includes(id))) return null;
  return <Notice tone="accent" icon={Eye} title={t(messages.accessChanged)} route={{ screen: 'Privacy' }} />;
}

export function AccessChangesSection(): ReactNode {
  const t = useTranslate();
  const { formatDateTime } = useFormatter();
  const notices = useRecords('accessNotice');
  const isVisible = use(IsVisibleContext);
  const [seenIds, setSeenIds] = useLocalValue(SEEN_NOTICE_IDS);

  useEffect(() => {
    if (isVisible && notices.some(({ id }) => !seenIds.includes(id))) setSeenIds(notices.map(({ id }) => id));
  }, [isVisible, notices, seenIds, setSeenIds]);

  if (notices.length === 0) return null;
  return (
    <Section title={t(messages.recentChanges)} footnote={t(messages.recentChangesFootnote)}>
      <RowGroup>
        {orderBy(notices, ['at'], ['desc']).map((notice) => (
          <Row
            key={notice.id}
            icon={notice.accountChange ? KeyRound : Eye}
            title={formatNotice(notice, t)}
            subtitle={formatDateTime(notice.at)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
