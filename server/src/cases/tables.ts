import type { PhotoSize } from '@safety/core/incidents/photos';

export interface CaseRead {
  orgId: string;
  caseId: string;
  userId: string;
  firstReadAt: string;
  lastReadAt: string;
}

declare module '../database/tables' {
  interface Tables {
    casePhotos: { orgId: string; entryId: string; size: PhotoSize; bytes: Buffer };
    caseReads: CaseRead;
  }
}
