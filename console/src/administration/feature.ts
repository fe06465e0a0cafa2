import { Building2, ClipboardCheck, Network, Tags, Users } from 'lucide-react';
import type { ConsoleFeature } from '../shell/console-feature';

export const administrationFeature: ConsoleFeature = {
  routes: [
    {
      path: '/people',
      roles: ['admin'],
      railEntry: { group: 'Administration', label: 'People', icon: Users },
      loadPage: async () => (await import('./people/people-page')).PeoplePage,
    },
    {
      path: '/people/:userId',
      roles: ['admin'],
      loadPage: async () => (await import('./people/person-page')).PersonPage,
    },
    {
      path: '/teams',
      roles: ['admin'],
      railEntry: { group: 'Administration', label: 'Teams', icon: Network },
      loadPage: async () => (await import('./teams/teams-page')).TeamsPage,
    },
    {
      path: '/readiness',
      roles: ['admin'],
      homeRoles: ['admin'],
      railEntry: { group: 'Administration', label: 'Readiness', icon: ClipboardCheck },
      loadPage: async () => (await import('./readiness/readiness-page')).ReadinessPage,
    },
    {
      path: '/organization',
      roles: ['admin'],
      railEntry: { group: 'Settings', label: 'Organization', icon: Building2 },
      loadPage: async () => (await import('./organization-page')).OrganizationPage,
    },
    {
      path: '/categories',
      roles: ['admin'],
      railEntry: { group: 'Settings', label: 'Categories', icon: Tags },
      loadPage: async () => (await import('./categories-page')).CategoriesPage,
    },
  ],
};
