import {
  StackActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useSession } from '@safety/client/react/session-hooks';
import type { Session } from '@safety/client/session';
import { findAlertTarget, type PushPayload } from '@safety/core/alert-kinds';
import { isEqual } from 'es-toolkit';
import { useCallback, useRef } from 'react';
import { confirmDiscard } from '../ui/confirmation';
import { useTranslate } from '../ui/locale';
import type { PhoneFeature } from './feature';
import { useRuntime } from './hooks';
import type { Route, StackParams } from './routes';

type StackNavigation = NativeStackNavigationProp<StackParams>;

export function useStackNavigation(): StackNavigation {
  return useNavigation<StackNavigation>();
}

export function isSameScreen(route: Route, { name, params }: { name: string; params?: object }): boolean {
  return 'screen' in route && route.screen === name && isEqual(route.params, params);
}

export function useOpenRoute(): (route: Route) => void {
  const navigation = useStackNavigation();
  return useCallback(
    (route) => {
      const stack = navigation.getParent<StackNavigation | undefined>() ?? navigation;
      if ('tab' in route) {
        stack.popTo('Tabs', { screen: route.tab });
        return;
      }
      const currentRoute = stack.getState().routes.at(-1);
      if (currentRoute && isSameScreen(route, currentRoute)) return;
      // `navigate` would reuse a screen of the same name, and with it the input meant for another record.
      stack.dispatch(StackActions.push(route.screen, route.params));
    },
    [navigation],
  );
}

export function findAlertRoute(
  features: readonly PhoneFeature[],
  session: Session,
  payload: PushPayload,
): Route | undefined {
  const target = findAlertTarget(payload.kind) ?? 'alerts';
  return features.flatMap(({ alertRoutes }) => alertRoutes?.[target]?.(payload, session) ?? [])[0];
}

/** Returns a function that opens the screen that an alert is about. */
export function useOpenAlert(): (payload: PushPayload) => void {
  const { features } = useRuntime();
  const session = useSession();
  const openRoute = useOpenRoute();
  return useCallback(
    (payload) => openRoute(findAlertRoute(features, session, payload) ?? { tab: 'Alerts' }),
    [features, session, openRoute],
  );
}

/** Asks before a screen with unsaved input closes. Call the returned function after saving, before leaving. */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useStackNavigation();
  const t = useTranslate();
  const isSavedRef = useRef(false);

  async function confirmLeaving(action: NavigationAction): Promise<void> {
    const canLeave = isSavedRef.current || (await confirmDiscard(t));
    if (canLeave) navigation.dispatch(action);
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) => void confirmLeaving(data.action));
  return useCallback(() => {
    isSavedRef.current = true;
  }, []);
}
