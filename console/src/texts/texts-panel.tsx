import { useEmergencyConversation } from '@safety/client/texts/hooks';
import type { Emergency } from '@safety/core/emergencies/records';
import type { ReactNode } from 'react';
import { Panel } from '../ui/panel';
import { SendTextButton, TextRows } from './conversation';

export function TextsPanel({ emergency }: { emergency: Emergency }): ReactNode {
  const { texts, canText } = useEmergencyConversation(emergency);
  if (texts.length === 0 && !canText) return null;
  return (
    <Panel
      title="Texts"
      actions={canText && <SendTextButton target={{ emergencyId: emergency.id }} />}
      isFlush
    >
      {texts.length > 0 && <TextRows texts={texts} />}
    </Panel>
  );
}
