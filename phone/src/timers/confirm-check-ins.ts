import type { OutboxEntry } from '@safety/client/outbox/outbox-entry';
import { timerCommands } from '@safety/core/timers/commands';
import { difference } from 'es-toolkit';
import type { FeatureContext } from '../shell/feature';
import { showToast } from '../ui/toast';
import { messages } from './messages';

function isAcceptedCheckIn({ state, command, body }: OutboxEntry): boolean {
  const { updateTimer } = timerCommands;
  return (
    state === 'accepted' && command === updateTimer.name && updateTimer.body.parse(body).action === 'check_in'
  );
}

/** Confirms each check-in once sync has retired its write, until the returned function is called. */
export function startConfirmingCheckIns({ session, t }: FeatureContext): () => void {
  return session.outbox.state.subscribe(({ entries }, previous) => {
    if (difference(previous.entries, entries).some(isAcceptedCheckIn))
      showToast(t(messages.checkInReceived), 'safe');
  });
}
