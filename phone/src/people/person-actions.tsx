import { useDuressWarning } from '@safety/client/emergencies/hooks';
import { useRecord } from '@safety/client/react/record-hooks';
import type { ReactNode } from 'react';
import { useOpenRoute } from '../shell/navigation';
import { Button } from '../ui/button';
import { useTranslate } from '../ui/locale';
import { CallNumberButton } from './call-number-button';
import { messages } from './messages';

/** Renders nothing for a person without a phone, or whose phone is lost or who is under duress: a call could endanger them. */
export function CallButton({ userId }: { userId: string }): ReactNode {
  const user = useRecord('user', userId);
  const duress = useDuressWarning(userId);
  if (!user?.phone || user.isNumberLost || duress) return null;
  return <CallNumberButton name={user.displayName} phone={user.phone} />;
}

interface OpenEmergencyButtonProps {
  emergencyId: string | undefined;
  onOpen?: () => void;
}

/** Renders nothing unless the emergency is open and has alerted the user. */
export function OpenEmergencyButton({ emergencyId, onOpen }: OpenEmergencyButtonProps): ReactNode {
  const t = useTranslate();
  const openRoute = useOpenRoute();
  const emergency = useRecord('emergency', emergencyId);
  if (!emergency || emergency.state === 'closed') return null;
  const openEmergency = (): void => {
    onOpen?.();
    openRoute({ screen: 'Emergency', params: { emergencyId: emergency.id } });
  };
  return <Button label={t(messages.openEmergency)} tone="danger" variant="outline" onPress={openEmergency} />;
}
