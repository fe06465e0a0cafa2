import { journeyPushKinds } from '@safety/core/journeys/alert-kinds';
import { journeyAlertMessages } from '@safety/core/journeys/alert-messages';
import { getJourneySchedule } from '@safety/core/journeys/progress';
import { isUnderWay, type Journey } from '@safety/core/journeys/records';
import { partition } from 'es-toolkit';
import type { MessageComposer } from '../channels/message-composer';
import { enqueueMessages, type NewMessage } from '../channels/personal-channel';
import { handleDeadlines } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';
import { raiseOverdueJourneys } from './alarms';
import { isReachedByText } from './notifications';
import { saveJourney } from './save-journey';

function getPromptKind(journey: Journey, now: number): keyof typeof journeyPushKinds {
  return getJourneySchedule(journey).dueTime <= now ? 'journey_due' : 'journey_reminder';
}

async function promptTravellers(tx: Transaction, journeys: Journey[]): Promise<void> {
  const messages: NewMessage[] = [];
  for (const journey of journeys) {
    await saveJourney(tx, journey);
    const kind = getPromptKind(journey, tx.now);
    for (const user of await tx.getMany('user', journey.userIds)) {
      const message = { kind, urgency: journeyPushKinds[kind].urgency, recipientId: user.id, id: journey.id };
      messages.push({ channel: 'push', ...message });
      if (isReachedByText(journey, user)) messages.push({ channel: 'sms', ...message });
    }
  }
  await enqueueMessages(tx, messages);
}

/** Prompts only if no traveller has checked in or reported a delay since. */
export const journeyPromptComposer: MessageComposer = {
  kinds: Object.keys(journeyPushKinds),
  async compose({ loadRecords, now, t }, journeyIds) {
    const journey = (await loadRecords('journey', journeyIds)).find(
      (candidate) => isUnderWay(candidate) && getJourneySchedule(candidate).reminderTime <= now,
    );
    if (!journey) return null;
    const kind = getPromptKind(journey, now);
    const { urgency, lockScreenText } = journeyPushKinds[kind];
    const text = t(lockScreenText);
    return {
      title: text,
      text: `${text} ${t(journeyAlertMessages.instructions)}`,
      push: { kind, refId: journey.id, urgency, text, count: 1 },
    };
  },
};

export const journeyDeadlines = handleDeadlines('journey', {
  waitsAfterOutage: true,
  async run(tx, journeys) {
    await Promise.all([
      tx.getMany(
        'user',
        journeys.flatMap(({ userIds }) => userIds),
      ),
      tx.getMany(
        'pinSet',
        journeys.flatMap(({ userIds }) => userIds),
      ),
    ]);
    const [overdue, others] = partition(
      journeys,
      (journey) => getJourneySchedule(journey).missedTime <= tx.now,
    );
    await raiseOverdueJourneys(tx, overdue);
    await promptTravellers(tx, others);
  },
});
