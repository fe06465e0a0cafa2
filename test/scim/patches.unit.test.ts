import { planGroup } from '@safety/server/scim/groups/plan-group';
import { parsePatch } from '@safety/server/scim/protocol/patch';
import { applyChangedAttributes } from '@safety/server/scim/users/account-fields';
import { findPatchedActive, patchAttributes } from '@safety/server/scim/users/attributes';
import { expect, test } from 'vitest';

const parse = (...operations) => parsePatch({ Operations: operations });

const ACCOUNT = { displayName: 'Nia Okoro', email: 'nia@example.org' };
const ATTRIBUTES = {
  userName: 'nia',
  name: { givenName: 'Nia', familyName: 'Okoro' },
  emails: [{ type: 'work', value: 'nia@example.org' }],
};

function patchAccount(account, previous, operation) {
  return applyChangedAttributes(account, previous, patchAttributes(previous, parse(operation)));
}

test.each([
  [{ op: 'Replace', path: 'active', value: 'False' }, false],
  [{ op: 'Add', path: 'Active', value: 'True' }, true],
  [{ op: 'replace', value: { active: false } }, false],
  [{ op: 'replace', path: 'urn:ietf:params:scim:schemas:core:2.0:User:active', value: false }, false],
  [{ op: 'replace', path: 'title', value: 'Driver' }, undefined],
])('%j sets active to %s', (operation, expected) => {
  expect(findPatchedActive(parse(operation))).toBe(expected);
});

test.each([
  [
    { op: 'Replace', path: 'emails[type eq "work"].value', value: 'N@example.org' },
    { email: 'n@example.org' },
  ],
  [{ op: 'replace', value: { 'emails[type eq "work"].value': 'n@example.org' } }, { email: 'n@example.org' }],
  [
    { op: 'add', path: 'emails', value: [{ value: 'n@example.org', Primary: true }] },
    { email: 'n@example.org' },
  ],
  [{ op: 'Add', path: 'emails[type eq "home"].value', value: 'home@example.net' }, {}],
  [{ op: 'remove', path: 'emails' }, {}],
  [{ op: 'replace', path: 'userName', value: 'login@corp.example' }, {}],
  [{ op: 'replace', value: { 'name.familyName': 'Bello' } }, { displayName: 'Nia Bello' }],
  [{ op: 'Replace', path: 'displayName', value: 'Dr Okoro' }, { displayName: 'Dr Okoro' }],
  [{ op: 'Remove', path: 'name.familyName' }, {}],
  [{ op: 'Add', path: 'urn:ietf:params:scim:schemas:extension:enterprise:2.0:User:manager', value: 'x' }, {}],
  [{ op: 'Add', path: 'roles[primary eq "True"].value', value: 'admin' }, {}],
])('%j changes %j', (operation, changes) => {
  expect(patchAccount(ACCOUNT, ATTRIBUTES, operation)).toEqual({ ...ACCOUNT, ...changes });
});

test('edits by hand outlast a repeat of what the directory said before', () => {
  const edited = { displayName: 'Nia (night shift)', email: 'night@example.org' };
  const previous = { ...ATTRIBUTES, displayName: 'Nia Okoro' };
  expect(patchAccount(edited, previous, { op: 'replace', value: previous })).toEqual(edited);
});

test('an address that came from userName follows it', () => {
  const operation = { op: 'replace', path: 'userName', value: 'n@example.org' };
  expect(patchAccount(ACCOUNT, { userName: ACCOUNT.email }, operation).email).toBe('n@example.org');
});

test.each([
  [{ op: 'Add', path: 'members', value: [{ $ref: null, value: 'C' }] }, { c: true }],
  [{ op: 'Remove', path: 'members', value: [{ value: 'a', display: 'An old name' }] }, { a: false }],
  [{ op: 'remove', path: 'members[value eq "c"]' }, { c: false }],
  [{ op: 'remove', path: 'members', value: [] }, {}],
  [
    { op: 'remove', path: 'members' },
    { a: false, b: false },
  ],
  [
    { op: 'replace', path: 'members', value: [{ value: 'b' }] },
    { a: false, b: true },
  ],
  [{ op: 'replace', value: { id: 'x', displayName: 'Renamed' } }, {}],
])('on the members a and b, %j changes %j', (operation, expected) => {
  const { memberChanges } = planGroup({ displayName: 'Health' }, ['a', 'b'], parse(operation));
  expect(Object.fromEntries(memberChanges)).toEqual(expected);
});
