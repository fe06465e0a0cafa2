import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useSession } from '@safety/client/react/session-hooks';
import { useEffect } from 'react';
import { useRuntime } from '../shell/hooks';
import { findAlertRoute, useOpenRoute, useStackNavigation } from '../shell/navigation';
import { cancelConfirmation } from '../ui/confirmation';

/**
 * Opens the screen that a tapped notification is about. A push often arrives before its record has
 * synced; the Alerts tab is shown until it has.
 */
export function useNotificationTaps(): void {
  const { features, pendingTap } = useRuntime();
  const session = useSession();
  const navigation = useStackNavigation();
  const openRoute = useOpenRoute();

  useEffect(() => {
    let unsubscribeFromView: (() => void) | undefined;

    function isAlertsTabFocused(): boolean {
      const topRoute = navigation.getState().routes.at(-1);
      return topRoute !== undefined && getFocusedRouteNameFromRoute(topRoute) === 'Alerts';
    }

    function handlePendingTap(): void {
      const payload = pendingTap.getState();
      if (!payload) return;
      pendingTap.setState(null, true);
      unsubscribeFromView?.();
      cancelConfirmation();
      const route = findAlertRoute(features, session, payload);
      openRoute(route ?? { tab: 'Alerts' });
      if (route) return;
      unsubscribeFromView = session.view.subscribe(() => {
        const syncedRoute = findAlertRoute(features, session, payload);
        if (!syncedRoute) return;
        unsubscribeFromView?.();
        if (isAlertsTabFocused()) openRoute(syncedRoute);
      });
    }

    handlePendingTap();
    const unsubscribeFromTaps = pendingTap.subscribe(handlePendingTap);
    return () => {
      unsubscribeFromTaps();
      unsubscribeFromView?.();
    };
  }, [features, pendingTap, session, navigation, openRoute]);
}
