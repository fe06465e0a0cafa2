import type { ConsoleFeature } from '../shell/console-feature';
import { OwnProfilePanel } from './own-profile-panel';
import { SubjectProfilePanel } from './subject-profile-panel';

export const emergencyProfilesFeature: ConsoleFeature = {
  accountPanels: [OwnProfilePanel],
  emergencyPanels: [SubjectProfilePanel],
};
