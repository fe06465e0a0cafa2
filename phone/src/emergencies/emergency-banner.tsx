import { formatEmergencyTitle } from '@safety/core/alerts/wording';
import { needsAcknowledgement } from '@safety/core/emergencies/acknowledgement';
import { formatEmergencyStatus } from '@safety/core/emergencies/wording';
import type { ReactNode } from 'react';
import { useOpenRoute } from '../app/navigation';
import { Banner } from '../ui/banner';
import { useTranslate } from '../ui/locale';
import { useOpenEmergencies } from './hooks';
import { KIND_ICONS } from './kind-annunciator';
import { messages } from './messages';

export function EmergencyBanner(): ReactNode {
  const t = useTranslate();
  const openRoute = useOpenRoute();
  const emergencies = useOpenEmergencies();
  const [first] = emergencies;
  if (!first) return null;
  const isOnly = emergencies.length === 1;
  return (
    <Banner
      isFullWidth
      tone={emergencies.some(needsAcknowledgement) ? 'alarm' : 'danger'}
      icon={KIND_ICONS[first.kind]}
      title={formatEmergencyTitle(first, t)}
      message={
        isOnly ? formatEmergencyStatus(first, t) : t(messages.openCount, { count: emergencies.length })
      }
      onPress={() =>
        openRoute(isOnly ? { screen: 'Emergency', params: { emergencyId: first.id } } : { tab: 'Alerts' })
      }
    />
  );
}
