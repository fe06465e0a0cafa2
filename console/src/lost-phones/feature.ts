import type { ConsoleFeature } from '../shell/console-feature';
import { EmergencyLostPhonePanel } from './emergency-panel';

export const lostPhonesFeature: ConsoleFeature = { emergencyPanels: [EmergencyLostPhonePanel] };
