import type { Emergency } from '@safety/core/emergencies/records';
import type { Incident } from '@safety/core/incidents/records';
import type { Role } from '@safety/core/viewer';
import type { LucideIcon } from 'lucide-react';
import type { ComponentType } from 'react';

export const RAIL_GROUPS = ['Live', 'Record', 'Administration'] as const;

export interface RailEntry {
  /** The entries of `Settings` are tabs, behind one rail entry of that name. */
  group: (typeof RAIL_GROUPS)[number] | 'Settings';
  label: string;
  icon: LucideIcon;
  /** Drawn after the label, such as a count of open emergencies. */
  Badge?: ComponentType;
  /** A hook, for an entry that depends on more than the role. Such an entry is nobody's start page. */
  useIsShown?: () => boolean;
}

export interface ConsoleRoute {
  /** Below `/console`, with a leading slash: `/people/:userId`. */
  path: string;
  /** Who can open the page and sees its rail entry. */
  roles: readonly Role[];
  /** Imports the page on first use. */
  loadPage: () => Promise<ComponentType>;
  railEntry?: RailEntry;
  /** The roles that start on this page. Any other role starts on its first rail entry. */
  homeRoles?: readonly Role[];
}

/** Mounted above every page for as long as the user is signed in: a banner, a siren. */
export interface ConsoleWidget {
  roles: readonly Role[];
  Component: ComponentType;
}

/** Everything that a feature plugs into the console. */
export interface ConsoleFeature {
  /** Shown on "My account". */
  accountPanels?: ComponentType[];
  /** Shown on an emergency's page above the checklist: what a responder must read before calling. */
  leadingEmergencyPanels?: ComponentType<{ emergency: Emergency }>[];
  /** Shown on an emergency's page, above who was alerted. */
  emergencyPanels?: ComponentType<{ emergency: Emergency }>[];
  /** Shown among the actions of an incident's page. */
  incidentActions?: ComponentType<{ incident: Incident }>[];
  routes?: ConsoleRoute[];
  widgets?: ConsoleWidget[];
}
