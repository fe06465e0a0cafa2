import type { User } from '@safety/core/accounts/records';
import { PERSONAL_CHANNELS, type PersonalChannel } from '@safety/core/alert-definition';
import type { Connection } from '../database/connection';
import type { Engine } from '../engine/engine';
import { readChannelSettings } from './channel-settings';
import { ADDRESS_FIELDS } from './personal-channel';

/** One failure may be one bad address, so an outage is judged by the latest results for this many recipients. */
const FAILURES_FOR_OUTAGE = 2;

type Addressee = Pick<User, 'id' | 'pushId' | 'phone' | 'email'>;

async function listReachedUsers(
  { db }: Connection,
  orgId: string,
  channel: PersonalChannel,
  users: readonly Addressee[],
): Promise<Addressee[]> {
  const results = db.selectFrom('deliveryResults').where('orgId', '=', orgId).where('channel', '=', channel);
  const [latestResults, failures] = await Promise.all([
    results.select('error').orderBy('at', 'desc').limit(FAILURES_FOR_OUTAGE).execute(),
    results.select('targetId').where('error', 'is not', null).execute(),
  ]);
  if (latestResults.length > 0 && latestResults.every(({ error }) => error !== null)) return [];
  const failedIds = new Set(failures.map(({ targetId }) => targetId));
  return users.filter((user) => user[ADDRESS_FIELDS[channel]] && !failedIds.has(user.id));
}

/** By user id, the channels that are set up, have an address for the user, and did not fail last time. */
export async function readWorkingChannels(
  engine: Engine,
  orgId: string,
  users: readonly Addressee[],
): Promise<Map<string, PersonalChannel[]>> {
  const settings = await readChannelSettings(engine, orgId);
  const channels = PERSONAL_CHANNELS.filter((channel) =>
    channel === 'sms' ? settings?.smsGateway : engine.hasChannel(channel),
  );
  const channelsByUserId = new Map(users.map(({ id }): [string, PersonalChannel[]] => [id, []]));
  await engine.database.runInOrgScope(orgId, async (connection) => {
    for (const channel of channels) {
      for (const { id } of await listReachedUsers(connection, orgId, channel, users))
        channelsByUserId.get(id)?.push(channel);
    }
  });
  return channelsByUserId;
}
