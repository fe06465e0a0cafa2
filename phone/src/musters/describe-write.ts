import type { OutboxEntry } from '@safety/client/outbox/outbox-entry';
import { musterCommands } from '@safety/core/musters/commands';
import { answerLabels, boardMessages } from '@safety/core/musters/messages';
import type { FeatureContext } from '../shell/feature';

export function describeMusterWrite(
  { command, params, body }: OutboxEntry,
  { session, t }: FeatureContext,
): string | undefined {
  const { sendRequest, sendIncidentCheckIn, updateRequest, answerRequest, answerWithPin } = musterCommands;
  switch (command) {
    case sendRequest.name:
      return t(
        sendRequest.body.parse(body).kind === 'muster'
          ? boardMessages.startMuster
          : boardMessages.sendCheckIn,
      );
    case sendIncidentCheckIn.name:
      return t(boardMessages.sendCheckIn);
    case updateRequest.name: {
      const kind = session.view.get('request', updateRequest.params.parse(params).id)?.kind ?? 'muster';
      return t(boardMessages[updateRequest.body.parse(body).action], { kind });
    }
    case answerRequest.name:
    case answerWithPin.name:
      return t(
        params.userId === session.getUser().id
          ? answerLabels[answerRequest.body.parse(body).answer]
          : boardMessages.markSafe,
      );
    case musterCommands.addVisitor.name:
      return t(boardMessages.addVisitor);
    case musterCommands.removeVisitor.name:
      return t(boardMessages.removeVisitor, { name: t(boardMessages.visitor) });
    default:
      return undefined;
  }
}
