import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { Notice } from '../shell/notices';
import { useTranslate } from '../ui/locale';
import { useLockStatus } from './lock-state';
import { messages } from './messages';

export function LockOffNotice(): ReactNode {
  const t = useTranslate();
  if (useLockStatus() !== 'unavailable') return null;
  return (
    <Notice tone="caution" icon={LockOpen} title={t(messages.lockOff)} message={t(messages.lockOffHint)} />
  );
}
