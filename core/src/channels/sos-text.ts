import { v4 as createUuid } from 'uuid';

const RANDOM_PREFIX_LENGTH = 8;
const USER_SUFFIX_LENGTH = 6;
const UNSIGNED_CODE_PATTERN = /#([0-9a-f]{8})-([0-9a-f]{6})\b/;

function deriveSosId(randomPrefix: string, userId: string): string {
  return randomPrefix + userId.slice(RANDOM_PREFIX_LENGTH);
}

/** An id that the server can rebuild from an unsigned code, so the text and the queued write are one SOS. */
export function createSosId(userId: string): string {
  return deriveSosId(createUuid().slice(0, RANDOM_PREFIX_LENGTH), userId);
}

/** The code of a phone that has no signing key. Anyone can make one up, so it proves nothing. */
export function formatUnsignedSosCode(sosId: string): string {
  return `#${sosId.slice(0, RANDOM_PREFIX_LENGTH)}-${sosId.slice(-USER_SUFFIX_LENGTH)}`.toUpperCase();
}

export function hasUnsignedSosCode(text: string): boolean {
  return UNSIGNED_CODE_PATTERN.test(text.toLowerCase());
}

/** Undefined unless `text` has an unsigned code that names `userId`. */
export function findUnsignedSosId(text: string, userId: string): string | undefined {
  const [, randomPrefix, userIdSuffix] = UNSIGNED_CODE_PATTERN.exec(text.toLowerCase()) ?? [];
  return randomPrefix && userIdSuffix && userId.endsWith(userIdSuffix)
    ? deriveSosId(randomPrefix, userId)
    : undefined;
}
