import type { RecordOf, RecordType } from '../records';

const isAlwaysKept = (): boolean => true;
const isOwnedBy = (record: { userId: string }, userId: string): boolean => record.userId === userId;
const hasUserId = ({ id }: { id: string }, userId: string): boolean => id === userId;

/** A type that is not listed is withheld, so that a new one cannot leak by default. */
const RULES: { [Type in RecordType]?: (record: RecordOf<Type>, userId: string) => boolean } = {
  org: isAlwaysKept,
  team: isAlwaysKept,
  category: isAlwaysKept,
  user: hasUserId,
  pinSet: hasUserId,
  sos: isOwnedBy,
  safetyTimer: isOwnedBy,
  response: isOwnedBy,
  // Either may be the phone's only reason to report from the background.
  journey: ({ userIds, departedAt, endedAt }, userId) =>
    userIds.includes(userId) && departedAt !== null && !endedAt,
  geofence: ({ watchedUserIds }, userId) => watchedUserIds.includes(userId),
};

/** Whether the lost phone of `userId` still syncs the record while their emergency is open. */
export function isKeptOnLostPhone<Type extends RecordType>(
  userId: string,
  type: Type,
  record: RecordOf<Type>,
): boolean {
  return RULES[type]?.(record, userId) ?? false;
}
