import { Button } from '@mantine/core';
import { useManagedTeams } from '@safety/client/team/hooks';
import { boardMessages } from '@safety/core/musters/messages';
import { Megaphone } from 'lucide-react';
import type { ReactNode } from 'react';
import { t } from '../ui/format';
import { useEditor } from '../ui/use-editor';
import { RequestDialog } from './request-dialog';

/** Renders nothing unless the user manages a team. */
export function RequestButtons(): ReactNode {
  const teams = useManagedTeams();
  const checkInEditor = useEditor();
  const musterEditor = useEditor();
  if (teams.length === 0) return null;
  return (
    <>
      <Button variant="outline" onClick={checkInEditor.openNew}>
        {t(boardMessages.sendCheckIn)}
      </Button>
      <Button leftSection={<Megaphone size={18} aria-hidden />} onClick={musterEditor.openNew}>
        {t(boardMessages.startMuster)}
      </Button>
      {checkInEditor.props && <RequestDialog kind="checkin" teams={teams} {...checkInEditor.props} />}
      {musterEditor.props && <RequestDialog kind="muster" teams={teams} {...musterEditor.props} />}
    </>
  );
}
