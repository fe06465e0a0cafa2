import type { Generated, JSONColumnType, Selectable } from 'kysely';

export interface AnnouncedEmergency {
  id: string;
  /** How many causes it had when it was read out. */
  causeCount: number;
}

interface VoiceCallsTable {
  id: string;
  orgId: string;
  recipientId: string;
  emergencyIds: string[];
  attemptNumber: number;
  placedAt: string;
  isDiscreet: boolean;
  isRejected: Generated<boolean>;
  announced: JSONColumnType<AnnouncedEmergency[], string | undefined>;
  isAcknowledged: Generated<boolean>;
  hasEnded: Generated<boolean>;
}

export type VoiceCall = Selectable<VoiceCallsTable>;

declare module '../database/tables' {
  interface Tables {
    voiceCalls: VoiceCallsTable;
  }
}
