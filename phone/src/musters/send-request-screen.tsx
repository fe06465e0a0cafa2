import { isPending } from '@safety/client/outbox/outbox-entry';
import { useRecord } from '@safety/client/react/record-hooks';
import { useSession } from '@safety/client/react/session-hooks';
import { useTeamMembers } from '@safety/client/team/hooks';
import {
  MAX_ASSEMBLY_POINTS,
  MAX_MESSAGE_LENGTH,
  musterCommands,
  requestMessageSchema,
} from '@safety/core/musters/commands';
import { boardMessages } from '@safety/core/musters/messages';
import type { TeamRequest } from '@safety/core/musters/records';
import type { AssemblyPoint } from '@safety/core/places/records';
import { compact, inRange } from 'es-toolkit';
import { useFormik, type FormikErrors } from 'formik';
import type { ReactNode } from 'react';
import { v4 as createUuid } from 'uuid';
import { useDiscardGuard, useStackNavigation } from '../shell/navigation';
import { useSend } from '../shell/requests';
import type { ScreenProps } from '../shell/routes';
import { SwitchRow } from '../ui/choice-rows';
import { useTranslate } from '../ui/locale';
import { RowGroup } from '../ui/row';
import { Screen } from '../ui/screen';
import { Stack } from '../ui/stack';
import { SubmitFooter } from '../ui/submit-footer';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';
import { AssemblyPointsField } from './assembly-point-fields';
import { messages } from './messages';

type RequestValues = Pick<TeamRequest, 'message' | 'assemblyPointIds' | 'drill'>;

export function SendCheckInScreen({ route }: ScreenProps<'SendCheckIn'>): ReactNode {
  return <RequestForm kind="checkin" teamId={route.params.teamId} />;
}

export function StartMusterScreen({ route }: ScreenProps<'StartMuster'>): ReactNode {
  return <RequestForm kind="muster" teamId={route.params.teamId} />;
}

function RequestForm({ kind, teamId }: { kind: TeamRequest['kind']; teamId: string }): ReactNode {
  const t = useTranslate();
  const send = useSend();
  const navigation = useStackNavigation();
  const { view, outbox } = useSession();
  const team = useRecord('team', teamId);
  const members = useTeamMembers(teamId);

  /** A selected id has no point if its editor was cancelled or the point was deleted. */
  function listSelectedPoints({ assemblyPointIds }: RequestValues): AssemblyPoint[] {
    return compact(assemblyPointIds.map((id) => view.get('assemblyPoint', id)));
  }

  function validateValues(values: RequestValues): FormikErrors<RequestValues> {
    const errors: FormikErrors<RequestValues> = {};
    if (!requestMessageSchema.safeParse(values.message).success) errors.message = t(messages.messageRequired);
    if (kind === 'muster' && !inRange(listSelectedPoints(values).length, 1, MAX_ASSEMBLY_POINTS + 1))
      errors.assemblyPointIds = t(messages.assemblyPointCount, { max: MAX_ASSEMBLY_POINTS });
    return errors;
  }

  async function sendRequest(values: RequestValues): Promise<void> {
    const requestId = createUuid();
    const points = listSelectedPoints(values);
    const unsentIds = outbox.state
      .getState()
      .entries.filter(isPending)
      .map(({ recordId }) => recordId);
    const body = {
      ...values,
      teamId,
      kind,
      assemblyPointIds: points.map(({ id }) => id),
      unsentAssemblyPoints: points.filter(({ id }) => unsentIds.includes(id)),
    };
    if (!(await send(musterCommands.sendRequest, { params: { id: requestId }, body }))) return;
    markSaved();
    navigation.replace('MusterBoard', { requestId });
  }

  const form = useFormik<RequestValues>({
    initialValues: { message: t(messages.defaultMessage, { kind }), assemblyPointIds: [], drill: false },
    validate: validateValues,
    onSubmit: sendRequest,
  });
  const markSaved = useDiscardGuard(form.values.message !== form.initialValues.message);
  const errors = form.submitCount > 0 ? form.errors : {};
  const pointsError = errors.assemblyPointIds?.toString();
  const submitLabel = t(kind === 'muster' ? boardMessages.startMuster : boardMessages.sendCheckIn);

  return (
    <Screen
      footer={
        <SubmitFooter
          label={submitLabel}
          error={errors.message ?? pointsError}
          isBusy={form.isSubmitting}
          onPress={() => void form.submitForm()}
        />
      }
    >
      <Stack gap="xs">
        <Text variant="title">{team?.name}</Text>
        <Text color="secondary">{t(messages.recipientCount, { count: members.length })}</Text>
      </Stack>
      <TextField
        label={t(messages.message)}
        value={form.values.message}
        onChangeText={form.handleChange('message')}
        error={errors.message}
        maxLength={MAX_MESSAGE_LENGTH}
        multiline
      />
      {kind === 'muster' && (
        <AssemblyPointsField
          selectedIds={form.values.assemblyPointIds}
          error={pointsError}
          onChange={(ids) => void form.setFieldValue('assemblyPointIds', ids)}
        />
      )}
      <RowGroup>
        <SwitchRow
          title={t(messages.isDrill)}
          subtitle={t(messages.isDrillHint)}
          isChecked={form.values.drill}
          onChange={(drill) => void form.setFieldValue('drill', drill)}
        />
      </RowGroup>
    </Screen>
  );
}
