import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { LockedScreen, StartingScreen } from '../accounts/launch-screens';
import { SignInScreen } from '../accounts/sign-in-screen';
import { ConfirmationHost } from '../ui/confirmation';
import { LocaleContext } from '../ui/locale';
import { ThemeProvider } from '../ui/theme-provider';
import { ToastHost } from '../ui/toast';
import { ScreenBoundary } from '../shell/error-boundaries';
import { RuntimeContext, useRuntime } from '../shell/hooks';
import { RootNavigator } from './root-navigator';
import type { Runtime } from '../shell/runtime';
import { SessionProvider } from './session-provider';

export function App({ runtime }: { runtime: Runtime }): ReactNode {
  const locale = useStore(runtime.locale);
  const { direction } = locale;
  return (
    <RuntimeContext value={runtime}>
      <LocaleContext value={locale}>
        <ThemeProvider direction={direction}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics} style={{ direction }}>
            <StatusBar style="light" />
            <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
              <ScreenBoundary>
                <AppContent />
              </ScreenBoundary>
            </KeyboardAvoidingView>
            <ConfirmationHost />
            <ToastHost />
          </SafeAreaProvider>
        </ThemeProvider>
      </LocaleContext>
    </RuntimeContext>
  );
}

function AppContent(): ReactNode {
  const state = useStore(useRuntime().client.state);
  switch (state.status) {
    case 'starting':
      return <StartingScreen />;
    case 'locked':
      return <LockedScreen />;
    case 'signedOut':
      return <SignInScreen {...state} />;
    case 'signedIn':
      return (
        <SessionProvider key={state.session.getUser().id} session={state.session}>
          <RootNavigator />
        </SessionProvider>
      );
  }
}
