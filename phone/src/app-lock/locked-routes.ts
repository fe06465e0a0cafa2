import type { Session } from '@safety/client/session';
import type { Route, ScreenParams, TabName } from '../shell/routes';

type RouteName = TabName | keyof ScreenParams;

export interface OpenRoute {
  name: string;
  params?: object;
}

/** Any other route needs an unlock unless `needsUnlock` exempts it, so that a new screen is locked. */
const ROUTES_WITHOUT_LOCK: readonly string[] = [
  'Tabs',
  'Safety',
  'Sos',
  'SafetyTimer',
  'SignInAgain',
] satisfies RouteName[];

const ROUTES_ABOUT_COLLEAGUES: readonly RouteName[] = ['Alerts', 'Emergency', 'TextThread'];

/** A roll call and the user's own journey ask for a check-in. A notice and a colleague's journey do not. */
export function needsUnlock({ name, params }: OpenRoute, view: Session['view'], userId: string): boolean {
  if (name === 'RequestResponse')
    return view.get('request', (params as ScreenParams[typeof name]).requestId)?.kind === 'notice';
  if (name === 'Journey')
    return !view.get('journey', (params as ScreenParams[typeof name]).id)?.userIds.includes(userId);
  return !ROUTES_WITHOUT_LOCK.includes(name);
}

/** Whether a notice that leads to `route` may name a colleague. */
export function leadsToColleague(route: Route | undefined): boolean {
  return route !== undefined && ROUTES_ABOUT_COLLEAGUES.includes('tab' in route ? route.tab : route.screen);
}
