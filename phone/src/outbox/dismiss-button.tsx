import type { RefusedEntry } from '@safety/client/outbox/outbox-entry';
import { useSession } from '@safety/client/react/session-hooks';
import type { ReactNode } from 'react';
import { Button } from '../ui/button';
import { useTranslate } from '../ui/locale';
import { messages } from './messages';

export function DismissButton({ entry }: { entry: RefusedEntry }): ReactNode {
  const { outbox, ports } = useSession();
  const t = useTranslate();

  function dismissEntry(): void {
    outbox
      .removeEntries(({ idempotencyKey }) => idempotencyKey === entry.idempotencyKey)
      .catch(ports.reportError);
  }

  return <Button variant="outline" tone="neutral" label={t(messages.dismiss)} onPress={dismissEntry} />;
}
