import { usePendingWrites } from '@safety/client/react/session-hooks';
import type { Message } from '@safety/core/i18n';
import type { Incident, IncidentStatus } from '@safety/core/incidents/records';
import { listDecisionLines } from '@safety/core/incidents/review';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/banner';
import { useTranslate } from '../../ui/locale';
import { detailMessages } from './messages';

const DECISION_TITLES: Partial<Record<IncidentStatus, Message>> = {
  rejected: detailMessages.rejected,
  retracted: detailMessages.retracted,
};

/** Says what the server does not have yet, or why the incident is not published. */
export function StatusNotice({ incident }: { incident: Incident }): ReactNode {
  const { id, status } = incident;
  const t = useTranslate();
  const hasUnsentWrite = usePendingWrites(id).some(({ lane }) => lane === 'routine');
  if (hasUnsentWrite) {
    const title = status === 'pending_upload' ? detailMessages.reportUnsent : detailMessages.changeUnsent;
    return (
      <Banner tone="caution" icon={CloudUpload} title={t(title)} message={t(detailMessages.unsentHint)} />
    );
  }
  const title = DECISION_TITLES[status];
  const message = listDecisionLines(incident).join('\n') || undefined;
  return title && <Banner tone="neutral" icon={Info} title={t(title)} message={message} />;
}
