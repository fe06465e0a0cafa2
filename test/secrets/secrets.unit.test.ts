import { deriveKey } from '@safety/server/engine/secrets/key-files';
import { defineSecretKind, Secrets } from '@safety/server/engine/secrets/secrets';
import { expect, test } from 'vitest';
import { z } from 'zod';

const NOTE = defineSecretKind('note', z.object({ text: z.string() }));
const VALUE = { text: 'Allergie à la pénicilline' };
const UNREADABLE = { isReadable: false };

/** The last of `keyTexts` is the current key. */
function createSecrets(...keyTexts) {
  const keys = keyTexts.map(deriveKey);
  return new Secrets(new Map(keys.map(({ id, key }) => [id, key])), keys.at(-1).id);
}

const secrets = createSecrets('first key');
const sealed = secrets.seal(NOTE, 'owner', VALUE);

test('a sealed value opens', () => {
  expect(secrets.open(NOTE, 'owner', sealed)).toEqual({ isReadable: true, value: VALUE });
});

test('equal values are sealed differently', () => {
  expect(secrets.seal(NOTE, 'owner', VALUE)).not.toBe(sealed);
});

test('a value does not open for another owner', () => {
  expect(secrets.open(NOTE, 'other owner', sealed)).toEqual(UNREADABLE);
});

test('a value does not open as another kind', () => {
  expect(secrets.open({ ...NOTE, purpose: 'other' }, 'owner', sealed)).toEqual(UNREADABLE);
});

test('a value does not open with another key', () => {
  expect(createSecrets('second key').open(NOTE, 'owner', sealed)).toEqual(UNREADABLE);
});

test('a value opens with an earlier key that is still at hand', () => {
  expect(createSecrets('first key', 'second key').open(NOTE, 'owner', sealed).value).toEqual(VALUE);
});

test.each([
  ['truncated', sealed.slice(0, -4)],
  ['altered', `${sealed.slice(0, 40)}${sealed[40] === 'A' ? 'B' : 'A'}${sealed.slice(41)}`],
  ['without a payload', `${secrets.currentKeyId}.`],
  ['in plain text', JSON.stringify(VALUE)],
])('a value that is %s is unreadable', (_description, text) => {
  expect(secrets.open(NOTE, 'owner', text)).toEqual(UNREADABLE);
});

test('sealing is refused without the current key', () => {
  expect(() => new Secrets(new Map(), 'lost').seal(NOTE, 'owner', VALUE)).toThrow(
    /missing its encryption key/,
  );
});

test('a key file and SECRETS_KEY with the same text are the same key', () => {
  expect(deriveKey('first key\n').id).toBe(deriveKey('first key').id);
});
