import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Handset } from '../handset';
import type { PhoneControls } from '../handset-state';
import { ExternalApp } from './external-app';
import { LockScreen, NotificationBanner } from './notification-overlays';
import { PermissionPrompt } from './permission-prompt';
import { UnlockPrompt } from './unlock-prompt';
import './system-ui.css';

interface SystemUiProps {
  handset: Handset;
  controls: PhoneControls;
  children: ReactNode;
}

/** What the operating system draws over the app. */
export function SystemUi({ handset, controls, children }: SystemUiProps): ReactNode {
  const isForeground = useStore(handset.store, (state) => state.isForeground);
  const showsOverlays = useStore(handset.store, (state) => state.showsOverlays);
  const tapNotification = (id: string): void => controls.tapNotification(id);
  const killApp = (): void => void controls.prepareKill().then(() => location.reload());
  // react-native-web resolves start and end styles from a `dir` prop, which React Native's types lack.
  const localeProps = { dir: document.documentElement.dir };
  return (
    <>
      <View style={StyleSheet.absoluteFill} {...localeProps}>
        {children}
      </View>
      {showsOverlays && <ExternalApp handset={handset} />}
      {showsOverlays && <NotificationBanner handset={handset} onTap={tapNotification} />}
      {!isForeground && <LockScreen handset={handset} onTap={tapNotification} onKill={killApp} />}
      <PermissionPrompt handset={handset} />
      <UnlockPrompt handset={handset} />
    </>
  );
}
