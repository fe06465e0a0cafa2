import { VisuallyHidden } from '@mantine/core';
import { useOpenEmergencies } from '@safety/client/emergencies/hooks';
import { needsAcknowledgement } from '@safety/core/emergencies/acknowledgement';
import type { EmergencyKind } from '@safety/core/emergencies/causes';
import type { Emergency } from '@safety/core/emergencies/records';
import { describeKind } from '@safety/core/emergencies/status';
import {
  KeyRound,
  LifeBuoy,
  PhoneOff,
  RouteOff,
  Siren,
  TimerOff,
  UserSearch,
  type LucideIcon,
} from 'lucide-react';
import type { ReactNode } from 'react';
import { Annunciator } from '../ui/annunciator';
import { t } from '../ui/format';

export const KIND_ICONS: Record<EmergencyKind, LucideIcon> = {
  sos: Siren,
  timer: TimerOff,
  journey: RouteOff,
  help: LifeBuoy,
  duress: PhoneOff,
  wrong_pins: KeyRound,
  staff: UserSearch,
};

export function KindAnnunciator({ emergency }: { emergency: Emergency }): ReactNode {
  return <Annunciator {...describeKind(emergency, t)} icon={KIND_ICONS[emergency.kind]} />;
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
