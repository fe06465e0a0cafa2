import { deleteReport } from '@safety/client/incidents/queued-reports';
import { useSession } from '@safety/client/react/session-hooks';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useStackNavigation } from '../../shell/navigation';
import { useReportSaveFailure } from '../../shell/requests';
import { Button } from '../../ui/button';
import { requestConfirmation } from '../../ui/confirmation';
import { useTranslate } from '../../ui/locale';
import { commonMessages } from '../../ui/messages';
import { messages } from '../messages';
import { detailMessages } from './messages';

export function DeleteReportButton({ incidentId }: { incidentId: string }): ReactNode {
  const t = useTranslate();
  const session = useSession();
  const navigation = useStackNavigation();
  const reportSaveFailure = useReportSaveFailure();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(detailMessages.deleteTitle),
      message: t(messages.deletionWarning),
      confirmLabel: t(commonMessages.delete),
      tone: 'danger',
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await deleteReport(session, incidentId).catch(reportSaveFailure);
  }

  return (
    <Button
      variant="plain"
      tone="danger"
      icon={Trash}
      label={t(messages.deleteReport)}
      onPress={() => void confirmDeletion()}
    />
  );
}
