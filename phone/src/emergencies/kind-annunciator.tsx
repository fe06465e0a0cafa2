import type { EmergencyKind } from '@safety/core/emergencies/causes';
import type { Emergency } from '@safety/core/emergencies/records';
import { describeKind } from '@safety/core/emergencies/status';
import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import RouteOff from 'lucide-react-native/icons/route-off';
import Siren from 'lucide-react-native/icons/siren';
import TimerOff from 'lucide-react-native/icons/timer-off';
import UserSearch from 'lucide-react-native/icons/user-search';
import type { ReactNode } from 'react';
import { Annunciator } from '../ui/annunciator';
import type { IconComponent } from '../ui/icon';
import { useTranslate } from '../ui/locale';

export const KIND_ICONS: Record<EmergencyKind, IconComponent> = {
  sos: Siren,
  timer: TimerOff,
  journey: RouteOff,
  help: LifeBuoy,
  duress: PhoneOff,
  wrong_pins: KeyRound,
  staff: UserSearch,
};

export function KindAnnunciator({ emergency }: { emergency: Emergency }): ReactNode {
  const t = useTranslate();
  return <Annunciator {...describeKind(emergency, t)} icon={KIND_ICONS[emergency.kind]} />;
}
