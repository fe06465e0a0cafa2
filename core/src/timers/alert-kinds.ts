import { definePushKind } from '../alert-definition';
import { timerAlertMessages as messages } from './alert-messages';

export const timerPushKinds = {
  timer_reminder: definePushKind({ urgency: 'high', target: 'timer', lockScreenText: messages.reminder }),
  timer_due: definePushKind({ urgency: 'emergency', target: 'timer', lockScreenText: messages.due }),
};
