import type { Route, ScreenParams, TabName } from '../shell/routes';

type RouteName = TabName | keyof ScreenParams;

/** Everything else is locked, so that a new screen is too. */
const ROUTES_WITHOUT_LOCK: readonly string[] = [
  'Tabs',
  'Safety',
  'Sos',
  'SafetyTimer',
  'RequestResponse',
  'SignInAgain',
] satisfies RouteName[];

const ROUTES_ABOUT_COLLEAGUES: readonly RouteName[] = ['Alerts', 'Emergency', 'TextThread'];

export const needsUnlock = (routeName: string): boolean => !ROUTES_WITHOUT_LOCK.includes(routeName);

/** Whether a notice that leads to `route` may name a colleague. */
export function leadsToColleague(route: Route | undefined): boolean {
  return route !== undefined && ROUTES_ABOUT_COLLEAGUES.includes('tab' in route ? route.tab : route.screen);
}
