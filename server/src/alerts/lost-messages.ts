import type { ReadinessGap } from '@safety/core/emergencies/endpoints';
import { toTimestamp } from '@safety/core/time';
import type { Viewer } from '@safety/core/viewer';
import { readChannelSettings } from '../channels/channel-settings';
import { LOSS_REPORT_DURATION_MS } from '../engine/deliveries/results';
import type { Engine } from '../engine/engine';

const CHANNEL_NAMES: Record<string, string | undefined> = { sms: 'SMS' };

/** The people and webhooks for whom a message was given up in the last day. */
export async function listLostMessageGaps(engine: Engine, { orgId }: Viewer): Promise<ReadinessGap[]> {
  const [settings, losses] = await Promise.all([
    readChannelSettings(engine, orgId),
    engine.database.runInOrgScope(orgId, ({ db }) =>
      db
        .selectFrom('deliveryResults')
        .leftJoin('users', (join) => join.on('users.orgId', '=', orgId).onRef('users.id', '=', 'targetId'))
        .select(['channel', 'targetId', 'lostCount', 'displayName'])
        .where('deliveryResults.orgId', '=', orgId)
        .where('lastLostAt', '>', toTimestamp(engine.clock.getTime() - LOSS_REPORT_DURATION_MS))
        .orderBy('lastLostAt', 'desc')
        .execute(),
    ),
  ]);
  return losses.flatMap(({ channel, targetId, lostCount, displayName }) => {
    const name = displayName ?? settings?.webhooks.find(({ id }) => id === targetId)?.name;
    if (!name) return [];
    const messages = `${lostCount} ${CHANNEL_NAMES[channel] ?? channel} ${lostCount === 1 ? 'message' : 'messages'}`;
    return {
      kind: `lost_${channel}`,
      id: targetId,
      name,
      description: `${messages} to ${name} could not be delivered`,
      remedy: { label: 'Check the channel', path: '/channels' },
    };
  });
}
