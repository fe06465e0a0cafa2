import {
  CommonActions,
  StackActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { PushPayload } from '@safety/core/alerts/push';
import { useCallback, useRef } from 'react';
import { requestConfirmation } from '../ui/confirmation';
import { useTranslate } from '../ui/locale';
import { commonMessages } from '../ui/messages';
import { useRuntime, useSession } from './hooks';
import type { Route, StackParams } from './routes';

export function useStackNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}

export function useOpenRoute(): (route: Route) => void {
  const navigation = useStackNavigation();
  return useCallback((route) => navigation.dispatch(createNavigationAction(route)), [navigation]);
}

function createNavigationAction(route: Route): NavigationAction {
  return 'tab' in route
    ? StackActions.popTo('Tabs', { screen: route.tab })
    : CommonActions.navigate(route.screen, route.params);
}

/** Returns a function that opens the screen that a notification or alert is about. */
export function useOpenAlert(): (payload: PushPayload) => void {
  const { features } = useRuntime();
  const session = useSession();
  const openRoute = useOpenRoute();
  return useCallback(
    ({ kind, refId }) => {
      const [route] = features.flatMap(({ alertRoutes }) => alertRoutes?.[kind]?.(refId, session) ?? []);
      openRoute(route ?? { tab: 'Alerts' });
    },
    [features, session, openRoute],
  );
}

/** Asks before a screen with unsaved input closes. Call the returned function after saving, before leaving. */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useStackNavigation();
  const t = useTranslate();
  const isSavedRef = useRef(false);

  async function confirmLeaving(action: NavigationAction): Promise<void> {
    const canLeave =
      isSavedRef.current ||
      (await requestConfirmation({
        title: t(commonMessages.discardTitle),
        confirmLabel: t(commonMessages.discard),
        cancelLabel: t(commonMessages.keepEditing),
        tone: 'danger',
      }));
    if (canLeave) navigation.dispatch(action);
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) => void confirmLeaving(data.action));
  return useCallback(() => {
    isSavedRef.current = true;
  }, []);
}
