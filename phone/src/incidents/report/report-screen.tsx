import {
  deleteDraft,
  findDraft,
  openDraft,
  saveDraft,
  type ReportDraft,
} from '@safety/client/incidents/drafts';
import { submitDraft } from '@safety/client/incidents/queued-reports';
import { useSession } from '@safety/client/react/session-hooks';
import { formatRefusal } from '@safety/core/problem';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactNode } from 'react';
import { v4 as createUuid } from 'uuid';
import { IsolatedParts } from '../../shell/error-boundaries';
import { useRuntime } from '../../shell/hooks';
import { useOpenRoute, useStackNavigation } from '../../shell/navigation';
import { useReportSaveFailure } from '../../shell/requests';
import type { ScreenProps } from '../../shell/routes';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { requestConfirmation } from '../../ui/confirmation';
import { useTranslate } from '../../ui/locale';
import { commonMessages } from '../../ui/messages';
import { messages } from '../messages';
import { AudienceField } from './audience-field';
import { reportMessages } from './messages';
import { PhotosField } from './photos-field';
import { ReportForm } from './report-form';
import { useReportForm } from './use-report-form';

export function ReportScreen({ route }: ScreenProps<'ReportIncident'>): ReactNode {
  const t = useTranslate();
  const session = useSession();
  const openRoute = useOpenRoute();
  const reportSaveFailure = useReportSaveFailure();
  const alternatives = useRuntime().features.flatMap(({ reportAlternatives = [] }) => reportAlternatives);
  const [initialDraft] = useState(() => openDraft(session, route.params?.draftId));
  const [isResumed] = useState(() => findDraft(session, initialDraft.id) !== undefined);
  const [photos, setPhotos] = useState(initialDraft.photos);
  // Once the draft is submitted or discarded, a late position fix must not save it again.
  const [isFinished, setIsFinished] = useState(false);

  const form = useReportForm(initialDraft.values, async (values) => {
    setIsFinished(true);
    try {
      await submitDraft(session, { ...initialDraft, values, photos });
      return true;
    } catch (error) {
      setIsFinished(false);
      reportSaveFailure(error);
      return false;
    }
  });

  useEffect(() => {
    if (!isFinished)
      saveDraft(session, { ...initialDraft, values: form.values, photos }).catch(reportSaveFailure);
  }, [isFinished, session, initialDraft, form.values, photos, reportSaveFailure]);

  async function confirmDiscarding(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(reportMessages.discardTitle),
      message: t(messages.deletionWarning),
      confirmLabel: t(commonMessages.discard),
      tone: 'danger',
    });
    if (!isConfirmed) return;
    setIsFinished(true);
    openRoute({ tab: 'Feed' });
    await deleteDraft(session, initialDraft.id).catch(reportSaveFailure);
  }

  return (
    <ReportForm
      form={form}
      submitLabel={t(reportMessages.submit)}
      onSaved={() => openRoute({ tab: 'Feed' })}
      notice={
        <>
          {isResumed && <DraftNotice draft={initialDraft} />}
          <IsolatedParts components={alternatives} />
        </>
      }
    >
      <PhotosField photos={photos} onChange={setPhotos} />
      <AudienceField
        hideReporter={form.values.hideReporter}
        onChange={(hideReporter) => void form.setFieldValue('hideReporter', hideReporter)}
      />
      <Button
        variant="plain"
        tone="danger"
        icon={Trash}
        label={t(reportMessages.discardDraft)}
        onPress={() => void confirmDiscarding()}
      />
    </ReportForm>
  );
}

function DraftNotice({ draft }: { draft: ReportDraft }): ReactNode {
  const t = useTranslate();
  const navigation = useStackNavigation();
  if (draft.refusal !== null)
    return <Banner tone="danger" title={t(messages.notAccepted)} message={formatRefusal(draft.refusal, t)} />;
  return (
    <Banner tone="accent" icon={Pencil} title={t(reportMessages.draftResumed)}>
      <Button
        variant="outline"
        label={t(reportMessages.startNewReport)}
        onPress={() => navigation.replace('ReportIncident', { draftId: createUuid() })}
      />
    </Banner>
  );
}
