declare module '../database/tables' {
  interface Tables {
    passwordLinks: { orgId: string; userId: string; tokenHash: string; expiresAt: string };
  }
}

export {};
