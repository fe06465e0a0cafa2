import { Button } from '@mantine/core';
import { useManagedTeams } from '@safety/client/team/hooks';
import { REQUEST_KINDS, type RequestKind } from '@safety/core/musters/records';
import { sendLabels } from '@safety/core/musters/send-messages';
import { Megaphone } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { t } from '../ui/format';
import { useEditor } from '../ui/use-editor';
import { SendDialog } from './send/send-dialog';

/** Renders nothing unless the user manages a team. */
export function RequestButtons(): ReactNode {
  const teams = useManagedTeams();
  const editor = useEditor();
  const [initialKind, setInitialKind] = useState<RequestKind>('muster');
  if (teams.length === 0) return null;

  function openDialog(kind: RequestKind): void {
    setInitialKind(kind);
    editor.openNew();
  }

  return (
    <>
      {REQUEST_KINDS.map((kind) => (
        <Button
          key={kind}
          variant={kind === 'muster' ? 'filled' : 'outline'}
          leftSection={kind === 'muster' && <Megaphone size={18} aria-hidden />}
          onClick={() => openDialog(kind)}
        >
          {t(sendLabels[kind])}
        </Button>
      ))}
      {editor.props && <SendDialog initialKind={initialKind} teams={teams} {...editor.props} />}
    </>
  );
}
