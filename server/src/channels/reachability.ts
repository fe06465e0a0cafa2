import { PERSONAL_CHANNELS, type PersonalChannel } from '@safety/core/alert-definition';
import { prepareStatement, type Connection } from '../database/connection';
import type { Secrets } from '../engine/secrets/secrets';

/** One failure may be one bad address, so an outage is judged by the latest results for this many recipients. */
const FAILURES_FOR_OUTAGE = 2;

const READ_USABLE_CHANNELS = prepareStatement<{ name: PersonalChannel }>(`
  SELECT name FROM unnest($2::text[]) AS name
  WHERE (name <> 'sms' OR EXISTS (
      SELECT FROM channel_settings WHERE org_id = $1 AND split_part(sealed_sms_gateway, '.', 1) = ANY ($3)))
    AND (SELECT bool_or(error IS NULL) FROM (
      SELECT error FROM delivery_results WHERE org_id = $1 AND channel = name ORDER BY at DESC LIMIT ${FAILURES_FOR_OUTAGE}
    ) AS latest) IS NOT FALSE`);

/** The channels that are set up, readable, and not failing for everyone. */
export async function readUsableChannels(
  connection: Connection,
  orgId: string,
  { hasChannel, secrets }: { hasChannel: (name: string) => boolean; secrets: Secrets },
): Promise<PersonalChannel[]> {
  const rows = await connection.execute(READ_USABLE_CHANNELS, [
    orgId,
    PERSONAL_CHANNELS.filter(hasChannel),
    secrets.keyIds,
  ]);
  return rows.map(({ name }) => name);
}
