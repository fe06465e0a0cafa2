import { VisuallyHidden } from '@mantine/core';
import { useOpenEmergencies } from '@safety/client/emergencies/hooks';
import { needsAcknowledgement } from '@safety/core/emergencies/acknowledgement';
import type { Emergency, EmergencyKind } from '@safety/core/emergencies/records';
import { formatEmergencyKind, formatEmergencyStatus } from '@safety/core/emergencies/wording';
import { joinParts } from '@safety/core/formatting';
import { LifeBuoy, PhoneOff, Siren, TimerOff, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { Annunciator } from '../ui/annunciator';
import { t } from '../ui/format';

export const KIND_ICONS: Record<EmergencyKind, LucideIcon> = {
  sos: Siren,
  timer: TimerOff,
  help: LifeBuoy,
  duress: PhoneOff,
};

/** Adds to core's status why the siren sounds again after a reminder. */
export function formatHandlingStatus(emergency: Emergency): string {
  const isRenewalDue = emergency.acknowledgement !== null && needsAcknowledgement(emergency);
  return joinParts([formatEmergencyStatus(emergency, t), isRenewalDue && 'Needs acknowledging again']);
}

export function KindAnnunciator({ emergency }: { emergency: Emergency }): ReactNode {
  return (
    <Annunciator
      label={formatEmergencyKind(emergency, t)}
      icon={KIND_ICONS[emergency.kind]}
      tone={emergency.state === 'closed' ? 'neutral' : 'danger'}
      isSolid={needsAcknowledgement(emergency)}
    />
  );
}

export function OpenCountBadge(): ReactNode {
  const emergencies = useOpenEmergencies();
  if (emergencies.length === 0) return null;
  return (
    <>
      <Annunciator
        tone="danger"
        icon={Siren}
        label={String(emergencies.length)}
        isSolid={emergencies.some(needsAcknowledgement)}
      />
      <VisuallyHidden>open</VisuallyHidden>
    </>
  );
}
