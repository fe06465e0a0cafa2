import { useArchivedSummary, useIsArchived } from '@safety/client/archive/hooks';
import { useBoard, useManagedRequests, useReadership } from '@safety/client/musters/hooks';
import { useManagedTeams } from '@safety/client/team/hooks';
import { formatReadCount } from '@safety/core/musters/readership';
import type { TeamRequest } from '@safety/core/musters/records';
import { getLocalMessage } from '@safety/core/musters/requests';
import { sendLabels } from '@safety/core/musters/send-messages';
import { formatHeadcount } from '@safety/core/musters/wording';
import { FlashList } from '@shopify/flash-list';
import { sortBy } from 'es-toolkit';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { useOpenRoute } from '../shell/navigation';
import { SyncedEmptyState } from '../shell/synced-empty-state';
import { useFormatter, useLanguage, useTranslate } from '../ui/locale';
import { Row, RowGroup } from '../ui/row';
import { Screen } from '../ui/screen';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { messages } from './messages';
import { MAX_MESSAGE_LINES, RequestDetails } from './request-summary';

const MAX_IN_PROGRESS_ROWS = 2;

export function RequestsInProgress({ teamId }: { teamId: string }): ReactNode {
  const t = useTranslate();
  const openRoute = useOpenRoute();
  const openRequests = useManagedRequests().filter(
    ({ closedAt, teamIds }) => !closedAt && teamIds.includes(teamId),
  );
  // A notice can stand for months, and must not push a roll call out of view.
  const requests = sortBy(openRequests, [({ kind }) => Number(kind === 'notice')]);
  if (requests.length === 0) return null;
  return (
    <Section title={t(messages.inProgress)}>
      <RowGroup>
        {requests.slice(0, MAX_IN_PROGRESS_ROWS).map((request) => (
          <BoardLinkRow key={request.id} request={request} />
        ))}
        {requests.length > MAX_IN_PROGRESS_ROWS && (
          <Row
            title={t(messages.moreRequests, { count: requests.length })}
            onPress={() => openRoute({ screen: 'RequestHistory' })}
          />
        )}
      </RowGroup>
    </Section>
  );
}

export function SendNoticeRow({ teamId }: { teamId: string }): ReactNode {
  const t = useTranslate();
  const openRoute = useOpenRoute();
  return (
    <RowGroup>
      <Row
        title={t(sendLabels.notice)}
        icon={Megaphone}
        iconColor="accent"
        onPress={() => openRoute({ screen: 'SendRequest', params: { kind: 'notice', teamId } })}
      />
    </RowGroup>
  );
}

export function RequestHistoryScreen(): ReactNode {
  const t = useTranslate();
  const { formatList } = useFormatter();
  const teams = useManagedTeams();
  const requests = useManagedRequests();
  const formatTeamNames = ({ teamIds }: TeamRequest): string =>
    formatList(teams.filter(({ id }) => teamIds.includes(id)).map(({ name }) => name));
  return (
    <Screen layout="fill">
      {requests.length === 0 ? (
        <SyncedEmptyState
          icon={ClipboardList}
          title={t(messages.noHistory)}
          message={t(messages.noHistoryHint)}
        />
      ) : (
        <FlashList
          data={requests}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <BoardLinkRow request={item} subtitle={formatTeamNames(item)} />}
        />
      )}
    </Screen>
  );
}

function ArchivedCount({ request }: { request: TeamRequest }): ReactNode {
  const summary = useArchivedSummary(request);
  return summary && <Text variant="figures">{formatHeadcount(summary)}</Text>;
}

function RollCallCount({ request }: { request: TeamRequest }): ReactNode {
  return <Text variant="figures">{formatHeadcount(useBoard(request))}</Text>;
}

function ReadCount({ request }: { request: TeamRequest }): ReactNode {
  return <Text variant="figures">{formatReadCount(useReadership(request))}</Text>;
}

export function BoardLinkRow({ request, subtitle }: { request: TeamRequest; subtitle?: string }): ReactNode {
  const openRoute = useOpenRoute();
  const SyncedCount = request.kind === 'notice' ? ReadCount : RollCallCount;
  const Count = useIsArchived(request) ? ArchivedCount : SyncedCount;
  return (
    <Row
      title={getLocalMessage(request, useLanguage())}
      maxTitleLines={MAX_MESSAGE_LINES}
      subtitle={subtitle}
      trailing={<Count request={request} />}
      onPress={() => openRoute({ screen: 'MusterBoard', params: { requestId: request.id } })}
    >
      <RequestDetails request={request} />
    </Row>
  );
}
