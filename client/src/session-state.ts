import { SYNC_STAGES, type SyncStage } from '@safety/core/topics';
import type { ConnectionState } from './sync/synchronizer';

export interface SessionState {
  connection: ConnectionState;
  /** On the server's clock; null before the first complete sync. */
  lastSyncTime: number | null;
  /** The stage that a first sync has reached. Read it through `hasSyncedStage`. */
  syncStage: SyncStage;
  /** False while stored incidents are loading or a sync has more pages to fetch. */
  isCacheComplete: boolean;
  /** The user must sign in again. Until then, only the urgent lanes work. */
  isExpired: boolean;
  /** Increases with each new socket. Signals sent before that were missed. */
  socketOpenCount: number;
  /** Whether the server could push to a closed app when it last issued the token. */
  hasPushSender: boolean;
}

/** Until the first sync has passed `stage`, a missing record or an empty list of that stage proves nothing. */
export function hasSyncedStage({ lastSyncTime, syncStage }: SessionState, stage: SyncStage): boolean {
  return lastSyncTime !== null || SYNC_STAGES.indexOf(syncStage) > SYNC_STAGES.indexOf(stage);
}
