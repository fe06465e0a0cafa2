import { listSupervisorIds } from '@safety/core/accounts/oversight';
import type { User } from '@safety/core/accounts/records';
import type { WebhookEvent } from '@safety/core/channels/records';
import type { Reader } from '@safety/core/privacy/records';
import type { RecordOf, RecordType } from '@safety/core/records';
import { uniqBy } from 'es-toolkit';

const EVENTS_WITH_POSITION: readonly WebhookEvent[] = ['emergency.opened', 'emergency.acknowledged'];

/** A standing right to read the positions of a team's members. */
export interface Grant {
  readerId: string;
  /** Changes whenever someone else may be at the other end. */
  readerKey: string;
  /** Null means the whole organization. */
  teamId: string | null;
  /** Left out for a user, whose name and `active` are in their own record. */
  webhookName?: string;
}

/**
 * Every record that lets someone read positions outside an emergency that they were alerted to.
 * Each person's list of readers, and the notices when it grows, both follow from this.
 */
const GRANT_SOURCES = {
  team: (team) => listSupervisorIds(team).map((id) => ({ readerId: id, readerKey: id, teamId: team.id })),
  channelSettings: ({ webhooks }) =>
    webhooks
      .filter(({ events }) => events.some((event) => EVENTS_WITH_POSITION.includes(event)))
      .map(({ id, name, host, sealedTarget }) => ({
        readerId: id,
        readerKey: sealedTarget,
        teamId: null,
        webhookName: `${name} (${host})`,
      })),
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
  return uniqBy(grants, ({ readerId }) => readerId).flatMap(
    ({ readerId: id, webhookName: name }): Reader[] => {
      if (name !== undefined) return [{ type: 'webhook', id, name }];
      const user = getUser(id);
      return user?.active ? [toReader(user)] : [];
    },
  );
}

export function listUserIds(grants: Grant[]): string[] {
  return grants.filter(({ webhookName }) => webhookName === undefined).map(({ readerId }) => readerId);
}
