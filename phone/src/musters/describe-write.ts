import type { OutboxEntry } from '@safety/client/outbox/outbox-entry';
import { joinParts } from '@safety/core/formatting';
import { musterCommands } from '@safety/core/musters/commands';
import { answerLabels, boardMessages } from '@safety/core/musters/messages';
import { sendLabels, sendMessages } from '@safety/core/musters/send-messages';
import { templateCommands } from '@safety/core/musters/template-commands';
import type { FeatureContext } from '../shell/feature';

export function describeMusterWrite(
  { command, params, body }: OutboxEntry,
  { session, t }: FeatureContext,
): string | undefined {
  const { sendRequest, sendIncidentCheckIn, updateRequest, answerRequest, answerWithPin } = musterCommands;
  const memberName = params.userId && session.view.get('user', params.userId)?.displayName;
  switch (command) {
    case sendRequest.name:
      return t(sendLabels[sendRequest.body.parse(body).kind]);
    case sendIncidentCheckIn.name:
      return t(boardMessages.sendCheckIn);
    case updateRequest.name: {
      const kind = session.view.get('request', updateRequest.params.parse(params).id)?.kind ?? 'muster';
      return t(boardMessages[updateRequest.body.parse(body).action], { kind });
    }
    case answerRequest.name:
    case answerWithPin.name:
      return params.userId === session.getUser().id
        ? t(answerLabels[answerRequest.body.parse(body).answer])
        : joinParts([t(boardMessages.markSafe), memberName]);
    case musterCommands.undoMark.name:
      return joinParts([t(boardMessages.undoMark), memberName]);
    case musterCommands.addVisitor.name:
      return t(boardMessages.addVisitor);
    case musterCommands.removeVisitor.name:
      return t(boardMessages.removeVisitor, { name: t(boardMessages.visitor) });
    case templateCommands.saveTemplate.name:
      return t(sendMessages.saveTemplate);
    case templateCommands.deleteTemplate.name:
      return t(sendMessages.deleteTemplate);
    default:
      return undefined;
  }
}
