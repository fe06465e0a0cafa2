import { journeysFeature } from '../journeys/feature';
import { lostPhonesFeature } from '../lost-phones/feature';
import { textsFeature } from '../texts/feature';
import { casesFeature } from '../cases/feature';
import type { Role } from '@safety/core/viewer';
import { accountsFeature, ACCOUNT_PATH } from '../accounts/feature';
import { administrationFeature } from '../administration/feature';
import { channelsFeature } from '../channels/feature';
import { emergencyProfilesFeature } from '../emergency-profiles/feature';
import { proceduresFeature } from '../procedures/feature';
import { hazardsFeature } from '../hazards/feature';
import { historyFeature } from '../history/feature';
import { importsFeature } from '../imports/feature';
import { incidentsFeature } from '../incidents/feature';
import { mustersFeature } from '../musters/feature';
import { operationsFeature } from '../operations/feature';
import { placesFeature } from '../places/feature';
import { rotasFeature } from '../rotas/feature';
import type { ConsoleFeature, RailEntry } from '../shell/console-feature';
import { trackersFeature } from '../trackers/feature';
import { ssoFeature } from '../sso/feature';

/** In the order of their rail entries. */
export const FEATURES: ConsoleFeature[] = [
  operationsFeature,
  journeysFeature,
  incidentsFeature,
  mustersFeature,
  textsFeature,
  emergencyProfilesFeature,
  placesFeature,
  rotasFeature,
  historyFeature,
  administrationFeature,
  proceduresFeature,
  channelsFeature,
  ssoFeature,
  trackersFeature,
  hazardsFeature,
  casesFeature,
  lostPhonesFeature,
  importsFeature,
  accountsFeature,
];

export const ROUTES = FEATURES.flatMap((feature) => feature.routes ?? []);
export const WIDGETS = FEATURES.flatMap((feature) => feature.widgets ?? []);

export function listRailEntries(role: Role): (RailEntry & { path: string })[] {
  return ROUTES.flatMap(({ path, roles, railEntry }) =>
    railEntry && roles.includes(role) ? [{ ...railEntry, path }] : [],
  );
}

export function getHomePath(role: Role): string {
  const home =
    ROUTES.find(({ homeRoles }) => homeRoles?.includes(role)) ??
    listRailEntries(role).find(({ useIsShown }) => !useIsShown);
  return home?.path ?? ACCOUNT_PATH;
}
