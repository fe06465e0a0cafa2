import './covered-screens.css';
import { App } from '@safety/phone/app';
import { createRuntime } from '@safety/phone/app/create-runtime';
import type { Runtime } from '@safety/phone/shell/runtime';
import { resolveLocale } from '@safety/phone/ui/locale';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { createBrowserPhone } from './browser-phone';
import { SystemUi } from './system-ui/system-ui';

const phoneName = new URLSearchParams(location.search).get('phone') ?? 'default';
let runtime: Runtime | undefined;
const launchApp = (): Runtime => (runtime ??= createRuntime(device));
const { device, handset, controls } = createBrowserPhone(phoneName, launchApp);
handset.runWhen((state) => state.process !== 'killed', launchApp);
window.phoneControls = controls;

// On a handset these change while the app is in the background, and the app rereads them when it returns.
handset.watch(
  ({ permissions, alarmSettings, isLocationEnabled, isEmergencyChannelMuted }) => ({
    ...permissions,
    ...alarmSettings,
    isLocationEnabled,
    isEmergencyChannelMuted,
  }),
  () => void runtime?.refreshDeviceStatus(),
);

const { direction, languageTag } = resolveLocale(device.getLanguageTags());
Object.assign(document.documentElement, { dir: direction, lang: languageTag });

function BrowserPhone(): ReactNode {
  const hasView = useStore(handset.store, (state) => state.process === 'running');
  return (
    <SystemUi handset={handset} controls={controls}>
      {hasView && <App runtime={launchApp()} />}
    </SystemUi>
  );
}

registerRootComponent(BrowserPhone);
