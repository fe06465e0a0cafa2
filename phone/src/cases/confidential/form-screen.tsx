import { CommonActions } from '@react-navigation/native';
import { deleteDraft } from '@safety/client/incidents/drafts';
import { useSession } from '@safety/client/react/session-hooks';
import { caseCommands, entryTextSchema } from '@safety/core/cases/commands';
import { MAX_ENTRY_LENGTH } from '@safety/core/cases/limits';
import { compact } from 'es-toolkit';
import { useFormik } from 'formik';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { v4 as createUuid } from 'uuid';
import { useDiscardGuard } from '../../shell/navigation';
import { useReportSaveFailure, useSend } from '../../shell/requests';
import type { ScreenProps } from '../../shell/routes';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useTranslate } from '../../ui/locale';
import { Screen } from '../../ui/screen';
import { TextField } from '../../ui/text-field';
import { DraftOffer } from './draft-offer';
import { HandlersField } from './handlers-field';
import { confidentialMessages as messages } from './messages';
import { OwnReportsSection } from './own-reports-section';
import { useHandlerChoice } from './use-handler-choice';

export function ConfidentialFormScreen({ navigation }: ScreenProps<'ConfidentialReport'>): ReactNode {
  const t = useTranslate();
  const session = useSession();
  const send = useSend();
  const reportSaveFailure = useReportSaveFailure();
  const choice = useHandlerChoice('all');
  const [reportId] = useState(() => createUuid());
  const [movedDraftId, setMovedDraftId] = useState<string | null>(null);
  const form = useFormik({
    initialValues: { text: '' },
    validate: ({ text }) =>
      entryTextSchema.safeParse(text).success
        ? {}
        : { text: t(messages.textError, { max: MAX_ENTRY_LENGTH }) },
    onSubmit: ({ text }) =>
      send(caseCommands.sendReport, {
        params: { id: reportId },
        body: { confidential: true, notes: text, ...choice.addressees },
      }),
  });
  const allowLeaving = useDiscardGuard(form.dirty);
  // What has been typed stays on screen if the last handler is removed meanwhile.
  const isFormShown = choice.handlers.length > 0 || form.dirty;

  function moveDraftText(draftId: string, text: string): void {
    setMovedDraftId(draftId);
    void form.setFieldValue('text', compact([text, form.values.text]).join('\n\n'));
  }

  async function submitForm(): Promise<void> {
    if (!(await form.submitForm())) return;
    allowLeaving();
    // Also closes the ordinary form underneath, which would save its draft again and could send it to managers.
    navigation.dispatch((state) =>
      CommonActions.reset({
        ...state,
        index: 1,
        routes: [...state.routes.slice(0, 1), { name: 'OwnConfidentialReport', params: { reportId } }],
      }),
    );
    if (movedDraftId) await deleteDraft(session, movedDraftId).catch(reportSaveFailure);
  }

  const footer = (
    <Button
      label={t(messages.send)}
      isDisabled={choice.addressees.handlerIds.length === 0}
      isBusy={form.isSubmitting}
      onPress={() => void submitForm()}
    />
  );
  return (
    <Screen footer={isFormShown && footer}>
      <OwnReportsSection />
      {isFormShown && (
        <Banner tone="accent" icon={Lock} title={t(messages.introTitle)} message={t(messages.intro)} />
      )}
      <HandlersField choice={choice} />
      {isFormShown && !movedDraftId && <DraftOffer onMove={moveDraftText} />}
      {isFormShown && (
        <TextField
          label={t(messages.text)}
          hint={t(messages.textHint)}
          value={form.values.text}
          error={form.submitCount > 0 ? form.errors.text : undefined}
          onChangeText={form.handleChange('text')}
          multiline
          scrollEnabled={false}
        />
      )}
    </Screen>
  );
}
