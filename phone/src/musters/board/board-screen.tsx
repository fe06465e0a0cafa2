import { useArchivedRecords } from '@safety/client/archive/hooks';
import { useBoard } from '@safety/client/musters/hooks';
import { useRecords } from '@safety/client/react/record-hooks';
import { useManagerScope } from '@safety/client/team/hooks';
import {
  BOARD_GROUPS,
  GROUP_TONES,
  searchBoard,
  type BoardEntry,
  type BoardMember,
} from '@safety/core/musters/board';
import { boardGroupLabels, boardMessages } from '@safety/core/musters/messages';
import type { TeamRequest, Visitor } from '@safety/core/musters/records';
import { canControlRequest, findRequest } from '@safety/core/musters/requests';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { RefusedWrites } from '../../outbox/refused-writes';
import { NoPeopleState } from '../../people/no-people-state';
import { useStackNavigation } from '../../shell/navigation';
import { QueryState } from '../../shell/query-state';
import type { ScreenProps } from '../../shell/routes';
import { Banner } from '../../ui/banner';
import { IconButton } from '../../ui/button';
import { GroupedList, MIN_SEARCHABLE_COUNT, type ListGroup } from '../../ui/grouped-list';
import { useTranslate } from '../../ui/locale';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/text-field';
import { describeMusterWrite } from '../describe-write';
import { messages } from '../messages';
import { NoticeBoard } from './notice-board';
import { MissingRequestScreen, RequestSummary } from '../request-summary';
import { CloseButton, RemindButton } from './board-actions';
import { EntryRow, VisitorRow } from './board-rows';
import { Headcount, SyncBanner } from './board-status';
import { MemberSheet } from './member-sheet';
import { VisitorSheet } from './visitor-sheet';

export function BoardScreen({ route }: ScreenProps<'MusterBoard'>): ReactNode {
  const request = findRequest(useRecords('request'), route.params.requestId);
  if (!request) return <MissingRequestScreen requestId={route.params.requestId} />;
  if (request.kind === 'notice') return <NoticeBoard key={request.id} notice={request} />;
  return <BoardContent key={request.id} request={request} />;
}

function BoardContent({ request }: { request: TeamRequest }): ReactNode {
  const t = useTranslate();
  const navigation = useStackNavigation();
  const archive = useArchivedRecords(request);
  const board = useBoard(request, archive?.data);
  const canControl = canControlRequest(useManagerScope(), request);
  const isEditable = canControl && !request.closedAt;
  const [query, setQuery] = useState('');
  const [selectedMember, setSelectedMember] = useState<BoardMember | null>(null);
  const [isAddingVisitor, setIsAddingVisitor] = useState(false);

  useLayoutEffect(() => {
    navigation.setOptions({
      title: t(request.kind === 'muster' ? messages.board : messages.checkInBoard),
      headerRight: () =>
        isEditable && (
          <IconButton
            icon={UserPlus}
            label={t(boardMessages.addVisitor)}
            onPress={() => setIsAddingVisitor(true)}
          />
        ),
    });
  }, [navigation, t, request.kind, isEditable]);

  const groups = useMemo((): ListGroup<BoardEntry | Visitor>[] => {
    const matches = searchBoard(board, query);
    return [
      { title: t(boardMessages.late), items: [...matches.lateEntries, ...matches.lateVisitors] },
      ...BOARD_GROUPS.map((group) => ({
        title: t(boardGroupLabels[group]),
        color: GROUP_TONES[group],
        items: matches.groups[group],
      })),
      { title: t(boardMessages.visitors), items: matches.visitors },
    ];
  }, [board, query, t]);

  if (archive && !archive.data)
    return (
      <Screen>
        <RequestSummary request={request} variant="heading" />
        <QueryState query={archive} />
      </Screen>
    );
  return (
    <Screen layout="fill" footer={isEditable && <CloseButton request={request} board={board} />}>
      <SyncBanner request={request} />
      <GroupedList
        groups={groups}
        getKey={(item) => ('member' in item ? item.member.userId : item.id)}
        renderItem={(item) =>
          'member' in item ? (
            <EntryRow request={request} {...item} onSelect={setSelectedMember} />
          ) : (
            <VisitorRow request={request} visitor={item} isRemovable={isEditable} />
          )
        }
        emptyState={<NoPeopleState isSearching={board.totalCount > 0} />}
      >
        <RefusedWrites recordType="response" parentId={request.id} describeWrite={describeMusterWrite} />
        <RefusedWrites recordType="visitor" parentId={request.id} describeWrite={describeMusterWrite} />
        <RefusedWrites recordType="request" recordId={request.id} describeWrite={describeMusterWrite} />
        {/* Hidden during a search, so that the matches fit above the keyboard. */}
        {query === '' && (
          <>
            <RequestSummary request={request} variant="heading" />
            {!canControl && <Banner tone="accent" title={t(messages.partialBoard)} />}
            <Headcount request={request} board={board} />
            {isEditable && board.groups.noResponse.length > 0 && <RemindButton request={request} />}
          </>
        )}
        {board.totalCount >= MIN_SEARCHABLE_COUNT && (
          <SearchField label={t(boardMessages.search)} value={query} onChangeText={setQuery} />
        )}
      </GroupedList>
      {selectedMember && (
        <MemberSheet request={request} member={selectedMember} onClose={() => setSelectedMember(null)} />
      )}
      {isAddingVisitor && <VisitorSheet request={request} onClose={() => setIsAddingVisitor(false)} />}
    </Screen>
  );
}
