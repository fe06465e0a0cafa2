import type { MusterPoint } from '@safety/core/musters/records';

declare module '../database/tables' {
  interface Tables {
    rosterMemberships: {
      orgId: string;
      userId: string;
      requestId: string;
      teamId: string;
      locatedAt: string | null;
    };
    deletedAssemblyPoints: MusterPoint & { orgId: string };
    deletedTeams: { orgId: string; id: string; name: string; managerIds: string[]; deletedAt: string | null };
    teamDepartures: { orgId: string; teamId: string; userId: string; leftAt: string };
  }
}
