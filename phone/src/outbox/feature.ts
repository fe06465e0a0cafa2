import { countUnsentWrites } from '@safety/client/outbox/outbox-entry';
import type { PhoneFeature } from '../shell/feature';
import { messages } from './messages';
import { OfflineNotice, RefusedWritesNotice, SetAsideWritesNotice } from './notices';
import { OutboxScreen } from './outbox-screen';

declare module '../shell/routes' {
  interface ScreenParams {
    Outbox: undefined;
  }
}

export const outboxFeature: PhoneFeature = {
  screens: { Outbox: { title: messages.waitingToSend, component: OutboxScreen } },
  notices: [OfflineNotice, RefusedWritesNotice, SetAsideWritesNotice],
  getSignOutWarnings({ session, t }) {
    const count = countUnsentWrites(session.outbox.state.getState().entries);
    return count > 0 ? [t(messages.signOutWarning, { count })] : [];
  },
};
