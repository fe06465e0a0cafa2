import Settings from 'lucide-react-native/icons/settings';
import type { PhoneFeature } from '../app/feature';
import { messages } from './messages';
import { SettingsScreen } from './settings-screen';

export const settingsFeature: PhoneFeature = {
  tabs: [{ name: 'Settings', title: messages.settings, icon: Settings, component: SettingsScreen }],
};
