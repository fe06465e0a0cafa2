import { assertOwnOrigin } from '@safety/server/http/socket-origin';
import { expect, test } from 'vitest';

const OWN_ORIGIN = 'https://safety.example';
const OTHER_ORIGIN = 'https://other.example';
const DIRECT = { host: '127.0.0.1:8080' };
const REWRITTEN = { ...DIRECT, 'x-forwarded-for': '203.0.113.7' };
const FORWARDED = { ...REWRITTEN, 'x-forwarded-host': 'safety.example:443, inner.example' };

test.each([
  ['rewrites Host', REWRITTEN, undefined],
  ['rewrites Host, with PUBLIC_URL', REWRITTEN, OWN_ORIGIN],
  ['sends X-Forwarded-Host', FORWARDED, undefined],
])("the server's own origin is accepted behind a proxy that %s", (_name, headers, publicUrl) => {
  expect(() => assertOwnOrigin({ ...headers, origin: OWN_ORIGIN }, publicUrl)).not.toThrow();
});

test.each([
  ['Host, without a proxy', DIRECT, undefined],
  ['PUBLIC_URL', REWRITTEN, OWN_ORIGIN],
  ['X-Forwarded-Host', FORWARDED, undefined],
])('another origin is refused if the server knows its name from %s', (_name, headers, publicUrl) => {
  expect(() => assertOwnOrigin({ ...headers, origin: OTHER_ORIGIN }, publicUrl)).toThrow('Origin header');
});
