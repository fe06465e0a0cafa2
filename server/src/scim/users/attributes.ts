import { createTextSchema } from '@safety/core/fields';
import { parseInput } from '@safety/core/problem';
import { isNil, isPlainObject, omitBy } from 'es-toolkit';
import { z } from 'zod';
import { createMatcher, findEqualValue } from '../protocol/filters';
import { createScimObjectSchema, findName, scimBooleanSchema } from '../protocol/names';
import type { Operation } from '../protocol/patch';

const MAX_CONTACTS = 20;

const textSchema = createTextSchema(0, 256).nullish();

const NAME_FIELDS = { formatted: textSchema, givenName: textSchema, familyName: textSchema };
const nameSchema = createScimObjectSchema(NAME_FIELDS);

const CONTACT_FIELDS = { value: textSchema, type: textSchema, primary: scimBooleanSchema.nullish() };
const contactSchema = createScimObjectSchema(CONTACT_FIELDS);
const contactsSchema = z.array(contactSchema).max(MAX_CONTACTS);
export type Contact = z.output<typeof contactSchema>;

/** Everything else, such as a password, roles or a home address, is dropped unread. */
const USER_FIELDS = {
  userName: createTextSchema(1, 256),
  externalId: textSchema,
  displayName: textSchema,
  name: nameSchema.nullish(),
  preferredLanguage: textSchema,
  emails: contactsSchema.nullish(),
  phoneNumbers: contactsSchema.nullish(),
};
export const userAttributesSchema = createScimObjectSchema(USER_FIELDS);
export type UserAttributes = z.output<typeof userAttributesSchema>;

const ATTRIBUTE_NAMES = Object.keys(USER_FIELDS) as (keyof UserAttributes)[];

export const activeSchema = createScimObjectSchema({ active: scimBooleanSchema.nullish() });

/** Undefined if the operations leave `active` alone. */
export function findPatchedActive(operations: Operation[]): boolean | undefined {
  const operation = operations.findLast(
    ({ op, attribute }) => op !== 'remove' && findName(['active'], attribute),
  );
  return parseInput(activeSchema, { active: operation?.value }).active ?? undefined;
}

function patchName(name: UserAttributes['name'], { op, subAttribute, value }: Operation): unknown {
  if (subAttribute) {
    const field = findName(Object.keys(NAME_FIELDS), subAttribute);
    return field ? { ...name, [field]: op === 'remove' ? null : value } : name;
  }
  return op === 'remove' || value === null ? null : { ...name, ...parseInput(nameSchema, value) };
}

function patchContactList(contacts: Contact[], { op, value }: Operation): Contact[] {
  const sent = parseInput(contactsSchema, isPlainObject(value) ? [value] : (value ?? []));
  if (op === 'replace') return sent;
  const others = contacts.filter((contact) => !sent.some((entry) => entry.value === contact.value));
  if (op === 'remove') return isNil(value) ? [] : others;
  const hasNewPrimary = sent.some(({ primary }) => primary);
  return [...others.map((contact) => (hasNewPrimary ? { ...contact, primary: false } : contact)), ...sent];
}

function patchContacts(contacts: Contact[], operation: Operation): Contact[] {
  const { op, filter, subAttribute, value } = operation;
  if (!filter && !subAttribute) return patchContactList(contacts, operation);

  const isMatch = (contact: Contact): boolean => !filter || createMatcher(filter)(omitBy(contact, isNil));
  const field = subAttribute && findName(Object.keys(CONTACT_FIELDS), subAttribute);
  if (subAttribute && !field) return contacts;
  if (op === 'remove' && (!field || field === 'value'))
    return contacts.filter((contact) => !isMatch(contact));

  const changes = parseInput(contactSchema, field ? { [field]: op === 'remove' ? null : value } : value);
  // Entra sets `emails[type eq "work"].value` whether or not such an entry exists.
  if (op !== 'remove' && !contacts.some(isMatch))
    return [...contacts, { type: findEqualValue(filter, 'type'), ...changes }];
  return contacts.map((contact) => (isMatch(contact) ? { ...contact, ...changes } : contact));
}

function patchAttribute(
  attributes: UserAttributes,
  name: keyof UserAttributes,
  operation: Operation,
): unknown {
  if (name === 'name') return patchName(attributes.name, operation);
  if (name === 'emails' || name === 'phoneNumbers') return patchContacts(attributes[name] ?? [], operation);
  return operation.op === 'remove' ? null : operation.value;
}

export function patchAttributes(previous: UserAttributes, operations: Operation[]): UserAttributes {
  let attributes = previous;
  for (const operation of operations) {
    const name = findName(ATTRIBUTE_NAMES, operation.attribute);
    if (!name) continue;
    const value = patchAttribute(attributes, name, operation);
    attributes = parseInput(userAttributesSchema, { ...attributes, [name]: value });
  }
  return attributes;
}
