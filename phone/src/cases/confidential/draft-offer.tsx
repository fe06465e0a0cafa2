import { REPORT_DRAFTS } from '@safety/client/incidents/drafts';
import { useLocalValue } from '@safety/client/react/session-hooks';
import { compact } from 'es-toolkit';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useTranslate } from '../../ui/locale';
import { confidentialMessages as messages } from './messages';

/** Offers the text of the latest ordinary draft. It asks, because that draft may be about something else. */
export function DraftOffer({ onMove }: { onMove: (draftId: string, text: string) => void }): ReactNode {
  const t = useTranslate();
  const [[draft]] = useLocalValue(REPORT_DRAFTS);
  if (!draft) return null;
  const text = compact([draft.values.title.trim(), draft.values.notes.trim()]).join('\n\n');
  if (text === '') return null;

  return (
    <Banner tone="caution" icon={Pencil} title={t(messages.draftTitle)} message={t(messages.draftHint)}>
      <Button variant="outline" label={t(messages.moveDraft)} onPress={() => onMove(draft.id, text)} />
    </Banner>
  );
}
