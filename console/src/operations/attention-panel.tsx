import { Box, Group, Stack, Text } from '@mantine/core';
import { useIsPresenceLoaded } from '@safety/client/presence/hooks';
import { useOrg } from '@safety/client/react/record-hooks';
import { useIsCurrent } from '@safety/client/react/session-hooks';
import type { Team } from '@safety/core/accounts/records';
import { getCountryName } from '@safety/core/geography/countries';
import { groupAttentionByCountry, type TeamAttention } from '@safety/core/team/attention';
import { EMERGENCY_CONCERNS, type MemberStatus } from '@safety/core/team/member-status';
import { concernLabels } from '@safety/core/team/messages';
import type { ReactNode } from 'react';
import { Annunciator } from '../ui/annunciator';
import { Columns } from '../ui/columns';
import { formatCount, formatter, summarizeNames, t } from '../ui/format';
import { Panel } from '../ui/panel';
import { SectionCaption } from '../ui/section-caption';

function TeamSummary({ team, names, concernCounts }: TeamAttention): ReactNode {
  return (
    <Box>
      <Group gap="xs">
        <Text fw={700}>{team.name}</Text>
        {concernCounts.map(({ concern, count }) => (
          <Annunciator
            key={concern}
            tone={EMERGENCY_CONCERNS.includes(concern) ? 'danger' : 'caution'}
            label={`${t(concernLabels[concern])}: ${formatter.formatNumber(count)}`}
          />
        ))}
      </Group>
      <Text size="sm" c="dimmed">
        {summarizeNames(names)}
      </Text>
    </Box>
  );
}

interface AttentionPanelProps {
  teams: Team[];
  statuses: MemberStatus[];
  teamlessCount: number;
}

export function AttentionPanel({ teams, statuses, teamlessCount }: AttentionPanelProps): ReactNode {
  const countries = groupAttentionByCountry(teams, statuses, useOrg().phoneCountry);
  const isCurrent = useIsCurrent('people');
  const isPresenceLoaded = useIsPresenceLoaded();
  const scope = `${formatCount(statuses.length, 'person', 'people')} in ${formatCount(teams.length, 'team')}`;
  const concernCount = statuses.filter(({ concerns }) => concerns.length > 0).length;

  function describeState(): string {
    // "Nobody" would read as "all is well", so it waits until the data is whole.
    if (!isCurrent || !isPresenceLoaded)
      return 'Not up to date. There may be more than this console has heard of.';
    const inTeams = `${concernCount > 0 ? formatter.formatNumber(concernCount) : 'None'} of ${scope}.`;
    return teamlessCount > 0
      ? `${formatCount(teamlessCount, 'emergency', 'emergencies')} outside any team. ${inTeams}`
      : inTeams;
  }

  return (
    <Panel title="Needs attention" description={describeState()}>
      {countries.length > 0 && (
        <Columns minWidth={280}>
          {countries.map(({ countryCode, teams: summaries }) => {
            const name = countryCode ? getCountryName(countryCode, 'en') : 'No country set';
            return (
              <Stack key={name} role="group" aria-label={name} gap="xs">
                <SectionCaption>{name}</SectionCaption>
                {summaries.map((summary) => (
                  <TeamSummary key={summary.team.id} {...summary} />
                ))}
              </Stack>
            );
          })}
        </Columns>
      )}
    </Panel>
  );
}
