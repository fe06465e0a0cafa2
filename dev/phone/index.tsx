import { App } from '@safety/phone/app';
import { createRuntime } from '@safety/phone/app/runtime';
import { registerRootComponent } from 'expo';
import { createBrowserPhone } from './browser-phone';
import { SystemUi } from './system-ui/system-ui';

const phoneName = new URLSearchParams(location.search).get('phone') ?? 'default';
const { device, handset, controls } = createBrowserPhone(phoneName, (fixes) => runtime.handleFixes(fixes));
const runtime = createRuntime(device);
window.phoneControls = controls;

registerRootComponent(() => (
  <SystemUi handset={handset} controls={controls}>
    <App runtime={runtime} />
  </SystemUi>
));
