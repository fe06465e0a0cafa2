import { useReadership } from '@safety/client/musters/hooks';
import { useManagerScope } from '@safety/client/team/hooks';
import { musterCommands } from '@safety/core/musters/commands';
import { answerLabels, boardMessages, requestKindLabels } from '@safety/core/musters/messages';
import { formatReadCount, type Reader } from '@safety/core/musters/readership';
import type { TeamRequest } from '@safety/core/musters/records';
import { canControlRequest } from '@safety/core/musters/requests';
import { noticeMessages } from '@safety/core/musters/send-messages';
import { createNameMatcher } from '@safety/core/names';
import { useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { RefusedWrites } from '../../outbox/refused-writes';
import { NoPeopleState } from '../../people/no-people-state';
import { CallButton } from '../../people/person-actions';
import { useStackNavigation } from '../../shell/navigation';
import { useSend } from '../../shell/requests';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { requestConfirmation } from '../../ui/confirmation';
import { GroupedList, MIN_SEARCHABLE_COUNT, type ListGroup } from '../../ui/grouped-list';
import { useFormatter, useTranslate } from '../../ui/locale';
import { Readout } from '../../ui/readout';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { SearchField } from '../../ui/text-field';
import { RemindButton } from './board-actions';
import { SyncBanner } from './board-status';
import { describeMusterWrite } from '../describe-write';
import { messages } from '../messages';
import { RequestSummary } from '../request-summary';

/** Who has read a notice. */
export function NoticeBoard({ notice }: { notice: TeamRequest }): ReactNode {
  const t = useTranslate();
  const navigation = useStackNavigation();
  const readership = useReadership(notice);
  const canControl = canControlRequest(useManagerScope(), notice);
  const isEditable = canControl && !notice.closedAt;
  const totalCount = readership.read.length + readership.unread.length;
  const [query, setQuery] = useState('');
  useLayoutEffect(() => navigation.setOptions({ title: t(requestKindLabels.notice) }), [navigation, t]);

  const groups = useMemo((): ListGroup<Reader>[] => {
    const isMatch = createNameMatcher(query);
    const filterReaders = (readers: Reader[]): Reader[] =>
      readers.filter(({ member }) => isMatch(member.searchKey));
    return [
      { title: t(noticeMessages.unread), color: 'caution', items: filterReaders(readership.unread) },
      { title: t(answerLabels.read), items: filterReaders(readership.read) },
    ];
  }, [readership, query, t]);

  return (
    <Screen layout="fill" footer={isEditable && <WithdrawButton notice={notice} />}>
      <SyncBanner request={notice} />
      <GroupedList
        groups={groups}
        getKey={({ member }) => member.userId}
        renderItem={(reader) => <ReaderRow {...reader} />}
        emptyState={
          totalCount > 0 ? (
            <NoPeopleState isSearching />
          ) : (
            <Text color="secondary" isCentered>
              {t(noticeMessages.nobodyYet)}
            </Text>
          )
        }
      >
        <RefusedWrites recordType="request" recordId={notice.id} describeWrite={describeMusterWrite} />
        {query === '' && (
          <>
            <RequestSummary request={notice} variant="heading" />
            {!canControl && <Banner tone="accent" title={t(messages.partialBoard)} />}
            {totalCount > 0 && (
              <Readout caption={t(answerLabels.read)} value={formatReadCount(readership)} size="medium" />
            )}
            {isEditable && readership.unread.length > 0 && <RemindButton request={notice} />}
          </>
        )}
        {totalCount >= MIN_SEARCHABLE_COUNT && (
          <SearchField label={t(boardMessages.search)} value={query} onChangeText={setQuery} />
        )}
      </GroupedList>
    </Screen>
  );
}

function ReaderRow({ member, readAt }: Reader): ReactNode {
  const { formatDateTime } = useFormatter();
  if (readAt) return <Row title={member.name} value={formatDateTime(readAt)} />;
  return <Row title={member.name} trailing={<CallButton userId={member.userId} />} />;
}

function WithdrawButton({ notice }: { notice: TeamRequest }): ReactNode {
  const t = useTranslate();
  const send = useSend();
  const label = t(boardMessages.close, { kind: notice.kind });

  async function withdrawNotice(): Promise<void> {
    const message = t(noticeMessages.withdrawConsequence);
    if (await requestConfirmation({ title: label, message, confirmLabel: label, tone: 'danger' }))
      await send(musterCommands.updateRequest, { params: { id: notice.id }, body: { action: 'close' } });
  }

  return <Button label={label} variant="outline" onPress={() => void withdrawNotice()} />;
}
