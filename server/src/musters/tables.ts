declare module '../database/tables' {
  interface Tables {
    rosterMemberships: { orgId: string; userId: string; requestId: string; teamId: string };
  }
}

export {};
