import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { useUser } from '../app/hooks';
import { useOpenRoute } from '../app/navigation';
import { Banner } from '../ui/banner';
import { useTranslate } from '../ui/locale';
import { messages } from './messages';

/** Shown on every tab, so that nobody starts a shift with the switch still on. */
export function OffDutyBanner(): ReactNode {
  const t = useTranslate();
  const openRoute = useOpenRoute();
  if (!useUser().offDuty) return null;
  return (
    <Banner
      isFullWidth
      tone="neutral"
      icon={Moon}
      title={t(messages.offDutyBanner)}
      onPress={() => openRoute({ tab: 'Settings' })}
    />
  );
}
