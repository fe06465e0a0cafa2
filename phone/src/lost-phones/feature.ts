import { removeAllPhotos } from '@safety/client/incidents/photo-storage';
import { lostPhoneCommands } from '@safety/core/lost-phones/commands';
import { lostPhoneMessages } from '@safety/core/lost-phones/messages';
import type { PhoneFeature } from '../shell/feature';
import { LostPhoneSection } from './emergency-section';

export const lostPhonesFeature: PhoneFeature = {
  emergencySections: [LostPhoneSection],
  describeWrite({ command }, { t }) {
    if (command === lostPhoneCommands.markLost.name) return t(lostPhoneMessages.markLost);
    return command === lostPhoneCommands.clearMark.name ? t(lostPhoneMessages.clearMark) : undefined;
  },
  async handleSignOut({ wasWiped, device }) {
    if (wasWiped) await removeAllPhotos(device.files);
  },
};
