import { useManagedTeams } from '@safety/client/team/hooks';
import { sendMessages } from '@safety/core/musters/send-messages';
import { xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { CheckboxRow } from '../../ui/choice-rows';
import { Field } from '../../ui/field';
import { useFormatter, useTranslate } from '../../ui/locale';
import { commonMessages } from '../../ui/messages';
import { PickerField } from '../../ui/picker-field';
import { RowGroup } from '../../ui/row';
import { SegmentedControl } from '../../ui/segmented-control';
import { Sheet } from '../../ui/sheet';
import { Stack } from '../../ui/stack';
import { AreaFields } from './area-fields';
import type { DraftFieldProps } from './draft-props';

const AUDIENCE_TYPES = ['teams', 'area'] as const;

export function AudienceFields(props: DraftFieldProps): ReactNode {
  const t = useTranslate();
  const { draft, onChange } = props;
  return (
    <Stack>
      <Field label={t(sendMessages.audience)}>
        <SegmentedControl
          label={t(sendMessages.audience)}
          options={AUDIENCE_TYPES.map((value) => ({ value, label: t(sendMessages[value]) }))}
          value={draft.audienceType}
          onChange={(audienceType) => onChange({ audienceType })}
        />
      </Field>
      {draft.audienceType === 'area' ? <AreaFields {...props} /> : <TeamsField {...props} />}
    </Stack>
  );
}

function TeamsField({ draft: { teamIds }, errors, onChange }: DraftFieldProps): ReactNode {
  const t = useTranslate();
  const { formatList } = useFormatter();
  const teams = useManagedTeams();
  const [isOpen, setIsOpen] = useState(false);
  const names = teams.filter(({ id }) => teamIds.includes(id)).map(({ name }) => name);
  const hasAllTeams = names.length === teams.length;
  const selectionText = hasAllTeams && teams.length > 1 ? t(sendMessages.allTeams) : formatList(names);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <PickerField
      label={t(sendMessages.teams)}
      text={names.length > 0 ? selectionText : t(sendMessages.teamsRequired)}
      isPlaceholder={names.length === 0}
      error={errors.audienceType}
      onPress={() => setIsOpen(true)}
    >
      <Sheet
        isOpen={isOpen}
        title={t(sendMessages.teams)}
        onClose={closeSheet}
        footer={<Button label={t(commonMessages.done)} onPress={closeSheet} />}
      >
        <RowGroup>
          {teams.length > 1 && (
            <CheckboxRow
              title={t(sendMessages.allTeams)}
              isChecked={hasAllTeams}
              onChange={(isChecked) => onChange({ teamIds: isChecked ? teams.map(({ id }) => id) : [] })}
            />
          )}
          {teams.map(({ id, name }) => (
            <CheckboxRow
              key={id}
              title={name}
              isChecked={teamIds.includes(id)}
              onChange={() => onChange({ teamIds: xor(teamIds, [id]) })}
            />
          ))}
        </RowGroup>
      </Sheet>
    </PickerField>
  );
}
