import { partition } from 'es-toolkit';
import type { BoardMember } from './board';
import type { TeamRequest, TeamResponse } from './records';

export interface Reader {
  member: BoardMember;
  /** Null until they have read it. */
  readAt: string | null;
}

/** A notice's board. Reading says nothing about a person's safety. */
export interface Readership {
  unread: Reader[];
  read: Reader[];
}

/** `responses` may include those of other requests. */
export function buildReadership(
  notice: TeamRequest,
  members: readonly BoardMember[],
  responses: readonly TeamResponse[],
): Readership {
  const readTimestamps = new Map(
    responses.filter(({ requestId }) => requestId === notice.id).map(({ userId, at }) => [userId, at]),
  );
  const readers = members.map((member) => ({ member, readAt: readTimestamps.get(member.userId) ?? null }));
  const [unread, read] = partition(readers, ({ readAt }) => readAt === null);
  return { unread, read };
}

/** "3/4". */
export function formatReadCount({ read, unread }: Readership): string {
  return `${read.length}/${read.length + unread.length}`;
}
