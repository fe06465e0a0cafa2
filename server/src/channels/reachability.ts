import { PERSONAL_CHANNELS } from '@safety/core/alert-definition';
import { toTimestamp } from '@safety/core/time';
import { formatOpaqueArray, prepareStatement, type Connection } from '../database/connection';
import type { Secrets } from '../engine/secrets/secrets';

/** One failure may be one bad address, so an outage is judged by the latest results for this many recipients. */
const FAILURES_FOR_OUTAGE = 2;

/** The channels that can reach a person whose app is closed. */
export const COVER_CHANNELS = [...PERSONAL_CHANNELS, 'voice'] as const;
export type CoverChannel = (typeof COVER_CHANNELS)[number];

const READ_USABLE_CHANNELS = prepareStatement<{ name: CoverChannel }>(`
  SELECT name FROM unnest(${formatOpaqueArray('$2', 'text')}) AS name
  WHERE (name <> 'sms' OR EXISTS (
      SELECT FROM channel_settings WHERE org_id = $1 AND split_part(sealed_sms_gateway, '.', 1) = ANY (${formatOpaqueArray('$3', 'text')}::text[])))
    AND (name <> 'voice' OR EXISTS (
      SELECT FROM channel_settings
      WHERE org_id = $1 AND split_part(voice_service ->> 'sealedAuthToken', '.', 1) = ANY (${formatOpaqueArray('$3', 'text')}::text[])
        AND count_daily_calls(org_id, $4) < (voice_service ->> 'dailyCallLimit')::integer))
    AND (SELECT bool_or(error IS NULL) FROM (
      SELECT error FROM delivery_results WHERE org_id = $1 AND channel = name ORDER BY at DESC LIMIT ${FAILURES_FOR_OUTAGE}
    ) AS latest) IS NOT FALSE`);

/** The channels that are set up, readable, within their limit, and not failing for everyone. */
export async function readUsableChannels(
  connection: Connection,
  orgId: string,
  { hasChannel, secrets, now }: { hasChannel: (name: string) => boolean; secrets: Secrets; now: number },
): Promise<CoverChannel[]> {
  const rows = await connection.execute(READ_USABLE_CHANNELS, [
    orgId,
    COVER_CHANNELS.filter(hasChannel),
    secrets.keyIds,
    toTimestamp(now),
  ]);
  return rows.map(({ name }) => name);
}
