import type { UserAttributes } from './users/attributes';

declare module '../database/tables' {
  interface Tables {
    scimTokens: { orgId: string; tokenHash: string; createdAt: string };
    scimUsers: {
      orgId: string;
      userId: string;
      lowercaseUserName: string;
      externalId: string | null;
      attributes: UserAttributes;
      createdAt: string;
      updatedAt: string;
    };
    scimInactiveUsers: { orgId: string; userId: string };
    scimGroups: { orgId: string; teamId: string; externalId: string | null };
    scimMembers: { orgId: string; teamId: string; userId: string };
  }
}
