import type { User } from '@safety/core/accounts/records';
import { compact, sortBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { ReadTransaction } from '../../engine/writes/transaction';
import { getNameKey } from '../../formats/values/text';
import { resolveAliases } from '../history/aliases';
import { getEmailAlias, listPersonAliases, type Contact } from './aliases';

/** The users that some rows may mean, including those who have left, as the rows planned so far leave them. */
export class UserDirectory {
  private constructor(
    private readonly usersById: Map<string, User>,
    private readonly idsByAlias: Map<string, string>,
  ) {}

  static async load(tx: ReadTransaction, contacts: Contact[]): Promise<UserDirectory> {
    const emails = compact(contacts.map(({ email }) => email));
    const phones = compact(contacts.map(({ phone }) => phone));
    const idsByAlias = await resolveAliases(tx, [
      ...emails.map(getEmailAlias),
      ...contacts.flatMap(listPersonAliases),
    ]);
    const users = await tx.find('user', (query) =>
      query.where(sql<boolean>`id = ANY(ARRAY(
        SELECT user_id FROM credentials WHERE email = ANY(${emails})
        UNION SELECT id FROM users WHERE org_id = ${tx.orgId} AND departure IS NOT NULL AND email = ANY(${emails})
        UNION SELECT id FROM users WHERE org_id = ${tx.orgId} AND phone = ANY(${phones})
        UNION SELECT unnest(${[...idsByAlias.values()]}::uuid[])))`),
    );
    return new UserDirectory(new Map(users.map((user) => [user.id, user])), idsByAlias);
  }

  listIds(): string[] {
    return [...this.usersById.keys()];
  }

  putUser(user: User): void {
    this.usersById.set(user.id, user);
  }

  /** By email address or, since colleagues share phones, by number and name. A present member wins. */
  findUser(contact: Contact): User | undefined {
    const { email, phone, displayName } = contact;
    const users = [...this.usersById.values()];
    const formerOwners = email ? this.#resolveAliases([getEmailAlias(email)]) : [];
    const byEmail = [
      ...users.filter((user) => email !== null && user.email === email),
      ...this.#resolveAliases(listPersonAliases({ ...contact, phone: null })),
      ...formerOwners.filter(({ departure }) => departure),
    ];
    const byPhone = [
      ...users.filter(
        (user) =>
          phone !== null && user.phone === phone && getNameKey(user.displayName) === getNameKey(displayName),
      ),
      ...this.#resolveAliases(listPersonAliases({ ...contact, email: null })),
    ].filter((user) => !email || !user.email);
    return sortBy([...byEmail, ...byPhone], [({ departure }) => departure !== null])[0];
  }

  #resolveAliases(aliases: string[]): User[] {
    return compact(aliases.map((alias) => this.usersById.get(this.idsByAlias.get(alias) ?? '')));
  }
}
