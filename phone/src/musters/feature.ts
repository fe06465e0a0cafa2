import { boardMessages } from '@safety/core/musters/messages';
import { hasOpenHelpCall, type RequestKind } from '@safety/core/musters/records';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { hideWhileLocked } from '../app-lock/while-unlocked';
import type { PhoneFeature } from '../shell/feature';
import { BoardScreen } from './board/board-screen';
import { describeMusterWrite } from './describe-write';
import { messages } from './messages';
import { OwnNotices, UnreadNoticeBanner } from './notices/own-notices';
import { OpenRequests, OwnRequestNotice } from './open-requests';
import { ResponseScreen } from './response/response-screen';
import { SendScreen } from './send/send-screen';
import { RequestHistoryScreen } from './team-requests';

declare module '../shell/routes' {
  interface ScreenParams {
    SendRequest: { kind: RequestKind; teamId: string };
    MusterBoard: { requestId: string };
    RequestHistory: undefined;
    RequestResponse: { requestId: string };
  }
}

export const mustersFeature: PhoneFeature = {
  screens: {
    SendRequest: { title: boardMessages.startMuster, component: SendScreen },
    MusterBoard: { title: messages.board, component: BoardScreen },
    RequestHistory: { title: messages.history, component: RequestHistoryScreen },
    RequestResponse: { title: messages.openRequests, component: ResponseScreen },
  },
  notices: [OwnRequestNotice, UnreadNoticeBanner],
  safetySections: [OpenRequests, hideWhileLocked(OwnNotices)],
  alertRoutes: { request: ({ refId }) => ({ screen: 'RequestResponse', params: { requestId: refId } }) },
  alertIcons: { request: Megaphone },
  describeWrite: describeMusterWrite,
  getSignOutWarnings({ session, t }) {
    const ownResponses = session.view
      .list('response')
      .filter(({ userId }) => userId === session.getUser().id);
    return ownResponses.some(hasOpenHelpCall) ? [t(messages.signOutWarning)] : [];
  },
};
