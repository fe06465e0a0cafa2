import { toTimestamp } from '@safety/core/time';
import { saveAttemptResult } from '../engine/deliveries/results';
import type { Engine } from '../engine/engine';
import type { VoiceCall } from './tables';
import { VOICE_CHANNEL } from './voice-service';

/** Voicemail completes a call too, so a completed one without a key counts as unanswered. */
const UNANSWERED_STATUSES = ['completed', 'busy', 'no-answer'];
const FAILED_STATUSES = ['failed', 'canceled'];

/** Puts the end of a call on its emergencies' timelines, once. Any other status is not final. */
export async function recordCallEnd(engine: Engine, { id }: VoiceCall, status: string): Promise<void> {
  const hasFailed = FAILED_STATUSES.includes(status);
  if (!hasFailed && !UNANSWERED_STATUSES.includes(status)) return;
  // A quick failure can overtake the result of its own attempt, which would then replace it.
  if (hasFailed) await engine.getChannelWorker(VOICE_CHANNEL)?.waitForAttempts();
  const at = toTimestamp(engine.clock.getTime());
  await engine.database.runInSystemScope(async (connection) => {
    const call = await connection.db
      .updateTable('voiceCalls')
      .set({ hasEnded: true, isRejected: false })
      .where('id', '=', id)
      .where('hasEnded', '=', false)
      .returningAll()
      .executeTakeFirst();
    if (!call || call.isAcknowledged) return;
    const { orgId, recipientId, emergencyIds, attemptNumber } = call;
    if (hasFailed && !call.isDiscreet) {
      const target = { orgId, channel: VOICE_CHANNEL, targetId: recipientId };
      await saveAttemptResult(
        connection,
        target,
        { at, error: `The call did not connect (${status})` },
        true,
      );
    }
    if (emergencyIds.length === 0) return;
    const result = hasFailed ? 'failed' : 'unanswered';
    await connection.db
      .insertInto('deliveryAttempts')
      .values({ orgId, at, emergencyIds, recipientId, channel: VOICE_CHANNEL, attemptNumber, result })
      .execute();
  });
}
