import { useUser } from '@safety/client/react/record-hooks';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { Notice } from '../shell/notices';
import { useTranslate } from '../ui/locale';
import { messages } from './messages';

/** Shown on every tab, so that nobody starts a shift with the switch still on. */
export function OffDutyNotice(): ReactNode {
  const t = useTranslate();
  if (!useUser().offDuty) return null;
  return <Notice tone="neutral" icon={Moon} title={t(messages.offDutyNotice)} route={{ tab: 'Settings' }} />;
}
