import { useBoard } from '@safety/client/musters/hooks';
import { useRecords } from '@safety/client/react/record-hooks';
import { useManagedTeams } from '@safety/client/team/hooks';
import type { TeamRequest } from '@safety/core/musters/records';
import { formatHeadcount } from '@safety/core/musters/wording';
import { FlashList } from '@shopify/flash-list';
import { intersection, orderBy } from 'es-toolkit';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { useOpenRoute } from '../shell/navigation';
import { SyncedEmptyState } from '../shell/synced-empty-state';
import { useFormatter, useTranslate } from '../ui/locale';
import { Row, RowGroup } from '../ui/row';
import { Screen } from '../ui/screen';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { messages } from './messages';
import { RequestDetails } from './request-summary';

const MAX_IN_PROGRESS_ROWS = 2;

/** Open requests first, and the newest first within each part. */
function useTeamRequests(teamIds: string[]): TeamRequest[] {
  const requests = useRecords('request').filter(
    (request) => intersection(request.teamIds, teamIds).length > 0,
  );
  return orderBy(requests, [({ closedAt }) => closedAt === null, 'createdAt'], ['desc']);
}

export function RequestsInProgress({ teamId }: { teamId: string }): ReactNode {
  const t = useTranslate();
  const openRoute = useOpenRoute();
  const requests = useTeamRequests([teamId]).filter(({ closedAt }) => !closedAt);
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

export function RequestHistoryScreen(): ReactNode {
  const t = useTranslate();
  const { formatList } = useFormatter();
  const teams = useManagedTeams();
  const requests = useTeamRequests(teams.map(({ id }) => id));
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

function BoardLinkRow({ request, subtitle }: { request: TeamRequest; subtitle?: string }): ReactNode {
  const openRoute = useOpenRoute();
  const board = useBoard(request);
  return (
    <Row
      title={request.message}
      subtitle={subtitle}
      trailing={<Text variant="figures">{formatHeadcount(board)}</Text>}
      onPress={() => openRoute({ screen: 'MusterBoard', params: { requestId: request.id } })}
    >
      <RequestDetails request={request} />
    </Row>
  );
}
