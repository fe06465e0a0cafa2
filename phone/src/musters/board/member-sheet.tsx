import { useArchivedRecords } from '@safety/client/archive/hooks';
import { useDuressWarning } from '@safety/client/emergencies/hooks';
import { useRecord, useUser } from '@safety/client/react/record-hooks';
import type { BoardMember } from '@safety/core/musters/board';
import { MAX_REASON_LENGTH, musterCommands } from '@safety/core/musters/commands';
import { canUndoMark } from '@safety/core/musters/marks';
import { boardMessages } from '@safety/core/musters/messages';
import { getResponseId, type Answer, type TeamRequest } from '@safety/core/musters/records';
import { formatAnswer } from '@safety/core/musters/wording';
import { sortBy } from 'es-toolkit';
import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { DuressBanner } from '../../emergencies/duress-banner';
import { usePinPrompt } from '../../emergencies/pins/use-pin-prompt';
import { CallButton, OpenEmergencyButton } from '../../people/person-actions';
import { useSend } from '../../shell/requests';
import { Annunciator } from '../../ui/annunciator';
import { Button } from '../../ui/button';
import { useFormatter, useTranslate } from '../../ui/locale';
import { PhoneNumber } from '../../ui/phone-number';
import { Row, RowGroup } from '../../ui/row';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';
import { PersonPointField } from '../assembly-point-fields';
import { messages } from '../messages';
import { DrillAnnunciator } from '../request-summary';
import { UndoMarkButton } from './undo-mark-button';

interface MemberSheetProps {
  request: TeamRequest;
  member: BoardMember;
  onClose: () => void;
}

export function MemberSheet({ request, member: { userId, name }, onClose }: MemberSheetProps): ReactNode {
  const t = useTranslate();
  const send = useSend();
  const { requestPin, pinPrompt } = usePinPrompt();
  const isOwnAnswer = useUser().id === userId;
  const archivedResponse = useArchivedRecords(request)?.data?.responses.find(
    (other) => other.userId === userId,
  );
  const response = useRecord('response', getResponseId(request.id, userId)) ?? archivedResponse;
  const seenHelpAt = response?.answer === 'help' ? response.at : undefined;
  const canMarkSafe = response?.answer !== 'ok';
  const needsReason = seenHelpAt !== undefined && !isOwnAnswer;
  const reasonPrompt = t(boardMessages.reasonRequired, { name });

  const form = useFormik<{ reason: string; assemblyPointId: string | null }>({
    initialValues: { reason: '', assemblyPointId: null },
    validate: ({ reason }) => (needsReason && reason.trim() === '' ? { reason: reasonPrompt } : {}),
    async onSubmit(values) {
      const proof = seenHelpAt || isOwnAnswer ? await requestPin(request.id) : {};
      if (!proof) return;
      const command = proof.sealedPin ? musterCommands.answerWithPin : musterCommands.answerRequest;
      const body = { ...values, ...proof, answer: 'ok' as const, seenHelpAt };
      if (await send(command, { params: { id: request.id, userId }, body })) onClose();
    },
  });

  return (
    <Sheet
      isOpen
      title={name}
      onClose={onClose}
      footer={
        canMarkSafe && (
          <Button
            label={t(boardMessages.markSafe)}
            tone="safe"
            isBusy={form.isSubmitting}
            onPress={() => void form.submitForm()}
          />
        )
      }
    >
      <DrillAnnunciator request={request} />
      <ContactDetails userId={userId} />
      <OpenEmergencyButton emergencyId={response?.progress?.emergencyId} onOpen={onClose} />
      {needsReason && (
        <TextField
          label={t(boardMessages.reason)}
          hint={reasonPrompt}
          error={form.submitCount > 0 ? form.errors.reason : undefined}
          value={form.values.reason}
          onChangeText={form.handleChange('reason')}
          maxLength={MAX_REASON_LENGTH}
        />
      )}
      {canMarkSafe && (
        <PersonPointField
          request={request}
          selectedId={form.values.assemblyPointId}
          onChange={(id) => void form.setFieldValue('assemblyPointId', id)}
        />
      )}
      {response && canUndoMark(request, response) && (
        <UndoMarkButton request={request} response={response} name={name} onUndo={onClose} />
      )}
      {response && <AnswerHistory request={request} history={response.history} />}
      {pinPrompt}
    </Sheet>
  );
}

function ContactDetails({ userId }: { userId: string }): ReactNode {
  const t = useTranslate();
  const user = useRecord('user', userId);
  const phone = user?.isNumberLost ? null : user?.phone;
  const duress = useDuressWarning(userId);
  if (duress) return <DuressBanner />;
  return (
    <RowGroup>
      <Row title={t(phone ? messages.phone : messages.noPhone)} trailing={<CallButton userId={userId} />}>
        {phone && <PhoneNumber value={phone} />}
      </Row>
    </RowGroup>
  );
}

function AnswerHistory({ request, history }: { request: TeamRequest; history: Answer[] }): ReactNode {
  const t = useTranslate();
  const { formatDateTime } = useFormatter();
  return (
    <Section title={t(messages.answers)}>
      <RowGroup>
        {sortBy(history, ['at']).map((answer, index) => (
          <Row key={index} title={formatAnswer(request, answer, t)} subtitle={formatDateTime(answer.at)}>
            {answer.late && <Annunciator label={t(boardMessages.late)} tone="neutral" />}
          </Row>
        ))}
      </RowGroup>
    </Section>
  );
}
