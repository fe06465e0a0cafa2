import type { ReactNode } from 'react';
import { useSession } from '../app/hooks';
import { useRefusedEntries } from '../outbox/hooks';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { useTranslate } from '../ui/locale';
import { commonMessages } from '../ui/messages';

/** The server's reason for refusing a write about a request, until the user dismisses it. */
export function RefusalBanner({ requestId }: { requestId: string }): ReactNode {
  const t = useTranslate();
  const { outbox, ports } = useSession();
  const refusedEntry = useRefusedEntries().find(({ params }) => params.id === requestId);
  if (!refusedEntry) return null;
  const dismissRefusal = (): void =>
    void outbox.removeEntries((entry) => entry === refusedEntry).catch(ports.reportError);
  return (
    <Banner isFullWidth tone="danger" title={refusedEntry.problem.detail}>
      <Button label={t(commonMessages.close)} variant="outline" tone="neutral" onPress={dismissRefusal} />
    </Banner>
  );
}
