import { Anchor, Checkbox, Input, SegmentedControl, Stack, TextInput } from '@mantine/core';
import { useDraftRecipients, useReach } from '@safety/client/sending/hooks';
import { useOrg, useRecords } from '@safety/client/react/record-hooks';
import { useSession } from '@safety/client/react/session-hooks';
import type { Team } from '@safety/core/accounts/records';
import { MAX_ASSEMBLY_POINTS, musterCommands } from '@safety/core/musters/commands';
import { changeKind, createDraft, getAudience, toRequestBody } from '@safety/core/musters/draft';
import { requestKindLabels, requestMessages } from '@safety/core/musters/messages';
import { MAX_AREA_RADIUS_KM, REQUEST_KINDS, type RequestKind } from '@safety/core/musters/records';
import { kindHints, sendLabels, sendMessages } from '@safety/core/musters/send-messages';
import { formatReach } from '@safety/core/musters/wording';
import type { ReactNode } from 'react';
import { Link, useNavigate } from 'react-router';
import { z } from 'zod';
import { getBoardPath } from '../../shell/paths';
import { FormDialog } from '../../ui/form';
import { t } from '../../ui/format';
import { Notice } from '../../ui/notice';
import type { EditorProps } from '../../ui/use-editor';
import { useSchemaForm } from '../../ui/use-schema-form';
import { AssemblyPointsSelect } from '../assembly-points-select';
import { AudienceFields } from './audience-fields';
import { toDraft, type DraftValues } from './draft-form';
import { WordsFields } from './words-fields';

const DIALOG_WIDTH = 640;
const KIND_OPTIONS = REQUEST_KINDS.map((value) => ({ value, label: t(requestKindLabels[value]) }));

/** Having no assembly point on file must not delay an evacuation, so one is needed only if `hasPoints`. */
function createFormSchema(hasPoints: boolean): z.ZodType<z.output<typeof musterCommands.sendRequest.body>> {
  return z
    .custom<DraftValues>()
    .transform(toDraft)
    .refine((draft) => draft.audienceType !== 'teams' || getAudience(draft), {
      path: ['teamIds'],
      error: t(sendMessages.teamsRequired),
    })
    .refine((draft) => draft.audienceType !== 'area' || getAudience(draft), {
      path: ['area'],
      error: `Choose the centre, and a radius of up to ${MAX_AREA_RADIUS_KM} km.`,
    })
    .refine(({ kind, assemblyPointIds }) => kind !== 'muster' || !hasPoints || assemblyPointIds.length > 0, {
      path: ['assemblyPointIds'],
      error: t(requestMessages.assemblyPointCount, { max: MAX_ASSEMBLY_POINTS }),
    })
    .transform((draft): z.input<typeof musterCommands.sendRequest.body> => toRequestBody(draft, 'en'))
    .pipe(musterCommands.sendRequest.body);
}

interface SendDialogProps extends EditorProps {
  initialKind: RequestKind;
  teams: Team[];
}

export function SendDialog({ id, initialKind, teams, onClose }: SendDialogProps): ReactNode {
  const session = useSession();
  const navigate = useNavigate();
  const { hasSmsGateway } = useOrg();
  const assemblyPoints = useRecords('assemblyPoint');
  const hasPoints = assemblyPoints.length > 0;
  const firstTeamIds = teams.slice(0, 1).map((team) => team.id);
  const initialValues: DraftValues = {
    ...createDraft(initialKind, firstTeamIds, 'en'),
    area: '',
    expiresAt: '',
  };
  const form = useSchemaForm({
    schema: createFormSchema(hasPoints),
    initialValues,
    submit: (body) => session.executeCommand(musterCommands.sendRequest, { params: { id }, body }),
    onSuccess: () => void navigate(getBoardPath(id)),
  });
  const { fields } = form;
  const draft = toDraft(fields.values);
  const recipients = useDraftRecipients(draft);
  const reach = useReach(draft, recipients);
  const title = t(sendLabels[draft.kind]);

  return (
    <FormDialog title={title} width={DIALOG_WIDTH} form={form} submitLabel={title} onClose={onClose}>
      <Stack gap="xxs">
        <SegmentedControl
          aria-label={t(sendMessages.kind)}
          data={KIND_OPTIONS}
          value={draft.kind}
          onChange={(kind) => fields.setValues(changeKind(draft, kind, 'en'))}
        />
        <Input.Description>{t(kindHints[draft.kind])}</Input.Description>
      </Stack>
      <AudienceFields fields={fields} draft={draft} teams={teams} />
      {draft.kind === 'muster' && hasPoints && (
        <AssemblyPointsSelect
          points={assemblyPoints}
          members={recipients ?? []}
          {...fields.getInputProps('assemblyPointIds')}
        />
      )}
      {draft.kind === 'muster' && !hasPoints && (
        <Notice tone="caution">
          There are no assembly points yet. Say in the message where to gather, or first{' '}
          <Anchor component={Link} to="/places">
            add one in Places
          </Anchor>
          .
        </Notice>
      )}
      <WordsFields fields={fields} draft={draft} />
      {draft.kind === 'notice' ? (
        <>
          <Checkbox
            label={t(sendMessages.urgent)}
            description={t(sendMessages.urgentHint, { hasSmsGateway })}
            {...fields.getInputProps('urgent', { type: 'checkbox' })}
          />
          <TextInput
            type="datetime-local"
            label="Ends (optional)"
            description="In your own time zone. Otherwise it stays until you withdraw it."
            {...fields.getInputProps('expiresAt')}
          />
        </>
      ) : (
        <Checkbox
          label={t(requestMessages.isDrill)}
          description={t(requestMessages.isDrillHint)}
          {...fields.getInputProps('drill', { type: 'checkbox' })}
        />
      )}
      {getAudience(draft) && (
        <Notice tone={reach.unreachableCount ? 'caution' : 'accent'}>{formatReach(reach, t)}</Notice>
      )}
    </FormDialog>
  );
}
