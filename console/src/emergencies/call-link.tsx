import { ActionIcon, Button, Tooltip } from '@mantine/core';
import { useRecord, useRecords } from '@safety/client/react/record-hooks';
import { handlingMessages, KIND_NAMES } from '@safety/core/emergencies/messages';
import { findOpenDuress } from '@safety/core/emergencies/status';
import { Phone, PhoneOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { Annunciator } from '../ui/annunciator';
import { t } from '../ui/format';

const toTelUrl = (phoneNumber: string): string => `tel:${phoneNumber.replace(/[^+\d]/g, '')}`;

/** Shows the number, because most desktop computers cannot dial it. */
export function CallButton({ phoneNumber }: { phoneNumber: string }): ReactNode {
  return (
    <Button
      component="a"
      href={toTelUrl(phoneNumber)}
      variant="outline"
      leftSection={<Phone size={18} aria-hidden />}
    >
      {t(handlingMessages.call)} {phoneNumber}
    </Button>
  );
}

/** For a row that names a person. It turns into a warning while they are under duress. */
export function CallIconButton({ userId }: { userId: string }): ReactNode {
  const user = useRecord('user', userId);
  const duress = findOpenDuress(useRecords('emergency'), userId);
  if (duress) return <Annunciator tone="danger" icon={PhoneOff} label={t(KIND_NAMES.duress)} isSolid />;
  if (!user?.phone) return null;
  const label = `Call ${user.displayName} on ${user.phone}`;
  return (
    <Tooltip label={label} events={{ hover: true, focus: true, touch: false }}>
      <ActionIcon component="a" href={toTelUrl(user.phone)} aria-label={label}>
        <Phone size={18} aria-hidden />
      </ActionIcon>
    </Tooltip>
  );
}
