import { useRecords, useUser } from '@safety/client/react/record-hooks';
import { useManagedTeams } from '@safety/client/team/hooks';
import { MAX_TEAMS_PER_POINT } from '@safety/core/places/commands';
import { pointTeamMessages as messages } from '@safety/core/places/messages';
import { union, xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { CheckboxRow } from '../ui/choice-rows';
import { Field } from '../ui/field';
import { useTranslate } from '../ui/locale';
import { RowGroup } from '../ui/row';

interface TeamsFieldProps {
  /** Empty means the whole organization. */
  teamIds: string[];
  onChange: (teamIds: string[]) => void;
}

export function TeamsField({ teamIds, onChange }: TeamsFieldProps): ReactNode {
  const t = useTranslate();
  const teams = useRecords('team');
  const managedTeams = useManagedTeams();
  const offeredTeams = useUser().role === 'admin' ? teams : managedTeams;
  const [optionIds] = useState(() =>
    union(
      offeredTeams.map(({ id }) => id),
      teamIds,
    ),
  );
  return (
    <Field label={t(messages.label)} hint={t(messages.hint)}>
      <RowGroup>
        {optionIds.map((id) => (
          <CheckboxRow
            key={id}
            title={teams.find((team) => team.id === id)?.name ?? t(messages.deletedTeam)}
            isChecked={teamIds.includes(id)}
            isDisabled={teamIds.length >= MAX_TEAMS_PER_POINT && !teamIds.includes(id)}
            onChange={() => onChange(xor(teamIds, [id]))}
          />
        ))}
        <CheckboxRow
          title={t(messages.everyone)}
          isChecked={teamIds.length === 0}
          onChange={() => onChange([])}
        />
      </RowGroup>
    </Field>
  );
}
