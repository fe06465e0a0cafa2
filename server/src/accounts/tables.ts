import type { Generated } from 'kysely';

declare module '../database/tables' {
  interface Tables {
    credentials: { email: string; passwordHash: string | null; orgId: string | null; userId: string | null };
    signInAttempts: {
      emailHash: string;
      address: string;
      failureCount: number;
      failedAt: string | null;
      succeededAt: string | null;
    };
    sessions: {
      orgId: string;
      id: string;
      userId: string;
      deviceName: string | null;
      createdAt: string;
      renewedAt: string;
      tokenHashes: Generated<string[]>;
      isRestricted: Generated<boolean>;
      isLost: Generated<boolean>;
      pushId: string | null;
      textSigningKey: Generated<string>;
    };
  }
}
