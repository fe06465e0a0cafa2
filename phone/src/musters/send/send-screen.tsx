import { useDraftRecipients, useReach } from '@safety/client/sending/hooks';
import { isPending } from '@safety/client/outbox/outbox-entry';
import { useSession } from '@safety/client/react/session-hooks';
import { MAX_ASSEMBLY_POINTS, MAX_LISTED_PEOPLE, musterCommands } from '@safety/core/musters/commands';
import {
  changeKind,
  createDraft,
  getAudience,
  hasOwnWords,
  toRequestBody,
  type RequestDraft,
} from '@safety/core/musters/draft';
import { requestKindLabels } from '@safety/core/musters/messages';
import { REQUEST_KINDS } from '@safety/core/musters/records';
import { musterRefusals } from '@safety/core/musters/refusals';
import { kindHints, sendLabels, sendMessages } from '@safety/core/musters/send-messages';
import { formatReach } from '@safety/core/musters/wording';
import { requestMessageSchema } from '@safety/core/musters/words';
import type { AssemblyPoint } from '@safety/core/places/records';
import { compact, inRange } from 'es-toolkit';
import { useFormik } from 'formik';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { v4 as createUuid } from 'uuid';
import { useDiscardGuard } from '../../shell/navigation';
import { useSend } from '../../shell/requests';
import type { ScreenProps } from '../../shell/routes';
import { SwitchRow } from '../../ui/choice-rows';
import { useLanguage, useTranslate } from '../../ui/locale';
import { RowGroup } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { Stack } from '../../ui/stack';
import { SubmitFooter } from '../../ui/submit-footer';
import { Text } from '../../ui/text';
import { AssemblyPointsField } from '../assembly-point-fields';
import { messages } from '../messages';
import { AudienceFields } from './audience-fields';
import type { DraftErrors, DraftFieldProps } from './draft-props';
import { NoticeFields } from './notice-fields';
import { WordsFields } from './words-fields';

export function SendScreen({ route, navigation }: ScreenProps<'SendRequest'>): ReactNode {
  const t = useTranslate();
  const language = useLanguage();
  const send = useSend();
  const session = useSession();
  // Fixed for the screen's lifetime, so that a double tap sends once.
  const [requestId] = useState(() => createUuid());

  /** A selected id has no point if its editor was cancelled or the point was deleted. */
  function listSelectedPoints({ kind, assemblyPointIds }: RequestDraft): AssemblyPoint[] {
    return kind === 'muster'
      ? compact(assemblyPointIds.map((id) => session.view.get('assemblyPoint', id)))
      : [];
  }

  function validateDraft(values: RequestDraft): DraftErrors {
    const { kind, audienceType, message, expiresAt } = values;
    const errors: DraftErrors = {};
    if (!getAudience(values))
      errors.audienceType = t(
        audienceType === 'area' ? sendMessages.centerRequired : sendMessages.teamsRequired,
      );
    if (!requestMessageSchema.safeParse(message).success) errors.message = t(messages.messageRequired);
    if (kind === 'muster' && !inRange(listSelectedPoints(values).length, 1, MAX_ASSEMBLY_POINTS + 1))
      errors.assemblyPointIds = t(messages.assemblyPointCount, { max: MAX_ASSEMBLY_POINTS });
    if (kind === 'notice' && expiresAt && Date.parse(expiresAt) <= session.getServerTime())
      errors.expiresAt = t(musterRefusals.pastExpiry);
    return errors;
  }

  async function sendDraft(values: RequestDraft): Promise<void> {
    const points = listSelectedPoints(values);
    const unsentIds = session.outbox.state
      .getState()
      .entries.filter(isPending)
      .map(({ recordId }) => recordId);
    const listedUsers = values.audienceType === 'area' ? (recipients ?? []) : [];
    const body = {
      ...toRequestBody({ ...values, assemblyPointIds: points.map(({ id }) => id) }, language),
      unsentAssemblyPoints: points.filter(({ id }) => unsentIds.includes(id)),
      listedUserIds: listedUsers.slice(0, MAX_LISTED_PEOPLE).map(({ id }) => id),
    };
    if (!(await send(musterCommands.sendRequest, { params: { id: requestId }, body }))) return;
    markSaved();
    navigation.replace('MusterBoard', { requestId });
  }

  const form = useFormik<RequestDraft>({
    initialValues: createDraft(route.params.kind, [route.params.teamId], language),
    validate: validateDraft,
    onSubmit: sendDraft,
  });
  const draft = form.values;
  const recipients = useDraftRecipients(draft);
  const reach = useReach(draft, recipients);
  const markSaved = useDiscardGuard(hasOwnWords(draft, language));
  const errors = (form.submitCount > 0 ? form.errors : {}) as DraftErrors;
  const onChange: DraftFieldProps['onChange'] = (changes) =>
    void form.setValues((values) => ({ ...values, ...changes }));
  const fieldProps = { draft, errors, onChange };
  const title = t(sendLabels[draft.kind]);
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const footer = (
    <>
      {getAudience(draft) && (
        <Text variant="small" color={reach.unreachableCount ? 'caution' : 'secondary'} isCentered>
          {formatReach(reach, t)}
        </Text>
      )}
      <SubmitFooter
        label={title}
        error={Object.values(errors)[0]}
        isBusy={form.isSubmitting}
        onPress={() => void form.submitForm()}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <Stack gap="xs">
        <SegmentedControl
          label={t(sendMessages.kind)}
          options={REQUEST_KINDS.map((value) => ({ value, label: t(requestKindLabels[value]) }))}
          value={draft.kind}
          onChange={(kind) => onChange(changeKind(draft, kind, language))}
        />
        <Text variant="small" color="secondary">
          {t(kindHints[draft.kind])}
        </Text>
      </Stack>
      <AudienceFields {...fieldProps} />
      {draft.kind === 'muster' && (
        <AssemblyPointsField
          selectedIds={draft.assemblyPointIds}
          error={errors.assemblyPointIds}
          onChange={(assemblyPointIds) => onChange({ assemblyPointIds })}
        />
      )}
      <WordsFields {...fieldProps} />
      {draft.kind === 'notice' ? (
        <NoticeFields {...fieldProps} />
      ) : (
        <RowGroup>
          <SwitchRow
            title={t(messages.isDrill)}
            subtitle={t(messages.isDrillHint)}
            isChecked={draft.drill}
            onChange={(drill) => onChange({ drill })}
          />
        </RowGroup>
      )}
    </Screen>
  );
}
