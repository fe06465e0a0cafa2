import type { ProfileRead } from '@safety/core/emergency-profiles/endpoints';

/** When the profile's owner may learn of a read. `closed` waits for the end of its emergency. */
export type Disclosure = 'always' | 'closed' | 'never';

declare module '../database/tables' {
  interface Tables {
    emergencyProfiles: { orgId: string; userId: string; content: string; updatedAt: string };
    emergencyProfileReads: Omit<ProfileRead, 'readerName'> & {
      orgId: string;
      userId: string;
      emergencyId: string;
      readerId: string;
      disclosure: Disclosure;
    };
  }
}
