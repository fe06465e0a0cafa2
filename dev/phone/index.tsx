import './covered-screens.css';
import { App } from '@safety/phone/app';
import { createRuntime } from '@safety/phone/app/create-runtime';
import { registerRootComponent } from 'expo';
import { createBrowserPhone } from './browser-phone';
import { SystemUi } from './system-ui/system-ui';

const phoneName = new URLSearchParams(location.search).get('phone') ?? 'default';
const { device, handset, controls } = createBrowserPhone(phoneName, (fixes) => runtime.handleFixes(fixes));
const runtime = createRuntime(device);
window.phoneControls = controls;

// On a handset these change while the app is in the background, and the app rereads them when it returns.
handset.watch(
  ({ permissions, isLocationEnabled, isEmergencyChannelMuted }) => ({
    ...permissions,
    isLocationEnabled,
    isEmergencyChannelMuted,
  }),
  () => void runtime.refreshDeviceStatus(),
);

const { direction, languageTag } = runtime.locale.getState();
Object.assign(document.documentElement, { dir: direction, lang: languageTag });

registerRootComponent(() => (
  <SystemUi handset={handset} controls={controls}>
    <App runtime={runtime} />
  </SystemUi>
));
