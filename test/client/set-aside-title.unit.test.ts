import { expect, test } from 'vitest';
import { findSetAsideTitle } from '../../phone/src/outbox/set-aside-title';

test('an SOS is named before any other write that cannot be sent', () => {
  expect(findSetAsideTitle([{ recordType: 'incident' }, { recordType: 'sos' }]).en).toBe(
    'Your SOS was not sent',
  );
});

test('a PIN entry is never named', () => {
  expect(findSetAsideTitle([{ recordType: 'pinSet' }])).toBeUndefined();
});
