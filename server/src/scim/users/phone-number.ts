import type { User } from '@safety/core/accounts/records';
import { normalizeUserNumber } from '../../accounts/phone-numbers';
import type { ReadTransaction } from '../../engine/writes/transaction';
import { findMobileNumber, findPhoneNumber } from './account-fields';
import type { UserAttributes } from './attributes';

/**
 * The number that `user` has after the directory's attributes went from `previous` to `current`.
 * An unreadable number never replaces another. As a first number it is kept, so that Readiness lists it.
 */
export async function choosePhoneNumber(
  tx: ReadTransaction,
  user: User,
  previous: UserAttributes | null,
  current: UserAttributes,
): Promise<string | null> {
  const previousNumber = previous && findPhoneNumber(previous);
  const currentNumber = findPhoneNumber(current);
  if (currentNumber === previousNumber) return user.phone;

  const normalize = (phone: string | null): Promise<string | null> =>
    normalizeUserNumber(tx, { ...user, phone });
  const normalizedNumber = await normalize(currentNumber);
  if (!user.phone) return normalizedNumber ?? currentNumber;

  const isFromDirectory = user.phone === ((await normalize(previousNumber)) ?? previousNumber);
  if (!currentNumber) return isFromDirectory ? null : user.phone;
  return normalizedNumber && (isFromDirectory || findMobileNumber(current)) ? normalizedNumber : user.phone;
}
