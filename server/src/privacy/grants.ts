import { listSupervisorIds } from '@safety/core/accounts/oversight';
import type { User } from '@safety/core/accounts/records';
import type { ChannelSettings, WebhookEvent } from '@safety/core/channels/records';
import type { Reader } from '@safety/core/privacy/records';
import type { RecordOf, RecordType } from '@safety/core/records';
import { compact, uniqBy } from 'es-toolkit';

const EVENTS_WITH_POSITION: readonly WebhookEvent[] = ['emergency.opened', 'emergency.acknowledged'];

/** A standing right to read the positions of a team's members. */
export interface Grant {
  readerId: string;
  /** Changes whenever someone else may be at the other end. */
  readerKey: string;
  /** Null means the whole organization. */
  teamId: string | null;
  /** Left out for a user, whose name and `active` are in their own record. */
  service?: Omit<Reader, 'id'>;
}

function createServiceGrant(readerKey: string, { id, ...service }: Reader): Grant {
  return { readerId: id, readerKey, teamId: null, service };
}

/** An admin chooses where each of these leads, and an alarm's message says who is where. */
function listServiceGrants({
  id: orgId,
  webhooks,
  sealedSmsGateway,
  voiceService,
}: ChannelSettings): Grant[] {
  return compact([
    ...webhooks
      .filter(({ events }) => events.some((event) => EVENTS_WITH_POSITION.includes(event)))
      .map(({ id, name, host, sealedTarget }) =>
        createServiceGrant(sealedTarget, { type: 'webhook', id, name: `${name} (${host})` }),
      ),
    sealedSmsGateway &&
      createServiceGrant(sealedSmsGateway, { type: 'smsGateway', id: orgId, name: 'SMS gateway' }),
    voiceService &&
      createServiceGrant(`${voiceService.baseUrl} ${voiceService.accountSid}`, {
        type: 'voiceService',
        id: orgId,
        name: 'Voice service',
      }),
  ]);
}

/**
 * Every record that lets someone read positions outside an emergency that they were alerted to.
 * Each person's list of readers, and the notices when it grows, both follow from this.
 */
const GRANT_SOURCES = {
  team: (team) => listSupervisorIds(team).map((id) => ({ readerId: id, readerKey: id, teamId: team.id })),
  channelSettings: listServiceGrants,
} satisfies { [Type in RecordType]?: (record: RecordOf<Type>) => Grant[] };

export type GrantSourceType = keyof typeof GRANT_SOURCES;
export const GRANT_SOURCE_TYPES = Object.keys(GRANT_SOURCES) as GrantSourceType[];

export function listGrants<Type extends GrantSourceType>(
  type: Type,
  record: RecordOf<Type> | undefined,
): Grant[] {
  const sources: { [Key in GrantSourceType]: (record: RecordOf<Key>) => Grant[] } = GRANT_SOURCES;
  return record ? sources[type](record) : [];
}

export function listGrantsOver(grants: Grant[], teamIds: readonly string[]): Grant[] {
  return grants.filter(({ teamId }) => teamId === null || teamIds.includes(teamId));
}

export function toReader({ id, displayName }: Pick<User, 'id' | 'displayName'>): Reader {
  return { type: 'person', id, name: displayName };
}

/** Leaves out deactivated users. */
export function listReaders(grants: Grant[], getUser: (id: string) => User | undefined): Reader[] {
  return uniqBy(grants, ({ readerKey }) => readerKey).flatMap(({ readerId: id, service }): Reader[] => {
    if (service) return [{ id, ...service }];
    const user = getUser(id);
    return user?.active ? [toReader(user)] : [];
  });
}

export function listUserIds(grants: Grant[]): string[] {
  return grants.filter(({ service }) => !service).map(({ readerId }) => readerId);
}
