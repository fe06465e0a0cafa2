import type { OutboxEntry } from '@safety/client/outbox/outbox-entry';
import { musterCommands } from '@safety/core/musters/commands';
import { answerLabels, boardMessages } from '@safety/core/musters/messages';
import type { FeatureContext, PhoneFeature } from '../app/feature';
import { BoardScreen } from './board/board-screen';
import { messages } from './messages';
import { UnansweredRequestBanner } from './open-requests';
import { ResponseScreen } from './response/response-screen';
import { SendCheckInScreen, StartMusterScreen } from './send-request-screen';
import { RequestHistoryScreen } from './team-requests';

declare module '../app/routes' {
  interface ScreenParams {
    SendCheckIn: { teamId: string };
    StartMuster: { teamId: string };
    MusterBoard: { requestId: string };
    RequestHistory: undefined;
    RequestResponse: { requestId: string };
  }
}

function describeWrite(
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

export const mustersFeature: PhoneFeature = {
  screens: {
    SendCheckIn: { title: boardMessages.sendCheckIn, component: SendCheckInScreen },
    StartMuster: { title: boardMessages.startMuster, component: StartMusterScreen },
    MusterBoard: { title: messages.board, component: BoardScreen },
    RequestHistory: { title: messages.history, component: RequestHistoryScreen },
    RequestResponse: { title: messages.openRequests, component: ResponseScreen },
  },
  banners: [UnansweredRequestBanner],
  alertRoutes: { request: (requestId) => ({ screen: 'RequestResponse', params: { requestId } }) },
  describeWrite,
};
