import Shield from 'lucide-react-native/icons/shield';
import type { PhoneFeature } from '../shell/feature';
import { messages } from './messages';
import { SafetyScreen } from './safety-screen';

export const safetyFeature: PhoneFeature = {
  tabs: [{ name: 'Safety', title: messages.safety, icon: Shield, component: SafetyScreen }],
};
