import { getCodeChallenge } from '@safety/core/sso/pkce';
import { findTrustedEmail } from '@safety/server/sso/claims';
import { findIssuerFault } from '@safety/server/sso/issuer';
import { expect, test } from 'vitest';

const ENTRA = 'https://login.microsoftonline.com/0f0e0d0c-0b0a-4908-8706-050403020100/v2.0';
const GOOGLE = 'https://accounts.google.com';
const OTHER = 'https://id.example.org';
const EMAIL = 'nia@example.org';

test('the code challenge matches the example of RFC 7636', () => {
  expect(getCodeChallenge('dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk')).toBe(
    'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM',
  );
});

test.each([
  [ENTRA, true],
  [GOOGLE, true],
  ['http://localhost:4593/api/oidc', true],
  ['http://id.example.org', false],
  ['https://login.microsoftonline.com/common/v2.0', false],
  ['https://login.microsoftonline.com/organizations/v2.0', false],
  ['https://id.example.org/.well-known/openid-configuration', false],
])('%s is a valid issuer: %s', (issuer, expected) => {
  expect(findIssuerFault(issuer) === null).toBe(expected);
});

test.each([
  [OTHER, { email: 'Nia@Example.org' }, EMAIL],
  [OTHER, { email: EMAIL, email_verified: false }, null],
  [OTHER, { preferred_username: EMAIL }, null],
  [GOOGLE, { email: EMAIL, email_verified: true, hd: 'example.org' }, EMAIL],
  [GOOGLE, { email: EMAIL, email_verified: true }, null],
  [GOOGLE, { email: EMAIL, hd: 'example.org' }, null],
  [ENTRA, { email: EMAIL, preferred_username: 'login@example.org' }, EMAIL],
  [ENTRA, { preferred_username: EMAIL, iss: ENTRA, idp: ENTRA }, EMAIL],
  [ENTRA, { email: EMAIL, xms_edov: false }, null],
  [ENTRA, { email: EMAIL, preferred_username: EMAIL, idp: 'https://sts.windows.net/other/' }, null],
])('from %s, %j gives the address %s', (issuer, claims, expected) => {
  expect(findTrustedEmail({ issuer, emailDomains: ['example.org'] }, claims)).toBe(expected);
});
