import { messages } from '@safety/phone/accounts/messages';
import { parseServerAddress } from '@safety/phone/accounts/server-address';
import { expect, test } from 'vitest';

test.each([
  [' Safety.Example.org ', 'https://safety.example.org'],
  ['safety.example.org:8443/', 'https://safety.example.org:8443'],
  ['HTTPS://safety.example.org/console/people?page=2', 'https://safety.example.org'],
  ['https://example.org/safety/', 'https://example.org/safety'],
])('the address "%s" resolves to %s', (text, serverUrl) => {
  expect(parseServerAddress(text, true)).toEqual({ serverUrl });
});

test.each(['', 'our server', 'ftp://example.org', 'wes@example.org'])(
  'the address "%s" is invalid',
  (text) => {
    expect(parseServerAddress(text, true)).toEqual({ error: messages.serverAddressInvalid });
  },
);

test('plain HTTP is refused only if the build requires HTTPS', () => {
  const serverUrl = 'http://safety.example.org';
  expect(parseServerAddress(serverUrl, true)).toEqual({ error: messages.serverAddressInsecure });
  expect(parseServerAddress(serverUrl, false)).toEqual({ serverUrl });
});
