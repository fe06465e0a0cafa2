import { SimpleGrid, Text, TextInput } from '@mantine/core';
import { useInputState } from '@mantine/hooks';
import { useRecords } from '@safety/client/react/record-hooks';
import { useEndpoint } from '@safety/client/react/use-endpoint';
import { administrationEndpoints } from '@safety/core/administration/endpoints';
import { emergencyEndpoints, type Readiness } from '@safety/core/emergencies/endpoints';
import { KIND_NAMES } from '@safety/core/emergencies/messages';
import { timestampInputSchema } from '@safety/core/fields';
import { SECOND_MS } from '@safety/core/time';
import { keepPreviousData } from '@tanstack/react-query';
import { Network } from 'lucide-react';
import type { ReactNode } from 'react';
import { useChannelStatus } from '../../channels/channel-state';
import { PhoneTestsPanel } from '../../phone-checks/phone-tests-panel';
import { formatCount, formatDateTime, t } from '../../ui/format';
import { Page } from '../../ui/page';
import { Panel } from '../../ui/panel';
import { Readout, ReadoutRow } from '../../ui/readout';
import { EmptyState, QueryResult } from '../../ui/states';
import { DataTable } from '../../ui/table/data-table';
import type { Column } from '../../ui/table/row-table';
import { ChannelsSummary } from './channels-summary';
import { DrillControls } from './drill-controls';
import { GapsPanel } from './gaps-panel';
import { COVER_KINDS, LadderList } from './ladder-list';
import { PersonCoverLookup } from './person-cover';
import { SetupChecklist } from './setup-checklist';

type TeamCover = Readiness['teams'][number];

const POLLING_OPTIONS = { refetchInterval: 30 * SECOND_MS };

const TEAM_COLUMNS: Column<TeamCover>[] = [
  {
    header: 'Team',
    width: '19%',
    renderCell: ({ name, memberCount }) => (
      <>
        <b>{name}</b>
        <Text size="sm" c="dimmed">
          {formatCount(memberCount, 'member')}
        </Text>
      </>
    ),
  },
  ...COVER_KINDS.map((kind) => ({
    header: t(KIND_NAMES[kind]),
    width: '27%',
    renderCell: ({ cover }: TeamCover) => <LadderList steps={cover[kind]} maxNameCount={3} />,
  })),
];

function Summary({ gaps, teams }: Readiness): ReactNode {
  const coveredTeams = teams.filter(({ cover }) =>
    COVER_KINDS.every((kind) => cover[kind][0]?.reachableCount),
  );
  const unreachableCount = gaps.filter(({ kind }) => kind === 'unreachable_person').length;
  return (
    <ReadoutRow>
      <Readout
        caption="Open gaps"
        value={String(gaps.length)}
        detail="Each could delay help"
        tone={gaps.length > 0 ? 'caution' : 'safe'}
      />
      <Readout
        caption="Unreachable"
        value={String(unreachableCount)}
        detail="Of those who would be alerted"
        tone={unreachableCount > 0 ? 'caution' : undefined}
      />
      <Readout
        caption="Teams covered"
        value={`${coveredTeams.length}/${teams.length}`}
        detail="The first alert would reach someone"
        tone={coveredTeams.length < teams.length ? 'caution' : undefined}
      />
    </ReadoutRow>
  );
}

export function ReadinessPage(): ReactNode {
  const hasRotas = useRecords('schedule').length > 0;
  const [localTime, setLocalTime] = useInputState('');
  const at = timestampInputSchema.safeParse(new Date(localTime).toJSON()).data;
  const readiness = useEndpoint(
    emergencyEndpoints.getReadiness,
    { query: { at } },
    { ...POLLING_OPTIONS, placeholderData: keepPreviousData },
  );
  const setupProgress = useEndpoint(administrationEndpoints.getSetupProgress, {}, POLLING_OPTIONS).data;
  const channelStatus = useChannelStatus();
  return (
    <Page
      title="Readiness"
      description="Who would be woken if an alarm went off now, and what would stop it reaching them."
      actions={setupProgress?.hasAcknowledgedDrill && <DrillControls />}
    >
      {setupProgress && <SetupChecklist progress={setupProgress} />}
      <QueryResult query={readiness}>
        {({ gaps, teams }) => (
          <>
            <Summary gaps={gaps} teams={teams} />
            <SimpleGrid cols={{ base: 1, lg: 2 }}>
              <GapsPanel gaps={gaps} />
              <ChannelsSummary status={channelStatus} />
            </SimpleGrid>
            {hasRotas && (
              <TextInput
                label="At another time"
                description="In your time zone. Empty means now. Whether someone can be reached is as it is now."
                type="datetime-local"
                maw={560}
                value={localTime}
                onChange={setLocalTime}
              />
            )}
            <PersonCoverLookup at={at} />
            <Panel
              title="Who would be woken for each team"
              description={`${at ? `At ${formatDateTime(at)}` : 'Now'}. Each step follows if nobody has acknowledged.`}
              isFlush
            >
              <DataTable
                label="Teams"
                columns={TEAM_COLUMNS}
                rows={teams}
                getRowKey={({ id }) => id}
                getSearchText={({ name }) => name}
                pageSize={10}
                emptyState={
                  <EmptyState icon={Network} title="No teams yet">
                    Every alarm goes to all responders, and then to the admins.
                  </EmptyState>
                }
              />
            </Panel>
            <PhoneTestsPanel />
          </>
        )}
      </QueryResult>
    </Page>
  );
}
