import { emailSchema } from '@safety/core/accounts/commands';
import type { User } from '@safety/core/accounts/records';
import { nameSchema } from '@safety/core/fields';
import { LANGUAGES, type Language } from '@safety/core/i18n';
import { sortBy } from 'es-toolkit';
import type { Contact, UserAttributes } from './attributes';

const MAX_PHONE_LENGTH = 40;

const hasType = ({ type }: Contact, expected: string): boolean => type?.toLowerCase() === expected;

const parseName = (text: string | null | undefined): string | undefined =>
  nameSchema.safeParse(text?.slice(0, nameSchema.maxLength ?? undefined)).data;

/** The primary address, else the work one, else any other, else a `userName` that is an address. */
export function findEmail({ emails, userName }: UserAttributes): string | undefined {
  const contacts = sortBy(emails ?? [], [
    ({ primary }) => Number(!primary),
    (contact) => Number(!hasType(contact, 'work')),
  ]);
  return [...contacts.map(({ value }) => value), userName]
    .map((value) => emailSchema.safeParse(value).data)
    .find(Boolean);
}

function findNumber(
  { phoneNumbers }: UserAttributes,
  isUsable: (contact: Contact) => boolean,
): string | null {
  const contact = phoneNumbers?.find((entry) => entry.value && isUsable(entry));
  return contact?.value?.slice(0, MAX_PHONE_LENGTH) ?? null;
}

export const findMobileNumber = (attributes: UserAttributes): string | null =>
  findNumber(attributes, (contact) => hasType(contact, 'mobile'));

/** Any other number may be a desk phone, which takes no texts. */
export const findPhoneNumber = (attributes: UserAttributes): string | null =>
  findMobileNumber(attributes) ??
  findNumber(attributes, (contact) => !contact.type || hasType(contact, 'work'));

/** Half a name is no reason to rename anyone. */
function findFullName({ name }: UserAttributes): string | undefined {
  return parseName(
    name?.givenName && name.familyName ? `${name.givenName} ${name.familyName}` : name?.formatted,
  );
}

function findLanguage({ preferredLanguage }: UserAttributes): Language | undefined {
  return LANGUAGES.find((language) => preferredLanguage?.toLowerCase().split(/[-_,;]/)[0] === language);
}

export function getNewAccountFields(
  attributes: UserAttributes,
): Pick<User, 'email' | 'displayName' | 'language'> {
  const { displayName, name, userName } = attributes;
  const names = [displayName, findFullName(attributes), name?.givenName, name?.familyName];
  return {
    email: findEmail(attributes) ?? null,
    displayName: names.map(parseName).find(Boolean) ?? parseName(userName) ?? userName,
    language: findLanguage(attributes) ?? 'en',
  };
}

function findNewName(user: User, previous: UserAttributes, current: UserAttributes): string | undefined {
  const displayName = parseName(current.displayName);
  if (displayName && displayName !== parseName(previous.displayName)) return displayName;
  // The parts rename only someone who goes by them.
  return findFullName(previous) === user.displayName ? findFullName(current) : undefined;
}

/** Applies only what the directory has changed, so an edit by hand lasts until then. An address is never cleared. */
export function applyChangedAttributes(user: User, previous: UserAttributes, current: UserAttributes): User {
  const email = findEmail(current);
  // A `userName` may be a login name that takes no mail, so it replaces only an address that it supplied.
  const isEmailFromUserName = !current.emails?.length;
  const canReplaceEmail =
    !isEmailFromUserName || !user.email || user.email === previous.userName.toLowerCase();
  return {
    ...user,
    displayName: findNewName(user, previous, current) ?? user.displayName,
    email: email && email !== findEmail(previous) && canReplaceEmail ? email : user.email,
  };
}
