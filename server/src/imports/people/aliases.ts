import { SHARED_SUFFIX_LENGTH } from '@safety/core/accounts/phone-numbers';
import type { User } from '@safety/core/accounts/records';
import type { RecordOf } from '@safety/core/records';
import { compact, difference } from 'es-toolkit';
import { observeRecords, type Observer } from '../../engine/writes/handlers';
import { getNameKey } from '../../formats/values/text';
import { saveAliases } from '../history/aliases';

export type Contact = Pick<User, 'email' | 'phone' | 'displayName'>;

export const getTeamAlias = (name: string): string => `team ${getNameKey(name)}`;

export const getEmailAlias = (email: string): string => `email ${email}`;

/** They include the name, because an address or a number can pass to a colleague. */
export function listPersonAliases({ email, phone, displayName }: Contact): string[] {
  const contacts = compact([email, phone?.slice(-SHARED_SUFFIX_LENGTH)]);
  return contacts.map((contact) => `person ${contact} ${getNameKey(displayName)}`);
}

function observeAliases<Type extends 'user' | 'team'>(
  type: Type,
  listAliases: (record: RecordOf<Type>) => string[],
): Observer {
  return observeRecords(type, (tx, changes) => {
    const formerAliases = changes.flatMap(({ id, previous, current }) =>
      previous && current
        ? difference(listAliases(previous), listAliases(current)).map((alias) => [alias, id] as const)
        : [],
    );
    return saveAliases(tx, new Map(formerAliases));
  });
}

/** A staff list may go on naming a person or a team as they were before a change or an erasure. */
export const aliasObservers = [
  observeAliases('team', ({ name }) => [getTeamAlias(name)]),
  observeAliases('user', (user) =>
    compact([user.email && getEmailAlias(user.email), ...listPersonAliases(user)]),
  ),
];
