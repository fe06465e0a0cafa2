import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { Notice } from '../../shell/notices';
import { useTranslate } from '../../ui/locale';
import { messages } from './messages';
import { useOwnPinSet } from './use-pin-prompt';

export function UnreadablePinsNotice(): ReactNode {
  const t = useTranslate();
  if (!useOwnPinSet()?.isUnreadable) return null;
  return (
    <Notice tone="caution" icon={KeyRound} title={t(messages.unreadableTitle)} route={{ screen: 'Pins' }} />
  );
}
