import { Button, Group, Text } from '@mantine/core';
import { useUser } from '@safety/client/react/record-hooks';
import { getReviewTime, isHolder, isOfferedTo } from '@safety/core/emergencies/acknowledgement';
import { handlingMessages } from '@safety/core/emergencies/handling-messages';
import { formatTimeInBothZones } from '@safety/core/emergencies/local-time';
import type { Emergency, EmergencyDetails } from '@safety/core/emergencies/records';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { notifyError } from '../ui/feedback';
import { formatter, t } from '../ui/format';
import { Notice } from '../ui/notice';
import { HandoverDialog, HoldDialog } from './holder-dialogs';
import { useSendUpdate } from './use-send-update';

function WithdrawButton({ emergencyId, label }: { emergencyId: string; label: string }): ReactNode {
  const update = useMutation({ mutationFn: useSendUpdate(emergencyId), onError: notifyError });
  return (
    <Button
      variant="default"
      loading={update.isPending}
      onClick={() => update.mutate({ action: 'withdraw_handover' })}
    >
      {label}
    </Button>
  );
}

function HolderActions({ emergency }: { emergency: Emergency }): ReactNode {
  const [openDialog, setOpenDialog] = useState<'hold' | 'handover' | null>(null);
  const dialogProps = { emergency, onClose: () => setOpenDialog(null) };
  return (
    <Group gap="xs">
      <Button variant="default" onClick={() => setOpenDialog('hold')}>
        {t(handlingMessages.hold)}
      </Button>
      {emergency.acknowledgement?.handover ? (
        <WithdrawButton emergencyId={emergency.id} label={t(handlingMessages.withdrawHandover)} />
      ) : (
        <Button variant="default" onClick={() => setOpenDialog('handover')}>
          {t(handlingMessages.handOver)}
        </Button>
      )}
      {openDialog === 'hold' && <HoldDialog {...dialogProps} />}
      {openDialog === 'handover' && <HandoverDialog {...dialogProps} />}
    </Group>
  );
}

/** The next review and the holder's actions, or the holder's request to the user. */
export function HolderBar({ emergency, now }: { emergency: EmergencyDetails; now: number }): ReactNode {
  const { id: userId } = useUser();
  const { acknowledgement, state, timeZone } = emergency;
  if (!acknowledgement || state === 'closed') return null;
  if (isOfferedTo(emergency, userId))
    return (
      <Notice tone="danger">
        <Group justify="space-between" gap="xs">
          <Text fw={700}>{t(handlingMessages.offered, { name: acknowledgement.name })}</Text>
          <WithdrawButton emergencyId={emergency.id} label={t(handlingMessages.decline)} />
        </Group>
      </Notice>
    );

  const time = formatTimeInBothZones(getReviewTime(acknowledgement), now, timeZone, { t, formatter });
  return (
    <Group justify="space-between" gap="xs">
      <Text fw={700}>{t(handlingMessages.nextReview, { time })}</Text>
      {isHolder(emergency, userId) && <HolderActions emergency={emergency} />}
    </Group>
  );
}
