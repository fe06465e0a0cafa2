import type { SsoApp } from '@safety/core/sso/endpoints';

declare module '../database/tables' {
  interface Tables {
    ssoSettings: {
      orgId: string;
      issuer: string;
      clientId: string;
      sealedClientSecret: string;
      emailDomains: string[];
      isRequired: boolean;
      origin: string;
    };
    ssoIdentities: { orgId: string; userId: string; subject: string; linkedAt: string };
    ssoAttempts: {
      state: string;
      orgId: string;
      app: SsoApp;
      codeChallenge: string;
      nonce: string;
      expectedUserId: string | null;
      expiresAt: string;
    };
  }
}
