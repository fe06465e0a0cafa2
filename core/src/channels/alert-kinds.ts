import { definePushKind } from '../alert-definition';
import { channelAlertMessages } from './alert-messages';

export const channelPushKinds = {
  test: definePushKind({ urgency: 'high', target: 'alerts', lockScreenText: channelAlertMessages.test }),
};
