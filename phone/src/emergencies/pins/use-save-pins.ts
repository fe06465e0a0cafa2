import { isPending } from '@safety/client/outbox/outbox-entry';
import { useSession } from '@safety/client/react/session-hooks';
import { isUrgentLane } from '@safety/core/command-definition';
import { pinCommands } from '@safety/core/emergencies/pins/commands';
import { Problem } from '@safety/core/problem';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { z } from 'zod';
import { useStackNavigation } from '../../shell/navigation';
import { describeError } from '../../shell/requests';
import { useTranslate } from '../../ui/locale';
import { showToast } from '../../ui/toast';
import { messages } from './messages';

type PinChange = z.input<typeof pinCommands.setPins.body>;

export function useSavePins(): UseMutationResult<void, Error, PinChange> {
  const session = useSession();
  const navigation = useStackNavigation();
  const t = useTranslate();
  return useMutation({
    networkMode: 'always',
    gcTime: 0,
    async mutationFn(body: PinChange) {
      // A queued write may hold the duress PIN, which the server could not read after the change.
      await session.outbox.flush();
      const { entries } = session.outbox.state.getState();
      if (entries.some((entry) => isPending(entry) && isUrgentLane(entry.lane)))
        throw new Problem('conflict', t(messages.unsentWrites));
      await session.executeCommand(pinCommands.setPins, { params: {}, body });
    },
    onSuccess(_result, { newPins }) {
      showToast(t(newPins ? messages.saved : messages.removed), 'safe');
      if (navigation.isFocused()) navigation.goBack();
    },
    onError: (error) => showToast(describeError(error, t), 'danger'),
  });
}
