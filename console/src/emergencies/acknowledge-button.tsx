import { Button } from '@mantine/core';
import { useUser } from '@safety/client/react/record-hooks';
import { awaitsAnswerFrom, isOfferedTo } from '@safety/core/emergencies/acknowledgement';
import { handlingMessages } from '@safety/core/emergencies/handling-messages';
import type { Emergency } from '@safety/core/emergencies/records';
import { useMutation } from '@tanstack/react-query';
import { Hand } from 'lucide-react';
import type { MouseEvent, ReactNode } from 'react';
import { notifyError } from '../ui/feedback';
import { t } from '../ui/format';
import { useSendUpdate } from './use-send-update';

/** Renders nothing while someone's acknowledgement holds, unless they have asked the user to take over. */
export function AcknowledgeButton({ emergency }: { emergency: Emergency }): ReactNode {
  const update = useMutation({ mutationFn: useSendUpdate(emergency.id), onError: notifyError });
  const { id: userId } = useUser();
  if (!awaitsAnswerFrom(emergency, userId)) return null;
  const label = t(isOfferedTo(emergency, userId) ? handlingMessages.takeOver : handlingMessages.acknowledge);

  function acknowledgeEmergency({ detail: clickCount }: MouseEvent): void {
    // The list reorders after the first click, so a double click's second one would take the next emergency.
    if (clickCount <= 1) update.mutate({ action: 'acknowledge', causeCount: emergency.causes.length });
  }

  return (
    <Button
      color="danger"
      aria-label={`${label}: ${emergency.subjectName}`}
      leftSection={<Hand size={18} aria-hidden />}
      loading={update.isPending}
      onClick={acknowledgeEmergency}
    >
      {label}
    </Button>
  );
}
