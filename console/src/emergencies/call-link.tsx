import { ActionIcon, Button, Text, Tooltip } from '@mantine/core';
import { useDuressWarning } from '@safety/client/emergencies/hooks';
import { useRecord } from '@safety/client/react/record-hooks';
import type { User } from '@safety/core/accounts/records';
import { toDialString } from '@safety/core/dial-string';
import { handlingMessages } from '@safety/core/emergencies/handling-messages';
import { KIND_NAMES } from '@safety/core/emergencies/messages';
import { Phone, PhoneOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { Annunciator } from '../ui/annunciator';
import { t } from '../ui/format';

const toTelUrl = (phoneNumber: string): string => `tel:${toDialString(phoneNumber)}`;

/** Shows the number, because most desktop computers cannot dial it. `name` tells several apart for a screen reader. */
export function CallButton({ phoneNumber, name }: { phoneNumber: string; name?: string }): ReactNode {
  return (
    <Button
      aria-label={name && `${t(handlingMessages.call)} ${phoneNumber}: ${name}`}
      component="a"
      href={toTelUrl(phoneNumber)}
      variant="outline"
      leftSection={<Phone size={18} aria-hidden />}
    >
      {t(handlingMessages.call)} {phoneNumber}
    </Button>
  );
}

function DuressAnnunciator(): ReactNode {
  return <Annunciator tone="danger" icon={PhoneOff} label={t(KIND_NAMES.duress)} isSolid />;
}

/** A person's number, or a warning while they are under duress. */
export function PhoneNumberText({ user }: { user: Pick<User, 'id' | 'phone'> }): ReactNode {
  return useDuressWarning(user.id) ? (
    <DuressAnnunciator />
  ) : (
    <Text textWrap="nowrap">{user.phone ?? '–'}</Text>
  );
}

/** For a row that names a person. It turns into a warning while they are under duress. */
export function CallIconButton({ userId }: { userId: string }): ReactNode {
  const user = useRecord('user', userId);
  const duress = useDuressWarning(userId);
  if (duress) return <DuressAnnunciator />;
  if (!user?.phone || user.isNumberLost) return null;
  const label = `Call ${user.displayName} on ${user.phone}`;
  return (
    <Tooltip label={label} events={{ hover: true, focus: true, touch: false }}>
      <ActionIcon component="a" href={toTelUrl(user.phone)} aria-label={label}>
        <Phone size={18} aria-hidden />
      </ActionIcon>
    </Tooltip>
  );
}
