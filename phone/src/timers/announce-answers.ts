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

/** Tells the user what the server made of their timer's writes, until the returned function is called. */
export function startAnnouncingAnswers({ session, device, t }: FeatureContext): () => void {
  return session.outbox.state.subscribe(({ entries }, previous) => {
    if (difference(previous.entries, entries).some(isAcceptedCheckIn))
      showToast(t(messages.checkInReceived), 'safe');
    const refused = difference(entries, previous.entries).find(
      ({ state, recordType }) => state === 'refused' && recordType === 'safetyTimer',
    );
    if (!refused) return;
    // The phone may be locked by now, and its owner believes that the write took effect.
    device.notifications
      .schedule({
        id: 'timer_refused',
        title: t(messages.writeRefused),
        body: t(messages.writeRefusedHint),
        delayMs: 0,
        urgency: 'high',
        payload: { kind: 'timer_due', refId: refused.recordId },
      })
      .catch(device.reportError);
  });
}
