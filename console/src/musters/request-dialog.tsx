import { Anchor, Checkbox, NativeSelect, Textarea } from '@mantine/core';
import { selectTeamMembers } from '@safety/client/musters/selectors';
import { useRecords } from '@safety/client/react/record-hooks';
import { useHasSynced, useSession } from '@safety/client/react/session-hooks';
import type { Team } from '@safety/core/accounts/records';
import { MAX_ASSEMBLY_POINTS, MAX_MESSAGE_LENGTH, musterCommands } from '@safety/core/musters/commands';
import { boardMessages, requestMessages } from '@safety/core/musters/messages';
import type { TeamRequest } from '@safety/core/musters/records';
import type { ReactNode } from 'react';
import { Link, useNavigate } from 'react-router';
import { getBoardPath } from '../shell/paths';
import { FormDialog } from '../ui/form';
import { t } from '../ui/format';
import { Notice } from '../ui/notice';
import { listOptions } from '../ui/picker-props';
import type { EditorProps } from '../ui/use-editor';
import { useSchemaForm } from '../ui/use-schema-form';
import { AssemblyPointsSelect } from './assembly-points-select';

const requestSchema = musterCommands.sendRequest.body;
const requestWithPointsSchema = requestSchema.refine(({ assemblyPointIds }) => assemblyPointIds.length > 0, {
  path: ['assemblyPointIds'],
  error: t(requestMessages.assemblyPointCount, { max: MAX_ASSEMBLY_POINTS }),
});

interface RequestDialogProps extends EditorProps {
  kind: TeamRequest['kind'];
  teams: Team[];
}

export function RequestDialog({ id, kind, teams, onClose }: RequestDialogProps): ReactNode {
  const session = useSession();
  const navigate = useNavigate();
  const hasSynced = useHasSynced('people');
  const users = useRecords('user');
  const assemblyPoints = useRecords('assemblyPoint');
  const isMuster = kind === 'muster';
  // Having no assembly point on file must not delay an evacuation.
  const needsPoints = isMuster && assemblyPoints.length > 0;
  const form = useSchemaForm({
    schema: needsPoints ? requestWithPointsSchema : requestSchema,
    initialValues: {
      teamId: teams[0]?.id ?? '',
      message: t(requestMessages.defaultMessage, { kind }),
      assemblyPointIds: [],
      drill: false,
    },
    toInput: (values) => ({ ...values, kind }),
    submit: (body) => session.executeCommand(musterCommands.sendRequest, { params: { id }, body }),
    onSuccess: () => void navigate(getBoardPath(id)),
  });
  const { getInputProps, values } = form.fields;
  const title = t(isMuster ? boardMessages.startMuster : boardMessages.sendCheckIn);
  const members = selectTeamMembers(users, values.teamId);

  return (
    <FormDialog title={title} form={form} submitLabel={title} onClose={onClose}>
      <NativeSelect
        label="Team"
        description={hasSynced && t(requestMessages.recipientCount, { count: members.length })}
        data={listOptions(teams, ({ name }) => name)}
        data-autofocus
        {...getInputProps('teamId')}
      />
      <Textarea label="Message" rows={3} maxLength={MAX_MESSAGE_LENGTH} {...getInputProps('message')} />
      {needsPoints && (
        <AssemblyPointsSelect
          points={assemblyPoints}
          members={members}
          {...getInputProps('assemblyPointIds')}
        />
      )}
      {isMuster && !needsPoints && (
        <Notice tone="caution">
          There are no assembly points yet. Say in the message where to gather, or first{' '}
          <Anchor component={Link} to="/places">
            add one in Places
          </Anchor>
          .
        </Notice>
      )}
      <Checkbox
        label={t(requestMessages.isDrill)}
        description={t(requestMessages.isDrillHint)}
        {...getInputProps('drill', { type: 'checkbox' })}
      />
    </FormDialog>
  );
}
