import { definePushKind } from '../alert-definition';
import { messages } from './alert-messages';

export const phoneCheckPushKinds = {
  phone_test: definePushKind({
    urgency: 'emergency',
    target: 'phoneTest',
    lockScreenText: messages.phoneTest,
  }),
  geofences_changed: definePushKind({
    urgency: 'normal',
    target: 'privacy',
    lockScreenText: messages.geofencesChanged,
  }),
};
