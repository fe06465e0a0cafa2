import { musterAlertMessages } from '@safety/core/musters/alert-messages';
import { markDrill } from '@safety/core/emergencies/wording';
import type { ReactNode } from 'react';
import { Notice } from '../../shell/notices';
import { useTranslate } from '../../ui/locale';
import { RowGroup } from '../../ui/row';
import { Section } from '../../ui/section';
import { messages } from '../messages';
import { OwnRequestRow } from '../open-requests';
import { useOwnNotices } from '../use-own-requests';

export function OwnNotices(): ReactNode {
  const t = useTranslate();
  const notices = useOwnNotices();
  if (notices.length === 0) return null;
  return (
    <Section title={t(messages.notices)}>
      <RowGroup>
        {notices.map((notice) => (
          <OwnRequestRow key={notice.request.id} {...notice} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function UnreadNoticeBanner(): ReactNode {
  const t = useTranslate();
  const notice = useOwnNotices().find(({ response }) => !response)?.request;
  if (!notice) return null;
  const title = notice.urgent
    ? musterAlertMessages.urgentNoticeLockScreen
    : musterAlertMessages.noticeLockScreen;
  return (
    <Notice
      tone={notice.urgent ? 'caution' : 'accent'}
      title={markDrill(t(title), notice.drill, t)}
      route={{ screen: 'RequestResponse', params: { requestId: notice.id } }}
    />
  );
}
