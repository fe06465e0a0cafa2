import type { OutboxEntry } from '@safety/client/outbox/outbox-entry';
import type { Message } from '@safety/core/i18n';
import { timerCommands } from '@safety/core/timers/commands';
import { difference } from 'es-toolkit';
import type { FeatureContext, FeatureService } from '../shell/feature';
import { showToast } from '../ui/toast';
import { messages } from './messages';

const RECORD_TYPES = { timer: 'safetyTimer', journey: 'journey' } as const;

function isAcceptedCheckIn({ state, command, body }: OutboxEntry): boolean {
  const { updateTimer } = timerCommands;
  return (
    state === 'accepted' && command === updateTimer.name && updateTimer.body.parse(body).action === 'check_in'
  );
}

/** Notifies the user of each refused write to a timer or a journey, until the returned function is called. */
export function startAnnouncingRefusals(
  { session, device, t }: FeatureContext,
  subject: keyof typeof RECORD_TYPES,
  { writeRefused, writeRefusedHint }: Record<'writeRefused' | 'writeRefusedHint', Message>,
): () => void {
  return session.outbox.state.subscribe(({ entries }, previous) => {
    const refused = difference(entries, previous.entries).find(
      ({ state, recordType }) => state === 'refused' && recordType === RECORD_TYPES[subject],
    );
    if (!refused) return;
    // The phone may be locked by now, and its owner believes that the write took effect.
    device.notifications
      .schedule({
        id: `${subject}_refused`,
        title: t(writeRefused),
        body: t(writeRefusedHint),
        delayMs: 0,
        urgency: 'high',
        payload: { kind: `${subject}_due`, refId: refused.recordId },
      })
      .catch(device.reportError);
  });
}

/** Tells the user what the server made of their timer's writes. */
export function startAnnouncingAnswers(context: FeatureContext): FeatureService {
  const stopAnnouncingRefusals = startAnnouncingRefusals(context, 'timer', messages);
  const unsubscribe = context.session.outbox.state.subscribe(({ entries }, previous) => {
    if (difference(previous.entries, entries).some(isAcceptedCheckIn))
      showToast(context.t(messages.checkInReceived), 'safe');
  });
  return {
    stop() {
      stopAnnouncingRefusals();
      unsubscribe();
    },
  };
}
