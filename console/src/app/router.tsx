import { FORGOT_PASSWORD_PATH, SET_PASSWORD_PATH } from '@safety/core/administration/console-paths';
import { CONSOLE_RETURN_PATH } from '@safety/core/sso/return-urls';
import { createBrowserRouter, type RouteObject } from 'react-router';
import type { ConsoleRoute } from '../shell/console-feature';
import { LoadingState } from '../ui/states';
import { ROUTES } from './features';
import { HomeRedirect, NotFoundPage, RoleGuard, RouteError } from './route-guards';
import { SessionGate } from './session-gate';
import { SettingsLayout } from './settings-layout';

function createRoute({ path, roles, railEntry, loadPage }: ConsoleRoute): RouteObject {
  const pageRoute: RouteObject = {
    // A page that fails leaves the rail and the widgets running.
    ErrorBoundary: RouteError,
    // The object form of `lazy` would draw a blank page after a failed import.
    children: [{ path, lazy: async () => ({ Component: await loadPage() }) }],
  };
  return {
    element: <RoleGuard roles={roles} />,
    children: [
      railEntry?.group === 'Settings' ? { Component: SettingsLayout, children: [pageRoute] } : pageRoute,
    ],
  };
}

export const router = createBrowserRouter(
  [
    {
      ErrorBoundary: RouteError,
      HydrateFallback: LoadingState,
      children: [
        {
          path: SET_PASSWORD_PATH,
          lazy: async () => ({ Component: (await import('../accounts/set-password-page')).SetPasswordPage }),
        },
        {
          path: FORGOT_PASSWORD_PATH,
          lazy: async () => ({
            Component: (await import('../accounts/forgot-password-page')).ForgotPasswordPage,
          }),
        },
        {
          path: CONSOLE_RETURN_PATH,
          lazy: async () => ({ Component: (await import('../accounts/sso-return-page')).SsoReturnPage }),
        },
        {
          Component: SessionGate,
          children: [
            { index: true, Component: HomeRedirect },
            ...ROUTES.map(createRoute),
            { path: '*', Component: NotFoundPage },
          ],
        },
      ],
    },
  ],
  { basename: import.meta.env.BASE_URL },
);
