import { useEmergencyConversation } from '@safety/client/texts/hooks';
import type { Emergency } from '@safety/core/emergencies/records';
import { textMessages } from '@safety/core/texts/messages';
import type { ReactNode } from 'react';
import { useTranslate } from '../ui/locale';
import { Section } from '../ui/section';
import { SendTextButton, TextRows } from './conversation';

interface SectionProps {
  emergency: Emergency;
}

export function TextsSection({ emergency }: SectionProps): ReactNode {
  const t = useTranslate();
  const { texts } = useEmergencyConversation(emergency);
  if (texts.length === 0) return null;
  return (
    <Section title={t(textMessages.texts)}>
      <TextRows texts={texts} />
    </Section>
  );
}

export function TextSubjectButton({ emergency }: SectionProps): ReactNode {
  const { canText } = useEmergencyConversation(emergency);
  return canText && <SendTextButton target={{ emergencyId: emergency.id }} />;
}
