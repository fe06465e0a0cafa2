import { useOpenEmergencies } from '@safety/client/emergencies/hooks';
import { useUser } from '@safety/client/react/record-hooks';
import { awaitsAnswerFrom } from '@safety/core/emergencies/acknowledgement';
import { formatEmergencyTitle } from '@safety/core/emergencies/alert-kinds';
import { formatEmergencyStatus } from '@safety/core/emergencies/wording';
import type { ReactNode } from 'react';
import { Notice } from '../shell/notices';
import { useTranslate } from '../ui/locale';
import { KIND_ICONS } from './kind-annunciator';
import { messages } from './messages';

export function EmergencyNotice(): ReactNode {
  const t = useTranslate();
  const emergencies = useOpenEmergencies();
  const { id: userId } = useUser();
  const [first] = emergencies;
  if (!first) return null;
  const isOnly = emergencies.length === 1;
  return (
    <Notice
      tone={emergencies.some((emergency) => awaitsAnswerFrom(emergency, userId)) ? 'alarm' : 'danger'}
      icon={KIND_ICONS[first.kind]}
      title={formatEmergencyTitle(first, t)}
      message={
        isOnly ? formatEmergencyStatus(first, t) : t(messages.openCount, { count: emergencies.length })
      }
      route={isOnly ? { screen: 'Emergency', params: { emergencyId: first.id } } : { tab: 'Alerts' }}
    />
  );
}
